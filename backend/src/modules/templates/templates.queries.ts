import type { Template } from '@nodmark/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { prepared, type Queries } from '../../db/database';
import { found } from '../../db/rows';
import { templates, templateVersions, type TemplateRow } from '../../db/schema';

const { draft: _draft, ...stateColumns } = getTableColumns(templates);
const { name, category, icon, fields, steps, branches } = templateVersions;
const publishedColumns = {
    ...stateColumns,
    name,
    category,
    icon,
    fields,
    steps,
    branches,
    // Not the draft's time, or saving this back would overwrite edits that its reader never saw.
    updatedAt: templateVersions.publishedAt,
};

const newestVersion = and(
    eq(templateVersions.templateId, templates.id),
    eq(templateVersions.version, templates.version),
);

/** The template as its admins are editing it. */
export function workingCopyOf({ draft, ...state }: TemplateRow): Template {
    return { ...draft, ...state };
}

export async function listWorkingCopies(db: Queries, orgId: string): Promise<Template[]> {
    const rows = await db
        .select()
        .from(templates)
        .where(eq(templates.orgId, orgId))
        .orderBy(sql`${templates.draft} ->> 'name'`, templates.id);
    return rows.map(workingCopyOf);
}

export function listPublished(db: Queries, orgId: string): Promise<Template[]> {
    return db
        .select(publishedColumns)
        .from(templates)
        .innerJoin(templateVersions, newestVersion)
        .where(and(eq(templates.orgId, orgId), eq(templates.status, 'published')))
        .orderBy(name, templates.id);
}

const newestVersionById = prepared((db) =>
    db
        .select(publishedColumns)
        .from(templates)
        .innerJoin(templateVersions, newestVersion)
        .where(
            and(
                eq(templates.orgId, sql.placeholder('orgId')),
                eq(templates.id, sql.placeholder('id')),
            ),
        )
        .prepare('newest_version_by_id'),
);

export async function loadNewestVersion(db: Queries, orgId: string, id: string): Promise<Template> {
    return found(await newestVersionById(db).execute({ orgId, id }));
}
