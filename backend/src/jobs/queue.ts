import { sql } from 'drizzle-orm';
import { Logger } from 'graphile-worker';
import type { Queries } from '../db/database';
import { logger } from '../utils/logger';

/** Payloads hold no secret: a job looks up or makes what it sends. */
export interface JobPayloads {
    push: { notificationId: string; tokenHash: string };
    mailInvitation: { email: string; inviterId: string };
    mailResetCode: { email: string };
    tidy: object;
}

/** With the queue's growing waits, twelve tries span about half a day. */
export const MAX_ATTEMPTS = 12;

export async function enqueue<Name extends keyof JobPayloads>(
    db: Queries,
    name: Name,
    payload: JobPayloads[Name],
): Promise<void> {
    await db.execute(sql`
        select graphile_worker.add_job(
            ${name}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPTS}
        )`);
}

export const jobLogger = new Logger(() => (level: string, message: string) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
});
