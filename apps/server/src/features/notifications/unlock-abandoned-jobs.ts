import { MINUTE_MS } from '@reach/contracts/durations';
import { sql } from 'drizzle-orm';
import type { Database } from '../../infrastructure/database/database';
import type { JobPayloads } from '../../infrastructure/jobs/job-names';

const NOTIFICATION_JOB_NAMES: (keyof JobPayloads)[] = ['notify-request-change', 'deliver-notification'];

/** Twice the 5 minutes for which `fetch` waits for Expo, which is the longest timeout in these jobs. */
const LOCK_TIMEOUT_MS = 10 * MINUTE_MS;

/**
 * Unlocks the jobs of each worker that was killed during a notification job. The queue itself waits 4 hours.
 * A worker that holds a recent lock is running, and keeps its jobs.
 */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_by is not null
    group by locked_by
    having bool_or(task_identifier in ${NOTIFICATION_JOB_NAMES})
      and max(locked_at) < now() - ${LOCK_TIMEOUT_MS} * interval '1 millisecond'
  `);
}
