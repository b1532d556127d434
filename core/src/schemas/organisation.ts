import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, instantSchema, nameSchema } from './common';

function isTimeZone(timeZone: string): boolean {
    try {
        new Intl.DateTimeFormat('en', { timeZone });
        return true;
    } catch {
        return false;
    }
}

export const timeZoneSchema = nameSchema.refine(isTimeZone, 'not_a_time_zone');

export const subscriptionStatusSchema = z.enum(['trial', 'active', 'expired']);
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

export const organisationSchema = z.object({
    id: idSchema,
    name: z.string(),
    timeZone: z.string(),
    createdAt: instantSchema,
    trialEndsAt: instantSchema,
    trialDaysLeft: z.number(),
    subscriptionStatus: subscriptionStatusSchema,
    seats: z.number(),
    /** Seats asked for and awaiting the operator's confirmation. */
    requestedSeats: z.number().nullable(),
    inviteCode: z.string().optional(),
    inviteExpiresAt: instantSchema.optional(),
});
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationChangeSchema = z
    .object({ name: nameSchema, timeZone: timeZoneSchema })
    .partial();
export type OrganisationChange = z.infer<typeof organisationChangeSchema>;

export const purchaseSchema = z.object({ seats: z.int().min(1).max(LIMITS.seats) });
