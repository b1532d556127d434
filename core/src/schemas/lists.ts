import { z } from 'zod';
import { idSchema, pageQuerySchema, personSchema } from './common';
import { requestSchema, requestStatusSchema, taskSchema, valueSchema } from './requests';

export const valueKindSchema = z.enum(['text', 'number', 'date', 'single', 'multi', 'file']);
export type ValueKind = z.infer<typeof valueKindSchema>;

export const keyValueSchema = z.object({
    label: z.string(),
    kind: valueKindSchema,
    value: valueSchema,
});
export type KeyValue = z.infer<typeof keyValueSchema>;

export const requestRowSchema = requestSchema
    .pick({
        id: true,
        serialNo: true,
        status: true,
        templateName: true,
        templateIcon: true,
        applicantName: true,
        currentStepIndex: true,
        createdAt: true,
        stepStartedAt: true,
        finishedAt: true,
    })
    .extend({
        currentStepName: z.string(),
        keyValues: z.array(keyValueSchema),
        unread: z.boolean(),
    });
export type RequestRow = z.infer<typeof requestRowSchema>;

export const inboxRowSchema = requestRowSchema.omit({ id: true }).extend({
    requestId: idSchema,
    taskId: idSchema.optional(),
    task: taskSchema
        .pick({
            approverId: true,
            approverName: true,
            state: true,
            skipReason: true,
            skippedBy: true,
            createdAt: true,
            actedAt: true,
        })
        .extend({
            stepName: z.string(),
            needsSignature: z.boolean(),
            takenBy: personSchema.nullable(),
        })
        .optional(),
});
export type InboxRow = z.infer<typeof inboxRowSchema>;

export const inboxTabSchema = z.enum(['pending', 'handled', 'cc']);
export type InboxTab = z.infer<typeof inboxTabSchema>;

export const inboxQuerySchema = pageQuerySchema.extend({ tab: inboxTabSchema.default('pending') });
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const requestsQuerySchema = pageQuerySchema.extend({
    status: requestStatusSchema.optional(),
});
export type RequestsQuery = z.infer<typeof requestsQuerySchema>;
