import type { AvailabilityRange } from '@reach/contracts/availability';
import { jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

/** One row for each Creator, because availability is always read and replaced whole. */
export const availabilities = pgTable('availabilities', {
  creatorId: uuid('creator_id')
    .primaryKey()
    .references(() => users.id),
  ranges: jsonb('ranges').$type<AvailabilityRange[]>().notNull(),
  excludedDates: jsonb('excluded_dates').$type<string[]>().notNull(),
});
