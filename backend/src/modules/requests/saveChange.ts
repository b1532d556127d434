import type { ApprovalRequest, Change } from '@nodmark/core';
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared, type Queries } from '../../db/database';
import { insertRows } from '../../db/json';
import * as tables from '../../db/schema';
import { MAX_ATTEMPTS } from '../../jobs/queue';
import { dayIn } from '../../utils/time';
import { sealChange } from '../signatures/sealChange';
import { changedRows } from './changedRows';
import type { Idempotency } from './idempotency';

// A change is one statement: one round trip, and all or nothing. Every part hangs on `saved`,
// which has no row if the request or the organisation's people changed after they were read.

const given = sql.placeholder;

/** The shared lock makes a deactivation wait, so that it sees the tasks made here. */
const samePeople = sql`
    select id from organisations
    where id = ${given('orgId')} and directory_revision = ${given('directoryRevision')}
    for share`;

const NEW_REQUEST = {
    serial: sql`
        insert into serial_counters (org_id, day, issued)
        select id, ${given('day')}::date, 1 from same_people
        on conflict (org_id, day) do update set issued = serial_counters.issued + 1
        returning to_char(day, 'YYYYMMDD-') || to_char(issued, 'FM999990000') as number`,
    saved: sql`
        ${insertRows(tables.requests, 'requests', 'serial', { serialNo: sql`serial.number` })}
        returning id, serial_no`,
    attached: insertRows(tables.attachments, 'attachments', 'saved'),
};

const CHANGED_REQUEST = {
    saved: sql`
        update requests set
            status = ${given('status')}, current_step_index = ${given('currentStepIndex')},
            step_started_at = ${given('stepStartedAt')}, finished_at = ${given('finishedAt')},
            revision = ${given('revision')}
        where id = ${given('id')} and revision = ${given('revisionRead')}
            and exists (select from same_people)
        returning id, serial_no`,
    signed: insertRows(tables.signatures, 'signatures', 'saved'),
    sealed: insertRows(tables.seals, 'seals', 'saved'),
    relieved: sql`
        update notifications set read_at = ${given('now')}
        where request_id = (select id from saved) and member_id = any(${given('relievedIds')})
            and kind = 'task' and read_at is null`,
};

const EVERY_CHANGE = {
    tasked: sql`
        ${insertRows(tables.tasks, 'tasks', 'saved')}
        on conflict (id) do update set
            approver_name = excluded.approver_name, state = excluded.state,
            skip_reason = excluded.skip_reason, skipped_by = excluded.skipped_by,
            comment = excluded.comment, taken_at = excluded.taken_at, acted_at = excluded.acted_at`,
    recorded: insertRows(tables.history, 'history', 'saved'),
    notified: sql`
        ${insertRows(tables.notifications, 'notifications', 'saved')} returning id, member_id`,
    queued: sql`
        select graphile_worker.add_job(
            'push',
            json_build_object('notificationId', notified.id, 'tokenHash', sessions.token_hash),
            max_attempts => ${MAX_ATTEMPTS}
        )
        from notified join sessions using (member_id)
        where ${given('pushes')}::boolean and sessions.push_token is not null`,
};

type Save = (db: Queries, parameters: Record<string, unknown>) => Promise<string | undefined>;

function saveStatement(name: string, parts: Record<string, SQL>): Save {
    const queries = Object.entries({ same_people: samePeople, ...parts, ...EVERY_CHANGE });
    const statement = prepared((db) =>
        db
            .with(...queries.map(([alias, query]) => db.$with(alias, {}).as(query)))
            // PostgreSQL runs a plain `select` part only if something reads it.
            .select({ serialNo: sql<string>`serial_no`, jobs: sql`(select count(*) from queued)` })
            .from(sql`saved`)
            .prepare(name),
    );
    return async (db, parameters) => (await statement(db).execute(parameters))[0]?.serialNo;
}

const saveNew = saveStatement('save_new_request', NEW_REQUEST);
const saveChanged = saveStatement('save_changed_request', CHANGED_REQUEST);

/** Gives the change as saved, or null if it was decided on something that is no longer so. */
export async function saveChange(
    context: Context,
    { db, directoryRevision }: { db: Queries; directoryRevision: number },
    before: ApprovalRequest | null,
    change: Change,
    idempotency?: Idempotency,
): Promise<Change | null> {
    const { request, notices } = change;
    const now = request.history.at(-1)?.at ?? request.createdAt;
    const rows = changedRows(before, change, now, idempotency);
    const seals = await sealChange(context, db, request);

    const serialNo = await (before ? saveChanged : saveNew)(db, {
        id: request.id,
        orgId: request.orgId,
        status: request.status,
        currentStepIndex: request.currentStepIndex,
        stepStartedAt: request.stepStartedAt,
        finishedAt: request.finishedAt,
        requests: JSON.stringify(rows.requests),
        attachments: JSON.stringify(rows.attachments),
        tasks: JSON.stringify(rows.tasks),
        signatures: JSON.stringify(rows.signatures),
        seals: JSON.stringify(seals),
        history: JSON.stringify(rows.history),
        notifications: JSON.stringify(rows.notifications),
        relievedIds: rows.relievedIds,
        now,
        directoryRevision,
        revision: request.history.length,
        revisionRead: before?.history.length,
        day: before ? null : dayIn(context.caller.timeZone, now),
        pushes: context.push !== null,
    });
    return serialNo ? { request: { ...request, serialNo }, notices } : null;
}
