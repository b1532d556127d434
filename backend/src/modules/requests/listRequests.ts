import type { Page, PageQuery, RequestRow, RequestsQuery, Values } from '@nodmark/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/database';
import { jsonObject } from '../../db/json';
import { pageLimit, PageOrder } from '../../db/paging';
import { requests, templateVersions } from '../../db/schema';
import { requestRowColumns, versionOfRequest, viewerId } from './requestRows';

type Lister = (context: Context, query: RequestsQuery) => Promise<Page<RequestRow>>;

const row = jsonObject<RequestRow>({ id: requests.id, ...requestRowColumns });

function lister(name: string, order: PageOrder, ...conditions: SQL[]): Lister {
    const statement = prepared((db) =>
        db
            .select({ row, cursor: order.cursor })
            .from(requests)
            .innerJoin(templateVersions, versionOfRequest)
            .where(and(...conditions, order.afterCursor))
            .orderBy(...order.sorting)
            .limit(pageLimit)
            .prepare(name),
    );
    return ({ db, caller: { id: memberId, orgId } }, query) =>
        order.read(statement(db), query, { memberId, orgId, status: query.status });
}

const newestFirst = new PageOrder(requests.createdAt, requests.id);
const isMine = eq(requests.applicantId, viewerId);
const hasStatus = eq(requests.status, sql.placeholder('status'));

const listMine = lister('my_requests', newestFirst, isMine);
const listMineByStatus = lister('my_requests_by_status', newestFirst, isMine, hasStatus);

export const listMyRequests: Lister = (context, query) =>
    (query.status ? listMineByStatus : listMine)(context, query);

export const listOpenRequests: (context: Context, query: PageQuery) => Promise<Page<RequestRow>> =
    lister(
        'open_requests',
        new PageOrder(requests.stepStartedAt, requests.id, 'oldest'),
        eq(requests.orgId, sql.placeholder('orgId')),
        sql`${requests.status} = 'in_progress'`,
    );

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
