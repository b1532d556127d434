import { randomBytes } from 'node:crypto';
import { DAY_MS, Refusal, type Device, type Session } from '@nodmark/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context, Services } from '../../context';
import { inTransaction, prepared } from '../../db/database';
import { jsonObject } from '../../db/json';
import {
    members,
    organisations,
    sessions,
    type MemberRow,
    type OrganisationRow,
} from '../../db/schema';
import { sha256 } from '../../utils/secrets';
import { addMs } from '../../utils/time';
import { memberView } from '../members/memberView';

/** A session ends after this long without use. */
const SESSION_MS = 30 * DAY_MS;

export type Caller = Pick<MemberRow, 'id' | 'orgId' | 'displayName' | 'role' | 'locale'> &
    Pick<
        OrganisationRow,
        'timeZone' | 'trialEndsAt' | 'subscriptionStatus' | 'directoryRevision'
    > & { tokenHash: string; sessionEndsAt: string };

export const isLiveSession = and(
    eq(sessions.tokenHash, sql.placeholder('tokenHash')),
    gt(sessions.expiresAt, sql.placeholder('now')),
);

const callerByToken = prepared((db) =>
    db
        .select({
            caller: jsonObject<Caller>({
                id: members.id,
                orgId: members.orgId,
                displayName: members.displayName,
                role: members.role,
                locale: members.locale,
                timeZone: organisations.timeZone,
                trialEndsAt: organisations.trialEndsAt,
                subscriptionStatus: organisations.subscriptionStatus,
                directoryRevision: organisations.directoryRevision,
                tokenHash: sessions.tokenHash,
                sessionEndsAt: sessions.expiresAt,
            }),
        })
        .from(sessions)
        .innerJoin(members, and(eq(members.id, sessions.memberId), sql`${members.active}`))
        .innerJoin(organisations, eq(organisations.id, members.orgId))
        .where(isLiveSession)
        .prepare('caller_by_token'),
);

export async function findCaller(
    { db, now }: Services,
    tokenHash: string,
): Promise<Caller | undefined> {
    const at = now();
    const caller = (await callerByToken(db).execute({ tokenHash, now: at }))[0]?.caller;
    // Renewed once a day at most, so that reading stays free of writes.
    if (caller && Date.parse(caller.sessionEndsAt) - Date.parse(at) < SESSION_MS - DAY_MS) {
        const expiresAt = addMs(at, SESSION_MS);
        await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return caller;
}

export async function startSession({ db, now }: Services, member: MemberRow): Promise<Session> {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = addMs(now(), SESSION_MS);
    await inTransaction(db, async (tx) => {
        // A reset or deactivation during the slow password check must not miss this session.
        const [current] = await tx
            .select()
            .from(members)
            .where(eq(members.id, member.id))
            .for('share');
        if (!current?.active || current.passwordHash !== member.passwordHash) {
            throw new Refusal('wrong_credentials');
        }
        await tx
            .insert(sessions)
            .values({ tokenHash: sha256(token), memberId: member.id, expiresAt });
    });
    return { token, member: memberView(member, member) };
}

export async function endSession({ db, live, caller }: Context): Promise<void> {
    await db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
    live.recheckSessions(caller);
}

/** A device follows its newest session, so it never gets an earlier user's pushes. */
export async function registerDevice({ db, caller }: Context, device: Device): Promise<void> {
    await inTransaction(db, async (tx) => {
        await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${device.token}))`);
        await tx
            .update(sessions)
            .set({ pushToken: null, pushPlatform: null })
            .where(eq(sessions.pushToken, device.token));
        await tx
            .update(sessions)
            .set({ pushToken: device.token, pushPlatform: device.platform })
            .where(eq(sessions.tokenHash, caller.tokenHash));
    });
}

export async function removeExpiredSessions({ db, now }: Services): Promise<void> {
    await db.delete(sessions).where(lt(sessions.expiresAt, now()));
}
