import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const hasErrorCode = (error: unknown, code: string): boolean =>
    error instanceof Error && 'code' in error && error.code === code;

/** A new file's name survives a power cut only once its directory has been flushed. */
export async function flushDirectory(directory: string): Promise<void> {
    // Windows cannot open a directory, and journals names by itself.
    if (process.platform === 'win32') return;
    const handle = await open(directory, 'r');
    await handle.sync().finally(() => handle.close());
}

/** Of several processes that make the file together, one wins and all read the winner's. */
export async function readOrCreate(file: string, make: () => Promise<string>): Promise<string> {
    if (!existsSync(file)) {
        const candidate = `${file}.${randomUUID()}`;
        await writeFile(candidate, await make(), { mode: 0o600, flush: true });
        try {
            // Unlike a rename, a link never replaces what is there.
            await link(candidate, file);
            await flushDirectory(path.dirname(file));
        } catch (error) {
            if (!hasErrorCode(error, 'EEXIST')) throw error;
        } finally {
            await rm(candidate);
        }
    }
    return readFile(file, 'utf8');
}
