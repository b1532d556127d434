import { readFile } from 'node:fs/promises';
import { LIMITS, Refusal, type Approval, type RefusalCode, type Signing } from '@nodmark/core';
import type { Context } from '../../context';
import { confirmPassword } from '../auth/passwords';
import { findUploads } from '../uploads/uploads.service';
import { imageFault } from './signatureImage';

async function uploadFault(context: Context, id: string): Promise<RefusalCode | null> {
    const [upload] = await findUploads(context, [id]);
    if (!upload) return 'signature_missing';
    if (upload.uploaderId !== context.caller.id) return 'signature_not_yours';
    if (upload.purpose !== 'signature') return 'signature_wrong_purpose';
    if (upload.sizeBytes > LIMITS.signatureBytes) return 'signature_too_large';
    return imageFault(await readFile(context.files.pathOf(id)));
}

/**
 * Checks the signature and password that came with an approval. Whether the step needs them is
 * for core to say, and a second use of the image is for the database to refuse.
 */
export async function checkSigning(
    context: Context,
    { signatureId, signatureMethod = 'drawn', password }: Approval,
): Promise<Signing | undefined> {
    if (!signatureId) return undefined;

    const fault = await uploadFault(context, signatureId);
    if (fault) throw new Refusal(fault, { field: 'signatureId' });
    if (password) await confirmPassword(context, password, 'password');
    return {
        uploadId: signatureId,
        method: signatureMethod,
        locale: context.caller.locale,
        passwordConfirmed: Boolean(password),
    };
}
