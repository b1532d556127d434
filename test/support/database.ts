import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

function databaseUrl(name) {
    const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432');
    url.pathname = name;
    return url.href;
}

export async function query(connectionString, text, values?) {
    const client = new pg.Client({ connectionString });
    await client.connect();
    try {
        return (await client.query(text, values)).rows;
    } finally {
        await client.end();
    }
}

export const administer = (text) => query(databaseUrl('postgres'), text);

/** An empty database and data folder, as the settings that name them. */
export async function createStorage() {
    const name = `nodmark_test_${randomBytes(6).toString('hex')}`;
    await administer(`create database ${name}`);
    const settings = {
        DATABASE_URL: databaseUrl(name),
        DATA_DIR: mkdtempSync(path.join(tmpdir(), 'nodmark-test-')),
    };
    return {
        name,
        settings,
        sql: (text, values?) => query(settings.DATABASE_URL, text, values),
        async drop() {
            await administer(`drop database ${name} with (force)`);
            rmSync(settings.DATA_DIR, { recursive: true });
        },
    };
}
