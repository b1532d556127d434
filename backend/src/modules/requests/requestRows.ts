import type { RequestRow } from '@nodmark/core';
import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import { notifications, requests, templateVersions } from '../../db/schema';

/** The member whose list it is. */
export const viewerId = sql.placeholder('memberId');

export const versionOfRequest = and(
    eq(templateVersions.templateId, requests.templateId),
    eq(templateVersions.version, requests.templateVersion),
);

/** What every list shows of a request, given `requests` joined to its template version. */
export const requestRowColumns: Record<keyof Omit<RequestRow, 'id'>, SQLWrapper> = {
    serialNo: requests.serialNo,
    status: requests.status,
    templateName: templateVersions.name,
    templateIcon: templateVersions.icon,
    applicantName: requests.applicantName,
    keyValues: requests.keyValues,
    currentStepIndex: requests.currentStepIndex,
    currentStepName: sql`${requests.path} -> ${requests.currentStepIndex} -> 'name'`,
    createdAt: requests.createdAt,
    stepStartedAt: requests.stepStartedAt,
    finishedAt: requests.finishedAt,
    // A count, because PostgreSQL may answer `exists` by reading all of the member's notifications.
    unread: sql`(
        select count(*) > 0 from ${notifications} unread
        where unread.request_id = ${requests.id} and unread.member_id = ${viewerId}
            and unread.read_at is null
    )`,
};
