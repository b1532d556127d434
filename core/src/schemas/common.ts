import { z } from 'zod';
import { LIMITS } from '../limits';

export const idSchema = z.guid().toLowerCase();

/** An ISO 8601 time in UTC, with milliseconds. */
export const instantSchema = z.string();

/** PostgreSQL stores neither NUL nor half a surrogate pair. */
export function isStorable(text: string): boolean {
    return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

export function textSchema(maxLength: number): z.ZodString {
    return z.string().trim().max(maxLength).refine(isStorable, 'unreadable_text');
}

export const nameSchema = textSchema(LIMITS.nameLength).min(1);

/** Many programs send null for what they leave out, so a null that is refused counts as absent. */
export function parseInput<T extends z.ZodType>(
    schema: T,
    input: unknown,
): z.ZodSafeParseResult<z.output<T>> {
    const result = schema.safeParse(input, { reportInput: true });
    const nullKeys = result.error?.issues.flatMap(({ input: given, path }) =>
        given === null && path.length === 1 ? path : [],
    );
    if (!nullKeys?.length) return result;

    const kept = Object.entries(input ?? {}).filter(([key]) => !nullKeys.includes(key));
    return schema.safeParse(Object.fromEntries(kept), { reportInput: true });
}

/** Counts first and stops after enough faults, so that any list is refused quickly. */
export function listSchema<T extends z.ZodType>(
    item: T,
    maxLength: number,
): z.ZodType<z.output<T>[], z.input<T>[]> {
    return z
        .array(z.custom<z.input<T>>())
        .max(maxLength)
        .transform((inputs, { issues }) => {
            const items: z.output<T>[] = [];
            for (const [index, input] of inputs.entries()) {
                if (issues.length >= LIMITS.faultsPerList) break;
                const result = parseInput(item, input);
                if (result.success) items.push(result.data);
                for (const issue of result.error?.issues ?? []) {
                    issues.push({ ...issue, path: [index, ...issue.path] } as z.core.$ZodRawIssue);
                }
            }
            return items;
        });
}

export const peopleSchema = listSchema(idSchema, LIMITS.peoplePerList).transform((ids) => [
    ...new Set(ids),
]);

export const personSchema = z.object({ id: idSchema, name: z.string() });
export type Person = z.infer<typeof personSchema>;

export const localeSchema = z.enum(['en', 'zh']);
export type Locale = z.infer<typeof localeSchema>;

export const pageQuerySchema = z.object({
    limit: z.coerce.number().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.pageSize),
    cursor: z.string().max(100).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<T> {
    rows: T[];
    nextCursor: string | null;
}
