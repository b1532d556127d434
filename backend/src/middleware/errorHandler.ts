import { failureOf, Refusal } from '@nodmark/core';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { isDatabaseUnavailable } from '../db/errors';
import { logFailure } from '../utils/logger';

function refusalFor(error: unknown): Refusal {
    if (error instanceof Refusal) return error;

    // Express and its body parser mark the caller's mistakes with a status.
    const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
    if (status === 404) return new Refusal('not_found');
    if (status === 413) return new Refusal('body_too_large');
    if (status < 500) return new Refusal('unreadable_body');

    logFailure('A call failed')(error);
    if (isDatabaseUnavailable(error)) return new Refusal('database_unavailable');
    const isFileError = error instanceof Error && 'syscall' in error;
    return new Refusal(isFileError ? 'storage_unavailable' : 'internal_error');
}

export const refuseUnknownPath: RequestHandler = () => {
    throw new Refusal('not_found');
};

export const answerFailure: ErrorRequestHandler = (error: unknown, _req, res, _next) => {
    const { status, body } = failureOf(refusalFor(error));
    if (res.headersSent) {
        res.destroy();
        return;
    }
    // A download that failed has already described itself as a file.
    res.removeHeader('Content-Disposition');
    res.status(status).type('json').json(body);
};
