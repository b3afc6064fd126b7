import { utimes } from 'node:fs/promises';
import { DAY_MS } from '@reach/contracts/durations';
import { describe } from 'vitest';
import { enqueueScheduledJob } from '../../src/infrastructure/jobs/queue';
import {
  bookCall,
  fetchRequest,
  joinCall,
  joinParties,
  playReply,
  setRequestColumns,
  uploadReply,
} from '../production/user-actions';
import { RECOVERY_WAIT_OPTIONS, test } from './fixtures';
import { startCall, startUpload } from './start-activity';

async function crashAndRestart(server) {
  await server.stopProcess('SIGKILL');
  await server.startProcess();
}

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
      .poll(() => fetchRequest(server, parties, requestId), RECOVERY_WAIT_OPTIONS)
      .toMatchObject({ status: 'completed', paymentStatus: 'captured', call: { noShow: 'none' } });
  });

  test('refunds a Seeker who could not join while no process ran', async ({ deployment, server, parties, expect }) => {
    const requestId = await bookCall(server, parties);
    await setRequestColumns(deployment, requestId, { callStart: new Date() });
    await joinCall(server, parties.creator, requestId);
    await server.stopProcess('SIGKILL');
    await deployment.database.execute(`
      update requests set call_start = call_start - interval '15 minutes';
      update call_sessions set started_at = started_at - interval '15 minutes';
      update call_presences set
        joined_at = joined_at - interval '15 minutes',
        last_seen_at = last_seen_at - interval '15 minutes',
        heartbeat_at = heartbeat_at - interval '15 minutes';
    `);

    await server.startProcess();

    await expect
      .poll(() => fetchRequest(server, parties, requestId), RECOVERY_WAIT_OPTIONS)
      .toMatchObject({ status: 'refunded', refundReason: 'call_failed' });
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

    await expect.poll(deployment.listMediaFiles, RECOVERY_WAIT_OPTIONS).toEqual([expect.stringMatching(/\.mp4$/)]);
    expect(await playReply(server, parties, requestId)).toBe('video/mp4');
  });
});
