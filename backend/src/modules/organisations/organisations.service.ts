import { subscriptionAt, type Organisation } from '@nodmark/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../db/rows';
import { organisations, type OrganisationRow } from '../../db/schema';
import { requireEnoughSeats } from './subscriptions';

export function organisationView({ caller, now }: Context, row: OrganisationRow): Organisation {
    const { directoryRevision: _revision, inviteCode, inviteExpiresAt, ...shared } = row;
    return {
        ...shared,
        ...subscriptionAt(row, now()),
        ...(caller.role === 'admin' && { inviteCode, inviteExpiresAt }),
    };
}

export async function describeOrganisation(context: Context): Promise<Organisation> {
    const { db, caller } = context;
    const rows = await db.select().from(organisations).where(eq(organisations.id, caller.orgId));
    return organisationView(context, found(rows));
}

/** What an organisation may set for itself. Its status and seats are the operator's to set. */
type OwnSettings = Pick<
    OrganisationRow,
    'name' | 'timeZone' | 'requestedSeats' | 'inviteCode' | 'inviteExpiresAt'
>;

export async function changeOrganisation(
    context: Context,
    change: Partial<OwnSettings>,
): Promise<Organisation> {
    const { db, live, caller } = context;
    if (Object.keys(change).length > 0) {
        await db.update(organisations).set(change).where(eq(organisations.id, caller.orgId));
        live.toEveryone(caller.orgId, { type: 'organisation' });
    }
    return describeOrganisation(context);
}

export async function requestSeats(context: Context, seats: number): Promise<Organisation> {
    await requireEnoughSeats(context.db, context.caller.orgId, seats);
    return changeOrganisation(context, { requestedSeats: seats });
}
