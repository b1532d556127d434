import { DAY_MS } from '../limits';
import { Refusal } from '../refusals';
import type { Person } from '../schemas/common';
import type { Member } from '../schemas/members';
import type { ApprovalRequest, Outcome, RequestStep, SkipReason, Task } from '../schemas/requests';
import type { Circumstances } from './approvers';
import type { Directory } from './directory';

export const isPending = (task: Task): boolean => task.state === 'pending';

export const tasksOf = (request: ApprovalRequest): Task[] =>
    request.steps.flatMap((step) => step.tasks);

export function approverOf(task: Pick<Task, 'approverId' | 'approverName'>): Person {
    return { id: task.approverId, name: task.approverName };
}

export function currentStepOf(request: ApprovalRequest): RequestStep {
    const step = request.steps[request.currentStepIndex];
    if (!step) throw new RangeError(`Request ${request.id} has no current step`);
    return step;
}

export function pendingTaskOf(request: ApprovalRequest, memberId: string): Task | undefined {
    return tasksOf(request).find((task) => isPending(task) && task.approverId === memberId);
}

/** Those who were replaced or deactivated have left the step; those who stepped aside have not. */
export function memberIdsInStep(step: RequestStep): string[] {
    const staying = step.tasks.filter(
        ({ skipReason }) => skipReason !== 'replaced' && skipReason !== 'deactivated',
    );
    return [...new Set(staying.map((task) => task.approverId))];
}

export function circumstancesOf(request: ApprovalRequest, directory: Directory): Circumstances {
    const approvals = tasksOf(request).filter((task) => task.state === 'approved');
    return {
        directory,
        applicantId: request.applicantId,
        earlierApproverIds: approvals.map((task) => task.approverId),
    };
}

/** The CC lists of the steps that were reached. */
export function ccIdsOf(request: ApprovalRequest): string[] {
    const reached = request.steps.slice(0, request.currentStepIndex + 1);
    return [...new Set(reached.flatMap((step) => step.ccIds))];
}

/** Everyone who may read the request, apart from admins. */
export function readerIdsOf(request: ApprovalRequest): string[] {
    const approverIds = tasksOf(request).map((task) => task.approverId);
    const ccIds = request.status === 'in_progress' ? [] : ccIdsOf(request);
    return [...new Set([request.applicantId, ...approverIds, ...ccIds])];
}

export function mayRead(request: ApprovalRequest, member: Pick<Member, 'id' | 'role'>): boolean {
    return member.role === 'admin' || readerIdsOf(request).includes(member.id);
}

export function mayResubmit(request: ApprovalRequest, memberId: string): boolean {
    const stopped = request.status === 'rejected' || request.status === 'withdrawn';
    return stopped && request.applicantId === memberId;
}

/** When the last reminder went out, if that is less than a day ago. */
export function recentReminderOf(request: ApprovalRequest, now: string): string | undefined {
    const at = request.history.findLast((entry) => entry.action === 'reminded')?.at;
    return at && Date.parse(now) - Date.parse(at) < DAY_MS ? at : undefined;
}

const ACTION_BEHIND: Record<SkipReason, Outcome['action']> = {
    other_approved: 'approved',
    other_rejected: 'rejected',
    withdrawn: 'withdrawn',
    stepped_aside: 'stepped_aside',
    replaced: 'replaced',
    deactivated: 'deactivated',
};

type TaskEnding = Pick<
    Task,
    'approverId' | 'approverName' | 'state' | 'skipReason' | 'skippedBy' | 'actedAt'
>;

/** What ended a task, and through whom. Null while it is pending. */
export function outcomeOfTask(task: TaskEnding): Outcome | null {
    const { state, skipReason, skippedBy, actedAt: at } = task;
    if (state === 'pending' || !at) return null;
    if (state !== 'skipped') return { action: state, by: approverOf(task), at };
    return skipReason && skippedBy && { action: ACTION_BEHIND[skipReason], by: skippedBy, at };
}

export function outcomeOfStep(request: ApprovalRequest, stepIndex: number): Outcome | null {
    const entry = request.history.find((at) => at.closesStep && at.stepIndex === stepIndex);
    if (!entry) return null;
    const action =
        entry.action === 'rejected' || entry.action === 'withdrawn' ? entry.action : 'approved';
    return { action, by: { id: entry.actorId, name: entry.actorName }, at: entry.at };
}

/** The task, provided that it is still pending and, where an owner is given, theirs. */
export function requireOpenTask(request: ApprovalRequest, taskId: string, ownerId?: string): Task {
    const task = tasksOf(request).find(({ id }) => id === taskId);
    if (!task) throw new Refusal('not_found');
    if (ownerId && task.approverId !== ownerId) throw new Refusal('not_allowed');
    const outcome = outcomeOfTask(task);
    if (outcome) throw new Refusal('already_handled', { outcome });
    return task;
}

/** Whether several people could each decide the current step alone. */
export function isSharedWithOthers(request: ApprovalRequest): boolean {
    const { mode, tasks } = currentStepOf(request);
    return mode === 'any' && tasks.filter(isPending).length > 1;
}
