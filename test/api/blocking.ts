import pg from 'pg';
import { eventually } from '../support/waiting';

const WAITING_FOR_ME =
    'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';

/** Stages a race: `statement` commits only when the call waits for it and `meanwhile` is done. */
export async function whileBlockedBy({ DATABASE_URL }, statement, call, meanwhile?) {
    const blocker = new pg.Client(DATABASE_URL);
    await blocker.connect();
    try {
        await blocker.query(`begin; ${statement}`);
        const response = Promise.resolve(call());
        await eventually(async () =>
            expect((await blocker.query(WAITING_FOR_ME)).rowCount).toBe(1),
        );
        await meanwhile?.();
        await blocker.query('commit');
        return await response;
    } finally {
        await blocker.end();
    }
}
