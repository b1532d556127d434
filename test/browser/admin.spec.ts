import { SIZES } from '../support/chromium';
import { AMOUNT, anyOf, FILES, NOTE, overFiveThousand } from '../support/office';
import { addField, pickPeople } from './building';
import { test as base, expect } from './fixtures';

const test = base.extend({
    editor: async ({ open, office: { admin, ann } }, use) => {
        const template = await admin.publish({
            fields: [AMOUNT, NOTE, FILES],
            steps: ['First', 'Second'].map((name) => anyOf([ann], { name })),
            branches: [overFiveThousand(anyOf([admin], { name: 'Finance' }))],
        });
        const app = await open(admin, `/templates/${template.id}`, SIZES.desktop);
        async function saved() {
            await app.press('Save draft');
            await app.sees('Draft saved');
            return admin.get(`/templates/${template.id}`);
        }
        await use({ app, template, saved });
    },
});

test('fields move by dragging, steps by keyboard, and a rule follows its step', async ({
    editor: { app, saved },
}) => {
    const { mouse, keyboard } = app.page;
    await app.button(/^Move Files/).hover();
    const target = await app.button(/^Move Amount/).boundingBox();
    await mouse.down();
    await mouse.move(target.x + 20, target.y + 10, { steps: 12 });
    await mouse.up();

    await app.press('Edit Amount');
    await app.sees('A rule compares this field');
    await app.fill({ Label: 'Price' });
    await keyboard.press('Escape');
    await app.choose('Workflow');
    await app.button(/^Move First/).press('ArrowDown');
    await app.sees('When Price is more than 5,000, add Finance after First');

    expect(await saved()).toMatchObject({
        fields: [{ key: 'files' }, { key: 'amount', label: 'Price' }, { key: 'note' }],
        steps: [{ name: 'Second' }, { name: 'First' }],
        branches: [{ afterStepOrder: 2 }],
    });
});

test('a step says whom it reaches, and the preview follows sample values', async ({
    editor: { app, saved },
    office,
}) => {
    await app.choose('Workflow');
    await app.press('Edit First');
    await app.sees('only one person today');
    await app.press('Remove Ann');
    await app.sees('the step goes to the admins');
    await app.input('Approvers').pressSequentially('Bob\nPat\n');
    await app.sees('Any one of 2: Bob, Pat');
    await app.choose('Independent');
    await pickPeople(app, 'CC', 'Ann');
    await app.press('Done');

    await app.select({ 'If submitted by': 'Pat' });
    await expect(app.step('First')).toContainText('One approver');
    await expect(app.step('Finance')).toHaveCount(0);
    await app.fill({ Amount: '8000' });
    await expect(app.step('Finance')).toBeVisible();
    expect((await saved()).steps[0]).toMatchObject({ independent: true, ccIds: [office.ann.id] });

    await app.page.reload();
    await expect(app.button('Edit First')).toBeVisible();
});

test('a formula is typed and tapped in labels, and stored in keys', async ({
    editor: { app, saved },
}) => {
    const { keyboard } = app.page;
    await addField(app, 'Unit price', { type: 'Number' });
    await addField(app, 'Total', { type: 'Formula' });
    await app.press('Edit Total', 'Insert Amount', 'Insert +');
    await keyboard.type('{unit price}) × 2');
    await keyboard.press('Home');
    await app.press('Insert (');
    await keyboard.type('1 + ');
    await app.press('Done', 'Edit Amount');
    await app.fill({ Label: 'Freight' });
    await app.press('Done');

    await app.sees('( 1 + {Freight} + {Unit price}) × 2');
    expect((await saved()).fields.at(-1).expression).toBe('( 1 + {amount} + {unit_price}) × 2');

    await app.press('Add field');
    await expect(app.input('Label')).toHaveAttribute('aria-invalid', 'false');
});

test("loses neither admin's work when two edit one template", async ({
    editor: { app, template },
    office: { admin },
}) => {
    await app.fill({ 'Form name': 'Mine' });
    await admin.put(`/templates/${template.id}`, { ...template, name: 'Theirs' });
    await app.press('Members', 'Cancel', 'Save draft', 'Save mine as a new template');
    await app.sees('Draft saved');
    expect((await admin.get('/templates?scope=all')).map(({ name }) => name)).toEqual([
        'Mine',
        'Theirs',
    ]);
});

test('archives a template', async ({ editor: { app } }) => {
    await app.press('Archive template');
    await app.sees('Requests already made carry on');
    await app.press('Archive template');
    await expect(app.button(/^Purchase.*Archived$/)).toBeVisible();
    await app.press('New Request');
    await app.sees('No forms yet');
});

test('manages members and the organisation', async ({ open, office: { admin, ann, bob } }) => {
    await admin.patch(`/members/${bob.id}`, { active: false });
    const app = await open(admin, '/me');
    await app.press(/^Members/, /^Bob.*Deactivated/, 'Reactivate', /^Ann/);
    await app.choose('Admin');
    await app.input('Job title').pressSequentially('Treasurer\n');
    await app.press('Invite people');
    await app.fill({ 'Or send it to an e-mail address': 'new@example.test' });
    await app.press('Send invitation');
    await app.sees('E-mail is not set up');

    await app.press('Close', 'Discard', 'Back', /^Organisation Settings/);
    await app.sees('4 of 50 seats used', '15 days left');
    await app.fill({ Seats: '60' });
    await app.select({ 'Time zone': 'Asia/Shanghai' });
    await app.press('Purchase', 'Save');
    await app.sees('awaiting confirmation: 60');
    await expect
        .poll(() => ann.get('/me'))
        .toMatchObject({
            member: { role: 'admin', title: 'Treasurer' },
            organisation: { timeZone: 'Asia/Shanghai', subscriptionStatus: 'trial' },
        });
});
