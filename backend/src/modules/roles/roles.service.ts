import {
    everyStepOf,
    Refusal,
    refuseProblems,
    type ApproverRole,
    type ApproverRoleInput,
} from '@nodmark/core';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { Context } from '../../context';
import type { Queries } from '../../db/database';
import { refuseOn } from '../../db/errors';
import { found } from '../../db/rows';
import { approverRoles, members, requests, templateVersions } from '../../db/schema';
import { changeDirectory } from '../members/directory';
import { versionOfRequest } from '../requests/requestRows';
import { listPublished, listWorkingCopies } from '../templates/templates.queries';

const roleIn = (orgId: string, id: string): SQL | undefined =>
    and(eq(approverRoles.orgId, orgId), eq(approverRoles.id, id));

async function writeRole(
    context: Context,
    role: ApproverRole,
    write: (tx: Queries) => Promise<unknown[]>,
): Promise<ApproverRole> {
    const { orgId } = context.caller;
    await changeDirectory(context, orgId, async (tx) => {
        found(await write(tx));
        const ours = and(eq(members.orgId, orgId), inArray(members.id, role.memberIds));
        if ((await tx.$count(members, ours)) < role.memberIds.length) {
            refuseProblems([{ path: 'memberIds', code: 'unknown_member' }]);
        }
    }).catch(
        refuseOn('approver_roles_name', () => new Refusal('role_name_taken', { field: 'name' })),
    );
    return role;
}

export function createRole(context: Context, input: ApproverRoleInput): Promise<ApproverRole> {
    const role = { id: newId(), ...input };
    const row = { ...role, orgId: context.caller.orgId };
    return writeRole(context, role, (tx) => tx.insert(approverRoles).values(row).returning());
}

export function replaceRole(context: Context, role: ApproverRole): Promise<ApproverRole> {
    return writeRole(context, role, (tx) =>
        tx.update(approverRoles).set(role).where(roleIn(context.caller.orgId, role.id)).returning(),
    );
}

/** The name of a form that counts on the role, in its template or in a request still open. */
async function formUsing(tx: Queries, orgId: string, role: string): Promise<string | undefined> {
    const templates = [
        ...(await listWorkingCopies(tx, orgId)),
        ...(await listPublished(tx, orgId)),
    ];
    const template = templates.find(
        (candidate) =>
            candidate.status !== 'archived' &&
            everyStepOf(candidate).some(
                (step) => step.approverKind === 'role' && step.role === role,
            ),
    );
    if (template) return template.name;

    const namesRole = sql`${requests.path} @> ${JSON.stringify([{ approverKind: 'role', role }])}`;
    const [open] = await tx
        .select({ name: templateVersions.name })
        .from(requests)
        .innerJoin(templateVersions, versionOfRequest)
        .where(and(eq(requests.orgId, orgId), eq(requests.status, 'in_progress'), namesRole))
        .limit(1);
    return open?.name;
}

export async function removeRole(context: Context, id: string): Promise<void> {
    const { orgId } = context.caller;
    await changeDirectory(context, orgId, async (tx) => {
        found(await tx.delete(approverRoles).where(roleIn(orgId, id)).returning());
        const name = await formUsing(tx, orgId, id);
        if (name) throw new Refusal('role_in_use', { params: { name } });
    });
}
