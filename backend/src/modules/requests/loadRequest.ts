import {
    mayRead,
    Refusal,
    type ApprovalRequest,
    type Attachment,
    type HistoryEntry,
    type PathStep,
    type Signature,
    type Task,
} from '@nodmark/core';
import { and, eq, getTableColumns, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared, type Queries } from '../../db/database';
import { jsonList, jsonObject } from '../../db/json';
import { found } from '../../db/rows';
import {
    attachments,
    history,
    requests,
    signatures,
    tasks,
    templateVersions,
    uploads,
} from '../../db/schema';
import { omit } from '../../utils/objects';
import { versionOfRequest } from './requestRows';

type StoredRequest = Omit<ApprovalRequest, 'steps'> & { path: PathStep[]; tasks: Task[] };

const signatureOfTask = sql`(
    select ${jsonObject<Signature>(omit(getTableColumns(signatures), ['taskId']))}
    from ${signatures} where ${signatures.taskId} = ${tasks.id}
)`;

const storedRequest = jsonObject<StoredRequest>({
    ...omit(getTableColumns(requests), ['keyValues', 'revision']),
    templateName: templateVersions.name,
    templateIcon: templateVersions.icon,
    fields: templateVersions.fields,
    resubmittedAs: sql`(
        select later.id from ${requests} later where later.resubmit_of = ${requests.id}
        order by later.created_at desc limit 1
    )`,
    attachments: jsonList<Attachment>(
        {
            ...omit(getTableColumns(uploads), ['orgId', 'uploaderId', 'purpose', 'createdAt']),
            fieldKey: attachments.fieldKey,
        },
        sql`from ${attachments} join ${uploads} on ${uploads.id} = ${attachments.uploadId}
            where ${attachments.requestId} = ${requests.id} order by ${attachments.position}`,
    ),
    tasks: jsonList<Task>(
        { ...omit(getTableColumns(tasks), ['requestId', 'position']), signature: signatureOfTask },
        sql`from ${tasks} where ${tasks.requestId} = ${requests.id}
            order by ${tasks.stepIndex}, ${tasks.position}`,
    ),
    history: jsonList<HistoryEntry>(
        omit(getTableColumns(history), ['requestId', 'position', 'idempotencyKey', 'callDigest']),
        sql`from ${history} where ${history.requestId} = ${requests.id} order by ${history.position}`,
    ),
});

type Loader = (db: Queries, orgId: string, id: string) => Promise<ApprovalRequest>;

/** One statement, and so one consistent view of the request and all its parts. */
function loader(name: string, requestId: SQLWrapper): Loader {
    const statement = prepared((db) =>
        db
            .select({ stored: storedRequest })
            .from(requests)
            .innerJoin(templateVersions, versionOfRequest)
            .where(and(eq(requests.id, requestId), eq(requests.orgId, sql.placeholder('orgId'))))
            .prepare(name),
    );
    return async (db, orgId, id) => {
        const { stored } = found(await statement(db).execute({ orgId, id }));
        const { path, tasks: allTasks, ...request } = stored;
        const steps = path.map((step, index) => ({
            ...step,
            tasks: allTasks.filter((task) => task.stepIndex === index),
        }));
        return { ...request, steps };
    };
}

export const loadRequest = loader('request_by_id', sql.placeholder('id'));

export const loadRequestOfTask = loader(
    'request_by_task',
    sql`(select ${tasks.requestId} from ${tasks} where ${tasks.id} = ${sql.placeholder('id')})`,
);

export async function readRequest(
    { db, caller }: Pick<Context, 'caller'> & { db: Queries },
    id: string,
): Promise<ApprovalRequest> {
    const request = await loadRequest(db, caller.orgId, id);
    if (!mayRead(request, caller)) throw new Refusal('not_allowed');
    return request;
}
