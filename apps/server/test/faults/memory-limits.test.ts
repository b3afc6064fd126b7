import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, vi } from 'vitest';
import { openClientSocket } from '../client-socket';
import {
  callServer,
  fetchBody,
  fetchUploadUrl,
  sendDm,
  signUpParties,
  submitRequest,
} from '../production/user-actions';
import { readFixture } from '../read-fixture';
import { putFile } from '../reply-factories';
import { RECOVERY_WAIT_OPTIONS, test } from './fixtures';
import { createThreeMinuteVideo } from './uploads';

const MEGABYTE = 1024 * 1024;
const MEMORY_LIMIT_MEGABYTES = 600;

// A process that exceeds this heap aborts. Buffers are outside the heap, so the tests also read the peak resident size.
test.override('server', ({ deployment }) =>
  deployment.startServer({ NODE_OPTIONS: '--max-old-space-size=192', RATE_LIMIT_PER_MINUTE: '100000' }),
);

async function readPeakMegabytes(server) {
  const status = await readFile(`/proc/${server.getPid()}/status`, 'utf8');
  return Math.round(Number(status.match(/^VmHWM:\s+(\d+) kB/m)[1]) / 1024);
}

/** A stream has no Content-Length, so the server can only count the bytes as they arrive. */
function createZeroStream(megabytes) {
  return ReadableStream.from(Array(megabytes).fill(Buffer.alloc(MEGABYTE)));
}

async function uploadVideo(server, parties, content) {
  return putFile(await fetchUploadUrl(server, parties, await sendDm(server, parties)), content);
}

async function uploadAvatar(server, parties, content) {
  const { url } = await fetchBody(server, parties.creator, 'POST /v1/me/avatar/upload-url');
  return putFile(server.resolveUrl(url), content, 'image/png');
}

function createBlankPng(sideLength) {
  const create = { width: sideLength, height: sideLength, channels: 3, background: 'white' };
  return sharp({ create }).png({ compressionLevel: 1 }).toBuffer();
}

describe('memory', { concurrent: false }, () => {
  test('stays under 600 MB during 20 concurrent 3-minute uploads, while other requests are answered', async ({
    deployment,
    server,
    parties,
    expect,
    annotate,
  }) => {
    const video = await createThreeMinuteVideo();
    const uploadUrls = await Promise.all(
      Array.from({ length: 20 }, async () => {
        const uploaders = await signUpParties(deployment, server);
        return fetchUploadUrl(server, uploaders, await sendDm(server, uploaders));
      }),
    );
    const uploadStatuses = [];
    const readDurationsMs = [];
    async function timeRead() {
      const startMs = performance.now();
      await fetchBody(server, parties.seeker, 'GET /v1/requests');
      readDurationsMs.push(Math.round(performance.now() - startMs));
    }

    await Promise.all([
      ...uploadUrls.map(async (url) => uploadStatuses.push((await putFile(url, ReadableStream.from([video]))).status)),
      vi.waitUntil(() => timeRead().then(() => uploadStatuses.length === 20), {
        ...RECOVERY_WAIT_OPTIONS,
        interval: 50,
      }),
    ]);

    const peakMegabytes = await readPeakMegabytes(server);
    await annotate(
      `peakMegabytes=${peakMegabytes}, readCount=${readDurationsMs.length}, slowestReadMs=${Math.max(...readDurationsMs)}`,
    );
    expect(uploadStatuses).toEqual(Array(20).fill(204));
    expect(readDurationsMs.length).toBeGreaterThan(20);
    expect(peakMegabytes).toBeLessThan(MEMORY_LIMIT_MEGABYTES);
  });

  test('stays under 600 MB while input past each limit is refused', async ({ server, parties, expect, annotate }) => {
    const { seeker, creator } = parties;
    const socket = await openClientSocket(server.resolveUrl('/v1/events'));
    const readErrorCode = async (response) => (await response).body.error.code;

    socket.sendMessage({ type: 'authenticate', token: 'x'.repeat(MEGABYTE) });
    const refusals = {
      socketMessage: await socket.closeCode,
      jsonBody: await readErrorCode(submitRequest(server, parties, { body: 'x'.repeat(65_536) })),
      message: await readErrorCode(submitRequest(server, parties, { body: '0 '.repeat(30_000) })),
      bio: await readErrorCode(
        callServer(server, creator, 'PATCH /v1/me/creator-profile', { bio: 'a@'.repeat(30_000) }),
      ),
      displayName: await readErrorCode(
        callServer(server, seeker, 'PATCH /v1/me', { displayName: 'a.'.repeat(30_000) }),
      ),
      videoSize: await readErrorCode(uploadVideo(server, parties, createZeroStream(700))),
      videoDuration: await readErrorCode(uploadVideo(server, parties, readFixture('183-seconds.mp4'))),
      imageSize: await readErrorCode(uploadAvatar(server, parties, createZeroStream(700))),
      imagePixels: await readErrorCode(uploadAvatar(server, parties, await createBlankPng(15_000))),
    };

    const peakMegabytes = await readPeakMegabytes(server);
    await annotate(`peakMegabytes=${peakMegabytes}`);
    expect(refusals).toEqual({
      socketMessage: 1009,
      jsonBody: 'payload_too_large',
      message: 'validation_failed',
      bio: 'validation_failed',
      displayName: 'validation_failed',
      videoSize: 'payload_too_large',
      videoDuration: 'invalid_video',
      imageSize: 'payload_too_large',
      imagePixels: 'invalid_image',
    });
    expect(peakMegabytes).toBeLessThan(MEMORY_LIMIT_MEGABYTES);
  });
});
