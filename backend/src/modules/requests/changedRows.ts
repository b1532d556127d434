import { isPending, keyValuesOf, tasksOf, type ApprovalRequest, type Change } from '@nodmark/core';
import { v7 as newId } from 'uuid';
import type * as schema from '../../db/schema';
import type { Idempotency } from './idempotency';

type Table = 'requests' | 'attachments' | 'tasks' | 'signatures' | 'history' | 'notifications';

export type ChangedRows = { [Name in Table]: (typeof schema)[Name]['$inferInsert'][] } & {
    /** Those whose task has just ended, so that its notification no longer counts as unread. */
    relievedIds: string[];
};

function rowsOfNewRequest(request: ApprovalRequest): Pick<ChangedRows, 'requests' | 'attachments'> {
    const { steps, history, fields, attachments, ...columns } = request;
    return {
        requests: [
            {
                ...columns,
                keyValues: keyValuesOf(fields, request.values),
                path: steps.map(({ tasks: _tasks, ...step }) => step),
                revision: history.length,
            },
        ],
        attachments: attachments.map(({ id: uploadId, fieldKey }, position) => ({
            requestId: request.id,
            position,
            fieldKey,
            uploadId,
        })),
    };
}

/** The rows that a change adds or alters. `before` is null for a request that is new. */
export function changedRows(
    before: ApprovalRequest | null,
    { request, notices }: Change,
    now: string,
    idempotency?: Idempotency,
): ChangedRows {
    const requestId = request.id;
    const untouched = new Set(before ? tasksOf(before) : []);
    const tasks = request.steps.flatMap((step) =>
        step.tasks.flatMap((task, position) =>
            untouched.has(task) ? [] : [{ ...task, requestId, position }],
        ),
    );
    const entriesBefore = before?.history.length ?? 0;

    return {
        ...(before ? { requests: [], attachments: [] } : rowsOfNewRequest(request)),
        tasks,
        signatures: tasks.flatMap(({ id, signature }) =>
            signature ? [{ ...signature, taskId: id }] : [],
        ),
        history: request.history.slice(entriesBefore).map((entry, index) => ({
            ...entry,
            ...idempotency,
            requestId,
            position: entriesBefore + index,
        })),
        notifications: notices.map((notice) => ({
            ...notice,
            id: newId(),
            requestId,
            sentAt: now,
        })),
        relievedIds: tasks.filter((task) => !isPending(task)).map((task) => task.approverId),
    };
}
