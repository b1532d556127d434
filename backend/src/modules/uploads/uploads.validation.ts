import { LIMITS, uploadPurposeSchema } from '@nodmark/core';
import { z } from 'zod';

/** Path separators, control characters and direction overrides, which can disguise an ending. */
const UNSAFE_IN_NAME = /[/\\\p{Cc}\p{Bidi_Control}]/gu;

export const uploadFormSchema = z.object({
    purpose: uploadPurposeSchema,
    fileName: z
        .string()
        .trim()
        .min(1)
        .max(LIMITS.fileNameLength)
        .transform((name) => name.replace(UNSAFE_IN_NAME, '_')),
    mime: z
        .string()
        .regex(/^[\w.+-]{1,100}\/[\w.+-]{1,100}$/)
        .catch('application/octet-stream'),
});
