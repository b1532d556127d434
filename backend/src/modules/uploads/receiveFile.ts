import { promisify } from 'node:util';
import { LIMITS, invalidInput, Refusal } from '@nodmark/core';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { StoredFile } from '../../services/fileStore';

function refusalOrFailure(error: unknown): unknown {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
        return new Refusal('file_too_large', { field: 'file' });
    }
    const isOurDisk = error instanceof Error && 'syscall' in error;
    return isOurDisk ? error : new Refusal('unreadable_body', { field: 'file' });
}

/** Streams the form's one file into the store, so that it is never held in memory. */
export async function receiveFile(req: Request, res: Response, id: string): Promise<StoredFile> {
    const saves: Promise<StoredFile>[] = [];
    const receive = multer({
        defParamCharset: 'utf8',
        limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 4096 },
        storage: {
            _handleFile(_req, file, done) {
                const save = req.services.files.save(id, file.stream);
                saves.push(save);
                save.then(() => done(null, {}), done);
            },
            // The caller removes the file on any failure.
            _removeFile: (_req, _file, done) => done(null),
        },
    }).single('file');

    try {
        await promisify(receive)(req, res);
    } catch (error) {
        // A save still under way would put its file back after the caller has removed it.
        await Promise.allSettled(saves);
        throw refusalOrFailure(error);
    }
    const [save] = saves;
    if (save) return save;
    throw invalidInput([{ path: 'file', code: 'required' }]);
}
