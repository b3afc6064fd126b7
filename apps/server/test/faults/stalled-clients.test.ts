import { once } from 'node:events';
import { readdir, readlink } from 'node:fs/promises';
import { get as sendGetRequest, request as createHttpRequest } from 'node:http';
import { describe } from 'vitest';
import { fetchPlaybackUrl, fetchUploadUrl, openEventSocket, sendDm } from '../production/user-actions';
import { putFile } from '../reply-factories';
import { RECOVERY_WAIT_OPTIONS, test } from './fixtures';
import { createThreeMinuteVideo, startPartialUpload } from './uploads';

async function countOpenVideoFiles(server) {
  const directory = `/proc/${server.getPid()}/fd`;
  const results = await Promise.allSettled((await readdir(directory)).map((name) => readlink(`${directory}/${name}`)));
  return results.filter((result) => result.value?.endsWith('.mp4')).length;
}

describe('a client', () => {
  test('that stops reading a video loses its connection, which closes the file', async ({
    server,
    parties,
    expect,
  }) => {
    const requestId = await sendDm(server, parties);
    await putFile(await fetchUploadUrl(server, parties, requestId), await createThreeMinuteVideo());

    await once(sendGetRequest(await fetchPlaybackUrl(server, parties, requestId)), 'response');

    expect(await countOpenVideoFiles(server)).toBe(1);
    await expect.poll(() => countOpenVideoFiles(server), RECOVERY_WAIT_OPTIONS).toBe(0);
  });

  test('that stalls an upload loses its connection, and no file remains', async ({
    deployment,
    server,
    parties,
    expect,
  }) => {
    const uploadUrl = await fetchUploadUrl(server, parties, await sendDm(server, parties));

    const upload = await startPartialUpload(deployment, uploadUrl);

    expect(await upload.result).toBe('ECONNRESET');
    await expect.poll(deployment.listMediaFiles, RECOVERY_WAIT_OPTIONS).toEqual([]);
  });

  test('that stalls a JSON body loses its connection', async ({ server, expect }) => {
    const headers = { 'content-type': 'application/json', 'content-length': 100 };
    const request = createHttpRequest(server.resolveUrl('/v1/auth/codes'), { method: 'POST', headers });

    request.write('{"email":');

    await expect(once(request, 'response')).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  test('that stops answering pings loses its event socket', async ({ server, parties, expect }) => {
    const socket = await openEventSocket(server, parties.seeker, { autoPong: false });

    expect(await socket.closeCode).toBe(1006);
  });
});
