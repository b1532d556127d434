import {
    approve,
    Refusal,
    reject,
    requireOpenTask,
    type Approval,
    type ApprovalRequest,
    type Command,
} from '@nodmark/core';
import type { Context } from '../../context';
import { refuseOn } from '../../db/errors';
import { changeRequest } from '../requests/changeRequest';
import { onlyOnce, type Idempotency } from '../requests/idempotency';
import { loadRequestOfTask } from '../requests/loadRequest';
import { checkSigning } from '../signatures/checkSigning';

export async function actOnTask(
    context: Context,
    taskId: string,
    command: Command,
    idempotency?: Idempotency,
): Promise<ApprovalRequest> {
    const request = await loadRequestOfTask(context.db, context.caller.orgId, taskId);
    return changeRequest(context, request, command, idempotency);
}

const refuseUsedSignature = refuseOn(
    'signatures_use_upload_once',
    () => new Refusal('signature_used', { field: 'signatureId' }),
);
const refuseClearedSignature = refuseOn(
    'signatures_upload_id_uploads_id_fk',
    () => new Refusal('signature_missing', { field: 'signatureId' }),
);

export function approveTask(
    context: Context,
    taskId: string,
    approval: Approval,
    idempotencyKey?: string,
): Promise<ApprovalRequest> {
    const { db, caller } = context;
    const comment = approval.comment?.length ? approval.comment : null;
    // The call's digest is stored, so the password stays out of it.
    const call = { approve: taskId, comment, signatureId: approval.signatureId ?? null };

    return onlyOnce(context, idempotencyKey, call, async (idempotency) => {
        const request = await loadRequestOfTask(db, caller.orgId, taskId);
        // Someone who is too late should hear that, and not about their signature.
        requireOpenTask(request, taskId, caller.id);
        const command = approve(taskId, comment, await checkSigning(context, approval));
        return changeRequest(context, request, command, idempotency)
            .catch(refuseUsedSignature)
            .catch(refuseClearedSignature);
    });
}

export function rejectTask(
    context: Context,
    taskId: string,
    comment: string,
    idempotencyKey?: string,
): Promise<ApprovalRequest> {
    return onlyOnce(context, idempotencyKey, { reject: taskId, comment }, (idempotency) =>
        actOnTask(context, taskId, reject(taskId, comment), idempotency),
    );
}
