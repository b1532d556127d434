import { LIMITS, type Me } from '@nodmark/core';
import { sql, type SQL } from 'drizzle-orm';
import { jsonObject } from '../../db/json';
import { notifications, requests, tasks } from '../../db/schema';
import { viewerId } from '../requests/requestRows';

// The states are literals, because a prepared statement cannot use a partial index otherwise.
export const isMyPendingTask = sql`${tasks.approverId} = ${viewerId} and ${tasks.state} = 'pending'`;
export const isMyHandledTask = sql`${tasks.approverId} = ${viewerId} and ${tasks.state} <> 'pending'`;
export const isMyCopy = sql`${notifications.memberId} = ${viewerId} and ${notifications.kind} = 'cc'`;

const countOf = (source: SQL): SQL =>
    sql`(select count(*) from (select from ${source} limit ${sql.raw(String(LIMITS.count))}) counted)`;

export const countsOfMember = jsonObject<Me['counts']>({
    toApprove: countOf(sql`${tasks} where ${isMyPendingTask}`),
    myRequests: countOf(sql`${requests} where ${requests.applicantId} = ${viewerId}`),
    cc: countOf(sql`${notifications} where ${isMyCopy}`),
});
