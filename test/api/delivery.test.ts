import { Client } from '../support/client';
import { anyOf, createOffice, newEmail, NOTE, PASSWORD, signUp } from '../support/office';
import { eventually } from '../support/waiting';
import { withOwnServers } from './ownServers';

const own = withOwnServers();
const SECRET = 'a confidential value';
const codeIn = (message) => /^[A-Z\d]{10}$/m.exec(message.text)[0];
const jobsDone = () =>
    eventually(async () => expect(await own.storage.sql('table graphile_worker.jobs')).toEqual([]));
let server, admin, pat, ann, submit;

beforeEach(async () => {
    server = await own.start();
    [admin, pat, ann] = await createOffice(server.url, 'Pat', 'Ann');
    const form = await admin.publish({
        fields: [NOTE],
        steps: [anyOf([ann], { ccIds: [admin.id] })],
    });
    await ann.put('/auth/device', { token: 'ann-phone', platform: 'ios' });
    submit = () => pat.submit(form, { note: SECRET });
});

it("pushes tasks, results and copies in the relay's format and each member's language", async () => {
    await pat.put('/auth/device', { token: 'pat-phone', platform: 'android' });
    await admin.put('/auth/device', { token: 'admin-phone', platform: 'android' });
    await pat.patch('/me', { locale: 'zh' });
    const { id: requestId, serialNo } = await ann.approve(await submit());
    await jobsDone();

    const pushTo = (token) => own.relay.delivered.filter(({ tokens }) => tokens[0] === token);
    expect(pushTo('ann-phone')).toMatchObject([
        {
            platform: 1,
            topic: 'app.nodmark',
            collapse_id: requestId,
            title: 'To approve: Purchase',
        },
    ]);
    expect(pushTo('pat-phone')).toEqual([
        {
            tokens: ['pat-phone'],
            platform: 2,
            title: 'Purchase已通过',
            message: `你的申请 ${serialNo} 已通过。`,
            data: { body: { requestId } },
            android: {
                priority: 'high',
                notification: { tag: requestId, channel_id: 'approvals' },
            },
        },
    ]);
    expect(pushTo('admin-phone')).toHaveLength(1);
    expect(JSON.stringify(own.relay.delivered)).not.toContain(SECRET);
});

it('stops pushing to a device that has changed hands, was removed, or has signed out', async () => {
    const register = (person) =>
        person.put('/auth/device', { token: 'ann-phone', platform: 'ios' });
    await register(pat).then(submit).then(jobsDone);
    expect(own.relay.attempts).toBe(0);

    own.relay.behaviour = 'Unregistered';
    await register(ann).then(submit).then(jobsDone).then(submit).then(jobsDone);
    expect(own.relay.attempts).toBe(1);

    await register(ann);
    await ann.post('/auth/sign-out').then(submit).then(jobsDone);
    expect(own.relay.attempts).toBe(1);
});

it.each([
    ['relay', 'down'],
    ['relay', 'hang'],
    ['relay', 'ServiceUnavailable'],
    ['mail', 'down'],
    ['mail', 'hang'],
])('decides at once and delivers later when the %s is: %s', async (name, behaviour) => {
    const broken = own[name];
    broken.behaviour = behaviour;
    await admin.post('/members', { email: newEmail() });
    expect((await ann.approve(await submit())).status).toBe('approved');

    await eventually(() => expect(broken.attempts).toBeGreaterThan(0));
    broken.behaviour = 'deliver';
    await eventually(async () => {
        await own.hurryJobs();
        expect([own.relay.delivered.length, own.mail.received.length]).toEqual([1, 1]);
    });
});

it('mails an invitation whose code works, and keeps names out of its headers', async () => {
    await admin.patch('/organisation', { name: 'Acme\r\nBcc: thief@example.test' });
    await admin.post('/members', { email: ' New@Example.test' });
    await jobsDone();

    const [message] = own.mail.received;
    expect([message.to.text, message.bcc, message.html]).toEqual([
        'new@example.test',
        undefined,
        false,
    ]);
    expect(message.text).toContain(
        `https://approvals.example.test/sign-up?code=${codeIn(message)}`,
    );
    const newcomer = await signUp(server.url, 'New', { inviteCode: codeIn(message) });
    expect(newcomer.member.orgId).toBe(admin.member.orgId);
});

it('mails a reset code, and answers alike for an address with no account', async () => {
    const visitor = new Client(server.url);
    const { email } = pat.member;
    const ask = async (address) =>
        (await visitor.send('POST', '/auth/forgot-password', { email: address })).text;
    expect(await ask(newEmail())).toBe(await ask(email));
    await jobsDone();

    expect(own.mail.received.map(({ to }) => to.text)).toEqual([email]);
    const reset = { email, code: codeIn(own.mail.received[0]), password: 'a new password' };
    expect((await visitor.post('/auth/reset-password', reset)).member.id).toBe(pat.id);
});

it('logs no token, password or field value, even when queries fail', async () => {
    await own.storage.sql(`
        alter table requests add constraint broken check (false) not valid;
        alter table members add constraint broken check (false) not valid`);
    await expect(submit()).rejects.toThrow('500');
    await expect(createOffice(server.url)).rejects.toThrow('500');

    await eventually(() => expect(server.output().match(/A call failed/g)).toHaveLength(2));
    for (const secret of [SECRET, PASSWORD, '$2b$', pat.token, 'ann-phone']) {
        expect(server.output()).not.toContain(secret);
    }
});
