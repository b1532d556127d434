import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { dataOf } from '../support/client';
import { signatureImage } from '../support/images';
import { anyOf, createOffice } from '../support/office';
import { eventually, times } from '../support/waiting';
import { withOwnServers } from './ownServers';

const own = withOwnServers();

it('loses nothing when it is killed 20 times under load', async () => {
    const { sql } = own.storage;
    let server = await own.start();
    const [admin, pat, ann, bob] = await createOffice(server.url, 'Pat', 'Ann', 'Bob');
    const form = await admin.publish({
        steps: [anyOf([ann, admin]), anyOf([bob], { needsSignature: true })],
    });
    for (const person of [admin, pat, ann, bob])
        await person.put('/auth/device', { token: person.id, platform: 'ios' });

    // Like the app: a call that got no answer is sent again, with the same key.
    let unanswered = 0;
    async function insist(person, call) {
        const headers = { 'Idempotency-Key': randomUUID() };
        for (;;) {
            const response = await call(person.via(server.url), headers).catch(() => null);
            if (response) return dataOf(response);
            unanswered++;
            await sleep(50);
        }
    }

    const confirmed = [];
    let killing = true;
    const image = await signatureImage();
    const load = times(4, async () => {
        while (killing) {
            const submitted = await insist(pat, (client, key) => client.trySubmit(form, {}, key));
            const passed = await insist(ann, (client, key) =>
                client.tryTo('approve', submitted, {}, key),
            );
            const { id: signatureId } = await insist(bob, (client) =>
                client.sendFile(image, 's.png', 'signature'),
            );
            confirmed.push(
                await insist(bob, (client, key) =>
                    client.tryTo('approve', passed, { signatureId }, key),
                ),
            );
        }
    });
    for (let kill = 0; kill < 20; kill++) {
        await sleep(250 + kill * 11);
        await server.stop('SIGKILL');
        // As if the minute had passed after which a dead server's jobs are taken over.
        await sql(
            "update graphile_worker._private_jobs set locked_at = locked_at - interval '2 minutes'",
        );
        server = await own.start();
    }
    killing = false;
    await Promise.all(load);

    expect(unanswered).toBeGreaterThan(20);
    expect(await sql('select status, count(*)::int from requests group by 1')).toEqual([
        { status: 'approved', count: confirmed.length },
    ]);
    expect(await sql('select sum(issued)::int from serial_counters')).toEqual([
        { sum: confirmed.length },
    ]);
    const reader = pat.via(server.url);
    for (const request of confirmed) {
        expect(await reader.read(request)).toEqual(request);
        expect(await reader.get(`/requests/${request.id}/verification`)).toMatchObject({
            intact: true,
            outcome: 'intact',
        });
    }

    const due = await sql("select member_id || ' ' || request_id as push from notifications");
    expect(due).toHaveLength(4 * confirmed.length);
    await eventually(() => {
        const delivered = new Set(
            own.relay.delivered.map(({ tokens, data }) => `${tokens} ${data.body.requestId}`),
        );
        expect(due.filter(({ push }) => !delivered.has(push))).toEqual([]);
    }, 90_000);
}, 240_000);
