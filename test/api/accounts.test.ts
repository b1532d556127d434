import { Client } from '../support/client';
import { listen } from '../support/live';
import { anyOf, createOffice, newAccount, newEmail, PASSWORD, signUp } from '../support/office';
import { runAdmin } from '../support/server';
import { shared } from '../support/shared';
import { times } from '../support/waiting';
import { whileBlockedBy } from './blocking';
import { expectRefusal, verdict } from './refusals';

const { url, urls, sql, settings } = shared();
const visitor = new Client(url);
const from = (address) => ({ 'X-Forwarded-For': address });
const signIn = (email, password, headers = {}, via = url) =>
    visitor.via(via).send('POST', '/auth/sign-in', { email, password }, headers);
const join = (inviteCode, headers = {}, via = url) =>
    visitor
        .via(via)
        .send('POST', '/auth/sign-up', { ...newAccount('Newcomer'), inviteCode }, headers);

describe('signing up and in', () => {
    it('ignores case and spaces in addresses and invite codes', async () => {
        const [admin] = await createOffice(url);
        const { inviteCode, id } = await admin.get('/organisation');
        const email = newEmail();
        const typedCode = ` ${inviteCode.slice(0, 5)} ${inviteCode.slice(5)} `.toLowerCase();
        const ben = await signUp(url, 'Ben', {
            inviteCode: typedCode,
            email: ` ${email.toUpperCase()}`,
        });

        expect(ben.member).toMatchObject({ email, orgId: id, role: 'member' });
        expect(verdict(await signIn(`${email.toUpperCase()} `, PASSWORD))).toBe('200');
    });

    it('names each field at fault', async () => {
        const [admin] = await createOffice(url);
        const attempt = (details) =>
            visitor.send('POST', '/auth/sign-up', {
                ...newAccount('Ben'),
                organisationName: 'X',
                ...details,
            });

        await expectRefusal(attempt({ email: admin.member.email }), '422 email_taken', ['email']);
        await expectRefusal(
            attempt({ email: 'ben', password: '密'.repeat(25), timeZone: 'Mars/Base' }),
            '422 invalid_input',
            ['email', 'password', 'timeZone'],
        );
    });

    it('does not accept a longer password that starts with the right 72 bytes', async () => {
        const password = 'p'.repeat(72);
        const { member } = await signUp(url, 'Ben', { organisationName: 'X', password });
        await expectRefusal(signIn(member.email, `${password}!`), '401 wrong_credentials');
    });

    it('answers alike for a wrong password and for no account', async () => {
        const [admin] = await createOffice(url);
        const known = await signIn(admin.member.email, 'not the password');
        expect(known.status).toBe(401);
        expect((await signIn(newEmail(), 'not the password')).body).toEqual(known.body);
    });

    it('refuses an invite code that has been replaced or has expired', async () => {
        const [admin] = await createOffice(url);
        const first = await admin.get('/organisation');
        const second = await admin.post('/organisation/invite-code');
        await expectRefusal(join(first.inviteCode), '422 invite_code_invalid', ['inviteCode']);
        expect(verdict(await join(second.inviteCode))).toBe('201');

        await sql('update organisations set invite_expires_at = now() where id = $1', [first.id]);
        await expectRefusal(join(second.inviteCode), '422 invite_code_invalid');
    });
});

describe('throttling, across processes and behind a proxy', () => {
    it('stops guessing at one account, but not its owner or their colleagues', async () => {
        const [ada, ben] = await createOffice(url, 'Ben');
        const guesses = await Promise.all(
            times(14, (n) => signIn(ada.member.email, 'guess', from('192.0.2.1'), urls[n % 2])),
        );
        expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
        await expectRefusal(
            signIn(ada.member.email, PASSWORD, from('192.0.2.1')),
            '429 too_many_attempts',
        );

        expect(verdict(await signIn(ben.member.email, PASSWORD, from('192.0.2.1')))).toBe('200');
        expect(verdict(await signIn(ada.member.email, PASSWORD, from('192.0.2.2')))).toBe('200');
    });

    it('lets in an office of 200 behind one address, after a typo each', async () => {
        const [ada] = await createOffice(url);
        const typos = await Promise.all(
            times(200, (n) => signIn(newEmail(), 'typo', from('192.0.2.3'), urls[n % 2])),
        );
        expect(new Set(typos.map(verdict))).toEqual(new Set(['401 wrong_credentials']));
        expect(verdict(await signIn(ada.member.email, PASSWORD, from('192.0.2.3')))).toBe('200');
    });

    it('stops guessing at invite codes, but not an office that shares one wrong code', async () => {
        const [admin] = await createOffice(url);
        const { inviteCode } = await admin.get('/organisation');
        await Promise.all(times(30, (n) => join(`GUESS${n}`, from('192.0.2.4'), urls[n % 2])));
        await expectRefusal(join(inviteCode, from('192.0.2.4')), '429 too_many_attempts');

        await Promise.all(times(31, () => join('OUTDATED', from('192.0.2.5'))));
        expect(verdict(await join(inviteCode, from('192.0.2.5')))).toBe('201');
    });

    it('stops guessing at reset codes', async () => {
        const reset = { email: newEmail(), code: 'GUESS', password: PASSWORD };
        const guesses = await Promise.all(
            times(11, (n) => visitor.via(urls[n % 2]).send('POST', '/auth/reset-password', reset)),
        );
        expect(guesses.map(verdict).sort()).toEqual([
            ...times(10, () => '422 reset_code_invalid'),
            '429 too_many_attempts',
        ]);
    });
});

describe('sessions', () => {
    it('ends one on sign-out, and closes its socket on the other process', async () => {
        const [ada] = await createOffice(url);
        const live = await listen(ada.via(urls[1]));
        await ada.post('/auth/sign-out');
        await expectRefusal(ada.send('GET', '/me'), '401 signed_out');
        expect(await live.closed).toBe(4401);
    });

    it('renews one that is in use, and ends one that has expired', async () => {
        const [ada] = await createOffice(url);
        const expireIn = (interval) =>
            sql('update sessions set expires_at = now() + $2 where member_id = $1', [
                ada.id,
                interval,
            ]);
        await expireIn('1 hour');
        await ada.get('/me');
        const [{ days }] = await sql(
            'select extract(day from expires_at - now())::int as days from sessions where member_id = $1',
            [ada.id],
        );
        expect(days).toBe(29);

        await expireIn('-1 second');
        await expectRefusal(ada.send('GET', '/me'), '401 signed_out');
    });

    it('ends the other sessions when the password is changed', async () => {
        const [ada] = await createOffice(url);
        const other = new Client(url, (await signIn(ada.member.email, PASSWORD)).body.data.token);
        const change = (currentPassword) =>
            ada.send('POST', '/auth/change-password', {
                currentPassword,
                password: 'a new password',
            });

        await expectRefusal(change('wrong'), '422 wrong_password', ['currentPassword']);
        expect(verdict(await change(PASSWORD))).toBe('200');
        expect(verdict(await ada.send('GET', '/me'))).toBe('200');
        await expectRefusal(other.send('GET', '/me'), '401 signed_out');
    });

    it.each(["password_hash = 'another'", 'active = false'])(
        'starts none for a sign-in that is overtaken by %s',
        async (change) => {
            const [ada] = await createOffice(url);
            const overtaking = `update members set ${change} where id = '${ada.id}'`;
            await expectRefusal(
                whileBlockedBy(settings, overtaking, () => signIn(ada.member.email, PASSWORD)),
                '401 wrong_credentials',
            );
        },
    );

    it("resets a password once with the operator's code when there is no mail", async () => {
        const [ada] = await createOffice(url);
        const { email } = ada.member;
        await expectRefusal(
            visitor.send('POST', '/auth/forgot-password', { email }),
            '422 mail_not_set_up',
        );

        const [code] = (await runAdmin(settings, 'reset-code', email)).split(' ');
        const reset = { email, code: code.toLowerCase(), password: 'a new password' };
        await visitor.post('/auth/reset-password', reset);

        await expectRefusal(ada.send('GET', '/me'), '401 signed_out');
        await expectRefusal(
            visitor.send('POST', '/auth/reset-password', reset),
            '422 reset_code_invalid',
        );
        expect(verdict(await signIn(email, 'a new password'))).toBe('200');
    });
});

describe('subscriptions', () => {
    it('gives the last seat to one of two who join at once', async () => {
        const [admin, leaver] = await createOffice(url, 'Leaver');
        await admin.patch(`/members/${leaver.id}`, { active: false });
        const { id, inviteCode } = await admin.get('/organisation');
        await runAdmin(settings, 'subscription', id, 'active', '--seats', '2');

        const joins = await Promise.all(urls.map((via) => join(inviteCode, {}, via)));
        expect(joins.map(verdict).sort()).toEqual(['201', '422 no_seat_left']);
        await expectRefusal(
            admin.send('PATCH', `/members/${leaver.id}`, { active: true }),
            '422 no_seat_left',
        );
    });

    it('records a purchase, which only the operator can confirm', async () => {
        const [admin] = await createOffice(url, 'Ben');
        await expectRefusal(
            admin.send('POST', '/organisation/purchase', { seats: 1 }),
            '422 too_few_seats',
        );
        await admin.post('/organisation/purchase', { seats: 80 });
        const waiting = await admin.patch('/organisation', {
            subscriptionStatus: 'active',
            seats: 999,
        });
        expect(waiting).toMatchObject({
            subscriptionStatus: 'trial',
            seats: 50,
            requestedSeats: 80,
        });

        expect(await runAdmin(settings, 'organisations')).toContain(waiting.id);
        await runAdmin(settings, 'subscription', waiting.id, 'active');
        expect(await admin.get('/organisation')).toMatchObject({
            subscriptionStatus: 'active',
            seats: 80,
            requestedSeats: null,
        });
    });

    it('blocks only new submissions once the trial is over', async () => {
        const [admin, ben] = await createOffice(url, 'Ben');
        const form = await admin.publish({ steps: [anyOf([admin])] });
        const request = await ben.submit(form);
        await sql("update organisations set trial_ends_at = now() - interval '1 s' where id = $1", [
            request.orgId,
        ]);

        await expectRefusal(ben.trySubmit(form), '402 subscription_expired');
        expect((await admin.approve(request)).status).toBe('approved');
    });
});

describe('members', () => {
    it('shows addresses and the invite code to admins only', async () => {
        const [admin, ben] = await createOffice(url, 'Ben');
        const emails = async (viewer) => (await viewer.get('/members')).map(({ email }) => email);
        expect(await emails(admin)).toEqual([admin.member.email, ben.member.email]);
        expect(await emails(ben)).toEqual([undefined, ben.member.email]);
        expect(await ben.get('/organisation')).not.toHaveProperty('inviteCode');
        expect((await ben.get('/me')).organisation).not.toHaveProperty('inviteCode');
    });

    it('keeps one admin, even when two demote each other at once', async () => {
        const [ada, ben] = await createOffice(url, 'Ben');
        await expectRefusal(
            ada.send('PATCH', `/members/${ada.id}`, { role: 'member' }),
            '422 last_admin',
        );
        await expectRefusal(
            ada.send('PATCH', `/members/${ada.id}`, { active: false }),
            '422 last_admin',
        );

        await ada.patch(`/members/${ben.id}`, { role: 'admin' });
        const demotions = await Promise.all([
            ada.send('PATCH', `/members/${ben.id}`, { role: 'member' }),
            ben.via(urls[1]).send('PATCH', `/members/${ada.id}`, { role: 'member' }),
        ]);
        expect(demotions.map(verdict).sort()).toEqual(['200', '403 not_allowed']);
    });

    it('hands over the tasks of an admin who deactivates themselves', async () => {
        const [ada, ben] = await createOffice(url, 'Ben');
        await ada.patch(`/members/${ben.id}`, { role: 'admin' });
        const request = await ben.submit(await ada.publish({ steps: [anyOf([ada])] }));

        await ada.patch(`/members/${ada.id}`, { active: false });
        expect(ben.taskIn(await ben.read(request))).toMatchObject({
            state: 'pending',
            origin: 'fallback',
        });
    });

    it('refuses a loop of managers, and a manager from elsewhere', async () => {
        const [ada, ben, cy] = await createOffice(url, 'Ben', 'Cy');
        const [stranger] = await createOffice(url);
        const setManager = (member, { id }) =>
            ada.send('PATCH', `/members/${member.id}`, { managerId: id });
        await setManager(ben, ada);
        await setManager(cy, ben);

        await expectRefusal(setManager(ada, cy), '422 manager_loop', ['managerId']);
        await expectRefusal(setManager(ada, ada), '422 manager_loop');
        await expectRefusal(setManager(ada, stranger), '422 invalid_input', ['managerId']);
    });
});
