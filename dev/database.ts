import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { connectionOptions } from '@nodmark/backend/db/database';
import { describeError } from '@nodmark/backend/utils/logger';
import { sha256 } from '@nodmark/backend/utils/secrets';
import pg from 'pg';

export const DATA_DIR = path.join(import.meta.dirname, 'data');

const LOADED_MARK = path.join(DATA_DIR, 'sample-loaded');
// A database belongs with its files and key, so each checkout has its own. It is never the one
// that DATABASE_URL names, which keeps the test logins out of real data.
const NAME = `nodmark_dev_${sha256(DATA_DIR).slice(0, 8)}`;

export const markSampleLoaded = (): Promise<void> => writeFile(LOADED_MARK, NAME);

export async function prepareDatabase(serverUrl: string): Promise<{ url: string; isNew: boolean }> {
    const urlOf = (pathname: string): string =>
        Object.assign(new URL(serverUrl), { pathname }).href;
    const client = new pg.Client(connectionOptions(urlOf('postgres')));
    await client.connect().catch((error: unknown) => {
        const { host } = new URL(serverUrl);
        throw new Error(
            `PostgreSQL cannot be reached at ${host} (${describeError(error)}): start it, or set DATABASE_URL.`,
        );
    });

    const { rowCount } = await client.query('select from pg_database where datname = $1', [NAME]);
    const isNew = !rowCount || !existsSync(LOADED_MARK);
    if (isNew) {
        await client.query(`drop database if exists ${NAME}`);
        await client.query(`create database ${NAME}`);
    }
    await client.end();
    return { url: urlOf(NAME), isNew };
}
