import { readFile } from 'node:fs/promises';
import {
    inkFault,
    LIMITS,
    Refusal,
    type Approval,
    type RefusalCode,
    type Signing,
} from '@nodmark/core';
import type { Context } from '../../context';
import { confirmPassword } from '../auth/passwords';
import { findUploads } from '../uploads/uploads.service';

const PNG_START = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);

async function imageFault(bytes: Buffer): Promise<RefusalCode | null> {
    // sharp reads many formats, SVG among them, and should meet only one.
    if (!PNG_START.equals(bytes.subarray(0, PNG_START.length))) return 'signature_broken';

    // Loaded on first use: it holds tens of megabytes, and not every office signs.
    const { default: sharp } = await import('sharp');
    sharp.cache(false);
    try {
        const { data: pixels, info } = await sharp(bytes, {
            limitInputPixels: LIMITS.signaturePixels,
        })
            .flatten({ background: 'white' })
            .greyscale()
            .raw()
            .toBuffer({ resolveWithObject: true });
        return inkFault({ width: info.width, height: info.height, pixels });
    } catch (error) {
        return String(error).includes('pixel limit') ? 'signature_too_large' : 'signature_broken';
    }
}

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
