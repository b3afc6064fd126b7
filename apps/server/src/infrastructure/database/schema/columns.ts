import { customType } from 'drizzle-orm/pg-core';

/** A point in time. Unlike Drizzle's `timestamp`, it accepts null as the value of a placeholder. */
export const instant = customType<{ data: Date; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (text) => new Date(text),
});
