import {
    activeAmong,
    adminsOf,
    Refusal,
    refuseProblems,
    wouldLoop,
    type Directory,
    type DirectoryMember,
    type Member,
    type MemberChange,
} from '@nodmark/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../db/rows';
import { members } from '../../db/schema';
import { requireFreeSeat } from '../organisations/subscriptions';
import { announceChange } from '../requests/changeRequest';
import { deactivate } from './deactivate';
import { changeDirectory, loadDirectory } from './directory';
import { memberView } from './memberView';

function checkChange(member: DirectoryMember, change: MemberChange, directory: Directory): void {
    const staysAdmin = change.role !== 'member' && change.active !== false;
    if (!staysAdmin && adminsOf(directory).every((admin) => admin.id === member.id)) {
        throw new Refusal('last_admin', { field: change.active === false ? 'active' : 'role' });
    }
    if (change.managerId && wouldLoop(member.id, change.managerId, directory)) {
        throw new Refusal('manager_loop', { field: 'managerId' });
    }
    const namesNobody = (id?: string | null): boolean =>
        Boolean(id) && (id === member.id || activeAmong([id], directory).length === 0);
    refuseProblems(
        (['managerId', 'successorId'] as const)
            .filter((path) => namesNobody(change[path]))
            .map((path) => ({ path, code: 'unknown_member' })),
    );
}

export async function changeMember(
    context: Context,
    id: string,
    change: MemberChange,
): Promise<Member> {
    const { live, caller } = context;

    const { row, handovers } = await changeDirectory(context, caller.orgId, async (tx, org) => {
        const directory = await loadDirectory(tx, org.id);
        // The caller may have been demoted while this waited for the lock.
        if (!adminsOf(directory).some((admin) => admin.id === caller.id)) {
            throw new Refusal('not_allowed');
        }
        const before = directory.members.get(id);
        if (!before) throw new Refusal('not_found');
        checkChange(before, change, directory);

        const active = change.active ?? before.active;
        if (active && !before.active) await requireFreeSeat(tx, org);
        const after = found(
            await tx
                .update(members)
                .set({ ...change, active, ...(active && { successorId: null }) })
                .where(eq(members.id, id))
                .returning(),
        );
        const isLeaving = before.active && !active;
        return {
            row: after,
            handovers: isLeaving ? await deactivate(context, tx, org, after) : [],
        };
    });

    live.recheckSessions(row);
    for (const handover of handovers) announceChange(context, handover);
    return memberView(row, caller);
}
