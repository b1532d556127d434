import { tasksOf } from '../support/client';
import { listen } from '../support/live';
import { allOf, anyOf, createOffice } from '../support/office';
import { shared } from '../support/shared';
import { eventually } from '../support/waiting';
import { expectRefusal } from './refusals';

const { url, urls } = shared();
const waitingOn = (request) =>
    tasksOf(request).flatMap(({ state, approverName }) =>
        state === 'pending' ? approverName : [],
    );
let admin, pat, ann, bob, cy;

beforeEach(async () => {
    [admin, pat, ann, bob, cy] = await createOffice(url, 'Pat', 'Ann', 'Bob', 'Cy');
});

const submitTo = async (...steps) => pat.submit(await admin.publish({ steps }));

it("S5: shows a skipped task in Handled as the other's decision, with no new alert", async () => {
    const request = await submitTo(anyOf([ann, bob]));
    expect(await ann.get('/inbox?tab=pending')).toMatchObject([
        { requestId: request.id, unread: true },
    ]);
    await bob.approve(request);

    expect(await ann.get('/inbox?tab=pending')).toEqual([]);
    expect(await ann.get('/inbox?tab=handled')).toMatchObject([
        {
            taskId: ann.taskIn(request).id,
            unread: false,
            task: { state: 'skipped', skipReason: 'other_approved', skippedBy: { name: 'Bob' } },
        },
    ]);
    expect(await ann.get(`/requests/${request.id}/notifications`)).toHaveLength(1);
    expect((await ann.read(request)).status).toBe('approved');
});

it('shows the others who has taken it, and blocks nobody', async () => {
    const request = await submitTo(anyOf([ann, bob]));
    await ann.act('take', request);
    expect(await bob.get('/inbox')).toMatchObject([{ task: { takenBy: { name: 'Ann' } } }]);
    await bob.act('take', request);
    expect(await ann.get('/inbox')).toMatchObject([{ task: { takenBy: { name: 'Bob' } } }]);
    expect((await ann.approve(request)).status).toBe('approved');
});

it('reminds those who are waiting, once a day', async () => {
    const request = await submitTo(anyOf([ann, bob]));
    await ann.post(`/requests/${request.id}/read`);
    await bob.act('step-aside', request);
    await pat.post(`/requests/${request.id}/remind`);

    expect(await ann.get('/inbox')).toMatchObject([{ unread: true }]);
    expect(await bob.get(`/requests/${request.id}/notifications`)).toHaveLength(1);
    await expectRefusal(
        pat.send('POST', `/requests/${request.id}/remind`),
        '429 reminded_recently',
    );
});

it('tells the readers of a request, on any process, and nobody else', async () => {
    const request = await submitTo(anyOf([ann, bob]));
    const sockets = await Promise.all(
        [ann, pat, admin, cy].map((person) => listen(person.via(urls[1]))),
    );
    await bob.approve(request);
    // This reaches everyone, and after the decision does.
    await admin.patch('/organisation', { name: 'Renamed' });
    await eventually(() =>
        sockets.forEach(({ events }) => expect(events).toContainEqual({ type: 'organisation' })),
    );

    const heard = sockets.map(({ events }) => [
        ...new Set(events.filter((at) => at.requestId).map((at) => at.type)),
    ]);
    expect(heard[0]).toContain('request');
    expect(heard.slice(1)).toEqual([['request', 'notification'], ['request'], []]);
    sockets.forEach((socket) => socket.close());
});

it('signs a deactivated member out, and hands over their tasks and reports', async () => {
    await admin.patch(`/members/${ann.id}`, { managerId: bob.id });
    await admin.patch(`/members/${pat.id}`, { managerId: ann.id });
    const [alone, inAll, ahead] = [
        await submitTo(anyOf([ann])),
        await submitTo(allOf([ann, bob])),
        await submitTo(anyOf([bob]), allOf([ann])),
    ];
    await bob.approve(inAll);
    const { inviteCode } = await admin.get('/organisation');
    const live = await listen(ann.via(urls[1]));

    await admin.patch(`/members/${ann.id}`, { active: false, successorId: cy.id });

    expect(await live.closed).toBe(4401);
    expect((await admin.get('/organisation')).inviteCode).not.toBe(inviteCode);
    expect((await pat.get('/me')).member.managerId).toBe(bob.id);
    expect(waitingOn(await pat.read(alone))).toEqual(['Ada Admin']);
    expect(waitingOn(await pat.read(inAll))).toEqual(['Cy']);
    expect(cy.taskIn(await bob.via(urls[1]).approve(ahead)).inPlaceOf.name).toBe('Ann');

    await admin.patch(`/members/${ann.id}`, { active: true });
    await expectRefusal(ann.send('GET', '/me'), '401 signed_out');
    expect(waitingOn(await pat.read(alone))).toEqual(['Ada Admin']);
});

it('lets an admin replace an approver, with a reason, until the step is decided', async () => {
    const request = await submitTo(anyOf([ann, bob], { independent: true }), anyOf([admin]));
    const reassign = (person, more = {}) =>
        admin.send('POST', `/requests/${request.id}/reassign`, {
            memberId: person.id,
            stepIndex: 0,
            reason: 'Ann is away',
            ...more,
        });
    await expectRefusal(reassign(bob), '422 already_in_step');
    await expectRefusal(reassign(pat), '422 not_independent');
    await expectRefusal(reassign(cy, { reason: '' }), '422 invalid_input', ['reason']);

    const changed = (await reassign(cy, { replacesTaskId: ann.taskIn(request).id })).body.data;
    expect(waitingOn(changed)).toEqual(['Bob', 'Cy']);
    expect(changed.history.at(-1)).toMatchObject({ action: 'replaced', comment: 'Ann is away' });
    expect(
        (await expectRefusal(ann.tryTo('approve', request), '409 already_handled')).outcome.action,
    ).toBe('replaced');

    await cy.approve(changed);
    await expectRefusal(reassign(ann), '409 already_handled');
});
