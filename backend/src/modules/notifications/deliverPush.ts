import { eq, sql } from 'drizzle-orm';
import type { Services } from '../../context';
import { prepared } from '../../db/database';
import { notifications, sessions } from '../../db/schema';
import type { JobPayloads } from '../../jobs/queue';
import { isLiveSession } from '../auth/sessions';
import { loadNotifications } from './notifications.service';

const targetOfPush = prepared((db) =>
    db
        .select({
            token: sessions.pushToken,
            platform: sessions.pushPlatform,
            memberId: notifications.memberId,
            requestId: notifications.requestId,
        })
        .from(sessions)
        .innerJoin(notifications, eq(notifications.id, sql.placeholder('notificationId')))
        .where(isLiveSession)
        .prepare('target_of_push'),
);

/** Sends one notification to one device, if that device is still signed in. */
export async function deliverPush(
    { db, push, now }: Services,
    { notificationId, tokenHash }: JobPayloads['push'],
    isRetry: boolean,
): Promise<void> {
    const [target] = await targetOfPush(db).execute({ notificationId, tokenHash, now: now() });
    if (!target?.token || !target.platform) return;

    const { token, platform, memberId, requestId } = target;
    const all = await loadNotifications(db, memberId, requestId);
    const due = all.find(({ id }) => id === notificationId);
    // A late retry must not replace newer news on the device.
    if (!due || (isRetry && all.some(({ sentAt }) => sentAt > due.sentAt))) return;

    const { title, message } = due;
    const result = await push?.send({ device: { token, platform }, requestId, title, message });
    if (result === 'device_gone') {
        await db
            .update(sessions)
            .set({ pushToken: null, pushPlatform: null })
            .where(eq(sessions.pushToken, token));
    }
}
