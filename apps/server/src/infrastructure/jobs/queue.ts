import { count, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import type { JobPayloads, ScheduledJobName } from './job-names';

type Payloads = JobPayloads & Record<ScheduledJobName, Record<string, never>>;

// `add_jobs` is documented, and may change in a minor release. The dependency's range admits only patch releases.
const getAddJobsQuery = definePreparedQuery((executor) =>
  executor.select({ jobCount: count() }).from(
    sql`graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${sql.placeholder('jobs')})
    ))`,
  ),
);

/**
 * Like `enqueueJob` for each payload, in one statement. Jobs are added in order of their keys, so that two
 * transactions which add the same jobs cannot deadlock.
 */
export async function enqueueJobs<Name extends keyof Payloads>(
  executor: Executor,
  name: Name,
  payloads: Payloads[Name][],
): Promise<void> {
  const payloadsByKey = new Map(payloads.map((payload) => [[name, ...Object.values(payload)].join(':'), payload]));
  const jobs = [...payloadsByKey.keys()]
    .sort()
    .map((jobKey) => ({ identifier: name, payload: payloadsByKey.get(jobKey), job_key: jobKey }));
  if (jobs.length > 0) await getAddJobsQuery(executor).execute({ jobs: JSON.stringify(jobs) });
}

/**
 * Enqueues a job; inside a transaction, at commit. An equal job that is still queued is replaced. One that is
 * running, or locked by a dead worker, is not waited for, so every handler must tolerate a concurrent duplicate.
 */
export async function enqueueJob<Name extends keyof JobPayloads>(
  executor: Executor,
  name: Name,
  payload: Payloads[Name],
): Promise<void> {
  await enqueueJobs(executor, name, [payload]);
}

/** Enqueues one extra run of a scheduled job. */
export async function enqueueScheduledJob(executor: Executor, name: ScheduledJobName): Promise<void> {
  await enqueueJobs(executor, name, [{}]);
}
