import { execFileSync } from 'node:child_process';
import { Client } from '../support/client';
import { listen } from '../support/live';
import { createOffice } from '../support/office';
import { shared } from '../support/shared';
import { eventually } from '../support/waiting';
import { prepareCalls, ROUTES } from './everyRoute';

const { url } = shared();
const signedOut = new Client(url);
let office, outsider;

beforeAll(async () => {
    office = await prepareCalls(url);
    [outsider] = await createOffice(url);
});

it('has a row for every route', () => {
    const script = require.resolve('../support/listRoutes.mts');
    const listed = execFileSync(process.execPath, ['--import', 'tsx', script], {
        encoding: 'utf8',
    });
    expect(Object.keys(ROUTES).sort()).toEqual(JSON.parse(listed).sort());
});

it('guards the socket', async () => {
    const { pat, bystander, leaver, request } = office;
    for (const caller of [signedOut, leaver])
        expect(await (await listen(caller)).closed).toBe(4401);

    const sockets = await Promise.all([pat, bystander, outsider].map(listen));
    await pat.post(`/requests/${request.id}/remind`);
    // These follow the reminder, so by the time that they arrive it would have too.
    for (const admin of [office.admin, outsider])
        await admin.patch('/organisation', { name: 'Renamed' });
    await eventually(() =>
        sockets.forEach(({ events }) => expect(events).toContainEqual({ type: 'organisation' })),
    );

    expect(sockets.map(({ events }) => events.some((event) => event.requestId))).toEqual([
        true,
        false,
        false,
    ]);
    sockets.forEach((socket) => socket.close());
});

it.each(Object.entries(ROUTES))('keeps %s for %s', async (route, audience) => {
    const { pat, bystander, leaver, request } = office;
    const { method, path, body } = office.callOf(route);
    const answerTo = (caller) => caller.send(method, path, body);
    const codeFor = async (caller) => (await answerTo(caller)).body.error?.code;

    for (const caller of [signedOut, leaver]) {
        expect((await codeFor(caller)) === 'signed_out').toBe(audience !== 'anyone');
    }
    if (audience === 'admins') expect(await codeFor(pat)).toBe('not_allowed');

    const [uninvolved, elsewhere] = [await answerTo(bystander), await answerTo(outsider)];
    const isGuarded = audience === 'readers' || audience === 'admins';
    expect(uninvolved.status === 403).toBe(isGuarded);
    if (isGuarded && route.includes(':id')) expect(elsewhere.status).toBe(404);

    for (const secret of [request.id, request.values.files[0], pat.member.email]) {
        expect(uninvolved.text + elsewhere.text).not.toContain(secret);
    }
    expect(elsewhere.text).not.toContain(request.orgId);
});
