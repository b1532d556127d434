import type { InboxQuery, InboxRow, InboxTab, Page, Person } from '@nodmark/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { jsonObject } from '../../db/json';
import { pagedList, type PageReader } from '../../db/paging';
import { notifications, requests, tasks, templateVersions } from '../../db/schema';
import { requestRowColumns, versionOfRequest } from '../requests/requestRows';
import { isMyCopy, isMyHandledTask, isMyPendingTask } from './counts';

const stepOfTask = sql`${requests.path} -> ${tasks.stepIndex}`;

const taskColumns: Record<'taskId' | 'task', SQLWrapper> = {
    taskId: tasks.id,
    task: jsonObject<NonNullable<InboxRow['task']>>({
        approverId: tasks.approverId,
        approverName: tasks.approverName,
        state: tasks.state,
        skipReason: tasks.skipReason,
        skippedBy: tasks.skippedBy,
        createdAt: tasks.createdAt,
        actedAt: tasks.actedAt,
        stepName: sql`${stepOfTask} -> 'name'`,
        needsSignature: sql`${stepOfTask} -> 'needsSignature'`,
        takenBy: sql`(
            select ${jsonObject<Person>({ id: sql`taken.approver_id`, name: sql`taken.approver_name` })}
            from ${tasks} taken
            where taken.request_id = ${requests.id} and taken.taken_at is not null
        )`,
    }),
};

const requestColumns = { requestId: requests.id, ...requestRowColumns };

const withRequest = (source: typeof tasks | typeof notifications): SQL => sql`
    ${source} join ${requests} on ${requests.id} = ${source.requestId}
    join ${templateVersions} on ${versionOfRequest}`;

const TASK_ROWS = {
    row: jsonObject<InboxRow>({ ...requestColumns, ...taskColumns }),
    from: withRequest(tasks),
};

const TABS: Record<InboxTab, PageReader<InboxRow>> = {
    pending: pagedList({
        ...TASK_ROWS,
        name: 'inbox_pending',
        where: [isMyPendingTask],
        order: { time: tasks.createdAt, id: tasks.id, first: 'newest' },
    }),
    handled: pagedList({
        ...TASK_ROWS,
        name: 'inbox_handled',
        where: [isMyHandledTask],
        order: { time: tasks.actedAt, id: tasks.id, first: 'newest' },
    }),
    cc: pagedList({
        name: 'inbox_cc',
        row: jsonObject<Omit<InboxRow, keyof typeof taskColumns>>(requestColumns),
        from: withRequest(notifications),
        where: [isMyCopy],
        order: { time: notifications.sentAt, id: notifications.id, first: 'newest' },
    }),
};

export function listInbox({ db, caller }: Context, query: InboxQuery): Promise<Page<InboxRow>> {
    return TABS[query.tab](db, query, { memberId: caller.id });
}
