import fc from 'fast-check';
import {
    reassign,
    Refusal,
    reject,
    release,
    remind,
    stepAside,
    take,
    tasksOf,
    withdraw,
} from '../src';
import { Office, step } from './office';

const members = ['pat', 'ann', 'bob', 'cy', 'di', 'ed'];
const signing = { uploadId: 'ink', method: 'drawn', locale: 'en', passwordConfirmed: false };

function bringIn(office, memberId, replacesTaskId?) {
    const stepIndex = office.request.currentStepIndex;
    office.run('admin', reassign({ memberId, stepIndex, replacesTaskId, reason: 'Cover' }));
}

const MOVES = {
    approve: (office, who) => office.approve(who),
    sign: (office, who) => office.approve(who, signing),
    take: (office, who) => office.act(who, take),
    release: (office, who) => office.act(who, release),
    stepAside: (office, who) => office.act(who, stepAside),
    remind: (office) => office.run('pat', remind),
    add: (office, _who, other) => bringIn(office, other),
    replace: (office, who, other) => bringIn(office, other, office.taskOf(who)?.id),
    deactivate: (office, who, other) => who !== 'admin' && office.deactivate(who, other),
    reactivate: (office, _who, other) => office.change(other, { active: true }),
    promote: (office, _who, other) => office.change(other, { role: 'admin' }),
    // Rare, so that most requests live long enough to get into trouble.
    reject: (office, who, other) => other === 'ed' && office.act(who, reject, 'No'),
    withdraw: (office, _who, other) => office.run(other, withdraw),
};

const anyStep = fc
    .record({
        mode: fc.constantFrom('any', 'all'),
        ids: fc.subarray(['admin', ...members]),
        approverKind: fc.constantFrom('members', 'members', 'role', 'manager'),
        role: fc.constantFrom('finance', 'admin', 'member'),
        needsSignature: fc.boolean(),
        independent: fc.boolean(),
    })
    .map(({ mode, ids, independent, ...more }) =>
        step(mode, ids, { ...more, independent: independent && mode === 'any' }),
    );

const anyMove = fc.record({
    move: fc.constantFrom(...Object.keys(MOVES)),
    pick: fc.nat(20),
    other: fc.constantFrom(...members),
});

function expectSound({ request, waiting, members: people }, before) {
    const isOpen = request.status === 'in_progress';
    expect(waiting.length > 0).toBe(isOpen);
    expect(waiting).toEqual(
        [...new Set(waiting)].filter((id) => people.find((one) => one.id === id).active),
    );

    request.steps.forEach(({ tasks, mode, needsSignature }, index) => {
        const closings = request.history.filter(
            (entry) => entry.closesStep && entry.stepIndex === index,
        );
        const approvals = tasks.filter((task) => task.state === 'approved');
        const isCurrent = isOpen && index === request.currentStepIndex;
        expect(closings).toHaveLength(index <= request.currentStepIndex && !isCurrent ? 1 : 0);
        expect(tasks.some((task) => task.state === 'pending')).toBe(isCurrent);
        expect(mode === 'any' && approvals.length > 1).toBe(false);
        expect(needsSignature && approvals.some((task) => !task.signature)).toBe(false);
    });
    const ended = tasksOf(before).filter((task) => task.state !== 'pending');
    expect(ended.filter((task) => !tasksOf(request).includes(task))).toEqual([]);
}

it('never strands a request or decides a step twice, whatever people do', () => {
    const endings = new Set();
    const steps = fc.array(anyStep, { minLength: 1, maxLength: 4 });
    const moves = fc.array(anyMove, { maxLength: 30, size: 'max' });

    fc.assert(
        fc.property(steps, moves, (path, plays) => {
            const office = new Office().change('pat', { managerId: 'di' }).submit(...path);
            for (const { move, pick, other } of plays) {
                const before = office.request;
                const actors = [...office.waiting, ...office.waiting, other];
                try {
                    MOVES[move](office, actors[pick % actors.length], other);
                } catch (error) {
                    if (!(error instanceof Refusal)) throw error;
                }
                expectSound(office, before);
            }
            endings.add(office.request.status);
        }),
        { seed: 3, numRuns: 400 },
    );
    expect(endings.size).toBe(4);
});
