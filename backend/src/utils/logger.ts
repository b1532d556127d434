import pg from 'pg';
import winston from 'winston';
import { rootCauseOf } from '../db/errors';

export const logger = winston.createLogger({
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
});

/** PostgreSQL's data errors (class 22) quote the value at fault, so they give their code alone. */
export function describeError(error: unknown): string {
    const cause = rootCauseOf(error);
    if (cause instanceof pg.DatabaseError && cause.code?.startsWith('22')) {
        return `PostgreSQL error ${cause.code}`;
    }
    if (cause instanceof AggregateError) return describeError(cause.errors[0]);
    return cause instanceof Error ? cause.message : String(cause);
}

/** For `.catch` and error events. It never logs a query's parameters. */
export function logFailure(what: string): (error: unknown) => void {
    return (error) => {
        const cause = rootCauseOf(error);
        const stack = cause instanceof Error ? cause.stack?.replace(cause.message, '') : undefined;
        logger.error(what, { reason: describeError(error), stack });
    };
}
