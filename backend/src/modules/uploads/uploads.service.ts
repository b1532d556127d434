import { DAY_MS, mayRead, Refusal, type Upload, type UploadPurpose } from '@nodmark/core';
import { and, eq, inArray, lt, notExists } from 'drizzle-orm';
import type { Context, Services } from '../../context';
import { found } from '../../db/rows';
import { attachments, signatures, tasks, uploads, type UploadRow } from '../../db/schema';
import { addMs } from '../../utils/time';
import { loadRequest } from '../requests/loadRequest';

const UNUSED_KEPT_MS = 7 * DAY_MS;

/** Records a file that the store already holds. */
export async function recordUpload(
    { db, caller, now }: Context,
    upload: Upload,
    purpose: UploadPurpose,
): Promise<void> {
    await db.insert(uploads).values({
        ...upload,
        purpose,
        orgId: caller.orgId,
        uploaderId: caller.id,
        createdAt: now(),
    });
}

export function findUploads({ db, caller }: Context, ids: string[]): Promise<UploadRow[]> {
    return db
        .select()
        .from(uploads)
        .where(and(eq(uploads.orgId, caller.orgId), inArray(uploads.id, ids)));
}

export async function findOwnAttachments(context: Context, ids: string[]): Promise<Upload[]> {
    const rows = ids.length > 0 ? await findUploads(context, ids) : [];
    return rows
        .filter((row) => row.uploaderId === context.caller.id && row.purpose === 'attachment')
        .map(({ id, fileName, mime, sizeBytes, sha256 }) => ({
            id,
            fileName,
            mime,
            sizeBytes,
            sha256,
        }));
}

/** An upload is open to its uploader, and to the readers of any request that holds it. */
export async function readUpload(context: Context, id: string): Promise<UploadRow> {
    const { db, caller } = context;
    const upload = found(await findUploads(context, [id]));
    if (upload.uploaderId === caller.id) return upload;

    const holders = await db
        .select({ requestId: attachments.requestId })
        .from(attachments)
        .where(eq(attachments.uploadId, id))
        .union(
            db
                .select({ requestId: tasks.requestId })
                .from(signatures)
                .innerJoin(tasks, eq(tasks.id, signatures.taskId))
                .where(eq(signatures.uploadId, id)),
        );
    for (const { requestId } of holders) {
        if (mayRead(await loadRequest(db, caller.orgId, requestId), caller)) return upload;
    }
    throw new Refusal('not_allowed');
}

export async function removeUnusedUploads({ db, files, now }: Services): Promise<void> {
    const cutOff = addMs(now(), -UNUSED_KEPT_MS);
    const removed = await db
        .delete(uploads)
        .where(
            and(
                lt(uploads.createdAt, cutOff),
                notExists(
                    db.select().from(attachments).where(eq(attachments.uploadId, uploads.id)),
                ),
                notExists(db.select().from(signatures).where(eq(signatures.uploadId, uploads.id))),
            ),
        )
        .returning({ id: uploads.id });
    for (const { id } of removed) await files.remove(id);
    await files.removeUnfinishedBefore(cutOff);
}
