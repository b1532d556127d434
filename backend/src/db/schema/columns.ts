import { customType } from 'drizzle-orm/pg-core';

/** A time that reads back as the same ISO string that core, the API and the seals use. */
export const instant = customType<{ data: string; driverData: string }>({
    dataType: () => 'timestamp (3) with time zone',
    fromDriver: (value) => new Date(value).toISOString(),
});
