import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, vi } from 'vitest';
import { SAMPLE_VIDEO } from '../../dev/demo/sample-media';
import {
  callServer,
  fetchBody,
  fetchRequest,
  playReply,
  sendDm,
  signUpParties,
  submitRequest,
  uploadReply,
} from '../production/user-actions';
import { startSmtpServer } from '../smtp-server';
import { RECOVERY_WAIT_OPTIONS, test, waitUntilSettled } from './fixtures';

const VOLUME_BYTES = 4 * 1024 * 1024;
/** Mounts a small tmpfs on the media directory, in a mount namespace that only the server process has. */
const SMALL_VOLUME_COMMAND = [
  ...['unshare', '--map-root-user', '--mount', 'sh', '-c'],
  `mount -t tmpfs -o size=${VOLUME_BYTES} tmpfs "$MEDIA_DIRECTORY" && exec "$0" "$@"`,
];

async function applyWithoutResponse(_idempotencyKey, applyOperation) {
  await applyOperation();
  return new Promise(() => {});
}

describe('a gateway that never answers', () => {
  test('fails the checkout, whose hold is then voided', async ({ deployment, server, parties, expect }) => {
    deployment.processor.gateway.interceptOperation = applyWithoutResponse;

    const response = await submitRequest(server, parties);

    expect(response.body.error.code).toBe('payment_timeout');
    await expect.poll(deployment.processor.listHoldStatuses, RECOVERY_WAIT_OPTIONS).toEqual(['voided']);
  });

  test('does not block a worker that runs one job at a time', async ({ deployment, expect }) => {
    const server = await deployment.startServer({ DATABASE_POOL_SIZE: '2' });
    const parties = await signUpParties(deployment, server);
    const requestId = await sendDm(server, parties);
    deployment.processor.gateway.runBeforeNextResponse(() => new Promise(() => {}));

    await fetchBody(server, parties.creator, `POST /v1/requests/${requestId}/decline`);
    await waitUntilSettled(deployment);

    expect((await fetchRequest(server, parties, requestId)).status).toBe('refunded');
  });
});

describe('with SMTP down', () => {
  test('sign-in says to try again later', async ({ deployment, server, expect }) => {
    await deployment.smtp.stopServer();

    const response = await callServer(server, null, 'POST /v1/auth/codes', { email: 'seeker@example.com' });

    expect(response).toEqual({
      status: 503,
      body: { error: { code: 'service_unavailable', message: 'Try again later' } },
    });
  });

  test('a DM is still answered and captured', async ({ deployment, server, parties, expect }) => {
    await deployment.smtp.stopServer();

    await uploadReply(server, parties, await sendDm(server, parties));
    await waitUntilSettled(deployment);

    expect(await deployment.processor.listHoldStatuses()).toEqual(['captured']);
  });

  test('a notification is delivered once SMTP returns', async ({ deployment, server, parties, expect }) => {
    await deployment.smtp.stopServer();
    await sendDm(server, parties);
    await vi.waitUntil(
      () => server.logEntries.some(({ msg }) => msg.includes('SMTP delivery failed')),
      RECOVERY_WAIT_OPTIONS,
    );

    deployment.smtp = await startSmtpServer(Number(new URL(deployment.smtp.url).port));

    await expect
      .poll(() => deployment.smtp.messages, RECOVERY_WAIT_OPTIONS)
      .toMatchObject([{ to: parties.creator.email }]);
  });
});

describe.each([
  { step: 'receiving', freeBytes: Math.round(SAMPLE_VIDEO.length * 0.5) },
  { step: 'rewriting', freeBytes: Math.round(SAMPLE_VIDEO.length * 1.5) },
])('a media volume that fills while $step a video', ({ freeBytes }) => {
  async function uploadToFullVolume(deployment) {
    const server = await deployment.startServer({}, SMALL_VOLUME_COMMAND);
    const volumeDirectory = `/proc/${server.getPid()}/root${deployment.mediaDirectory}`;
    await writeFile(path.join(volumeDirectory, 'filler'), Buffer.alloc(VOLUME_BYTES - freeBytes));
    const parties = await signUpParties(deployment, server);
    const requestId = await sendDm(server, parties);
    return { server, parties, requestId, volumeDirectory, response: await uploadReply(server, parties, requestId) };
  }

  test('fails the upload as a server error, and keeps neither a reply nor a file', async ({ deployment, expect }) => {
    const { server, parties, requestId, volumeDirectory, response } = await uploadToFullVolume(deployment);

    expect(response.body.error.code).toBe('internal_error');
    expect(await fetchRequest(server, parties, requestId)).toMatchObject({ status: 'pending', reply: null });
    expect(await readdir(path.join(volumeDirectory, 'temporary'))).toEqual([]);
  });

  test('accepts the repeated upload once space is free', async ({ deployment, expect }) => {
    const { server, parties, requestId, volumeDirectory } = await uploadToFullVolume(deployment);
    await rm(path.join(volumeDirectory, 'filler'));

    await uploadReply(server, parties, requestId);

    expect(await playReply(server, parties, requestId)).toBe('video/mp4');
  });
});
