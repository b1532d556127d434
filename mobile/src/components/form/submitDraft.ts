import type { ApprovalRequest, Values } from '@nodmark/core';
import { detailOf } from '../../api/client';
import { requestsApi } from '../../api/requests.api';
import { uploadsApi } from '../../api/uploads.api';
import { localFiles } from '../../services/localFiles';
import { deleteDraft, type Draft } from '../../stores/drafts.store';
import { readForm } from './typedValues';

export interface UploadProgress {
    fileName: string;
    share: number;
}

interface Callbacks {
    save(draft: Draft): Promise<void>;
    onProgress(progress: UploadProgress | null): void;
}

/** Saves each upload's id as it arrives, so that a retry sends the very same values. */
async function uploadFiles(start: Draft, callbacks: Callbacks): Promise<Draft> {
    let draft = start;
    const fileKeys = draft.template.fields
        .filter(({ type }) => type === 'file')
        .map(({ key }) => key);
    const unsent = draft.files.filter((file) => !file.uploadId && fileKeys.includes(file.fieldKey));
    for (const { id, fileName, mime } of unsent) {
        const report = (share: number): void => callbacks.onProgress({ fileName, share });
        report(0);
        const upload = await uploadsApi.upload(
            'attachment',
            await localFiles.formPart({ id }, mime),
            fileName,
            report,
        );
        draft = {
            ...draft,
            files: draft.files.map((file) =>
                file.id === id ? { ...file, uploadId: upload.id } : file,
            ),
        };
        await callbacks.save(draft);
    }
    return draft;
}

/** The draft stays on the device, with its files, until the server has confirmed the request. */
export async function submitDraft(
    draft: Draft,
    lastValues: Values | undefined,
    callbacks: Callbacks,
): Promise<ApprovalRequest> {
    await callbacks.save(draft);
    const uploaded = await uploadFiles(draft, callbacks).finally(() => callbacks.onProgress(null));
    const { template, resubmitOf, idempotencyKey } = uploaded;
    const { values } = readForm(template.fields, uploaded, lastValues);
    try {
        const submission = {
            templateId: template.id,
            templateVersion: template.version,
            values,
            resubmitOf,
        };
        const request = await requestsApi.submit(submission, idempotencyKey);
        await deleteDraft(uploaded);
        return request;
    } catch (error) {
        // The server clears uploads that wait a week, so those of an earlier try may have gone.
        const hasLostUpload = detailOf(error)?.problems?.some(
            ({ code }) => code === 'unknown_file',
        );
        if (!hasLostUpload || !draft.files.some((file) => file.isOnDevice && file.uploadId))
            throw error;
        const files = draft.files.map((file) =>
            file.isOnDevice ? { ...file, uploadId: null } : file,
        );
        return submitDraft({ ...draft, files }, lastValues, callbacks);
    }
}
