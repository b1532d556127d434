import { tasksOf } from '../support/client';
import { allOf, anyOf, createOffice } from '../support/office';
import { shared } from '../support/shared';
import { times } from '../support/waiting';
import { verdict } from './refusals';

const ROUNDS = 200;
const { url, urls, sql } = shared();
let admin, pat, ann, bob, cy, form;

// Ann calls one server process, and Bob and Pat the other.
beforeAll(async () => {
    [admin, pat, ann, bob, cy] = await createOffice(url, 'Pat', 'Ann', 'Bob', 'Cy');
    [pat, bob] = [pat.via(urls[1]), bob.via(urls[1])];
    form = await admin.publish({ steps: [anyOf([ann, bob]), anyOf([cy])] });
});

const actionsOf = (request) =>
    request.history.slice(1).map((entry) => `${entry.actorName} ${entry.action}`);
const withdraw = (request) => pat.send('POST', `/requests/${request.id}/withdraw`);

async function noticesOf(request) {
    const rows = await sql(
        `select display_name || ' ' || kind as notice from notifications
         join members on members.id = member_id where request_id = $1 order by 1`,
        [request.id],
    );
    return rows.map(({ notice }) => notice);
}

async function race(rounds, template, calls, check) {
    for (let round = 0; round < rounds; round++) {
        const request = await pat.submit(template);
        const replies = await Promise.all(calls(request));
        await check(replies, await pat.read(request));
    }
}

function expectOneWinner(replies, request) {
    const losers = replies.filter(({ status }) => status !== 200);
    expect(losers).toHaveLength(replies.length - 1);
    expect(request.history).toHaveLength(2);

    const { action, actorId: id, actorName: name, at } = request.history[1];
    const outcome = { action, by: { id, name }, at };
    for (const { status, body } of losers) {
        expect([status, body.error]).toEqual([
            409,
            { code: 'already_handled', message: 'Already handled', outcome },
        ]);
    }
    expect(replies.find(({ status }) => status === 200).body.data).toEqual(request);
}

it('S1: of two approvals at once, one wins and the next step starts once', async () => {
    const calls = (request) => [ann.tryTo('approve', request), bob.tryTo('approve', request)];
    await race(ROUNDS, form, calls, (replies, request) => {
        expectOneWinner(replies, request);
        expect(
            tasksOf(request)
                .map(({ state }) => state)
                .sort(),
        ).toEqual(['approved', 'pending', 'skipped']);
    });
});

it('of an approval and a rejection at once, one wins', async () => {
    const calls = (request) => [
        ann.tryTo('approve', request),
        bob.tryTo('reject', request, { comment: 'No' }),
    ];
    await race(ROUNDS, form, calls, (replies, request) => {
        expectOneWinner(replies, request);
        expect([request.status, request.steps[1].tasks.length]).toEqual(
            replies[0].status === 200 ? ['in_progress', 1] : ['rejected', 0],
        );
    });
});

it('of a final approval and a withdrawal at once, one wins', async () => {
    const oneStep = await admin.publish({ steps: [anyOf([ann, bob])] });
    const calls = (request) => [ann.tryTo('approve', request), withdraw(request)];
    await race(ROUNDS, oneStep, calls, (replies, request) => {
        expectOneWinner(replies, request);
        expect(request.status).toBe(replies[0].status === 200 ? 'approved' : 'withdrawn');
    });
});

it('when everyone steps aside at once, one is left to decide', async () => {
    const three = await admin.publish({ steps: [anyOf([ann, bob, cy])] });
    const calls = (request) => [ann, bob, cy].map((person) => person.tryTo('step-aside', request));
    await race(ROUNDS, three, calls, (replies, request) => {
        expect(replies.map(verdict).sort()).toEqual(['200', '200', '422 last_approver']);
        expect(tasksOf(request).map(({ state }) => state)).toEqual(
            replies.map(({ status }) => (status === 200 ? 'skipped' : 'pending')),
        );
    });
});

it('S2: the last two approvals of an "all" step both count, and it moves on once', async () => {
    const both = await admin.publish({ steps: [allOf([ann, bob]), anyOf([cy])] });
    const calls = (request) => [ann.tryTo('approve', request), bob.tryTo('approve', request)];
    await race(50, both, calls, (replies, request) => {
        expect(replies.map(verdict)).toEqual(['200', '200']);
        expect(tasksOf(request).map(({ state }) => state)).toEqual([
            'approved',
            'approved',
            'pending',
        ]);
    });
});

it('S3: approve, reject and withdraw together equal one order of the three', async () => {
    const asked = ['Ann task', 'Bob task'];
    const possible = [
        {
            statuses: [200, 409, 200],
            actions: ['Ann approved', 'Pat withdrawn'],
            notices: [...asked, 'Cy task'],
        },
        { statuses: [409, 200, 409], actions: ['Bob rejected'], notices: [...asked, 'Pat result'] },
        { statuses: [409, 409, 200], actions: ['Pat withdrawn'], notices: asked },
    ];
    const calls = (request) => [
        ann.tryTo('approve', request),
        bob.tryTo('reject', request, { comment: 'No' }),
        withdraw(request),
    ];
    await race(50, form, calls, async (replies, request) => {
        expect(possible).toContainEqual({
            statuses: replies.map(({ status }) => status),
            actions: actionsOf(request),
            notices: await noticesOf(request),
        });
    });
});

it('of fifty approvals at once, one wins', async () => {
    const fifty = await createOffice(url, ...times(49, (n) => `Approver ${n}`));
    const request = await fifty[0].submit(
        await fifty[0].publish({ steps: [anyOf(fifty), allOf(fifty)] }),
    );
    const everyoneApproves = (current) =>
        Promise.all(fifty.map((person, n) => person.via(urls[n % 2]).tryTo('approve', current)));

    const replies = await everyoneApproves(request);
    const atAllStep = await fifty[0].read(request);
    expectOneWinner(replies, atAllStep);

    expect((await everyoneApproves(atAllStep)).map(verdict)).toEqual(times(50, () => '200'));
    expect((await fifty[0].read(request)).status).toBe('approved');
});

it('never leaves a task with someone who is deactivated as it is made', async () => {
    const toCy = await admin.publish({ steps: [anyOf([cy])] });
    const setActive = (active) => admin.patch(`/members/${cy.id}`, { active });
    const later = (call) =>
        new Promise((resolve) => setTimeout(resolve, Math.random() * 12)).then(call);
    const calls = (request) => [
        setActive(false),
        later(() => bob.approve(request)),
        later(() => pat.submit(toCy)),
    ];

    await race(60, form, calls, async ([, , submitted], request) => {
        for (const current of [request, await pat.read(submitted)]) {
            const pending = tasksOf(current).filter(({ state }) => state === 'pending');
            expect(pending.map(({ approverName }) => approverName)).toEqual(['Ada Admin']);
        }
        await setActive(true);
    });
});

it('has the database refuse a second decision, or a second start, of one step', async () => {
    const request = await ann.approve(await pat.submit(form));
    const copy = (table, change, which) =>
        sql(
            `insert into ${table} select (jsonb_populate_record(original, $2)).*
             from ${table} original where request_id = $1 and ${which}`,
            [request.id, change],
        );
    await expect(copy('history', { position: 9 }, 'closes_step')).rejects.toThrow(
        'history_step_closes_once',
    );
    await expect(
        copy('tasks', { id: request.id, approver_id: ann.id }, 'step_index = 1'),
    ).rejects.toThrow('tasks_step_starts_once');
    await expect(
        sql("update tasks set comment = 'x' where id = $1", [bob.taskIn(request).id]),
    ).rejects.toThrow('not allowed');
});
