import { once } from 'node:events';
import express from 'express';
import multer from 'multer';
import { createMemoryServer } from '../memory/memoryServer';
import { Client } from '../support/client';
import { anyOf, createOffice, FILES, overFiveThousand, PASSWORD, PRICED } from '../support/office';
import { shared } from '../support/shared';
import { expectRefusal } from './refusals';

const memory = createMemoryServer();
const listener = express()
    .use(
        '/api/v1',
        express.json(),
        multer().single('file'),
        ({ method, url, headers, body, file }, res) => {
            const answer = memory.handle({
                method,
                url,
                ...headers,
                body: { ...body, fileName: file?.originalname },
            });
            res.status(answer.status).json(answer.body);
        },
    )
    .listen(0, '127.0.0.1');
const listening = once(listener, 'listening');

afterAll(() => void listener.close());

describe.each([
    ['the real server', async () => shared().url],
    [
        'the in-memory server',
        () => listening.then(() => `http://127.0.0.1:${listener.address().port}`),
    ],
])('%s', (_name, urlOf) => {
    let visitor, admin, pat, ann, bob, form;

    beforeEach(async () => {
        visitor = new Client(await urlOf());
        [admin, pat, ann, bob] = await createOffice(visitor.url, 'Pat', 'Ann', 'Bob');
        form = await admin.publish({
            fields: [...PRICED, FILES],
            steps: [anyOf([ann, bob], { ccIds: [admin.id] })],
            branches: [overFiveThousand(anyOf([ann], { name: 'Finance', needsSignature: true }))],
        });
    });

    it('signs in, and describes the member and their organisation', async () => {
        const { email } = pat.member;
        await expectRefusal(visitor.send('GET', '/me'), '401 signed_out');
        await expectRefusal(
            visitor.send('POST', '/auth/sign-in', { email, password: 'wrong' }),
            '401 wrong_credentials',
        );
        expect((await visitor.post('/auth/sign-in', { email, password: PASSWORD })).member).toEqual(
            pat.member,
        );
        expect(await pat.get('/me')).toMatchObject({
            member: { displayName: 'Pat', role: 'member' },
            organisation: { subscriptionStatus: 'trial', trialDaysLeft: 15, seats: 50 },
        });
        expect(await pat.get('/members')).toHaveLength(4);
        await expectRefusal(pat.send('POST', '/members', { email }), '403 not_allowed');
    });

    it('lists only what could be published', async () => {
        const draft = await admin.post('/templates', { name: 'No steps' });
        await expectRefusal(
            admin.send('POST', `/templates/${draft.id}/publish`),
            '422 invalid_input',
            ['steps'],
        );
        expect(await pat.get('/templates')).toEqual([form]);
    });

    it('runs a request to a signed approval, and lets the first approval win', async () => {
        await expectRefusal(pat.trySubmit(form, { amount: 'much' }), '422 invalid_input', [
            'values.amount',
        ]);
        const request = await pat.submit(form, {
            amount: '8000',
            qty: '2',
            files: [await pat.upload('x', 'a.txt')],
        });
        expect(request).toMatchObject({
            values: { total: '16000.00' },
            attachments: [{ fileName: 'a.txt' }],
        });
        expect(await ann.get('/inbox?tab=pending')).toMatchObject([
            { requestId: request.id, taskId: ann.taskIn(request).id },
        ]);

        const atFinance = await bob.approve(request);
        const { outcome } = await expectRefusal(
            ann.tryTo('approve', request),
            '409 already_handled',
        );
        expect(outcome).toMatchObject({ action: 'approved', by: { name: 'Bob' } });
        await expectRefusal(ann.tryTo('approve', atFinance), '422 signature_required');
        await ann.sign(atFinance);

        expect(await pat.get('/requests')).toMatchObject([
            { status: 'approved', serialNo: expect.stringMatching(/^\d{8}-0001$/) },
        ]);
        expect(await ann.get('/inbox?tab=handled')).toHaveLength(2);
        expect((await admin.get('/me')).counts).toEqual({ toApprove: 0, myRequests: 0, cc: 1 });
    });

    it('rejects and withdraws', async () => {
        const [first, second] = [
            await pat.submit(form, { amount: '1' }),
            await pat.submit(form, { amount: '2' }),
        ];
        expect((await ann.reject(first)).status).toBe('rejected');
        await expectRefusal(
            pat.send('POST', `/requests/${first.id}/withdraw`),
            '409 already_handled',
        );
        await expectRefusal(ann.send('POST', `/requests/${second.id}/withdraw`), '403 not_allowed');
        expect((await pat.post(`/requests/${second.id}/withdraw`)).status).toBe('withdrawn');
    });
});
