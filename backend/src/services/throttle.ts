import { Refusal } from '@nodmark/core';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { throttles } from '../db/schema';
import { sha256 } from '../utils/secrets';

const WINDOW_SECONDS = 15 * 60;

/** Attempts allowed in one window. Those by address count failures only, as offices share one. */
const ALLOWANCES = {
    signInFromOnePlace: 10,
    signInToAccount: 100,
    signInByAddress: 1000,
    inviteCodeByAddress: 30,
    wrongInviteCode: 1,
    resetCode: 10,
    resetMail: 5,
    resetByAddress: 1000,
    invitationMail: 500,
    password: 5,
} as const;

export type Allowance = keyof typeof ALLOWANCES;

function tooMany({ msBeforeNext }: RateLimiterRes): Refusal {
    const minutes = Math.max(1, Math.ceil(msBeforeNext / 60_000));
    return new Refusal('too_many_attempts', { params: { minutes } });
}

const keyOf = (allowance: Allowance, subject: string): string => `${allowance}:${sha256(subject)}`;

/** Counts in PostgreSQL, so that every server process sees the same attempts. */
export class Throttle {
    private readonly counters: RateLimiterPostgres;

    constructor(db: Database) {
        this.counters = new RateLimiterPostgres({
            storeClient: db.$client,
            storeType: 'pool',
            tableName: getTableName(throttles),
            tableCreated: true,
            points: Math.max(...Object.values(ALLOWANCES)),
            duration: WINDOW_SECONDS,
        });
    }

    /** Counts one attempt, and says whether it was within the allowance. */
    async count(allowance: Allowance, subject: string): Promise<boolean> {
        const used = await this.counters.penalty(keyOf(allowance, subject));
        return used.consumedPoints <= ALLOWANCES[allowance];
    }

    /** Counts an attempt before it is made, so that guessing in parallel gains nothing. */
    async spend(allowance: Allowance, subject: string): Promise<void> {
        const used = await this.counters.penalty(keyOf(allowance, subject));
        if (used.consumedPoints > ALLOWANCES[allowance]) throw tooMany(used);
    }

    async refuseIfSpent(allowance: Allowance, subject: string): Promise<void> {
        const used = await this.counters.get(keyOf(allowance, subject));
        if (used && used.consumedPoints >= ALLOWANCES[allowance]) throw tooMany(used);
    }

    async forgive(allowance: Allowance, subject: string): Promise<void> {
        await this.counters.delete(keyOf(allowance, subject));
    }
}
