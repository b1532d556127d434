import type { MemberNotification } from '@nodmark/core';
import { and, desc, eq, isNull, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared, type Queries } from '../../db/database';
import { members, notifications, requests, templateVersions } from '../../db/schema';
import { readRequest } from '../requests/loadRequest';
import { versionOfRequest } from '../requests/requestRows';
import { WORDING } from './wording';

const toMemberAbout = (
    memberId: string | Placeholder,
    requestId: string | Placeholder,
): SQL | undefined =>
    and(eq(notifications.memberId, memberId), eq(notifications.requestId, requestId));

const { applicantName, serialNo, status } = requests;

const notificationsAbout = prepared((db) =>
    db
        .select({
            notification: notifications,
            locale: members.locale,
            subject: { templateName: templateVersions.name, applicantName, serialNo, status },
        })
        .from(notifications)
        .innerJoin(members, eq(members.id, notifications.memberId))
        .innerJoin(requests, eq(requests.id, notifications.requestId))
        .innerJoin(templateVersions, versionOfRequest)
        .where(toMemberAbout(sql.placeholder('memberId'), sql.placeholder('requestId')))
        .orderBy(desc(notifications.sentAt), notifications.id)
        .prepare('notifications_about'),
);

/** One member's notifications about one request, newest first and in their language. */
export async function loadNotifications(
    db: Queries,
    memberId: string,
    requestId: string,
): Promise<MemberNotification[]> {
    const rows = await notificationsAbout(db).execute({ memberId, requestId });
    return rows.map(({ notification, locale, subject }) => ({
        ...notification,
        ...WORDING[locale][notification.kind](subject),
    }));
}

export async function listNotifications(
    context: Context,
    requestId: string,
): Promise<MemberNotification[]> {
    await readRequest(context, requestId);
    return loadNotifications(context.db, context.caller.id, requestId);
}

export async function markRead(context: Context, requestId: string): Promise<void> {
    const { db, live, caller, now } = context;
    await readRequest(context, requestId);
    const { rowCount } = await db
        .update(notifications)
        .set({ readAt: now() })
        .where(and(toMemberAbout(caller.id, requestId), isNull(notifications.readAt)));
    // The dot goes on the member's other devices too.
    if (rowCount) live.toMembers(caller.orgId, [caller.id], { type: 'request', requestId });
}
