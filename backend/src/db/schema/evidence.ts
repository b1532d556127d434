import type { SignatureMethod, UploadPurpose } from '@nodmark/core';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idOf, instant } from './columns';
import { members, organisations } from './people';
import { requests, tasks } from './requests';

export const uploads = pgTable('uploads', {
    id: uuid().primaryKey(),
    purpose: text().$type<UploadPurpose>().notNull(),
    orgId: idOf(organisations),
    uploaderId: idOf(members),
    fileName: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    createdAt: instant().notNull(),
});
export type UploadRow = typeof uploads.$inferSelect;

export const attachments = pgTable(
    'attachments',
    {
        requestId: idOf(requests),
        position: integer().notNull(),
        fieldKey: text().notNull(),
        uploadId: idOf(uploads),
    },
    (table) => [
        primaryKey({ columns: [table.requestId, table.position] }),
        index('attachments_by_upload').on(table.uploadId),
    ],
);

export const signatures = pgTable('signatures', {
    taskId: uuid()
        .primaryKey()
        .references(() => tasks.id),
    uploadId: uuid()
        .notNull()
        .unique('signatures_use_upload_once')
        .references(() => uploads.id),
    method: text().$type<SignatureMethod>().notNull(),
    statement: text().notNull(),
});

export const seals = pgTable(
    'seals',
    {
        requestId: idOf(requests),
        position: integer().notNull(),
        /** The signed task, or null for the seal on the outcome. */
        taskId: uuid().references(() => tasks.id),
        format: integer().notNull(),
        keyFingerprint: text().notNull(),
        value: text().notNull(),
    },
    (table) => [primaryKey({ columns: [table.requestId, table.position] })],
);
export type SealRow = typeof seals.$inferSelect;
