import { utimes } from 'node:fs/promises';
import { DAY_MS } from '@reach/contracts/durations';
import { describe, vi } from 'vitest';
import { enqueueScheduledJob } from '../../src/infrastructure/jobs/queue';
import {
  bookCall,
  fetchBody,
  fetchRequest,
  fetchUploadUrl,
  joinParties,
  openEventSocket,
  playReply,
  sendDm,
  setRequestColumns,
  submitDm,
  uploadReply,
} from '../production/user-actions';
import { RECOVERY_WAIT, test, waitUntilSettled } from './fixtures';
import { startPartialUpload } from './uploads';

async function startUpload({ deployment, server, parties }) {
  const requestId = await sendDm(server, parties);
  return { requestId, ...(await startPartialUpload(deployment, await fetchUploadUrl(server, parties, requestId))) };
}

async function startCall({ deployment, server, parties }) {
  const requestId = await bookCall(server, parties);
  await setRequestColumns(deployment, requestId, { callStart: new Date() });
  return { requestId, ...(await joinParties({ creator: server, seeker: server }, parties, requestId)) };
}

async function crashAndRestart(server) {
  await server.stopProcess('SIGKILL');
  await server.startProcess();
}

async function beginShutdown(server) {
  void server.stopProcess('SIGTERM');
  await vi.waitUntil(() => server.listLogEntries('Process stopping').length > 0, RECOVERY_WAIT);
}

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

    await vi.waitUntil(() => Date.now() > nextMinuteMs - 5000, RECOVERY_WAIT);
    workers.forEach((worker) => worker.logEntries.splice(0));
    await vi.waitUntil(() => Date.now() > nextMinuteMs + 45_000, RECOVERY_WAIT);

    const jobNames = listFinishedJobNames(workers).filter((jobName) => everyMinuteJobNames.includes(jobName));
    expect(jobNames.sort()).toEqual(everyMinuteJobNames);
  });

  test('include a daily deletion that was missed while no worker ran', async ({ deployment, server, expect }) => {
    await server.stopProcess('SIGTERM');
    await deployment.database.execute(
      `update graphile_worker._private_known_crontabs set last_execution = now() - interval '2 days'`,
    );

    await server.startProcess();

    await expect.poll(() => listFinishedJobNames([server]), RECOVERY_WAIT).toContain('delete-expired-content');
  });
});

describe('SIGKILL during a call', () => {
  test('lets both parties rejoin with the same end time', async ({ deployment, server, parties, expect }) => {
    const { requestId, seeker } = await startCall({ deployment, server, parties });
    await crashAndRestart(server);

    const rejoined = await joinParties({ creator: server, seeker: server }, parties, requestId);

    expect(rejoined.seeker.firstRoomState).toMatchObject({
      endsAt: seeker.firstRoomState.endsAt,
      havePartiesMet: true,
    });
  });

  test('completes the call at its end when nobody rejoins', async ({ deployment, server, parties, expect }) => {
    const { requestId } = await startCall({ deployment, server, parties });
    await crashAndRestart(server);

    await deployment.database.execute(`
      update requests set call_start = call_start - interval '15 minutes';
      update call_sessions set started_at = started_at - interval '15 minutes';
      update call_presences set joined_at = joined_at - interval '15 minutes';
    `);

    await expect
      .poll(() => fetchRequest(server, parties, requestId), RECOVERY_WAIT)
      .toMatchObject({ status: 'completed', paymentStatus: 'captured', call: { noShow: 'none' } });
  });
});

describe('SIGKILL during an upload', () => {
  test('leaves the DM pending', async ({ deployment, server, parties, expect }) => {
    const { requestId } = await startUpload({ deployment, server, parties });

    await crashAndRestart(server);

    expect(await fetchRequest(server, parties, requestId)).toMatchObject({ status: 'pending', paymentStatus: 'held' });
  });

  test('leaves a partial file that the deletion job removes, keeping the repeated upload', async ({
    deployment,
    server,
    parties,
    expect,
  }) => {
    const { requestId } = await startUpload({ deployment, server, parties });
    await crashAndRestart(server);
    await uploadReply(server, parties, requestId);
    const modifiedAt = new Date(Date.now() - 2 * DAY_MS);
    await Promise.all((await deployment.listMediaFiles()).map((file) => utimes(file, modifiedAt, modifiedAt)));

    await enqueueScheduledJob(deployment.database, 'delete-expired-content');

    await expect.poll(deployment.listMediaFiles, RECOVERY_WAIT).toEqual([expect.stringMatching(/\.mp4$/)]);
    expect(await playReply(server, parties, requestId)).toBe('video/mp4');
  });
});

describe('SIGTERM', () => {
  test('lets a checkout finish', async ({ deployment, server, parties, expect }) => {
    deployment.processor.gateway.runBeforeNextResponse(() => beginShutdown(server));

    const response = await submitDm(server, parties);

    expect(response.body.status).toBe('pending');
    expect(await server.exitCode).toBe(0);
  });

  test('lets an upload finish', async ({ deployment, server, parties, expect }) => {
    const upload = await startUpload({ deployment, server, parties });
    await beginShutdown(server);

    upload.sendRemainder();

    expect(await upload.result).toBe(204);
    expect(await server.exitCode).toBe(0);
  });

  test('lets a running job finish', async ({ deployment, server, parties, expect }) => {
    const requestId = await sendDm(server, parties);
    deployment.processor.gateway.runBeforeNextResponse(() => beginShutdown(server));

    await fetchBody(server, parties.creator, `POST /v1/requests/${requestId}/decline`);

    expect(await server.exitCode).toBe(0);
    await waitUntilSettled(deployment);
  });

  test('closes call sockets and records each departure', async ({ deployment, server, parties, expect }) => {
    await startCall({ deployment, server, parties });

    const exitCode = await server.stopProcess('SIGTERM');

    const { rows } = await deployment.database.execute('select left_at is not null as "hasLeft" from call_presences');
    expect(rows).toEqual([{ hasLeft: true }, { hasLeft: true }]);
    expect(exitCode).toBe(0);
  });

  test('does not wait for a client that has stopped reading its socket', async ({ server, parties, expect }) => {
    const { socket } = await openEventSocket(server, parties.seeker);
    socket.pause();

    expect(await server.stopProcess('SIGTERM')).toBe(0);
  });

  test('ends the process with exit code 1 when an upload stalls', async ({ deployment, server, parties, expect }) => {
    await startUpload({ deployment, server, parties });

    expect(await server.stopProcess('SIGTERM')).toBe(1);
  });
});
