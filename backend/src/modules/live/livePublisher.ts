import type { LiveEvent } from '@nodmark/core';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { logFailure } from '../../utils/logger';

export const LIVE_CHANNEL = 'nodmark_live';

/** What one server tells all of them. With no event, it asks them to recheck those sessions. */
export interface Broadcast {
    orgId: string;
    memberIds: string[];
    alsoTo?: 'admins' | 'everyone';
    event?: LiveEvent;
}

/** A NOTIFY payload holds 8,000 bytes. */
const IDS_PER_BROADCAST = 150;
const BATCH_MS = 25;
const RETRY_MS = 1000;

/**
 * Sends after the commit, in small batches. Inside a transaction, NOTIFY would make every
 * commit in the database wait its turn for the disk.
 */
export class LivePublisher {
    private readonly db: Database;
    private waiting: string[] = [];
    private timer: NodeJS.Timeout | undefined;

    constructor(db: Database) {
        this.db = db;
    }

    toEveryone(orgId: string, event: LiveEvent): void {
        this.publish({ orgId, memberIds: [], alsoTo: 'everyone', event });
    }

    toAdminsAnd(orgId: string, memberIds: string[], event: LiveEvent): void {
        this.publish({ orgId, memberIds, alsoTo: 'admins', event });
    }

    toMembers(orgId: string, memberIds: string[], event: LiveEvent): void {
        if (memberIds.length > 0) this.publish({ orgId, memberIds, event });
    }

    /** Closes the member's sockets whose session has ended, and picks up a change of role. */
    recheckSessions({ orgId, id }: { orgId: string; id: string }): void {
        this.publish({ orgId, memberIds: [id] });
    }

    async flush(): Promise<void> {
        clearTimeout(this.timer);
        this.timer = undefined;
        const batch = this.waiting;
        this.waiting = [];
        if (batch.length === 0) return;
        try {
            await this.db.execute(
                sql`select pg_notify(${LIVE_CHANNEL}, unnest(${sql.param(batch)}::text[]))`,
            );
        } catch (error) {
            logFailure('Live updates are delayed')(error);
            this.waiting.unshift(...batch);
            this.flushIn(RETRY_MS);
        }
    }

    private publish({ memberIds, ...broadcast }: Broadcast): void {
        const first = memberIds.slice(0, IDS_PER_BROADCAST);
        this.waiting.push(JSON.stringify({ ...broadcast, memberIds: first }));
        this.flushIn(BATCH_MS);

        const rest = memberIds.slice(IDS_PER_BROADCAST);
        if (rest.length > 0) this.publish({ ...broadcast, memberIds: rest, alsoTo: undefined });
    }

    private flushIn(delayMs: number): void {
        this.timer ??= setTimeout(() => void this.flush(), delayMs).unref();
    }
}
