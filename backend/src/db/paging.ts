import { Refusal, type Page, type PageQuery } from '@nodmark/core';
import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { NIL } from 'uuid';

const CURSOR = /^(\d{1,13})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

export const pageLimit = sql.placeholder('limit');

interface PagedStatement<Row> {
    execute(parameters: Record<string, unknown>): Promise<{ row: Row; cursor: string }[]>;
}

/** Pages by time and id instead of by offset, so a late page costs the same as the first. */
export class PageOrder {
    /** To select as `cursor`. */
    readonly cursor: SQL<string>;
    readonly afterCursor: SQL;
    readonly sorting: SQL[];
    private readonly start: string;

    constructor(time: PgColumn, id: PgColumn, first: 'newest' | 'oldest' = 'newest') {
        const [beyond, direction] = first === 'newest' ? [sql`<`, desc] : [sql`>`, asc];
        this.cursor = sql<string>`(extract(epoch from ${time}) * 1000)::bigint || '_' || ${id}`;
        this.afterCursor = sql`(${time}, ${id}) ${beyond} (${sql.placeholder('at')}, ${sql.placeholder('id')})`;
        this.sorting = [direction(time), direction(id)];
        this.start = first === 'newest' ? 'infinity' : '-infinity';
    }

    async read<Row>(
        statement: PagedStatement<Row>,
        { limit, cursor }: PageQuery,
        parameters: Record<string, unknown>,
    ): Promise<Page<Row>> {
        const [, time, id = NIL] = CURSOR.exec(cursor ?? '') ?? [];
        if (cursor && !time) {
            throw new Refusal('invalid_input', { problems: [{ path: 'cursor', code: 'invalid' }] });
        }
        const at = time ? new Date(Number(time)).toISOString() : this.start;
        // One row more than was asked for shows whether another page follows.
        const rows = await statement.execute({ ...parameters, at, id, limit: limit + 1 });
        return {
            rows: rows.slice(0, limit).map(({ row }) => row),
            nextCursor: rows.length > limit ? (rows[limit - 1]?.cursor ?? null) : null,
        };
    }
}
