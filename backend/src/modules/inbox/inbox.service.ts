import type { InboxQuery, InboxRow, InboxTab, Page, PageQuery, Person } from '@nodmark/core';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/database';
import { jsonObject } from '../../db/json';
import { pageLimit, PageOrder } from '../../db/paging';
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

type Lister = (context: Context, query: PageQuery) => Promise<Page<InboxRow>>;

function lister(
    tab: InboxTab,
    source: typeof tasks | typeof notifications,
    order: PageOrder,
    isMine: SQL,
): Lister {
    const row = jsonObject<Omit<InboxRow, 'taskId' | 'task'>>({
        requestId: requests.id,
        ...requestRowColumns,
        ...(source === tasks && taskColumns),
    });
    const statement = prepared((db) =>
        db
            .select({ row, cursor: order.cursor })
            .from(source)
            .innerJoin(requests, eq(requests.id, source.requestId))
            .innerJoin(templateVersions, versionOfRequest)
            .where(and(isMine, order.afterCursor))
            .orderBy(...order.sorting)
            .limit(pageLimit)
            .prepare(`inbox_${tab}`),
    );
    return ({ db, caller }, query) => order.read(statement(db), query, { memberId: caller.id });
}

const LISTERS: Record<InboxTab, Lister> = {
    pending: lister('pending', tasks, new PageOrder(tasks.createdAt, tasks.id), isMyPendingTask),
    handled: lister('handled', tasks, new PageOrder(tasks.actedAt, tasks.id), isMyHandledTask),
    cc: lister(
        'cc',
        notifications,
        new PageOrder(notifications.sentAt, notifications.id),
        isMyCopy,
    ),
};

export function listInbox(context: Context, query: InboxQuery): Promise<Page<InboxRow>> {
    return LISTERS[query.tab](context, query);
}
