import { allOf, AMOUNT, anyOf, createOffice, FILES, NOTE, PRICED } from '../support/office';
import { shared } from '../support/shared';
import { times } from '../support/waiting';
import { expectRefusal, verdict } from './refusals';

const { url, urls, sql } = shared();
const key = (value) => ({ 'Idempotency-Key': value });
let admin, pat, ann, bob;

beforeEach(async () => {
    [admin, pat, ann, bob] = await createOffice(url, 'Pat', 'Ann', 'Bob');
});

describe('submitting', () => {
    it('recomputes a formula, whatever was sent for it', async () => {
        const form = await admin.publish({ fields: PRICED, steps: [anyOf([ann])] });
        const request = await pat.submit(form, { amount: '4.35', qty: '0.5', total: '1.00' });
        expect(request.values).toEqual({ amount: '4.35', qty: '0.5', total: '2.18' });
        expect(await pat.read(request)).toEqual(request);
    });

    it('keeps text that looks like code as text', async () => {
        const fields = [NOTE, { key: 'constructor', label: 'Builder', type: 'text' }];
        const form = await admin.publish({ fields, steps: [anyOf([ann])] });
        const note = `'); drop table requests; -- <img src=x> {{name}} $1 \\u0000`;
        expect((await pat.read(await pat.submit(form, { note }))).values).toEqual({ note });
    });

    it('F4: makes one request of a submit that is sent many times', async () => {
        const form = await admin.publish({ fields: [AMOUNT], steps: [anyOf([ann])] });
        const submit = (n, amount = '5') =>
            pat.via(urls[n % 2]).trySubmit(form, { amount }, key('k'));
        const replies = await Promise.all(times(8, (n) => submit(n)));
        const [only, ...others] = await pat.get('/requests');

        expect(others).toEqual([]);
        expect(replies.map(({ body }) => body.data.id)).toEqual(times(8, () => only.id));
        const error = await expectRefusal(submit(0, '6'), '422 idempotency_key_reused');
        expect(error.message).toContain(only.serialNo);

        await admin.post(`/templates/${form.id}/publish`);
        expect((await submit(0)).body.data.id).toBe(only.id);
        expect((await pat.submit({ ...form, version: 2 })).serialNo).toMatch(/-0002$/);
    });

    it("numbers requests by the organisation's day, with no gaps or repeats", async () => {
        const form = await admin.publish({ steps: [anyOf([ann])] });
        // These two zones never share a date.
        for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
            await admin.patch('/organisation', { timeZone });
            const made = await Promise.all(times(20, (n) => pat.via(urls[n % 2]).submit(form)));
            const [{ day }] = await sql(
                "select to_char($1::timestamptz at time zone $2, 'YYYYMMDD') as day",
                [made[0].createdAt, timeZone],
            );
            expect(made.map(({ serialNo }) => serialNo).sort()).toEqual(
                times(20, (n) => `${day}-${String(n + 1).padStart(4, '0')}`),
            );
        }
        await sql('update serial_counters set issued = 9999 where org_id = $1', [form.orgId]);
        expect((await pat.submit(form)).serialNo).toMatch(/^\d{8}-10000$/);
    });

    it('links a resubmission, keeps the files, and leaves the old request as it was', async () => {
        const form = await admin.publish({ fields: [FILES], steps: [anyOf([ann])] });
        const first = await pat.submit(form, { files: [await pat.upload('receipt')] });
        const again = {
            templateId: form.id,
            templateVersion: 1,
            values: first.values,
            resubmitOf: first.id,
        };
        await expectRefusal(pat.send('POST', '/requests', again), '422 not_resubmittable');

        const rejected = await ann.reject(first);
        await expectRefusal(ann.send('POST', '/requests', again), '422 not_resubmittable');
        const second = await pat.post('/requests', again);

        expect(second).toMatchObject({ resubmitOf: first.id, attachments: first.attachments });
        expect(second.serialNo).not.toBe(first.serialNo);
        expect(await pat.read(first)).toEqual({ ...rejected, resubmittedAs: second.id });
    });
});

describe('deciding', () => {
    const kindsFor = async (person, request) =>
        (
            await sql('select kind from notifications where member_id = $1 and request_id = $2', [
                person.id,
                request.id,
            ])
        ).map(({ kind }) => kind);

    it('S7: tells nobody of a result until the last step has passed', async () => {
        const form = await admin.publish({
            steps: [anyOf([ann], { ccIds: [bob.id] }), anyOf([admin])],
        });
        const halfway = await ann.approve(await pat.submit(form));
        expect([await kindsFor(pat, halfway), await kindsFor(bob, halfway)]).toEqual([[], []]);
        await expectRefusal(bob.send('GET', `/requests/${halfway.id}`), '403 not_allowed');

        await admin.approve(halfway);
        expect([await kindsFor(pat, halfway), await kindsFor(bob, halfway)]).toEqual([
            ['result'],
            ['cc'],
        ]);
        expect(await bob.get('/inbox?tab=cc')).toMatchObject([
            { requestId: halfway.id, unread: true },
        ]);
        expect((await bob.get('/me')).counts).toEqual({ toApprove: 0, myRequests: 0, cc: 1 });

        await bob.post(`/requests/${halfway.id}/read`);
        expect(await bob.get('/inbox?tab=cc')).toMatchObject([{ unread: false }]);
    });

    it('S8: ends an "all" step at the first rejection, which needs a comment', async () => {
        const request = await pat.submit(
            await admin.publish({ steps: [allOf([ann, bob, admin])] }),
        );
        await expectRefusal(bob.tryTo('reject', request, { comment: ' ' }), '422 invalid_input', [
            'comment',
        ]);

        const { status, steps } = await bob.reject(request);
        expect(status).toBe('rejected');
        expect(steps[0].tasks.map(({ state }) => state)).toEqual([
            'skipped',
            'rejected',
            'skipped',
        ]);
    });

    it('repeats a decision with its key, and calls it handled without one', async () => {
        const form = await admin.publish({ steps: [anyOf([ann])] });
        const [request, another] = [await pat.submit(form), await pat.submit(form)];
        const replies = await Promise.all(
            times(6, (n) => ann.via(urls[n % 2]).tryTo('approve', request, {}, key('k'))),
        );

        expect(replies.map(verdict)).toEqual(times(6, () => '200'));
        expect((await pat.read(request)).history).toHaveLength(2);
        await expectRefusal(ann.tryTo('approve', request), '409 already_handled');
        await expectRefusal(
            ann.tryTo('approve', another, {}, key('k')),
            '422 idempotency_key_reused',
        );
        expect((await pat.read(another)).status).toBe('in_progress');
    });

    it('keeps the name that a person had when they acted', async () => {
        const request = await pat.submit(await admin.publish({ steps: [anyOf([ann])] }));
        await ann.patch('/me', { displayName: 'Ann Married' });
        await ann.approve(request);
        await ann.patch('/me', { displayName: 'Ann Later' });
        expect(ann.taskIn(await pat.read(request)).approverName).toBe('Ann Married');
    });
});

describe('lists', () => {
    async function everyPage(person, path) {
        const rows = [];
        for (let cursor = ''; cursor !== null;) {
            const { body } = await person.send('GET', `${path}&cursor=${cursor}`);
            rows.push(...body.data);
            cursor = body.nextCursor;
        }
        return rows.map((row) => row.requestId ?? row.id);
    }

    it('pages through every row once, and filters by status', async () => {
        const form = await admin.publish({ steps: [anyOf([ann])] });
        const made = await Promise.all(times(25, () => pat.submit(form)));
        const ids = made.map(({ id }) => id).sort();

        expect(await pat.get('/requests')).toHaveLength(20);
        expect((await everyPage(pat, '/requests?limit=7')).sort()).toEqual(ids);
        expect((await everyPage(ann, '/inbox?limit=5')).sort()).toEqual(ids);
        expect(await everyPage(admin, '/requests/open?limit=7')).toEqual(
            (await everyPage(pat, '/requests?limit=100')).reverse(),
        );

        await pat.post(`/requests/${made[3].id}/withdraw`);
        expect(await everyPage(pat, '/requests?status=withdrawn')).toEqual([made[3].id]);
        await expectRefusal(pat.send('GET', '/requests?limit=101'), '422 invalid_input', ['limit']);
        await expectRefusal(pat.send('GET', '/requests?cursor=x'), '422 invalid_input', ['cursor']);
    });
});
