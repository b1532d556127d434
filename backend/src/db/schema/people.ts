import type { Device, Locale, MemberRole, SubscriptionStatus } from '@nodmark/core';
import { sql } from 'drizzle-orm';
import {
    bigint,
    boolean,
    index,
    integer,
    pgTable,
    text,
    uniqueIndex,
    uuid,
    type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { idOf, instant } from './columns';

export const organisations = pgTable('organisations', {
    id: uuid().primaryKey(),
    name: text().notNull(),
    timeZone: text().notNull(),
    createdAt: instant().notNull(),
    trialEndsAt: instant().notNull(),
    subscriptionStatus: text().$type<SubscriptionStatus>().notNull(),
    seats: integer().notNull(),
    requestedSeats: integer(),
    inviteCode: text().notNull().unique('organisations_invite_code'),
    inviteExpiresAt: instant().notNull(),
    /** Rises with every change to members or roles. */
    directoryRevision: integer().notNull().default(0),
});
export type OrganisationRow = typeof organisations.$inferSelect;

export const members = pgTable(
    'members',
    {
        id: uuid().primaryKey(),
        orgId: idOf(organisations),
        email: text().notNull().unique('members_email'),
        passwordHash: text().notNull(),
        displayName: text().notNull(),
        role: text().$type<MemberRole>().notNull(),
        title: text(),
        managerId: uuid().references((): AnyPgColumn => members.id),
        successorId: uuid().references((): AnyPgColumn => members.id),
        active: boolean().notNull().default(true),
        locale: text().$type<Locale>().notNull(),
    },
    (table) => [index('members_by_organisation').on(table.orgId)],
);
export type MemberRow = typeof members.$inferSelect;

export const approverRoles = pgTable(
    'approver_roles',
    {
        id: uuid().primaryKey(),
        orgId: idOf(organisations),
        name: text().notNull(),
        memberIds: uuid().array().notNull(),
    },
    (table) => [uniqueIndex('approver_roles_name').on(table.orgId, sql`lower(${table.name})`)],
);

export const sessions = pgTable(
    'sessions',
    {
        tokenHash: text().primaryKey(),
        memberId: idOf(members),
        expiresAt: instant().notNull(),
        // On the session, so that pushes stop whenever and however it ends.
        pushToken: text().unique('sessions_push_token'),
        pushPlatform: text().$type<Device['platform']>(),
    },
    (table) => [index('sessions_by_member').on(table.memberId)],
);

export const resetCodes = pgTable('reset_codes', {
    memberId: uuid()
        .primaryKey()
        .references(() => members.id),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
});

/** The columns, and their order, are rate-limiter-flexible's. */
export const throttles = pgTable('throttles', {
    key: text().primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({ mode: 'number' }),
});
