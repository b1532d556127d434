import { LIMITS, refuseProblems, type Page, type PageQuery } from '@nodmark/core';
import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { NIL } from 'uuid';
import { prepared, type Queries } from './database';

const CURSOR = /^(\d{1,13})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

/** A list's order: by a time, with the id to settle ties. */
export interface Order {
    time: PgColumn;
    id: PgColumn;
    first: 'newest' | 'oldest';
}

interface List<Row> {
    name: string;
    row: SQL<Row>;
    from: SQL;
    where: SQL[];
    order: Order;
}

export type PageReader<Row> = (
    db: Queries,
    query: PageQuery,
    parameters: Record<string, unknown>,
) => Promise<Page<Row>>;

/** Pages by time and id instead of by offset, so a late page costs the same as the first. */
export function pagedList<Row>({
    name,
    row,
    from,
    where,
    order: { time, id, first },
}: List<Row>): PageReader<Row> {
    const [beyond, direction, start] =
        first === 'newest' ? [sql`<`, desc, 'infinity'] : [sql`>`, asc, '-infinity'];
    const isPastCursor = sql`(${time}, ${id}) ${beyond} (${sql.placeholder('at')}, ${sql.placeholder('id')})`;
    // With no fixed limit inside, PostgreSQL would plan the statement again for every call.
    const longestPage = sql`(
        select ${row} as entry, (extract(epoch from ${time}) * 1000)::bigint || '_' || ${id} as place
        from ${from} where ${and(...where, isPastCursor)}
        order by ${direction(time)}, ${direction(id)} limit ${sql.raw(String(LIMITS.maxPageSize + 1))}
    ) page`;
    const statement = prepared((db) =>
        db
            .select({ entry: sql<Row>`entry`, place: sql<string>`place` })
            .from(longestPage)
            .limit(sql.placeholder('limit'))
            .prepare(name),
    );

    return async (db, { limit, cursor }, parameters) => {
        const [, lastTime, lastId = NIL] = CURSOR.exec(cursor ?? '') ?? [];
        if (cursor && !lastTime) refuseProblems([{ path: 'cursor', code: 'invalid' }]);
        const at = lastTime ? new Date(Number(lastTime)).toISOString() : start;
        // One row more than was asked for shows whether another page follows.
        const found = await statement(db).execute({
            ...parameters,
            at,
            id: lastId,
            limit: limit + 1,
        });
        return {
            rows: found.slice(0, limit).map(({ entry }) => entry),
            nextCursor: found.length > limit ? (found[limit - 1]?.place ?? null) : null,
        };
    };
}
