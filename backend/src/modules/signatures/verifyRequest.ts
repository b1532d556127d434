import { setImmediate as nextTurn } from 'node:timers/promises';
import {
    tasksOf,
    type ApprovalRequest,
    type SealResult,
    type Task,
    type Verification,
} from '@nodmark/core';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { readRequest } from '../requests/loadRequest';
import { loadChain } from './sealChange';
import { SEAL_FORMAT, sealHolds, sealRecord } from './sealFormat';

/** A seal with all that is needed to check it elsewhere. */
export interface CheckedSeal {
    taskId: string | null;
    format: number;
    keyFingerprint: string;
    publicKey: string | null;
    record: string;
    seal: string;
    result: SealResult;
}

export interface Audit {
    request: ApprovalRequest;
    seals: CheckedSeal[];
    verification: Verification;
}

function summarise(request: ApprovalRequest, seals: CheckedSeal[]): Verification {
    const tasks = tasksOf(request);
    const resultFor = (taskId: string | null): SealResult =>
        seals.find((seal) => seal.taskId === taskId)?.result ?? 'missing';
    const stepOf = (at?: { stepIndex: number }): ApprovalRequest['steps'][number] | undefined =>
        at && request.steps[at.stepIndex];
    const mustBeSigned = (task: Task): boolean =>
        task.signature !== null || (task.state === 'approved' && !!stepOf(task)?.needsSignature);

    // A signature leaves a trace in the tasks, the history and the seals. Any one calls for it.
    const signedIds = new Set([
        ...request.history
            .filter((entry) => entry.action === 'approved' && stepOf(entry)?.needsSignature)
            .flatMap((entry) => entry.taskId ?? []),
        ...tasks.filter(mustBeSigned).map((task) => task.id),
        ...seals.flatMap((seal) => seal.taskId ?? []),
    ]);
    const signatures = [...signedIds].map((taskId) => {
        const task = tasks.find(({ id }) => id === taskId);
        const entry = request.history.find((candidate) => candidate.taskId === taskId);
        return {
            taskId,
            signerName: task?.approverName ?? entry?.actorName ?? '',
            stepName: stepOf(task ?? entry)?.name ?? '',
            signedAt: task?.actedAt ?? entry?.at ?? null,
            result: task?.signature ? resultFor(taskId) : 'missing',
        };
    });

    const outcomeIsDue =
        (signatures.length > 0 && request.status !== 'in_progress') ||
        seals.some((seal) => seal.taskId === null);
    const outcome = outcomeIsDue ? resultFor(null) : null;
    return {
        intact:
            outcome !== 'missing' &&
            [...signatures, ...seals].every(({ result }) => result === 'intact'),
        signatures,
        outcome,
        keyFingerprints: [...new Set(seals.map((seal) => seal.keyFingerprint))],
    };
}

/** Rebuilds every sealed record from the rows and files as they are now, and checks its seal. */
export async function verifyRequest(context: Context, id: string): Promise<Audit> {
    const { db, files, sealKeys, caller } = context;
    const { request, chain, sha256ByUpload } = await inTransaction(db, async (tx) => {
        // One snapshot, or a signature made between two reads would look like tampering.
        await tx.execute(sql`set transaction isolation level repeatable read, read only`);
        const read = await readRequest({ db: tx, caller }, id);
        return { request: read, ...(await loadChain(tx, read)) };
    });
    // A hash stands only where the file still has it, so that changing either one shows.
    for (const [uploadId, recorded] of sha256ByUpload) {
        if ((await files.sha256Of(uploadId)) !== recorded) sha256ByUpload.delete(uploadId);
    }
    const publicKeys = await sealKeys.readPublicKeys();

    const seals: CheckedSeal[] = [];
    for (const { taskId, format, keyFingerprint, value } of chain) {
        // Each record holds all that came before it, so a long chain must let other calls through.
        await nextTurn();
        const task = tasksOf(request).find((candidate) => candidate.id === taskId) ?? null;
        const previousSeal = seals.at(-1)?.seal ?? null;
        const record = sealRecord({ request, task, sha256ByUpload, previousSeal, keyFingerprint });
        const key = publicKeys.get(keyFingerprint);
        const holds = key && format === SEAL_FORMAT && sealHolds(record, value, key);
        const fault = key ? 'altered' : 'key_missing';
        seals.push({
            taskId,
            format,
            keyFingerprint,
            publicKey: key?.export({ type: 'spki', format: 'pem' }).toString() ?? null,
            record,
            seal: value,
            result: holds ? 'intact' : fault,
        });
    }
    return { request, seals, verification: summarise(request, seals) };
}
