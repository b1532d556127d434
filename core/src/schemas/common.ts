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

/** Counts before it looks at the items, so that a huge list is refused at once. */
export function listSchema<T extends z.ZodType>(
    item: T,
    maxLength: number,
): z.ZodType<z.output<T>[], z.input<T>[]> {
    return z.array(z.custom<z.input<T>>()).max(maxLength).pipe(z.array(item));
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
