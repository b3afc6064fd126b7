import { DAY_MS } from '@reach/contracts/durations';
import { parseCronItems, run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { ServerContext } from './context';
import { FEATURES } from './feature-list';
import { jobRuns } from './infrastructure/database/schema/job-runs';
import { JOB_SCHEDULES } from './infrastructure/jobs/job-names';
import { createWorkerLogger } from './infrastructure/jobs/worker-logger';
import { serializeError } from './infrastructure/logger';

const WORKER_CONCURRENCY = 5;
const SCHEDULED_JOB_MAX_ATTEMPTS = 5;
/** Ahead of the default of 0, so that a backlog of mail or gateway calls cannot delay a deadline. */
const SCHEDULED_JOB_PRIORITY = -1;

/** The queue logs and stores the message of a job's error, so it receives a redacted copy. */
function throwRedactedError(error: unknown): never {
  const { message, stack } = serializeError(error);
  throw Object.assign(new Error(message), { stack });
}

async function recordJobRun(context: ServerContext, jobName: string, itemCountPromise: Promise<number>): Promise<void> {
  const saveResult = async (itemCount: number | null, errorMessage: string | null): Promise<void> => {
    const jobRun = { jobName, finishedAt: context.clock.getNow(), itemCount, errorMessage };
    await context.database.insert(jobRuns).values(jobRun).onConflictDoUpdate({ target: jobRuns.jobName, set: jobRun });
    context.logger.info(jobRun, 'Scheduled job finished');
  };
  try {
    await saveResult(await itemCountPromise, null);
  } catch (error) {
    await saveResult(null, serializeError(error).message);
    throw error;
  }
}

function createTaskList(context: ServerContext): TaskList {
  const taskList: TaskList = {};
  for (const { jobs = {}, scheduledJobs = {} } of FEATURES) {
    for (const [name, runJob] of Object.entries(jobs)) {
      taskList[name] = (payload) => runJob(context, payload as never).catch(throwRedactedError);
    }
    for (const [name, runJob] of Object.entries(scheduledJobs)) {
      taskList[name] = () => recordJobRun(context, name, runJob(context)).catch(throwRedactedError);
    }
  }
  return taskList;
}

export function createRunnerOptions(context: ServerContext): RunnerOptions & { taskList: TaskList } {
  return {
    pgPool: context.database.$client,
    concurrency: Math.min(WORKER_CONCURRENCY, context.settings.DATABASE_POOL_SIZE - 1),
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: createTaskList(context),
  };
}

/** Starts running queued and scheduled jobs. Across several workers, each scheduled run is enqueued once. */
export async function startWorker(context: ServerContext): Promise<Runner> {
  const cronItems = Object.entries(JOB_SCHEDULES).map(([task, match]) => ({
    task,
    match,
    options: {
      jobKey: task,
      maxAttempts: SCHEDULED_JOB_MAX_ATTEMPTS,
      priority: SCHEDULED_JOB_PRIORITY,
      // If no worker was running at the daily job's time, the next worker to start runs it.
      backfillPeriod: task === 'delete-expired-content' ? DAY_MS : 0,
    },
  }));
  return run({ ...createRunnerOptions(context), parsedCronItems: parseCronItems(cronItems) });
}
