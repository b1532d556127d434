import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { MIGRATIONS_DIR } from '../config/paths';
import { jobLogger } from '../jobs/queue';
import { openDatabase } from './database';

/** Holds a lock throughout, so that servers which start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
    // A migration takes as long as it takes.
    const db = openDatabase(databaseUrl, 0);
    const lockHolder = await db.$client.connect();
    try {
        await lockHolder.query("select pg_advisory_lock(hashtext('nodmark.migrate'))");
        await applyMigrations(db, { migrationsFolder: MIGRATIONS_DIR });
        await runMigrations({ pgPool: db.$client, logger: jobLogger });
    } finally {
        // Closing the connection frees the lock.
        lockHolder.release(true);
        await db.$client.end();
    }
}
