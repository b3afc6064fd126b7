import { describe, vi } from 'vitest';
import { RECOVERY_WAIT_OPTIONS, test } from './fixtures';

function listFinishedJobNames(servers) {
  return servers.flatMap((server) => server.listLogEntries('Scheduled job finished').map((entry) => entry.jobName));
}

describe('scheduled jobs', () => {
  test('run once a minute across three workers', async ({ deployment, expect }) => {
    const workers = await Promise.all([1, 2, 3].map(() => deployment.startServer({ PROCESS_ROLE: 'worker' })));
    const everyMinuteJobNames = [
      'finalize-calls',
      'reconcile-payments',
      'renew-holds',
      'resume-erasures',
      'send-reminders',
    ];
    const nextMinuteMs = new Date().setSeconds(60, 0);

    await vi.waitUntil(() => Date.now() > nextMinuteMs - 5000, RECOVERY_WAIT_OPTIONS);
    workers.forEach((worker) => worker.logEntries.splice(0));
    await vi.waitUntil(() => Date.now() > nextMinuteMs + 45_000, RECOVERY_WAIT_OPTIONS);

    const jobNames = listFinishedJobNames(workers).filter((jobName) => everyMinuteJobNames.includes(jobName));
    expect(jobNames.sort()).toEqual(everyMinuteJobNames);
  });

  test('include a daily deletion that was missed while no worker ran', async ({ deployment, server, expect }) => {
    await server.stopProcess('SIGTERM');
    await deployment.database.execute(
      `update graphile_worker._private_known_crontabs set last_execution = now() - interval '2 days'`,
    );

    await server.startProcess();

    await expect.poll(() => listFinishedJobNames([server]), RECOVERY_WAIT_OPTIONS).toContain('delete-expired-content');
  });
});
