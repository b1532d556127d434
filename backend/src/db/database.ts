import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { logFailure } from '../utils/logger';
import { isDatabaseUnavailable } from './errors';

/** The pool, or one transaction on it. */
export type Queries = NodePgDatabase;
export type Database = Queries & { $client: pg.Pool };

const OPTIONS = { casing: 'snake_case' } as const;

export function connectionOptions(connectionString: string): pg.ClientConfig {
    return { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
}

/** Shorter than the app's time-out, so that a database that hangs gets a clear answer. */
const QUERY_TIMEOUT_MS = 12_000;

export function openDatabase(url: string, queryTimeoutMs = QUERY_TIMEOUT_MS): Database {
    const pool = new pg.Pool({ ...connectionOptions(url), max: 12, query_timeout: queryTimeoutMs });
    // With no listener, a connection that drops would end the process.
    pool.on('connect', (client) => client.on('error', logFailure('Database connection lost')));
    pool.on('error', () => undefined);
    return drizzle(pool, OPTIONS);
}

/** Borrows the connection itself, because Drizzle never returns one on which BEGIN failed. */
export async function inTransaction<T>(
    db: Database,
    work: (tx: Queries) => Promise<T>,
): Promise<T> {
    const client = await db.$client.connect();
    let isBroken = false;
    try {
        return await drizzle(client, OPTIONS).transaction(work);
    } catch (error) {
        isBroken = isDatabaseUnavailable(error);
        throw error;
    } finally {
        client.release(isBroken);
    }
}

/** Builds a prepared statement once for the pool, and once for each transaction that uses it. */
export function prepared<T>(build: (db: Queries) => T): (db: Queries) => T {
    const built = new WeakMap<Queries, T>();
    return (db) => {
        const statement = built.get(db) ?? build(db);
        built.set(db, statement);
        return statement;
    };
}
