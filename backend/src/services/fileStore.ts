import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { flushDirectory, hasErrorCode } from '../utils/durableFiles';

export interface StoredFile {
    sizeBytes: number;
    sha256: string;
}

/** Uploads on disk, named by id. A file appears under its name only when it is whole. */
export class FileStore {
    private readonly storedDir: string;
    private readonly incomingDir: string;

    constructor(dataDir: string) {
        this.storedDir = path.join(dataDir, 'uploads');
        this.incomingDir = path.join(dataDir, 'incoming');
    }

    async prepare(): Promise<void> {
        await mkdir(this.storedDir, { recursive: true, mode: 0o700 });
        await mkdir(this.incomingDir, { recursive: true, mode: 0o700 });
    }

    pathOf(id: string): string {
        return path.join(this.storedDir, id);
    }

    async save(id: string, content: Readable): Promise<StoredFile> {
        const incoming = path.join(this.incomingDir, id);
        const digest = createHash('sha256');
        const file = createWriteStream(incoming, { flush: true });
        try {
            const written = pipeline(content, file);
            content.on('data', (chunk: Buffer) => digest.update(chunk));
            await written;
            await rename(incoming, this.pathOf(id));
        } catch (error) {
            await rm(incoming, { force: true });
            throw error;
        }
        await flushDirectory(this.storedDir);
        return { sizeBytes: file.bytesWritten, sha256: digest.digest('hex') };
    }

    /** The hash of the bytes that are there now, or null if the file is gone. */
    async sha256Of(id: string): Promise<string | null> {
        const digest = createHash('sha256');
        try {
            await pipeline(createReadStream(this.pathOf(id)), digest);
            return digest.digest('hex');
        } catch (error) {
            if (hasErrorCode(error, 'ENOENT')) return null;
            throw error;
        }
    }

    async remove(id: string): Promise<void> {
        await rm(this.pathOf(id), { force: true });
    }

    /** Clears what a server left half-written when it was killed. */
    async removeUnfinishedBefore(instant: string): Promise<void> {
        for (const name of await readdir(this.incomingDir)) {
            const file = path.join(this.incomingDir, name);
            if ((await stat(file)).mtime < new Date(instant)) await rm(file);
        }
    }
}
