import { AMOUNT, anyOf, createOffice, NOTE, overFiveThousand } from '../support/office';
import { shared } from '../support/shared';
import { times } from '../support/waiting';
import { expectRefusal, verdict } from './refusals';

const { url, urls } = shared();
let admin, ben;

beforeEach(async () => {
    [admin, ben] = await createOffice(url, 'Ben');
});

it('keeps members on the published version, and open requests on theirs', async () => {
    const first = await admin.publish({ fields: [NOTE], steps: [anyOf([admin])] });
    const open = await ben.submit(first, { note: 'Old form' });
    const steps = [anyOf([admin]), anyOf([admin], { name: 'Extra' })];
    await admin.put(`/templates/${first.id}`, {
        ...first,
        name: 'Renamed',
        fields: [AMOUNT],
        steps,
    });

    expect(await ben.get('/templates?scope=all')).toMatchObject([{ name: 'Purchase', version: 1 }]);
    expect((await admin.post(`/templates/${first.id}/publish`)).version).toBe(2);

    await expectRefusal(ben.trySubmit(first), '422 template_outdated');
    expect(await admin.approve(open)).toMatchObject({
        status: 'approved',
        templateName: 'Purchase',
        fields: [NOTE],
    });
});

it('hides drafts from members', async () => {
    const draft = await admin.post('/templates', { name: 'Secret' });
    expect(await ben.get('/templates?scope=all')).toEqual([]);
    expect(await admin.get('/templates?scope=all')).toMatchObject([{ status: 'draft' }]);
    await expectRefusal(ben.trySubmit(draft), '404 not_found');
});

it("refuses to save or publish over another admin's newer edit", async () => {
    const draft = await admin.post('/templates', { name: 'Leave', steps: [anyOf([ben])] });
    const saves = await Promise.all(
        urls.map((via) => admin.via(via).send('PUT', `/templates/${draft.id}`, draft)),
    );
    expect(saves.map(verdict).sort()).toEqual(['200', '422 template_changed']);
    await expectRefusal(
        admin.send('POST', `/templates/${draft.id}/publish`, draft),
        '422 template_changed',
    );
});

it('refuses to save the published version over a newer draft', async () => {
    const { id } = await admin.publish({ steps: [anyOf([ben])] });
    async function renamePublished(name) {
        const [published] = await admin.get('/templates');
        return admin.send('PUT', `/templates/${id}`, { ...published, name });
    }
    expect(verdict(await renamePublished('First'))).toBe('200');
    await expectRefusal(renamePublished('Second'), '422 template_changed');
});

it('takes null for whatever may be left out', async () => {
    const unset = { required: null, format: null, options: null, expression: null };
    const form = await admin.publish({
        category: null,
        fields: times(200, (n) => ({ ...NOTE, ...unset, key: `note${n}` })),
        steps: [anyOf([admin], { role: null, ccIds: null })],
        branches: null,
    });
    expect(form.fields[0]).toEqual({ ...NOTE, key: 'note0', required: false });

    for (const body of [{ signatureMethod: null, password: null }, null]) {
        expect((await admin.approve(await ben.submit(form), body)).status).toBe('approved');
    }
    const unnamed = admin.send('POST', '/templates', {
        name: null,
        fields: [{ ...NOTE, key: null }],
    });
    expect((await expectRefusal(unnamed, '422 invalid_input')).problems).toEqual([
        { path: 'name', code: 'required' },
        { path: 'fields.0.key', code: 'required' },
    ]);
});

it('stops reading a list after its first hundred faults', async () => {
    const steps = times(50, () => anyOf(times(1000, (id) => ({ id }))));
    const { problems } = await expectRefusal(
        admin.send('POST', '/templates', { name: 'Big', steps }),
        '422 invalid_input',
    );
    expect(problems).toHaveLength(100);
});

it('reports every problem at once, including people from another organisation', async () => {
    const [stranger] = await createOffice(url);
    const { id } = await admin.post('/templates', {
        name: 'Broken',
        fields: [NOTE, NOTE],
        steps: [anyOf([stranger], { ccIds: [stranger.id] })],
    });
    await expectRefusal(admin.send('POST', `/templates/${id}/publish`), '422 invalid_input', [
        'fields.1.key',
        'steps.0.approverIds',
        'steps.0.ccIds',
    ]);
});

it('does not let an empty amount dodge a step', async () => {
    const form = await admin.publish({
        fields: [{ key: 'amount', label: 'Amount', type: 'text' }],
        steps: [anyOf([admin])],
        branches: [overFiveThousand(anyOf([admin]))],
    });
    expect(form.fields).toMatchObject([{ format: 'number', required: true }]);
    await expectRefusal(ben.trySubmit(form), '422 invalid_input', ['values.amount']);
});

it('archives a form and leaves its requests alone', async () => {
    const form = await admin.publish({ steps: [anyOf([admin])] });
    const open = await ben.submit(form);
    await expectRefusal(
        admin.send('DELETE', `/templates/${form.id}`),
        '422 template_was_published',
    );
    await admin.post(`/templates/${form.id}/archive`);

    expect(await ben.get('/templates')).toEqual([]);
    await expectRefusal(ben.trySubmit(form), '422 template_unavailable');
    expect((await admin.approve(open)).status).toBe('approved');
});

it('keeps a role while a form or an open request counts on it', async () => {
    const role = await admin.post('/roles', { name: 'Finance', memberIds: [admin.id] });
    await expectRefusal(
        admin.send('POST', '/roles', { name: 'finance', memberIds: [] }),
        '422 role_name_taken',
    );
    const form = await admin.publish({
        steps: [anyOf([], { approverKind: 'role', role: role.id })],
    });
    const open = await ben.submit(form);
    const remove = () => admin.send('DELETE', `/roles/${role.id}`);

    await expectRefusal(remove(), '422 role_in_use');
    await admin.post(`/templates/${form.id}/archive`);
    await expectRefusal(remove(), '422 role_in_use');
    await admin.approve(open);
    expect(verdict(await remove())).toBe('200');
});

it.each([
    ['fields', { fields: times(201, () => NOTE) }],
    ['steps', { steps: times(51, () => anyOf([])) }],
    ['branches', { branches: times(51, () => overFiveThousand()) }],
    ['fields.0.options', { fields: [{ ...NOTE, options: times(501, String) }] }],
    ['fields.0.expression', { fields: [{ ...NOTE, expression: '1+'.repeat(501) }] }],
])('refuses a template past the limit on %s', async (path, definition) => {
    await expectRefusal(
        admin.send('POST', '/templates', { name: 'Big', ...definition }),
        '422 invalid_input',
        [path],
    );
});

it('refuses a body past 2 MB', async () => {
    await expectRefusal(
        admin.send('POST', '/templates', { name: 'x'.repeat(2 ** 21) }),
        '413 body_too_large',
    );
});
