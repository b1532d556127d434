import { z } from 'zod';
import { idSchema, instantSchema } from './common';

/** `saved` is a drawn signature that the signer keeps on their device. */
export const signatureMethodSchema = z.enum(['drawn', 'typed', 'saved']);
export type SignatureMethod = z.infer<typeof signatureMethodSchema>;

export const signatureSchema = z.object({
    uploadId: idSchema,
    method: signatureMethodSchema,
    statement: z.string(),
});
export type Signature = z.infer<typeof signatureSchema>;

export const sealResultSchema = z.enum(['intact', 'altered', 'missing', 'key_missing']);
export type SealResult = z.infer<typeof sealResultSchema>;

export const verificationSchema = z.object({
    intact: z.boolean(),
    signatures: z.array(
        z.object({
            taskId: idSchema,
            signerName: z.string(),
            stepName: z.string(),
            signedAt: instantSchema.nullable(),
            result: sealResultSchema,
        }),
    ),
    /** The seal on how a signed request ended. Null when none is due. */
    outcome: sealResultSchema.nullable(),
    keyFingerprints: z.array(z.string()),
});
export type Verification = z.infer<typeof verificationSchema>;
