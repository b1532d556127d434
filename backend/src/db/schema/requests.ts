import type {
    Action,
    KeyValue,
    NotificationKind,
    PathStep,
    Person,
    RequestStatus,
    SkipReason,
    TaskOrigin,
    TaskState,
    Values,
} from '@nodmark/core';
import { sql } from 'drizzle-orm';
import {
    boolean,
    check,
    date,
    foreignKey,
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uniqueIndex,
    uuid,
    type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { idOf, instant } from './columns';
import { members, organisations } from './people';
import { templateVersions } from './templates';

export const serialCounters = pgTable(
    'serial_counters',
    {
        orgId: idOf(organisations),
        day: date().notNull(),
        issued: integer().notNull(),
    },
    (table) => [primaryKey({ columns: [table.orgId, table.day] })],
);

export const requests = pgTable(
    'requests',
    {
        id: uuid().primaryKey(),
        orgId: idOf(organisations),
        serialNo: text().notNull(),
        templateId: uuid().notNull(),
        templateVersion: integer().notNull(),
        applicantId: idOf(members),
        applicantName: text().notNull(),
        values: jsonb().$type<Values>().notNull(),
        keyValues: jsonb().$type<KeyValue[]>().notNull(),
        path: jsonb().$type<PathStep[]>().notNull(),
        resubmitOf: uuid().references((): AnyPgColumn => requests.id),
        createdAt: instant().notNull(),
        status: text().$type<RequestStatus>().notNull(),
        currentStepIndex: integer().notNull(),
        stepStartedAt: instant().notNull(),
        finishedAt: instant(),
        /** The length of its history. A change is saved only onto the revision that it read. */
        revision: integer().notNull(),
    },
    (table) => [
        foreignKey({
            name: 'requests_template_version',
            columns: [table.templateId, table.templateVersion],
            foreignColumns: [templateVersions.templateId, templateVersions.version],
        }),
        check('requests_finish_once', sql`(status = 'in_progress') = (finished_at is null)`),
        uniqueIndex('requests_serial_no').on(table.serialNo, table.orgId),
        index('requests_by_applicant').on(table.applicantId, table.createdAt, table.id),
        index('requests_by_status').on(table.applicantId, table.status, table.createdAt, table.id),
        index('requests_open')
            .on(table.orgId, table.stepStartedAt, table.id)
            .where(sql`status = 'in_progress'`),
        index('requests_resubmitted')
            .on(table.resubmitOf)
            .where(sql`resubmit_of is not null`),
    ],
);

export const tasks = pgTable(
    'tasks',
    {
        id: uuid().primaryKey(),
        requestId: idOf(requests),
        stepIndex: integer().notNull(),
        /** Its place within the step. */
        position: integer().notNull(),
        approverId: idOf(members),
        approverName: text().notNull(),
        origin: text().$type<TaskOrigin>().notNull(),
        inPlaceOf: jsonb().$type<Person>(),
        state: text().$type<TaskState>().notNull(),
        skipReason: text().$type<SkipReason>(),
        skippedBy: jsonb().$type<Person>(),
        comment: text(),
        createdAt: instant().notNull(),
        takenAt: instant(),
        actedAt: instant(),
    },
    (table) => [
        check('tasks_end_at_a_time', sql`(state = 'pending') = (acted_at is null)`),
        check(
            'tasks_skip_for_a_reason',
            sql`(state = 'skipped') = (skip_reason is not null and skipped_by is not null)`,
        ),
        uniqueIndex('tasks_step_starts_once').on(table.requestId, table.stepIndex, table.position),
        uniqueIndex('tasks_one_pending_each')
            .on(table.requestId, table.stepIndex, table.approverId)
            .where(sql`state = 'pending'`),
        index('tasks_pending')
            .on(table.approverId, table.createdAt, table.id)
            .where(sql`state = 'pending'`),
        index('tasks_handled')
            .on(table.approverId, table.actedAt, table.id)
            .where(sql`state <> 'pending'`),
        index('tasks_taken')
            .on(table.requestId)
            .where(sql`taken_at is not null`),
    ],
);

export const history = pgTable(
    'history',
    {
        requestId: idOf(requests),
        position: integer().notNull(),
        action: text().$type<Action>().notNull(),
        actorId: uuid().notNull(),
        actorName: text().notNull(),
        stepIndex: integer().notNull(),
        taskId: uuid(),
        closesStep: boolean().notNull(),
        leaver: jsonb().$type<Person>(),
        newcomer: jsonb().$type<Person>(),
        comment: text(),
        at: instant().notNull(),
        idempotencyKey: text(),
        callDigest: text(),
    },
    (table) => [
        primaryKey({ columns: [table.requestId, table.position] }),
        uniqueIndex('history_step_closes_once')
            .on(table.requestId, table.stepIndex)
            .where(sql`closes_step`),
        uniqueIndex('history_idempotency_key')
            .on(table.actorId, table.idempotencyKey)
            .where(sql`idempotency_key is not null`),
    ],
);

export const notifications = pgTable(
    'notifications',
    {
        id: uuid().primaryKey(),
        memberId: idOf(members),
        kind: text().$type<NotificationKind>().notNull(),
        requestId: idOf(requests),
        sentAt: instant().notNull(),
        readAt: instant(),
    },
    (table) => [
        index('notifications_by_request').on(table.requestId, table.memberId),
        index('notifications_cc')
            .on(table.memberId, table.sentAt, table.id)
            .where(sql`kind = 'cc'`),
    ],
);
