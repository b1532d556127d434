import type { Page, PageQuery, RequestRow, RequestsQuery, Values } from '@nodmark/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { jsonObject } from '../../db/json';
import { pagedList } from '../../db/paging';
import { requests, templateVersions } from '../../db/schema';
import { requestRowColumns, versionOfRequest, viewerId } from './requestRows';

const REQUEST_ROWS = {
    row: jsonObject<RequestRow>({ id: requests.id, ...requestRowColumns }),
    from: sql`${requests} join ${templateVersions} on ${versionOfRequest}`,
    order: { time: requests.createdAt, id: requests.id, first: 'newest' },
} as const;

const isMine = eq(requests.applicantId, viewerId);

const mine = pagedList({ ...REQUEST_ROWS, name: 'my_requests', where: [isMine] });

const mineByStatus = pagedList({
    ...REQUEST_ROWS,
    name: 'my_requests_by_status',
    where: [isMine, eq(requests.status, sql.placeholder('status'))],
});

const open = pagedList({
    ...REQUEST_ROWS,
    name: 'open_requests',
    where: [eq(requests.orgId, sql.placeholder('orgId')), sql`${requests.status} = 'in_progress'`],
    order: { time: requests.stepStartedAt, id: requests.id, first: 'oldest' },
});

export function listMyRequests(
    { db, caller }: Context,
    query: RequestsQuery,
): Promise<Page<RequestRow>> {
    return (query.status ? mineByStatus : mine)(db, query, {
        memberId: caller.id,
        status: query.status,
    });
}

export function listOpenRequests(
    { db, caller }: Context,
    query: PageQuery,
): Promise<Page<RequestRow>> {
    return open(db, query, { memberId: caller.id, orgId: caller.orgId });
}

/** What a copy field takes its value from. */
export async function lastSubmittedValues(
    { db, caller }: Context,
    templateId: string,
): Promise<Values> {
    const [last] = await db
        .select({ values: requests.values })
        .from(requests)
        .where(and(eq(requests.applicantId, caller.id), eq(requests.templateId, templateId)))
        .orderBy(desc(requests.createdAt), desc(requests.id))
        .limit(1);
    return last?.values ?? {};
}
