import type { Refusal } from '@nodmark/core';
import pg from 'pg';

/** Drizzle wraps the driver's error in one that quotes the query's parameters. */
export function rootCauseOf(error: unknown): unknown {
    return error instanceof Error && error.cause ? rootCauseOf(error.cause) : error;
}

export function violates(error: unknown, constraint: string): boolean {
    const cause = rootCauseOf(error);
    return cause instanceof pg.DatabaseError && cause.constraint === constraint;
}

/** For `.catch`: turns the breach of one constraint into its refusal. */
export function refuseOn(constraint: string, refusal: () => Refusal): (error: unknown) => never {
    return (error) => {
        throw violates(error, constraint) ? refusal() : error;
    };
}

// SQLSTATE classes 08 (connection), 28 (login), 3D (no such database), 53 (resources) and
// 57 (shutdown); a database that is read-only or closed; sockets.
const UNAVAILABLE_CODE =
    /^(08|28|3D|53|57|25006|55000|E(CONN|PIPE|TIMEDOUT|HOSTUN|NETUN|NOTFOUND|AI_))/;
// The driver's own connection errors have no code.
const UNAVAILABLE_MESSAGE =
    /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

export function isDatabaseUnavailable(error: unknown): boolean {
    const cause = rootCauseOf(error);
    if (!(cause instanceof Error)) return false;
    return 'code' in cause
        ? UNAVAILABLE_CODE.test(String(cause.code))
        : UNAVAILABLE_MESSAGE.test(cause.message);
}
