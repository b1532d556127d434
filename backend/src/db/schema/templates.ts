import type { Branch, Definition, Field, Step, TemplateStatus } from '@nodmark/core';
import {
    boolean,
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';
import { idOf, instant } from './columns';
import { organisations } from './people';

export const templates = pgTable(
    'templates',
    {
        id: uuid().primaryKey(),
        orgId: idOf(organisations),
        status: text().$type<TemplateStatus>().notNull().default('draft'),
        version: integer().notNull().default(0),
        draft: jsonb().$type<Definition>().notNull(),
        hasUnpublishedChanges: boolean().notNull().default(true),
        updatedAt: instant().notNull(),
    },
    (table) => [index('templates_by_organisation').on(table.orgId)],
);
export type TemplateRow = typeof templates.$inferSelect;

export const templateVersions = pgTable(
    'template_versions',
    {
        templateId: idOf(templates),
        version: integer().notNull(),
        name: text().notNull(),
        category: text().notNull(),
        icon: text().notNull(),
        fields: jsonb().$type<Field[]>().notNull(),
        steps: jsonb().$type<Step[]>().notNull(),
        branches: jsonb().$type<Branch[]>().notNull(),
        publishedAt: instant().notNull(),
    },
    (table) => [primaryKey({ columns: [table.templateId, table.version] })],
);
