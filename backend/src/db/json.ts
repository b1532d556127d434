import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgColumn, type PgTable } from 'drizzle-orm/pg-core';

// Rows cross to and from PostgreSQL as JSON, so that one statement carries a whole request.

const comma = sql`, `;

function asJsonValue(value: SQLWrapper): SQLWrapper {
    const isInstant = value instanceof PgColumn && value.getSQLType().startsWith('timestamp');
    return isInstant
        ? sql`to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
        : value;
}

export function jsonObject<T>(shape: Record<keyof T, SQLWrapper>): SQL<T> {
    const pairs = Object.entries<SQLWrapper>(shape).map(
        ([key, value]) => sql`${sql.raw(`'${key}'`)}, ${asJsonValue(value)}`,
    );
    return sql<T>`json_build_object(${sql.join(pairs, comma)})`;
}

/** `source` is the rest of the subquery: from, where and order by. */
export function jsonList<T>(shape: Record<keyof T, SQLWrapper>, source: SQL): SQL<T[]> {
    return sql<T[]>`array_to_json(array(select ${jsonObject(shape)} ${source}))`;
}

/**
 * Inserts the JSON array of rows in a placeholder, provided that the query named `gate` has a row.
 * `computed` gives columns that come from SQL instead.
 */
export function insertRows(
    table: PgTable,
    placeholder: string,
    gate: string,
    computed: Record<string, SQL> = {},
): SQL {
    const columns = Object.entries<PgColumn>(getTableColumns(table));
    const list = (part: (key: string, column: PgColumn) => SQLWrapper): SQL =>
        sql.join(
            columns.map(([key, column]) => part(key, column)),
            comma,
        );
    const inSnakeCase = (key: string): string => key.replace(/[A-Z]/g, '_$&').toLowerCase();

    return sql`
        insert into ${table} (${list((key) => sql.identifier(inSnakeCase(key)))})
        select ${list((key) => computed[key] ?? sql`given.${sql.identifier(key)}`)}
        from ${sql.identifier(gate)}, json_to_recordset(${sql.placeholder(placeholder)}) as given(
            ${list((key, column) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`)}
        )`;
}
