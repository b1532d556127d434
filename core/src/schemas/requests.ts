import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, instantSchema, personSchema, textSchema } from './common';
import { signatureMethodSchema, signatureSchema } from './signatures';
import { fieldSchema, pathStepSchema } from './templates';

export const valueSchema = z.union([z.string(), z.array(z.string())]);
export type Value = z.infer<typeof valueSchema>;

/** By field key. An empty field has no entry. */
export const valuesSchema = z.record(z.string(), valueSchema);
export type Values = z.infer<typeof valuesSchema>;

export const requestStatusSchema = z.enum(['in_progress', 'approved', 'rejected', 'withdrawn']);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

export const taskStateSchema = z.enum(['pending', 'approved', 'rejected', 'skipped']);
export type TaskState = z.infer<typeof taskStateSchema>;

export const skipReasonSchema = z.enum([
    'other_approved',
    'other_rejected',
    'withdrawn',
    'stepped_aside',
    'replaced',
    'deactivated',
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

/** Why a person was asked. */
export const taskOriginSchema = z.enum([
    'named',
    'fallback',
    'independence_waived',
    'successor',
    'asked_again',
    'added',
]);
export type TaskOrigin = z.infer<typeof taskOriginSchema>;

export const taskSchema = z.object({
    id: idSchema,
    stepIndex: z.number(),
    approverId: idSchema,
    approverName: z.string(),
    origin: taskOriginSchema,
    inPlaceOf: personSchema.nullable(),
    state: taskStateSchema,
    skipReason: skipReasonSchema.nullable(),
    skippedBy: personSchema.nullable(),
    comment: z.string().nullable(),
    createdAt: instantSchema,
    takenAt: instantSchema.nullable(),
    actedAt: instantSchema.nullable(),
    signature: signatureSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;

export const actionSchema = z.enum([
    'submitted',
    'approved',
    'rejected',
    'withdrawn',
    'taken',
    'released',
    'stepped_aside',
    'reminded',
    'added',
    'replaced',
    'deactivated',
]);
export type Action = z.infer<typeof actionSchema>;

export const historyEntrySchema = z.object({
    action: actionSchema,
    actorId: idSchema,
    actorName: z.string(),
    stepIndex: z.number(),
    /** The task that was approved or rejected. */
    taskId: idSchema.nullable(),
    /** True of the one entry that decided its step. */
    closesStep: z.boolean(),
    leaver: personSchema.nullable(),
    newcomer: personSchema.nullable(),
    comment: z.string().nullable(),
    at: instantSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** Who settled something, how and when. */
export const outcomeSchema = z.object({
    action: actionSchema.extract([
        'approved',
        'rejected',
        'withdrawn',
        'stepped_aside',
        'replaced',
        'deactivated',
    ]),
    by: personSchema,
    at: instantSchema,
});
export type Outcome = z.infer<typeof outcomeSchema>;

export const uploadPurposeSchema = z.enum(['attachment', 'signature']);
export type UploadPurpose = z.infer<typeof uploadPurposeSchema>;

export const uploadSchema = z.object({
    id: idSchema,
    fileName: z.string(),
    mime: z.string(),
    sizeBytes: z.number(),
    sha256: z.string(),
});
export type Upload = z.infer<typeof uploadSchema>;

export const attachmentSchema = uploadSchema.extend({ fieldKey: z.string() });
export type Attachment = z.infer<typeof attachmentSchema>;

export const requestStepSchema = pathStepSchema.extend({ tasks: z.array(taskSchema) });
export type RequestStep = z.infer<typeof requestStepSchema>;

export const requestSchema = z.object({
    id: idSchema,
    orgId: idSchema,
    serialNo: z.string(),
    status: requestStatusSchema,
    templateId: idSchema,
    templateVersion: z.number(),
    templateName: z.string(),
    templateIcon: z.string(),
    applicantId: idSchema,
    applicantName: z.string(),
    fields: z.array(fieldSchema),
    values: valuesSchema,
    attachments: z.array(attachmentSchema),
    currentStepIndex: z.number(),
    steps: z.array(requestStepSchema),
    history: z.array(historyEntrySchema),
    resubmitOf: idSchema.nullable(),
    resubmittedAs: idSchema.nullable(),
    createdAt: instantSchema,
    stepStartedAt: instantSchema,
    finishedAt: instantSchema.nullable(),
});
export type ApprovalRequest = z.infer<typeof requestSchema>;

export const submissionSchema = z.object({
    templateId: idSchema,
    templateVersion: z.int(),
    /** Left as sent: only the template can say what each value must be. */
    values: z.custom<Record<string, unknown>>(
        (values) => typeof values === 'object' && values !== null && !Array.isArray(values),
    ),
    resubmitOf: idSchema.nullish(),
});
export type Submission = z.infer<typeof submissionSchema>;

const commentSchema = textSchema(LIMITS.textLength);

export const approvalSchema = z.object({
    comment: commentSchema.nullish(),
    signatureId: idSchema.nullish(),
    signatureMethod: signatureMethodSchema.optional(),
    password: z.string().normalize('NFC').max(LIMITS.textLength).optional(),
});
export type Approval = z.infer<typeof approvalSchema>;

export const rejectionSchema = z.object({ comment: commentSchema.min(1) });

export const reassignmentSchema = z.object({
    memberId: z.string().min(1).pipe(idSchema),
    /** The step that the admin was looking at, in case it has been decided since. */
    stepIndex: z.int().min(0),
    replacesTaskId: idSchema.nullish(),
    reason: commentSchema.min(1),
});
export type Reassignment = z.infer<typeof reassignmentSchema>;
