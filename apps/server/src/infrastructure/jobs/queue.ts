import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import type { JobPayloads, ScheduledJobName } from './job-names';

const getAddJobQuery = definePreparedQuery((executor) =>
  executor.select({ result: sql`1` }).from(
    sql`graphile_worker.add_job(
      ${sql.placeholder('name')}, ${sql.placeholder('payload')}::json, job_key => ${sql.placeholder('jobKey')}
    )`,
  ),
);

/**
 * Enqueues a job; inside a transaction, at commit. An equal job that is still queued is replaced. One that is
 * running, or locked by a dead worker, is not waited for, so every handler must tolerate a concurrent duplicate.
 */
export async function enqueueJob<Name extends keyof JobPayloads>(
  executor: Executor,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  const jobKey = [name, ...Object.values(payload)].join(':');
  await getAddJobQuery(executor).execute({ name, payload: JSON.stringify(payload), jobKey });
}

/** Enqueues one extra run of a scheduled job. */
export async function enqueueScheduledJob(executor: Executor, name: ScheduledJobName): Promise<void> {
  await getAddJobQuery(executor).execute({ name, payload: '{}', jobKey: name });
}
