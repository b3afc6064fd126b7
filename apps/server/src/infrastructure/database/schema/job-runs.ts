import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** The last run of each scheduled job. */
export const jobRuns = pgTable('job_runs', {
  jobName: text('job_name').primaryKey(),
  finishedAt: instant('finished_at').notNull(),
  /** The number of items processed, or null when the run failed. */
  itemCount: integer('item_count'),
  errorMessage: text('error_message'),
});
