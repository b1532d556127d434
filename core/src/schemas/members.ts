import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, localeSchema, nameSchema, peopleSchema, textSchema } from './common';
import { organisationSchema } from './organisation';

export const memberRoleSchema = z.enum(['admin', 'member']);
export type MemberRole = z.infer<typeof memberRoleSchema>;

export const memberSchema = z.object({
    id: idSchema,
    orgId: idSchema,
    displayName: z.string(),
    /** Shown to admins and to the member alone. */
    email: z.string().optional(),
    role: memberRoleSchema,
    title: z.string().nullable(),
    managerId: idSchema.nullable(),
    successorId: idSchema.nullable(),
    active: z.boolean(),
    locale: localeSchema,
});
export type Member = z.infer<typeof memberSchema>;

const titleSchema = textSchema(LIMITS.nameLength)
    .nullable()
    .transform((title) => (title === '' ? null : title));

export const memberChangeSchema = z
    .object({
        displayName: nameSchema,
        title: titleSchema,
        role: memberRoleSchema,
        managerId: idSchema.nullable(),
        active: z.boolean(),
        successorId: idSchema.nullable(),
    })
    .partial();
export type MemberChange = z.infer<typeof memberChangeSchema>;

export const profileChangeSchema = z
    .object({ displayName: nameSchema, title: titleSchema, locale: localeSchema })
    .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const approverRoleInputSchema = z.object({ name: nameSchema, memberIds: peopleSchema });
export type ApproverRoleInput = z.infer<typeof approverRoleInputSchema>;

export const approverRoleSchema = approverRoleInputSchema.extend({ id: idSchema });
export type ApproverRole = z.infer<typeof approverRoleSchema>;

export const meSchema = z.object({
    member: memberSchema,
    organisation: organisationSchema,
    counts: z.object({ toApprove: z.number(), myRequests: z.number(), cc: z.number() }),
});
export type Me = z.infer<typeof meSchema>;
