import { sign, verify, type KeyObject } from 'node:crypto';
import {
    tasksOf,
    type ApprovalRequest,
    type HistoryEntry,
    type RequestStep,
    type Task,
} from '@nodmark/core';
import canonicalize from 'canonicalize';

// Stored seals are checked by rebuilding their record, so what this file writes must never change.
// Another layout needs another format number. docs/signatures.md specifies this one.
export const SEAL_FORMAT = 1;

export interface SealSubject {
    request: ApprovalRequest;
    /** The signed task, or null for the outcome. */
    task: Task | null;
    sha256ByUpload: Map<string, string | null>;
    previousSeal: string | null;
    keyFingerprint: string;
}

/** Names each property, so that one added to the model later stays out of old records. */
function pick<T extends object>(source: T, keys: (keyof T)[]): object {
    return Object.fromEntries(keys.map((key) => [key, source[key] ?? null]));
}

function stepRecord(step: RequestStep): object {
    return pick(step, [
        'name',
        'approverKind',
        'approverIds',
        'role',
        'mode',
        'needsSignature',
        'needsPassword',
        'independent',
        'ccIds',
        'rule',
    ]);
}

function entryRecord(entry: HistoryEntry): object {
    return pick(entry, [
        'action',
        'actorId',
        'actorName',
        'stepIndex',
        'taskId',
        'closesStep',
        'leaver',
        'newcomer',
        'comment',
        'at',
    ]);
}

function taskRecord(task: Task, { sha256ByUpload }: SealSubject): object {
    const { signature } = task;
    return {
        ...pick(task, ['id', 'stepIndex', 'approverId', 'approverName', 'origin', 'inPlaceOf']),
        ...pick(task, ['state', 'skipReason', 'skippedBy', 'comment', 'actedAt']),
        signature: signature && {
            ...pick(signature, ['uploadId', 'method', 'statement']),
            sha256: sha256ByUpload.get(signature.uploadId) ?? null,
        },
    };
}

function requestRecord({ request, sha256ByUpload }: SealSubject): object {
    return {
        ...pick(request, ['id', 'orgId', 'serialNo', 'applicantId', 'applicantName', 'createdAt']),
        ...pick(request, ['templateId', 'templateVersion', 'templateName', 'resubmitOf', 'values']),
        fields: request.fields.map((field) =>
            pick(field, ['key', 'label', 'type', 'format', 'options', 'expression', 'sourceKey']),
        ),
        attachments: request.attachments.map((attachment) => ({
            ...pick(attachment, ['id', 'fieldKey', 'fileName', 'sizeBytes']),
            sha256: sha256ByUpload.get(attachment.id) ?? null,
        })),
        path: request.steps.map(stepRecord),
    };
}

/** What had happened when the seal was made, which nothing later can alter. */
function eventsSoFar({ request, task }: SealSubject): { history: HistoryEntry[]; tasks: Task[] } {
    if (!task) return { history: request.history, tasks: tasksOf(request) };

    const end = request.history.findIndex((entry) => entry.taskId === task.id) + 1;
    const history = request.history.slice(0, end);
    const decidedIds = new Set(history.map((entry) => entry.taskId));
    const tasks = tasksOf(request).filter(
        ({ id, stepIndex }) => id !== task.id && (stepIndex < task.stepIndex || decidedIds.has(id)),
    );
    return { history, tasks };
}

/** The exact text that a seal signs. */
export function sealRecord(subject: SealSubject): string {
    const { request, task, previousSeal, keyFingerprint } = subject;
    const { history, tasks } = eventsSoFar(subject);
    const record = {
        format: SEAL_FORMAT,
        keyFingerprint,
        previousSeal,
        request: requestRecord(subject),
        history: history.map(entryRecord),
        earlierTasks: tasks.map((earlier) => taskRecord(earlier, subject)),
        signedTask: task && taskRecord(task, subject),
        outcome: task ? null : pick(request, ['status', 'currentStepIndex', 'finishedAt']),
    };
    return canonicalize(record) ?? '';
}

export function makeSeal(record: string, privateKey: KeyObject): string {
    return sign('sha256', Buffer.from(record), privateKey).toString('base64');
}

export function sealHolds(record: string, seal: string, publicKey: KeyObject): boolean {
    return verify('sha256', Buffer.from(record), publicKey, Buffer.from(seal, 'base64'));
}

export function sealedUploadIds(request: ApprovalRequest): string[] {
    const signatureIds = tasksOf(request).flatMap((task) => task.signature?.uploadId ?? []);
    return [...request.attachments.map((attachment) => attachment.id), ...signatureIds];
}
