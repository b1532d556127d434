import { Refusal } from '../refusals';
import type { Person } from '../schemas/common';
import type { NotificationKind } from '../schemas/notifications';
import type {
    Action,
    ApprovalRequest,
    HistoryEntry,
    RequestStatus,
    RequestStep,
    SkipReason,
    Task,
} from '../schemas/requests';
import { resolveApprovers, type Assignment, type Circumstances } from './approvers';
import type { Directory } from './directory';
import { ccIdsOf, circumstancesOf, currentStepOf, isPending, outcomeOfStep } from './queries';

/** Everything outside the request that a command depends on. */
export interface Moment {
    actor: Person;
    now: string;
    directory: Directory;
    newId: () => string;
}

export interface Notice {
    memberId: string;
    kind: NotificationKind;
}

/** What a command gives back: the request as it now stands, and whom to tell. */
export interface Change {
    request: ApprovalRequest;
    notices: Notice[];
}

export type Command = (request: ApprovalRequest, moment: Moment) => Change;

type EntryDetails = Partial<
    Pick<HistoryEntry, 'taskId' | 'closesStep' | 'comment' | 'leaver' | 'newcomer'>
>;

/**
 * The moves that commands are made of. It never alters the request that it was given, and a
 * task that it leaves alone stays the same object, which is how the server knows what to save.
 */
export class Transition implements Change {
    readonly request: ApprovalRequest;
    readonly notices: Notice[] = [];
    private readonly moment: Moment;

    constructor(request: ApprovalRequest, moment: Moment) {
        this.moment = moment;
        this.request = {
            ...request,
            steps: request.steps.map((step) => ({ ...step, tasks: [...step.tasks] })),
            history: [...request.history],
        };
    }

    get step(): RequestStep {
        return currentStepOf(this.request);
    }

    get pendingTasks(): Task[] {
        return this.step.tasks.filter(isPending);
    }

    get circumstances(): Circumstances {
        return circumstancesOf(this.request, this.moment.directory);
    }

    requireUndecided(stepIndex: number): void {
        const outcome = outcomeOfStep(this.request, stepIndex);
        if (outcome) throw new Refusal('already_handled', { outcome });
    }

    record(action: Action, details: EntryDetails = {}): void {
        const { actor, now } = this.moment;
        this.request.history.push({
            action,
            actorId: actor.id,
            actorName: actor.name,
            stepIndex: this.request.currentStepIndex,
            taskId: null,
            closesStep: false,
            leaver: null,
            newcomer: null,
            comment: null,
            at: now,
            ...details,
        });
    }

    update(task: Task, changes: Partial<Task>): void {
        this.step.tasks = this.step.tasks.map((other) =>
            other.id === task.id ? { ...other, ...changes } : other,
        );
    }

    skip(tasks: Task[], skipReason: SkipReason): void {
        const { actor: skippedBy, now: actedAt } = this.moment;
        const ids = new Set(tasks.map((task) => task.id));
        this.step.tasks = this.step.tasks.map((task) =>
            ids.has(task.id)
                ? { ...task, state: 'skipped', skipReason, skippedBy, actedAt, takenAt: null }
                : task,
        );
    }

    notify(memberId: string, kind: NotificationKind): void {
        this.notices.push({ memberId, kind });
    }

    ask(assignments: Assignment[]): void {
        for (const { approver, origin, inPlaceOf } of assignments) {
            this.step.tasks.push({
                id: this.moment.newId(),
                stepIndex: this.request.currentStepIndex,
                approverId: approver.id,
                approverName: approver.name,
                origin,
                inPlaceOf,
                state: 'pending',
                skipReason: null,
                skippedBy: null,
                comment: null,
                createdAt: this.moment.now,
                takenAt: null,
                actedAt: null,
                signature: null,
            });
            this.notify(approver.id, 'task');
        }
    }

    startStep(index: number): void {
        this.request.currentStepIndex = index;
        this.request.stepStartedAt = this.moment.now;
        this.ask(resolveApprovers(this.step, this.circumstances));
    }

    finish(status: Exclude<RequestStatus, 'in_progress'>): void {
        this.request.status = status;
        this.request.finishedAt = this.moment.now;
        if (status === 'withdrawn') return;

        this.notify(this.request.applicantId, 'result');
        for (const memberId of ccIdsOf(this.request)) this.notify(memberId, 'cc');
    }
}
