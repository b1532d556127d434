import {
    checkPublishable,
    Refusal,
    refuseProblems,
    settleDefinition,
    type Definition,
    type Template,
    type TemplateEdit,
} from '@nodmark/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { Context } from '../../context';
import { inTransaction, type Queries } from '../../db/database';
import { found } from '../../db/rows';
import { templates, templateVersions, type TemplateRow } from '../../db/schema';
import { addMs } from '../../utils/time';
import { directoryAt } from '../members/directory';
import { workingCopyOf } from './templates.queries';

const ownTemplate = ({ caller }: Context, id: string): SQL | undefined =>
    and(eq(templates.orgId, caller.orgId), eq(templates.id, id));

/** Changes a template under its lock, unless it has changed since `lastRead`. */
async function changeTemplate(
    context: Context,
    id: string,
    lastRead: string | undefined,
    decide: (row: TemplateRow, tx: Queries) => Partial<TemplateRow> | Promise<Partial<TemplateRow>>,
): Promise<Template> {
    const { db, live, caller, now } = context;
    const { before, after } = await inTransaction(db, async (tx) => {
        const row = found(
            await tx.select().from(templates).where(ownTemplate(context, id)).for('update'),
        );
        if (lastRead && Date.parse(lastRead) !== Date.parse(row.updatedAt)) {
            throw new Refusal('template_changed', { field: 'updatedAt' });
        }
        // The time also tells one edit from the next, so it must rise even within a millisecond.
        const updatedAt = now() > row.updatedAt ? now() : addMs(row.updatedAt, 1);
        const change = { ...(await decide({ ...row, updatedAt }, tx)), updatedAt };
        await tx.update(templates).set(change).where(ownTemplate(context, id));
        return { before: row, after: { ...row, ...change } };
    });

    const membersCanTell = after.status !== before.status || after.version !== before.version;
    if (membersCanTell) live.toEveryone(caller.orgId, { type: 'templates' });
    else live.toAdminsAnd(caller.orgId, [], { type: 'templates' });
    return workingCopyOf(after);
}

export async function readTemplate(context: Context, id: string): Promise<Template> {
    const rows = await context.db.select().from(templates).where(ownTemplate(context, id));
    return workingCopyOf(found(rows));
}

export async function createTemplate(context: Context, definition: Definition): Promise<Template> {
    const { db, live, caller, now } = context;
    const draft = settleDefinition(definition);
    const rows = await db
        .insert(templates)
        .values({ id: newId(), orgId: caller.orgId, draft, updatedAt: now() })
        .returning();
    live.toAdminsAnd(caller.orgId, [], { type: 'templates' });
    return workingCopyOf(found(rows));
}

export function editTemplate(context: Context, id: string, edit: TemplateEdit): Promise<Template> {
    const { updatedAt, ...definition } = edit;
    return changeTemplate(context, id, updatedAt, () => ({
        draft: settleDefinition(definition),
        hasUnpublishedChanges: true,
    }));
}

export function publishTemplate(
    context: Context,
    id: string,
    lastRead?: string,
): Promise<Template> {
    const { caller } = context;
    return changeTemplate(
        context,
        id,
        lastRead,
        async ({ draft, version: previous, updatedAt }, tx) => {
            const directory = await directoryAt(tx, caller.orgId, caller.directoryRevision);
            refuseProblems(checkPublishable(draft, directory));

            const version = previous + 1;
            await tx
                .insert(templateVersions)
                .values({ ...draft, templateId: id, version, publishedAt: updatedAt });
            return { status: 'published', version, hasUnpublishedChanges: false };
        },
    );
}

export function archiveTemplate(context: Context, id: string): Promise<Template> {
    return changeTemplate(context, id, undefined, () => ({ status: 'archived' }));
}

export async function removeTemplate(context: Context, id: string): Promise<void> {
    const { db, live, caller } = context;
    await readTemplate(context, id);
    const neverPublished = and(ownTemplate(context, id), eq(templates.version, 0));
    const removed = await db.delete(templates).where(neverPublished).returning();
    if (removed.length === 0) throw new Refusal('template_was_published');
    live.toAdminsAnd(caller.orgId, [], { type: 'templates' });
}
