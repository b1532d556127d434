import { tasksOf, type ApprovalRequest, type Task } from '@nodmark/core';
import { eq, sql } from 'drizzle-orm';
import type { Services } from '../../context';
import { prepared, type Queries } from '../../db/database';
import { seals, uploads, type SealRow } from '../../db/schema';
import { makeSeal, SEAL_FORMAT, sealedUploadIds, sealRecord } from './sealFormat';

const sealsOfRequest = prepared((db) =>
    db
        .select()
        .from(seals)
        .where(eq(seals.requestId, sql.placeholder('requestId')))
        .orderBy(seals.position)
        .prepare('seals_of_request'),
);

const hashesOfUploads = prepared((db) =>
    db
        .select({ id: uploads.id, sha256: uploads.sha256 })
        .from(uploads)
        .where(sql`${uploads.id} = any(${sql.placeholder('ids')})`)
        .prepare('hashes_of_uploads'),
);

/** The seals on a request, oldest first, and the hash that each of its files had on arrival. */
export async function loadChain(
    db: Queries,
    request: ApprovalRequest,
): Promise<{ chain: SealRow[]; sha256ByUpload: Map<string, string> }> {
    const chain = await sealsOfRequest(db).execute({ requestId: request.id });
    const hashes = await hashesOfUploads(db).execute({ ids: sealedUploadIds(request) });
    return { chain, sha256ByUpload: new Map(hashes.map(({ id, sha256 }) => [id, sha256])) };
}

/** The seals that the request's newest event calls for: on a signature, the outcome, or both. */
export async function sealChange(
    { sealKeys }: Services,
    db: Queries,
    request: ApprovalRequest,
): Promise<SealRow[]> {
    const signed = tasksOf(request).filter((task) => task.signature);
    const due: (Task | null)[] = signed.filter(({ id }) => id === request.history.at(-1)?.taskId);
    if (signed.length > 0 && request.status !== 'in_progress') due.push(null);
    if (due.length === 0) return [];

    const { chain, sha256ByUpload } = await loadChain(db, request);
    const { privateKey, fingerprint: keyFingerprint } = sealKeys.current;
    for (const task of due) {
        const previous = chain.at(-1);
        const previousSeal = previous?.value ?? null;
        const record = sealRecord({ request, task, sha256ByUpload, previousSeal, keyFingerprint });
        chain.push({
            requestId: request.id,
            position: previous ? previous.position + 1 : 0,
            taskId: task?.id ?? null,
            format: SEAL_FORMAT,
            keyFingerprint,
            value: makeSeal(record, privateKey),
        });
    }
    return chain.slice(-due.length);
}
