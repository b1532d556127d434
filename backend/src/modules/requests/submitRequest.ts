import {
    mayResubmit,
    invalidInput,
    Refusal,
    submit,
    subscriptionAt,
    uploadIdsIn,
    type ApprovalRequest,
    type Submission,
} from '@nodmark/core';
import type { Context } from '../../context';
import { refuseOn } from '../../db/errors';
import { loadNewestVersion } from '../templates/templates.queries';
import { findOwnAttachments } from '../uploads/uploads.service';
import { announceChange, createRequest } from './changeRequest';
import { onlyOnce } from './idempotency';
import { readRequest } from './loadRequest';

const refuseClearedFile = refuseOn('attachments_upload_id_uploads_id_fk', () =>
    invalidInput([{ path: 'values', code: 'unknown_file' }]),
);

export function submitRequest(
    context: Context,
    submission: Submission,
    idempotencyKey?: string,
): Promise<ApprovalRequest> {
    const { db, caller, now } = context;

    return onlyOnce(context, idempotencyKey, submission, async (idempotency) => {
        if (subscriptionAt(caller, now()).subscriptionStatus === 'expired') {
            throw new Refusal('subscription_expired');
        }
        const template = await loadNewestVersion(db, caller.orgId, submission.templateId);
        const earlier =
            submission.resubmitOf && (await readRequest(context, submission.resubmitOf));
        if (earlier && !(mayResubmit(earlier, caller.id) && earlier.templateId === template.id)) {
            throw new Refusal('not_resubmittable', { field: 'resubmitOf' });
        }
        const uploadIds = uploadIdsIn(template.fields, submission.values);
        const uploads = await findOwnAttachments(context, uploadIds);

        const request = await createRequest(
            context,
            (moment) => submit(template, submission, uploads, moment),
            idempotency,
        ).catch(refuseClearedFile);
        // The earlier request now links to this one.
        if (earlier) announceChange(context, { request: earlier, notices: [] });
        return request;
    });
}
