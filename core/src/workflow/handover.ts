import { invalidInput, Refusal } from '../refusals';
import type { ApprovalRequest, Reassignment } from '../schemas/requests';
import { assign, fallToAdmins, qualifies, successorOf, type Assignment } from './approvers';
import { activeAmong, personOf, type Directory, type DirectoryMember } from './directory';
import {
    approverOf,
    circumstancesOf,
    currentStepOf,
    memberIdsInStep,
    pendingTaskOf,
    requireOpenTask,
} from './queries';
import { Transition, type Command } from './transition';

/** Why this member cannot be brought into the current step, or null if they can. */
export function barToJoining(
    request: ApprovalRequest,
    memberId: string,
    directory: Directory,
): 'already_in_step' | 'not_independent' | null {
    const step = currentStepOf(request);
    if (memberIdsInStep(step).includes(memberId)) return 'already_in_step';
    return qualifies(memberId, step, circumstancesOf(request, directory))
        ? null
        : 'not_independent';
}

/** An admin adds an approver to the current step, or replaces one. */
export function reassign({ memberId, stepIndex, replacesTaskId, reason }: Reassignment): Command {
    return (request, moment) => {
        const { directory, actor } = moment;
        if (directory.members.get(actor.id)?.role !== 'admin') throw new Refusal('not_allowed');

        const next = new Transition(request, moment);
        next.requireUndecided(stepIndex);
        if (stepIndex !== request.currentStepIndex) {
            throw invalidInput([{ path: 'stepIndex', code: 'invalid' }]);
        }
        const replaced = replacesTaskId ? requireOpenTask(request, replacesTaskId) : undefined;
        const [newcomer] = activeAmong([memberId], directory);
        if (!newcomer) {
            throw invalidInput([{ path: 'memberId', code: 'unknown_member' }]);
        }
        const bar = barToJoining(request, memberId, directory);
        if (bar) throw new Refusal(bar, { field: 'memberId' });

        const leaver = replaced && approverOf(replaced);
        if (replaced) next.skip([replaced], 'replaced');
        next.ask([assign(newcomer, 'added', leaver)]);
        next.record(replaced ? 'replaced' : 'added', {
            leaver: leaver ?? null,
            newcomer: personOf(newcomer),
            comment: reason,
        });
        return next;
    };
}

function refillAnyStep(next: Transition, directory: Directory): Assignment[] {
    const latestTasks = new Map(next.step.tasks.map((task) => [task.approverId, task]));
    const steppedAsideIds = [...latestTasks.values()]
        .filter((task) => task.skipReason === 'stepped_aside')
        .map((task) => task.approverId);
    const askedAgain = activeAmong(steppedAsideIds, directory);
    return askedAgain.length > 0
        ? askedAgain.map((member) => assign(member, 'asked_again'))
        : fallToAdmins(next.step, next.circumstances);
}

/**
 * Moves a deactivated member's task on; the directory already shows them as inactive.
 * It always leaves someone to decide, so that a deactivation is never an approval.
 */
export function handOver(leaver: DirectoryMember): Command {
    return (request, moment) => {
        const next = new Transition(request, moment);
        const task = pendingTaskOf(request, leaver.id);
        if (!task) return next;
        next.skip([task], 'deactivated');

        let successor: DirectoryMember | undefined;
        if (next.step.mode === 'all') {
            successor = successorOf(leaver, memberIdsInStep(next.step), next.circumstances);
            if (successor && !pendingTaskOf(next.request, successor.id)) {
                next.ask([assign(successor, 'successor', personOf(leaver))]);
            }
        } else if (next.pendingTasks.length === 0) {
            next.ask(refillAnyStep(next, moment.directory));
        }
        next.record('deactivated', {
            leaver: personOf(leaver),
            newcomer: successor ? personOf(successor) : null,
        });
        return next;
    };
}
