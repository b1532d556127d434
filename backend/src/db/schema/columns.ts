import type { NotNull } from 'drizzle-orm';
import { customType, uuid, type PgColumn, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';

/** A time that reads back as the same ISO string that core, the API and the seals use. */
export const instant = customType<{ data: string; driverData: string }>({
    dataType: () => 'timestamp (3) with time zone',
    fromDriver: (value) => new Date(value).toISOString(),
});

/** A required foreign key. */
export const idOf = (table: { id: PgColumn }): NotNull<PgUUIDBuilderInitial<''>> =>
    uuid()
        .notNull()
        .references(() => table.id);
