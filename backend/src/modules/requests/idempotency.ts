import { Refusal, type ApprovalRequest } from '@nodmark/core';
import canonicalize from 'canonicalize';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { violates } from '../../db/errors';
import { history } from '../../db/schema';
import { sha256 } from '../../utils/secrets';
import { loadRequest } from './loadRequest';

/** Saved with the history entry that the call makes. */
export interface Idempotency {
    idempotencyKey: string;
    callDigest: string;
}

function digestOf(call: object): string {
    try {
        return sha256(canonicalize(call) ?? '');
    } catch {
        // Half a surrogate pair, or nesting deeper than the stack.
        throw new Refusal('unreadable_body');
    }
}

/**
 * Makes a call that is repeated with its key succeed again and change nothing.
 * A repeat always fails first, on a rule or on the key's index, so only failures look the key up.
 */
export async function onlyOnce(
    { db, caller }: Context,
    idempotencyKey: string | undefined,
    call: object,
    run: (idempotency?: Idempotency) => Promise<ApprovalRequest>,
): Promise<ApprovalRequest> {
    if (!idempotencyKey) return run();

    const callDigest = digestOf(call);
    try {
        return await run({ idempotencyKey, callDigest });
    } catch (error) {
        if (!(error instanceof Refusal) && !violates(error, 'history_idempotency_key')) throw error;
        const [earlier] = await db
            .select()
            .from(history)
            .where(and(eq(history.actorId, caller.id), eq(history.idempotencyKey, idempotencyKey)));
        if (!earlier) throw error;

        const request = await loadRequest(db, caller.orgId, earlier.requestId);
        if (earlier.callDigest === callDigest) return request;
        throw new Refusal('idempotency_key_reused', {
            params: { serialNo: request.serialNo, requestId: request.id },
        });
    }
}
