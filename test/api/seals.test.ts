import { createHash, createPublicKey, verify } from 'node:crypto';
import { appendFileSync, rmSync } from 'node:fs';
import { allOf, AMOUNT, anyOf, createOffice, FILES } from '../support/office';
import { shared } from '../support/shared';
import { expectRefusal } from './refusals';

const { url, urls, sql, settings } = shared();
const stored = (id) => `${settings.DATA_DIR}/uploads/${id}`;
/** As someone who owns the database would: with its guards switched off. */
const tamper = (text) => sql(`set session_replication_role = replica; ${text}`);
let admin, pat, ann, bob, cy;

beforeAll(async () => {
    [admin, pat, ann, bob, cy] = await createOffice(url, 'Pat', 'Ann', 'Bob', 'Cy');
});

const verification = (request) => pat.via(urls[1]).get(`/requests/${request.id}/verification`);

async function resultsOf(request) {
    const { intact, signatures, outcome } = await verification(request);
    return [intact, ...signatures.map((at) => `${at.signerName} ${at.result}`), outcome];
}

/** Cy approves and Ann signs. Bob's signature is still to come. */
async function signedOnce() {
    const form = await admin.publish({
        fields: [AMOUNT, FILES],
        steps: [anyOf([cy, admin]), allOf([ann, bob], { needsSignature: true })],
    });
    const submitted = await pat.submit(form, {
        amount: '8000',
        files: [await pat.upload('quote')],
    });
    return ann.sign(await cy.approve(submitted, { comment: 'Fine' }), { comment: 'Agreed' });
}

it('verifies at every stage, and after names and the form have changed', async () => {
    const request = await signedOnce();
    expect(await resultsOf(request)).toEqual([true, 'Ann intact', null]);

    await pat.post(`/requests/${request.id}/remind`);
    await bob.via(urls[1]).sign(request);
    await admin.post(`/templates/${request.templateId}/publish`);
    await cy.patch('/me', { displayName: 'Cyrus' });
    expect(await resultsOf(request)).toEqual([true, 'Ann intact', 'Bob intact', 'intact']);
});

it.each([
    ['rejected', (request) => bob.reject(request)],
    ['withdrawn', (request) => pat.post(`/requests/${request.id}/withdraw`)],
])('seals the outcome of a signed request that is %s', async (_status, finish) => {
    expect(await resultsOf(await finish(await signedOnce()))).toEqual([
        true,
        'Ann intact',
        'intact',
    ]);
});

describe('G11: verification fails after a change in storage to', () => {
    const update = (table, key, idOf) => (change) => (request) =>
        tamper(
            `update ${table} set ${change.replace('OTHER', `'${admin.id}'`)} where ${key} = '${idOf(request)}'`,
        );
    const ofRequest = update('requests', 'id', ({ id }) => id);
    const ofForm = update('template_versions', 'template_id', ({ templateId }) => templateId);
    const ofFile = update('uploads', 'id', ({ attachments }) => attachments[0].id);
    const ofEarlierTask = update('tasks', 'id', (request) => cy.taskIn(request).id);
    const ofEarlierEntry = update('history', 'task_id', (request) => cy.taskIn(request).id);
    const ofTask = update('tasks', 'id', (request) => ann.taskIn(request).id);
    const ofSignature = update('signatures', 'task_id', (request) => ann.taskIn(request).id);

    async function moveToNextVersion(request) {
        await admin.post(`/templates/${request.templateId}/publish`);
        await ofRequest('template_version = 2')(request);
    }

    it.each([
        ['the serial number', ofRequest("serial_no = serial_no || '0'")],
        ["the applicant's name", ofRequest("applicant_name = 'Mallory'")],
        ['the applicant', ofRequest('applicant_id = OTHER')],
        ['the template version', moveToNextVersion],
        ['the path', ofRequest(`path = jsonb_set(path, '{0,mode}', '"all"')`)],
        ["the step's name", ofRequest(`path = jsonb_set(path, '{1,name}', '"Legal"')`)],
        ['a label', ofForm(`fields = jsonb_set(fields, '{0,label}', '"Refund"')`)],
        ['a value', ofRequest(`values = jsonb_set(values, '{amount}', '"80000"')`)],
        ["an attachment's name", ofFile("file_name = 'other.txt'")],
        ["an attachment's hash", ofFile('sha256 = reverse(sha256)')],
        [
            "an attachment's bytes",
            ({ attachments }) => appendFileSync(stored(attachments[0].id), '0'),
        ],
        ["an attachment's presence", ({ attachments }) => rmSync(stored(attachments[0].id))],
        ['an earlier decision', ofEarlierTask("state = 'rejected'")],
        ['an earlier comment', ofEarlierTask("comment = 'Dubious'")],
        ['the history', ofEarlierEntry("actor_name = 'Mallory'")],
        ["the signer's id", ofTask('approver_id = OTHER')],
        ["the signer's name", ofTask("approver_name = 'Mallory'")],
        ['the comment', ofTask("comment = 'Under protest'")],
        ['the time', ofTask("acted_at = acted_at + interval '1 ms'")],
        ['the sentence', ofSignature("statement = 'I saw this'")],
        ['the method', ofSignature("method = 'typed'")],
        [
            'the image',
            (request) => appendFileSync(stored(ann.taskIn(request).signature.uploadId), '0'),
        ],
    ])('%s', async (_item, change) => {
        const request = await signedOnce();
        await change(request);
        expect(await admin.get(`/requests/${request.id}/verification`)).toMatchObject({
            intact: false,
            signatures: [{ taskId: ann.taskIn(request).id, result: 'altered' }],
        });
    });

    it('the outcome, which then gets no record', async () => {
        const request = await bob.reject(await signedOnce());
        await ofRequest("status = 'approved'")(request);
        expect(await resultsOf(request)).toEqual([false, 'Ann intact', 'altered']);
        await expectRefusal(
            pat.send('GET', `/requests/${request.id}/record.pdf`),
            '422 verification_failed',
        );
    });

    it('the previous seal', async () => {
        const request = await bob.sign(await signedOnce());
        await tamper(`delete from seals where task_id = '${ann.taskIn(request).id}'`);
        expect(await resultsOf(request)).toEqual([false, 'Ann missing', 'Bob altered', 'intact']);
    });
});

it('fails when a signature is removed, even with its seal and its task', async () => {
    const request = await signedOnce();
    const { id } = ann.taskIn(request);
    for (const row of ['signatures where task_id', 'seals where task_id', 'tasks where id']) {
        await tamper(`delete from ${row} = '${id}'`);
        expect(await resultsOf(request)).toEqual([false, 'Ann missing', null]);
    }
});

it('fails on both when a signature is moved to another request', async () => {
    const [source, target] = [await signedOnce(), await signedOnce()];
    const [from, to] = [ann.taskIn(source).id, ann.taskIn(target).id];
    await tamper(`
        delete from signatures where task_id = '${to}'; delete from seals where task_id = '${to}';
        update signatures set task_id = '${to}' where task_id = '${from}';
        update seals set task_id = '${to}', request_id = '${target.id}' where task_id = '${from}'`);

    expect(await resultsOf(source)).toEqual([false, 'Ann missing', null]);
    expect(await resultsOf(target)).toEqual([false, 'Ann altered', null]);
});

it.each([
    "update signatures set method = 'typed'",
    'delete from signatures',
    "update history set comment = ''",
    'delete from history',
    'delete from seals',
    "update template_versions set name = ''",
])('has the database refuse: %s', async (statement) => {
    await expect(sql(statement)).rejects.toThrow('is not allowed');
});

it('exports seals that check out without Nodmark, in the documented format', async () => {
    const request = await bob.sign(await signedOnce());
    const seals = await pat.get(`/requests/${request.id}/seals`);
    expect(seals).toHaveLength(3);

    seals.forEach(({ record, seal, publicKey }, index) => {
        const spki = createPublicKey(publicKey).export({ type: 'spki', format: 'der' });
        expect(verify('sha256', Buffer.from(record), publicKey, Buffer.from(seal, 'base64'))).toBe(
            true,
        );
        expect(JSON.parse(record)).toMatchObject({
            format: 1,
            keyFingerprint: createHash('sha256').update(spki).digest('hex'),
            previousSeal: seals[index - 1]?.seal ?? null,
            request: {
                attachments: [{ sha256: createHash('sha256').update('quote').digest('hex') }],
            },
        });
    });
});
