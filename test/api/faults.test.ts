import { mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { administer } from '../support/database';
import { listen } from '../support/live';
import { anyOf, createOffice, newEmail } from '../support/office';
import { startServer } from '../support/server';
import { eventually } from '../support/waiting';
import { whileBlockedBy } from './blocking';
import { withOwnServers } from './ownServers';
import { expectRefusal } from './refusals';

const own = withOwnServers();
const inDataDir = (name) => `${own.storage.settings.DATA_DIR}/${name}`;

async function oneRequest({ url }, step = {}) {
    const [ada] = await createOffice(url);
    return { ada, request: await ada.submit(await ada.publish({ steps: [anyOf([ada], step)] })) };
}

async function cutDatabaseOff() {
    const { name } = own.storage;
    await administer(`alter database ${name} allow_connections false`);
    await administer(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
    );
    return () => administer(`alter database ${name} allow_connections true`);
}

it('answers 503 while its database hangs, and decides once on the retry', async () => {
    const { ada, request } = await oneRequest(await own.start());
    const approve = () => ada.tryTo('approve', request, {}, { 'Idempotency-Key': 'once' });
    let refusal;
    await whileBlockedBy(
        own.storage.settings,
        'select from requests for update',
        () => (refusal = expectRefusal(approve(), '503 database_unavailable')),
        () => refusal,
    );
    expect((await approve()).body.data.history).toHaveLength(2);
});

it('starts two servers together on an empty database, with one key between them', async () => {
    const servers = await Promise.all([own.start(), own.start()]);
    const [first, second] = servers.map((server) => /"sealKey":"(\w+)"/.exec(server.output())[1]);
    expect(first).toBe(second);
    expect(readdirSync(inDataDir('keys'))).toEqual(['current.pem']);
});

it('says at start what is missing or not set up', async () => {
    const { settings } = own.storage;
    await expect(startServer({ DATA_DIR: settings.DATA_DIR })).rejects.toThrow(
        /^Nodmark cannot run: DATABASE_URL must be set/,
    );
    const server = await startServer(settings);
    await server.stop();
    expect(server.output()).toMatch(/Mail is not set up[^]*Push is not set up/);
});

it('finishes the call in hand on SIGTERM', async () => {
    const server = await own.start();
    const { ada, request } = await oneRequest(server);
    let exitCode;
    const approved = await whileBlockedBy(
        own.storage.settings,
        'select from requests for update',
        () => ada.approve(request),
        () => {
            exitCode = server.stop();
            return eventually(() =>
                expect(server.output()).toContain('Finishing the calls in hand'),
            );
        },
    );

    expect(approved.status).toBe('approved');
    expect(await exitCode).toBe(0);
});

it('answers 503 while its database is cut off, then recovers, live updates and pushes too', async () => {
    const server = await own.start();
    const { ada, request } = await oneRequest(server);
    await ada.put('/auth/device', { token: 'phone', platform: 'ios' });
    const before = await listen(ada);

    const reconnect = await cutDatabaseOff();
    expect(await before.closed).toBe(1013);
    await expectRefusal(ada.tryTo('approve', request), '503 database_unavailable');
    expect((await fetch(`${server.url}/health`)).status).toBe(503);

    await reconnect();
    const after = await eventually(async () => {
        const live = await listen(ada);
        expect(live.events[0]).toEqual({ type: 'ready' });
        return live;
    });
    await ada.approve(request);
    await eventually(() =>
        expect(after.events).toContainEqual({ type: 'request', requestId: request.id }),
    );
    await eventually(() => expect(own.relay.delivered).toHaveLength(1));
    after.close();
});

it('outlives a database that goes away in the middle of a job', async () => {
    const server = await own.start();
    const [ada] = await createOffice(server.url);
    own.mail.behaviour = 'hang';
    await ada.post('/members', { email: newEmail() });
    await eventually(() => expect(own.mail.attempts).toBe(1));

    const reconnect = await cutDatabaseOff();
    await eventually(() => expect(server.output()).toContain('Failed task'));
    await expectRefusal(ada.send('GET', '/me'), '503 database_unavailable');
    await reconnect();

    await ada.get('/me');
    expect(await server.stop()).toBe(0);
});

it.each(['incoming', 'uploads'])(
    'saves nothing while its %s folder cannot be written',
    async (folder) => {
        const [ada] = await createOffice((await own.start()).url);
        const send = () => ada.sendFile(Buffer.alloc(3_000_000), 'scan.pdf');
        // Permissions do not stop root, but a file in the folder's place stops everyone.
        rmSync(inDataDir(folder), { recursive: true });
        writeFileSync(inDataDir(folder), '');
        await expectRefusal(send(), '503 storage_unavailable');

        rmSync(inDataDir(folder));
        mkdirSync(inDataDir(folder));
        expect(await own.storage.sql('table uploads')).toEqual([]);
        expect(['incoming', 'uploads'].flatMap((name) => readdirSync(inDataDir(name)))).toEqual([]);
        expect((await send()).status).toBe(201);
    },
);

it('reports a lost or damaged key as that, and verifies again once the key is put back', async () => {
    const { ada, request } = await oneRequest(await own.start(), { needsSignature: true });
    await ada.sign(request);
    renameSync(inDataDir('keys/current.pem'), inDataDir('mislaid'));
    writeFileSync(inDataDir('keys/earlier.pem'), 'half a key');
    const later = ada.via((await own.start()).url);
    const verification = () => later.get(`/requests/${request.id}/verification`);
    expect(await verification()).toMatchObject({
        intact: false,
        signatures: [{ result: 'key_missing' }],
    });

    renameSync(inDataDir('mislaid'), inDataDir('keys/earlier.pem'));
    expect((await verification()).intact).toBe(true);
});
