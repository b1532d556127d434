import { createDirectory, type ApproverRole, type Directory } from '@nodmark/core';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Services } from '../../context';
import { inTransaction, type Queries } from '../../db/database';
import { found } from '../../db/rows';
import { approverRoles, members, organisations, type OrganisationRow } from '../../db/schema';

export function loadRoles(db: Queries, orgId: string): Promise<ApproverRole[]> {
    const { id, name, memberIds } = approverRoles;
    return db
        .select({ id, name, memberIds })
        .from(approverRoles)
        .where(eq(approverRoles.orgId, orgId))
        .orderBy(name);
}

export async function loadDirectory(db: Queries, orgId: string): Promise<Directory> {
    const { id, displayName, role, managerId, successorId, active } = members;
    const everyone = await db
        .select({ id, displayName, role, managerId, successorId, active })
        .from(members)
        .where(eq(members.orgId, orgId))
        .orderBy(displayName, id);
    return createDirectory(everyone, await loadRoles(db, orgId));
}

const remembered = new LRUCache<string, { revision: number; directory: Directory }>({
    maxSize: 50_000,
    sizeCalculation: ({ directory }) => directory.members.size + 1,
});

/** The directory as of a revision or later. Saving checks the revision, so later is harmless. */
export async function directoryAt(
    db: Queries,
    orgId: string,
    revision: number,
): Promise<Directory> {
    const known = remembered.get(orgId);
    if (known?.revision === revision) return known.directory;

    const directory = await loadDirectory(db, orgId);
    remembered.set(orgId, { revision, directory });
    return directory;
}

export async function lockOrganisation(
    tx: Queries,
    orgId: string,
    strength: 'share' | 'update',
): Promise<OrganisationRow> {
    return found(
        await tx.select().from(organisations).where(eq(organisations.id, orgId)).for(strength),
    );
}

/**
 * Every change to members and roles goes through here. No request in the organisation changes
 * meanwhile, and one that was decided on the old directory is decided again.
 */
export async function changeDirectory<T>(
    { db, live }: Services,
    orgId: string,
    change: (tx: Queries, organisation: OrganisationRow) => Promise<T>,
): Promise<T> {
    const result = await inTransaction(db, async (tx) => {
        const organisation = await lockOrganisation(tx, orgId, 'update');
        const directoryRevision = organisation.directoryRevision + 1;
        await tx
            .update(organisations)
            .set({ directoryRevision })
            .where(eq(organisations.id, orgId));
        return change(tx, { ...organisation, directoryRevision });
    });
    live.toEveryone(orgId, { type: 'members' });
    return result;
}
