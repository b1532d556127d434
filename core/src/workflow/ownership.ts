import { Refusal } from '../refusals';
import type { Task } from '../schemas/requests';
import { requireOpenTask } from './queries';
import { Transition, type Command, type Moment } from './transition';

/** Makes a command that an approver gives about their own task in an any-one step. */
function inAnyStep(
    move: (next: Transition, task: Task, moment: Moment) => void,
): (taskId: string) => Command {
    return (taskId) => (request, moment) => {
        const next = new Transition(request, moment);
        const task = requireOpenTask(request, taskId, moment.actor.id);
        if (next.step.mode !== 'any') throw new Refusal('not_an_any_step');
        move(next, task, moment);
        return next;
    };
}

/** Tells the others who is on it. It blocks nobody. */
export const take = inAnyStep((next, task, { actor, now }) => {
    if (task.takenAt) return;
    const holder = next.pendingTasks.find((other) => other.takenAt);
    if (holder) next.update(holder, { takenAt: null });
    next.update(task, { takenAt: now, approverName: actor.name });
    next.record('taken');
});

export const release = inAnyStep((next, task) => {
    if (!task.takenAt) return;
    next.update(task, { takenAt: null });
    next.record('released');
});

export const stepAside = inAnyStep((next, task) => {
    if (next.pendingTasks.length === 1) throw new Refusal('last_approver');
    next.skip([task], 'stepped_aside');
    next.record('stepped_aside');
});
