import { fitsPasswordHash, Refusal, type ChangePassword } from '@nodmark/core';
import bcrypt from 'bcrypt';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import { inTransaction, type Queries } from '../../db/database';
import { members, resetCodes, sessions, type MemberRow } from '../../db/schema';

const BCRYPT_COST = 11;
/** Checked when there is no account, so that the time taken does not tell who has one. */
const NOBODYS_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(60, '.');

export const hashPassword = (password: string): Promise<string> =>
    bcrypt.hash(password, BCRYPT_COST);

export async function isPasswordOf(
    member: MemberRow | undefined,
    password: string,
): Promise<boolean> {
    const matches = await bcrypt.compare(password, member?.passwordHash ?? NOBODYS_HASH);
    return matches && fitsPasswordHash(password);
}

/** Asks a signed-in member for their password again. A wrong one leaves them signed in. */
export async function confirmPassword(
    { db, throttle, caller }: Context,
    password: string,
    field: string,
): Promise<void> {
    await throttle.spend('password', caller.id);
    const [member] = await db.select().from(members).where(eq(members.id, caller.id));
    if (!(await isPasswordOf(member, password))) throw new Refusal('wrong_password', { field });
    await throttle.forgive('password', caller.id);
}

/** Stores the password and ends whatever the old one let in, except the session to keep. */
export async function replacePassword(
    tx: Queries,
    memberId: string,
    passwordHash: string,
    tokenHashToKeep = '',
): Promise<void> {
    await tx.update(members).set({ passwordHash }).where(eq(members.id, memberId));
    await tx.delete(resetCodes).where(eq(resetCodes.memberId, memberId));
    await tx
        .delete(sessions)
        .where(and(eq(sessions.memberId, memberId), ne(sessions.tokenHash, tokenHashToKeep)));
}

export async function changePassword(context: Context, change: ChangePassword): Promise<void> {
    const { db, live, caller } = context;
    await confirmPassword(context, change.currentPassword, 'currentPassword');
    const passwordHash = await hashPassword(change.password);
    await inTransaction(db, (tx) => replacePassword(tx, caller.id, passwordHash, caller.tokenHash));
    live.recheckSessions(caller);
}
