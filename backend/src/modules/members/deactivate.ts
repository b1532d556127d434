import { handOver, type Change } from '@nodmark/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../db/database';
import { members, sessions, tasks, type MemberRow, type OrganisationRow } from '../../db/schema';
import { changeLockedRequest } from '../requests/changeRequest';
import { loadDirectory } from './directory';
import { replaceInviteCode } from './invitations';

/** Everything that follows from marking a member inactive, in that same transaction. */
export async function deactivate(
    context: Context,
    tx: Queries,
    organisation: OrganisationRow,
    leaver: MemberRow,
): Promise<Change[]> {
    const { id, managerId, successorId } = leaver;
    await tx.delete(sessions).where(eq(sessions.memberId, id));
    // They may know the code, and could come back under another address.
    await replaceInviteCode(tx, organisation.id, context.now());
    await tx.update(members).set({ managerId }).where(eq(members.managerId, id));
    await tx.update(members).set({ successorId }).where(eq(members.successorId, id));

    const basis = {
        db: tx,
        directory: await loadDirectory(tx, organisation.id),
        directoryRevision: organisation.directoryRevision,
    };
    const openTasks = await tx
        .select({ requestId: tasks.requestId })
        .from(tasks)
        .where(and(eq(tasks.approverId, id), eq(tasks.state, 'pending')));

    const handovers: Change[] = [];
    for (const { requestId } of openTasks) {
        handovers.push(await changeLockedRequest(context, basis, requestId, handOver(leaver)));
    }
    return handovers;
}
