import { Refusal, subscriptionAt, type SubscriptionStatus } from '@nodmark/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Services } from '../../context';
import { inTransaction, type Queries } from '../../db/database';
import { members, organisations, type OrganisationRow } from '../../db/schema';
import { lockOrganisation } from '../members/directory';

const holdsSeatIn = (orgId: string | PgColumn): SQL | undefined =>
    and(eq(members.orgId, orgId), eq(members.active, true));

/** Call it with the organisation locked, so that two people cannot take the last seat. */
export async function requireFreeSeat(tx: Queries, { id, seats }: OrganisationRow): Promise<void> {
    if ((await tx.$count(members, holdsSeatIn(id))) >= seats) throw new Refusal('no_seat_left');
}

export async function requireEnoughSeats(db: Queries, orgId: string, seats: number): Promise<void> {
    const taken = await db.$count(members, holdsSeatIn(orgId));
    if (seats < taken) {
        throw new Refusal('too_few_seats', { field: 'seats', params: { members: taken } });
    }
}

/** For the operator. No route leads here. */
export async function setSubscription(
    { db, live }: Pick<Services, 'db' | 'live'>,
    orgId: string,
    terms: { status: SubscriptionStatus; seats?: number },
): Promise<OrganisationRow> {
    const changed = await inTransaction(db, async (tx) => {
        const organisation = await lockOrganisation(tx, orgId, 'update');
        const confirms = terms.status === 'active';
        const change = {
            subscriptionStatus: terms.status,
            seats:
                terms.seats ??
                (confirms ? organisation.requestedSeats : null) ??
                organisation.seats,
            requestedSeats: confirms ? null : organisation.requestedSeats,
        };
        await requireEnoughSeats(tx, orgId, change.seats);
        await tx.update(organisations).set(change).where(eq(organisations.id, orgId));
        return { ...organisation, ...change };
    });
    live.toEveryone(orgId, { type: 'organisation' });
    return changed;
}

export async function listSubscriptions({
    db,
    now,
}: Pick<Services, 'db' | 'now'>): Promise<object[]> {
    const rows = await db
        .select({ org: organisations, members: db.$count(members, holdsSeatIn(organisations.id)) })
        .from(organisations)
        .orderBy(organisations.name);
    return rows.map(({ org, members: activeMembers }) => ({
        id: org.id,
        name: org.name,
        ...subscriptionAt(org, now()),
        activeMembers,
        seats: org.seats,
        requestedSeats: org.requestedSeats,
    }));
}
