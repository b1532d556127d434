import { DAY_MS, Refusal, TRIAL, type Session, type SignUp } from '@nodmark/core';
import { and, eq, gt } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { Services } from '../../context';
import { inTransaction, type Queries } from '../../db/database';
import { refuseOn } from '../../db/errors';
import { found } from '../../db/rows';
import { members, organisations, type MemberRow } from '../../db/schema';
import { addMs } from '../../utils/time';
import { changeDirectory } from '../members/directory';
import { newInvite } from '../members/invitations';
import { requireFreeSeat } from '../organisations/subscriptions';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

type Account = Pick<MemberRow, 'email' | 'passwordHash' | 'displayName' | 'locale'>;

async function insertMember(
    tx: Queries,
    member: Account & Pick<MemberRow, 'orgId' | 'role'>,
): Promise<MemberRow> {
    const rows = await tx
        .insert(members)
        .values({ id: newId(), ...member })
        .returning()
        .catch(refuseOn('members_email', () => new Refusal('email_taken', { field: 'email' })));
    return found(rows);
}

function foundOrganisation(
    { db, now }: Services,
    account: Account,
    details: { name: string; timeZone: string },
): Promise<MemberRow> {
    return inTransaction(db, async (tx) => {
        const [id, createdAt] = [newId(), now()];
        await tx.insert(organisations).values({
            id,
            ...details,
            ...newInvite(createdAt),
            createdAt,
            trialEndsAt: addMs(createdAt, TRIAL.days * DAY_MS),
            subscriptionStatus: 'trial',
            seats: TRIAL.seats,
        });
        return insertMember(tx, { ...account, orgId: id, role: 'admin' });
    });
}

async function joinOrganisation(
    services: Services,
    account: Account,
    code: string,
    address: string,
): Promise<MemberRow> {
    const { db, throttle, now } = services;
    const wrongCode = (): Refusal => new Refusal('invite_code_invalid', { field: 'inviteCode' });

    await throttle.refuseIfSpent('inviteCodeByAddress', address);
    const [inviter] = await db
        .select({ id: organisations.id })
        .from(organisations)
        .where(and(eq(organisations.inviteCode, code), gt(organisations.inviteExpiresAt, now())));
    if (!inviter) {
        // A whole office that tries the same outdated code has made one guess.
        const isNewGuess = await throttle.count('wrongInviteCode', `${code} ${address}`);
        if (isNewGuess) await throttle.count('inviteCodeByAddress', address);
        throw wrongCode();
    }

    return changeDirectory(services, inviter.id, async (tx, organisation) => {
        if (organisation.inviteCode !== code) throw wrongCode();
        await requireFreeSeat(tx, organisation);
        return insertMember(tx, { ...account, orgId: organisation.id, role: 'member' });
    });
}

export async function signUp(services: Services, input: SignUp, address: string): Promise<Session> {
    const { email, displayName, locale, password } = input;
    const account = { email, displayName, locale, passwordHash: await hashPassword(password) };
    const member =
        'inviteCode' in input
            ? await joinOrganisation(services, account, input.inviteCode, address)
            : await foundOrganisation(services, account, {
                  name: input.organisationName,
                  timeZone: input.timeZone,
              });
    return startSession(services, member);
}
