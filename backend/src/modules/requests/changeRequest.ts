import {
    personOf,
    readerIdsOf,
    Refusal,
    type ApprovalRequest,
    type Change,
    type Command,
    type Directory,
    type Moment,
} from '@nodmark/core';
import { eq } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { Context } from '../../context';
import { inTransaction, type Queries } from '../../db/database';
import { requests } from '../../db/schema';
import { directoryAt, lockOrganisation } from '../members/directory';
import type { Idempotency } from './idempotency';
import { loadRequest } from './loadRequest';
import { saveChange } from './saveChange';

// Every change to a request passes through here: core decides, one statement saves, and then the
// others are told. The first try takes no lock, and saves only if nothing changed meanwhile.
// Whoever loses that race locks, reads and decides again.

/** The connection, and the view of the organisation's people, that a decision rests on. */
interface Basis {
    db: Queries;
    directory: Directory;
    directoryRevision: number;
}

async function basisAt(
    { caller }: Context,
    db: Queries,
    directoryRevision: number,
): Promise<Basis> {
    const directory = await directoryAt(db, caller.orgId, directoryRevision);
    if (!directory.members.get(caller.id)?.active) throw new Refusal('signed_out');
    return { db, directory, directoryRevision };
}

function momentOn({ caller, now }: Context, { directory }: Basis): Moment {
    const actor = directory.members.get(caller.id) ?? caller;
    return { actor: personOf(actor), now: now(), directory, newId };
}

function certain(change: Change | null): Change {
    if (!change) throw new Error('A request changed while it was locked');
    return change;
}

export function announceChange({ live }: Context, { request, notices }: Change): void {
    const { orgId, id: requestId } = request;
    live.toAdminsAnd(orgId, readerIdsOf(request), { type: 'request', requestId });
    const notifiedIds = notices.map((notice) => notice.memberId);
    live.toMembers(orgId, notifiedIds, { type: 'notification', requestId });
}

async function commit(
    context: Context,
    firstTry: (basis: Basis) => Promise<Change | null>,
    underLock: (basis: Basis) => Promise<Change | null>,
): Promise<ApprovalRequest> {
    const { db, caller } = context;
    const change =
        (await firstTry(await basisAt(context, db, caller.directoryRevision))) ??
        (await inTransaction(db, async (tx) => {
            const { directoryRevision } = await lockOrganisation(tx, caller.orgId, 'share');
            return certain(await underLock(await basisAt(context, tx, directoryRevision)));
        }));
    announceChange(context, change);
    return change.request;
}

async function decideAndSave(
    context: Context,
    basis: Basis,
    before: ApprovalRequest,
    command: Command,
    idempotency?: Idempotency,
): Promise<Change | null> {
    const change = command(before, momentOn(context, basis));
    const nothingHappened = change.request.history.length === before.history.length;
    return nothingHappened ? change : saveChange(context, basis, before, change, idempotency);
}

/** For a transaction that already holds the organisation's lock. */
export async function changeLockedRequest(
    context: Context,
    basis: Basis,
    id: string,
    command: Command,
    idempotency?: Idempotency,
): Promise<Change> {
    const { db } = basis;
    await db.select({ id: requests.id }).from(requests).where(eq(requests.id, id)).for('update');
    const before = await loadRequest(db, context.caller.orgId, id);
    return certain(await decideAndSave(context, basis, before, command, idempotency));
}

export function changeRequest(
    context: Context,
    request: ApprovalRequest,
    command: Command,
    idempotency?: Idempotency,
): Promise<ApprovalRequest> {
    return commit(
        context,
        (basis) => decideAndSave(context, basis, request, command, idempotency),
        (basis) => changeLockedRequest(context, basis, request.id, command, idempotency),
    );
}

export function createRequest(
    context: Context,
    create: (moment: Moment) => Change,
    idempotency?: Idempotency,
): Promise<ApprovalRequest> {
    const attempt = (basis: Basis): Promise<Change | null> =>
        saveChange(context, basis, null, create(momentOn(context, basis)), idempotency);
    return commit(context, attempt, attempt);
}
