import { z } from 'zod';
import { idSchema, instantSchema } from './common';

export const notificationKindSchema = z.enum(['task', 'result', 'cc']);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const notificationSchema = z.object({
    id: idSchema,
    memberId: idSchema,
    requestId: idSchema,
    kind: notificationKindSchema,
    title: z.string(),
    message: z.string(),
    sentAt: instantSchema,
    readAt: instantSchema.nullable(),
});
export type MemberNotification = z.infer<typeof notificationSchema>;

/** What the live connection says. It carries ids only, and the app fetches the rest. */
export const liveEventSchema = z.discriminatedUnion('type', [
    z.object({ type: z.enum(['ready', 'heartbeat', 'templates', 'members', 'organisation']) }),
    z.object({ type: z.enum(['request', 'notification']), requestId: idSchema }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;

export const LIVE = { path: '/api/v1/live', heartbeatMs: 20_000, signedOutCode: 4401 } as const;

export const ANDROID_CHANNEL_ID = 'approvals';
