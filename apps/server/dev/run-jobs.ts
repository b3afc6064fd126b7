import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import type { ServerContext } from '../src/context';
import { SCHEDULED_JOB_NAMES, type ScheduledJobName } from '../src/infrastructure/jobs/job-names';
import { enqueueScheduledJob } from '../src/infrastructure/jobs/queue';
import { createRunnerOptions } from '../src/worker';

const POLL_INTERVAL_MS = 10;

// A lock older than this process belongs to a worker that was killed.
const PROCESS_STARTED_AT = new Date();

async function hasUnfinishedJob(context: ServerContext, jobNames: string[]): Promise<boolean> {
  const { rows } = await context.database.execute(sql`
    select from graphile_worker.jobs
    where task_identifier in ${jobNames}
      and (locked_at > ${PROCESS_STARTED_AT} or (locked_at is null and run_at <= now() and attempts < max_attempts))
    limit 1
  `);
  return rows.length > 0;
}

/** Runs queued jobs, and those that they enqueue, until no due job is queued or running. */
export async function runQueuedJobs(context: ServerContext): Promise<void> {
  const runnerOptions = createRunnerOptions(context);
  await runOnce(runnerOptions);
  while (await hasUnfinishedJob(context, Object.keys(runnerOptions.taskList))) {
    await delay(POLL_INTERVAL_MS);
    await runOnce(runnerOptions);
  }
}

/** Runs each scheduled job once, in order, each followed by the jobs that it enqueues. */
export async function runDueJobs(
  context: ServerContext,
  jobNames: ScheduledJobName[] = SCHEDULED_JOB_NAMES,
): Promise<void> {
  await runQueuedJobs(context);
  for (const jobName of jobNames) {
    await enqueueScheduledJob(context.database, jobName);
    await runQueuedJobs(context);
  }
}
