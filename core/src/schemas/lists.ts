import { z } from 'zod';
import { idSchema, instantSchema, pageQuerySchema, personSchema } from './common';
import {
    outcomeSchema,
    requestSchema,
    requestStatusSchema,
    taskStateSchema,
    valueSchema,
} from './requests';
import { stepModeSchema } from './templates';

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
    task: z
        .object({
            state: taskStateSchema,
            stepName: z.string(),
            mode: stepModeSchema,
            needsSignature: z.boolean(),
            createdAt: instantSchema,
            takenBy: personSchema.nullable(),
            outcome: outcomeSchema.nullable(),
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
