import type { VNode } from 'preact';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { jobRuns } from '../../infrastructure/database/schema/job-runs';
import { JOB_SCHEDULES, SCHEDULED_JOB_NAMES, type ScheduledJobName } from '../../infrastructure/jobs/job-names';
import { enqueueScheduledJob } from '../../infrastructure/jobs/queue';
import { runAuditedAction } from './audit-log';
import { sendConsolePage } from './components/console-page';
import { PostButton } from './components/forms';
import { DataTable } from './components/tables';
import { RelativeTimestamp } from './components/timestamps';
import { redirectAfterAction, type ConsoleApp } from './console-app';

const JOBS_PATH = '/operator/jobs';

const JOB_DESCRIPTIONS: Record<ScheduledJobName, string> = {
  'expire-requests': 'Refunds DMs that went unanswered for 7 days',
  'finalize-calls': 'Completes or refunds calls that are over',
  'renew-holds': 'Renews card holds that would lapse before a call',
  'reconcile-payments': 'Retries unconfirmed charges and refunds',
  'resume-erasures': 'Finishes account deletions that were interrupted',
  'send-reminders': 'Reminds people of calls and deadlines',
  'enqueue-monthly-reports': "Emails creators last month's report",
  'delete-expired-credentials': 'Deletes expired sign-in codes and sessions',
  'delete-expired-content': 'Deletes messages and videos after 60 days',
};

interface ScheduledJob {
  name: ScheduledJobName;
  lastRun: typeof jobRuns.$inferSelect | undefined;
}

async function listScheduledJobs({ database }: ServerContext): Promise<ScheduledJob[]> {
  const lastRuns = await database.select().from(jobRuns);
  return SCHEDULED_JOB_NAMES.map((name) => ({ name, lastRun: lastRuns.find((run) => run.jobName === name) }));
}

/** Reads the minute and hour fields only, because every job runs on every day. */
function describeSchedule(cronExpression: `${string} ${string} * * *`): string {
  const [minute = '', hour = ''] = cronExpression.split(' ');
  if (minute === '*') return 'Every minute';
  return hour === '*' ? 'Hourly' : `Daily at ${hour}:${minute.padStart(2, '0')} UTC`;
}

function renderJobLabel({ name }: ScheduledJob): VNode {
  return (
    <>
      <strong>{name}</strong>
      <p class="caption">{JOB_DESCRIPTIONS[name]}</p>
    </>
  );
}

function renderResult({ lastRun }: ScheduledJob): VNode | null {
  if (!lastRun) return null;
  if (lastRun.itemCount !== null) return <span class="badge success">{lastRun.itemCount} processed</span>;
  return (
    <>
      <span class="badge danger">Failed</span>
      <p class="caption user-text">{lastRun.errorMessage}</p>
    </>
  );
}

export function registerJobRoutes(app: ConsoleApp, context: ServerContext): void {
  app.get(JOBS_PATH, async (_request, reply) =>
    sendConsolePage(context, reply, {
      title: 'Scheduled jobs',
      description: 'A job processes only what is already due, so running one early is safe.',
      accessory: (
        <a class="button compact secondary" href={JOBS_PATH}>
          Refresh
        </a>
      ),
      content: (
        <DataTable
          rows={await listScheduledJobs(context)}
          columns={{
            Job: renderJobLabel,
            Schedule: ({ name }) => describeSchedule(JOB_SCHEDULES[name]),
            'Last run': ({ lastRun }) =>
              lastRun ? <RelativeTimestamp instant={lastRun.finishedAt} now={context.clock.getNow()} /> : 'Never',
            Result: renderResult,
          }}
          renderActions={({ name }) => <PostButton action={`${JOBS_PATH}/${name}/run`} label="Run now" />}
        />
      ),
    }),
  );

  const runSchema = { params: z.object({ name: z.enum(SCHEDULED_JOB_NAMES) }) };
  app.post(`${JOBS_PATH}/:name/run`, { schema: runSchema }, async ({ params, operatorEmail }, reply) => {
    await runAuditedAction(context, { operatorEmail, action: 'run-job', detail: params.name }, (transaction) =>
      enqueueScheduledJob(transaction, params.name),
    );
    return redirectAfterAction(reply, JOBS_PATH, 'run-job');
  });
}
