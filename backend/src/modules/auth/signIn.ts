import { Refusal, type Session, type SignIn } from '@nodmark/core';
import { and, eq } from 'drizzle-orm';
import type { Services } from '../../context';
import type { Queries } from '../../db/database';
import { members, type MemberRow } from '../../db/schema';
import { isPasswordOf } from './passwords';
import { startSession } from './sessions';

export async function findAccount(db: Queries, email: string): Promise<MemberRow | undefined> {
    const [member] = await db
        .select()
        .from(members)
        .where(and(eq(members.email, email), eq(members.active, true)));
    return member;
}

export async function signIn(
    services: Services,
    { email, password }: SignIn,
    address: string,
): Promise<Session> {
    const { db, throttle } = services;
    // The tight limit is for one account from one place, so a stranger cannot lock its owner out.
    const accountAndPlace = `${email} ${address}`;
    await throttle.refuseIfSpent('signInByAddress', address);
    await throttle.spend('signInFromOnePlace', accountAndPlace);
    await throttle.spend('signInToAccount', email);

    const member = await findAccount(db, email);
    if (!(await isPasswordOf(member, password)) || !member) {
        await throttle.count('signInByAddress', address);
        throw new Refusal('wrong_credentials');
    }
    await throttle.forgive('signInFromOnePlace', accountAndPlace);
    await throttle.forgive('signInToAccount', email);
    return startSession(services, member);
}
