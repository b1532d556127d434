import { z } from 'zod';
import type { Refusal, RefusalCode } from '../refusals';
import { outcomeSchema } from './requests';

const paramsSchema = z.record(z.string(), z.union([z.string(), z.number()]));

/** Codes are plain strings here, so that an older app can read a newer server's refusal. */
export const failureSchema = z.object({
    success: z.literal(false),
    error: z.object({
        code: z.string(),
        message: z.string(),
        params: paramsSchema.optional(),
        fields: z.record(z.string(), z.string()).optional(),
        problems: z
            .array(
                z.object({ path: z.string(), code: z.string(), params: paramsSchema.optional() }),
            )
            .optional(),
        outcome: outcomeSchema.optional(),
    }),
});
export type Failure = z.infer<typeof failureSchema>;

const STATUS_OTHER_THAN_422: Partial<Record<RefusalCode, number>> = {
    signed_out: 401,
    wrong_credentials: 401,
    subscription_expired: 402,
    not_allowed: 403,
    not_found: 404,
    already_handled: 409,
    body_too_large: 413,
    file_too_large: 413,
    too_many_attempts: 429,
    reminded_recently: 429,
    internal_error: 500,
    database_unavailable: 503,
    storage_unavailable: 503,
};

/** A refusal as the API sends it. */
export function failureOf(refusal: Refusal): { status: number; body: Failure } {
    const { code, fields, details } = refusal;
    const { params, problems, outcome } = details;
    const [first] = problems ? Object.entries(fields ?? {}) : [];
    const message = first ? first.filter(Boolean).join(': ') : refusal.message;
    return {
        status: STATUS_OTHER_THAN_422[code] ?? 422,
        body: { success: false, error: { code, message, params, fields, problems, outcome } },
    };
}
