import { z } from 'zod';
import { LIMITS } from '../limits';
import {
    idSchema,
    instantSchema,
    listSchema,
    nameSchema,
    peopleSchema,
    textSchema,
} from './common';

// A draft may be unfinished, so these check shape and size only. Publishing checks the rest.
const labelSchema = textSchema(LIMITS.nameLength);
const keySchema = textSchema(LIMITS.keyLength);

export const fieldTypeSchema = z.enum([
    'text',
    'single',
    'multi',
    'file',
    'scan',
    'formula',
    'copy',
]);

export const textFormatSchema = z.enum(['plain', 'number', 'date']);

export const fieldSchema = z.object({
    key: keySchema,
    label: labelSchema,
    type: fieldTypeSchema,
    required: z.boolean().default(false),
    format: textFormatSchema.optional(),
    multiline: z.boolean().optional(),
    options: listSchema(labelSchema, LIMITS.options).optional(),
    maxFiles: z.int().min(1).max(LIMITS.files).optional(),
    expression: textSchema(LIMITS.formulaLength).optional(),
    sourceKey: keySchema.optional(),
    copyFrom: z.enum(['form', 'last']).optional(),
});
export type Field = z.infer<typeof fieldSchema>;

export const stepModeSchema = z.enum(['any', 'all']);
export type StepMode = z.infer<typeof stepModeSchema>;

export const stepSchema = z.object({
    name: labelSchema,
    approverKind: z.enum(['members', 'role', 'manager']),
    approverIds: peopleSchema.default([]),
    /** `admin`, `member`, or an approver role's id. */
    role: keySchema.optional(),
    mode: stepModeSchema,
    needsSignature: z.boolean().default(false),
    needsPassword: z.boolean().default(false),
    independent: z.boolean().default(false),
    ccIds: peopleSchema.default([]),
});
export type Step = z.infer<typeof stepSchema>;

export const operatorSchema = z.enum(['gt', 'gte', 'lt', 'lte', 'eq', 'neq', 'contains']);
export type Operator = z.infer<typeof operatorSchema>;

export const ruleSchema = z.object({
    label: labelSchema.default(''),
    fieldKey: keySchema,
    operator: operatorSchema,
    value: labelSchema,
});
export type Rule = z.infer<typeof ruleSchema>;

export const branchSchema = ruleSchema.extend({
    afterStepOrder: z.int().min(0),
    steps: listSchema(stepSchema, LIMITS.steps),
});
export type Branch = z.infer<typeof branchSchema>;

/** A step on a request's path, with the rule that put it there. */
export const pathStepSchema = stepSchema.extend({ rule: ruleSchema.nullable() });
export type PathStep = z.infer<typeof pathStepSchema>;

export const definitionSchema = z.object({
    name: nameSchema,
    category: labelSchema.default(''),
    icon: keySchema.default(''),
    fields: listSchema(fieldSchema, LIMITS.fields).default([]),
    steps: listSchema(stepSchema, LIMITS.steps).default([]),
    branches: listSchema(branchSchema, LIMITS.branches).default([]),
});
export type Definition = z.infer<typeof definitionSchema>;
export type DefinitionInput = z.input<typeof definitionSchema>;

const lastReadSchema = z.iso.datetime({ offset: true });

export const templateEditSchema = definitionSchema.extend({ updatedAt: lastReadSchema });
export type TemplateEdit = z.infer<typeof templateEditSchema>;

export const publishSchema = z.object({ updatedAt: lastReadSchema.optional() });

export const templateStatusSchema = z.enum(['draft', 'published', 'archived']);
export type TemplateStatus = z.infer<typeof templateStatusSchema>;

export const templateSchema = definitionSchema.extend({
    id: idSchema,
    orgId: idSchema,
    status: templateStatusSchema,
    /** The newest published version, or 0. */
    version: z.number(),
    hasUnpublishedChanges: z.boolean(),
    updatedAt: instantSchema,
});
export type Template = z.infer<typeof templateSchema>;

export const templateQuerySchema = z.object({
    scope: z.enum(['published', 'all']).default('published'),
});
