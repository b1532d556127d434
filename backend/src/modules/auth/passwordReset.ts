import { Refusal, type Locale, type ResetPassword, type Session } from '@nodmark/core';
import { and, eq, gt } from 'drizzle-orm';
import { NIL } from 'uuid';
import type { Services } from '../../context';
import { inTransaction } from '../../db/database';
import { resetCodes } from '../../db/schema';
import { enqueue, type JobPayloads } from '../../jobs/queue';
import { randomCode, sha256 } from '../../utils/secrets';
import { addMs } from '../../utils/time';
import { WORDING } from '../notifications/wording';
import { hashPassword, replacePassword } from './passwords';
import { startSession } from './sessions';
import { findAccount } from './signIn';

export const RESET_CODE_MINUTES = 30;

export async function issueResetCode(
    { db, now }: Pick<Services, 'db' | 'now'>,
    email: string,
): Promise<{ code: string; locale: Locale } | null> {
    const member = await findAccount(db, email);
    if (!member) return null;

    const code = randomCode();
    const issued = { codeHash: sha256(code), expiresAt: addMs(now(), RESET_CODE_MINUTES * 60_000) };
    await db
        .insert(resetCodes)
        .values({ memberId: member.id, ...issued })
        .onConflictDoUpdate({ target: resetCodes.memberId, set: issued });
    return { code, locale: member.locale };
}

/** Only the job looks the address up, so the answer cannot tell who has an account. */
export async function askForResetCode(
    { db, mailer, throttle }: Services,
    email: string,
    address: string,
): Promise<void> {
    if (!mailer) throw new Refusal('mail_not_set_up');
    await throttle.spend('resetByAddress', address);
    await throttle.spend('resetMail', email);
    await enqueue(db, 'mailResetCode', { email });
}

export async function mailResetCode(
    services: Services,
    { email }: JobPayloads['mailResetCode'],
): Promise<void> {
    const issued = await issueResetCode(services, email);
    if (!issued) return;
    const mail = WORDING[issued.locale].resetCode(issued.code, RESET_CODE_MINUTES);
    await services.mailer?.send({ to: email, ...mail });
}

export async function resetPassword(services: Services, reset: ResetPassword): Promise<Session> {
    const { db, throttle, live, now } = services;
    await throttle.spend('resetCode', reset.email);
    const passwordHash = await hashPassword(reset.password);

    const member = await inTransaction(db, async (tx) => {
        const account = await findAccount(tx, reset.email);
        const [used] = await tx
            .delete(resetCodes)
            .where(
                and(
                    eq(resetCodes.memberId, account?.id ?? NIL),
                    eq(resetCodes.codeHash, sha256(reset.code)),
                    gt(resetCodes.expiresAt, now()),
                ),
            )
            .returning();
        if (!account || !used) throw new Refusal('reset_code_invalid', { field: 'code' });
        await replacePassword(tx, account.id, passwordHash);
        return { ...account, passwordHash };
    });
    live.recheckSessions(member);
    return startSession(services, member);
}
