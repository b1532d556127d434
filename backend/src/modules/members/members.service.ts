import type { Me, Member, ProfileChange } from '@nodmark/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/database';
import { found } from '../../db/rows';
import { members, organisations } from '../../db/schema';
import { countsOfMember } from '../inbox/counts';
import { organisationView } from '../organisations/organisations.service';
import { changeDirectory } from './directory';
import { memberView } from './memberView';

const overviewOfMember = prepared((db) =>
    db
        .select({ member: members, organisation: organisations, counts: countsOfMember })
        .from(members)
        .innerJoin(organisations, eq(organisations.id, members.orgId))
        .where(eq(members.id, sql.placeholder('memberId')))
        .prepare('overview_of_member'),
);

export async function describeCaller(context: Context): Promise<Me> {
    const { db, caller } = context;
    const row = found(await overviewOfMember(db).execute({ memberId: caller.id }));
    return {
        member: memberView(row.member, caller),
        organisation: organisationView(context, row.organisation),
        counts: row.counts,
    };
}

export async function listMembers({ db, caller }: Context): Promise<Member[]> {
    const rows = await db
        .select()
        .from(members)
        .where(eq(members.orgId, caller.orgId))
        .orderBy(members.displayName, members.id);
    return rows.map((row) => memberView(row, caller));
}

export function changeProfile(context: Context, change: ProfileChange): Promise<Member> {
    const { caller } = context;
    return changeDirectory(context, caller.orgId, async (tx) => {
        const rows = await tx
            .update(members)
            .set({ orgId: caller.orgId, ...change })
            .where(eq(members.id, caller.id))
            .returning();
        return memberView(found(rows), caller);
    });
}
