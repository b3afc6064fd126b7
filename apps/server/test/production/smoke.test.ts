import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createFileDeployment } from './file-deployment';
import { callServer, fetchBody, playReply, sendDm, signUpParties, uploadReply } from './user-actions';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../dist');

const deployment = await createFileDeployment();

let server;
let parties;
let requestId;
beforeAll(async () => {
  server = await deployment.startServer({ METRICS_PORT: '0' });
  parties = await signUpParties(deployment, server);
  requestId = await sendDm(server, parties);
  await uploadReply(server, parties, requestId);
  await vi.waitUntil(async () => (await listInvoices()).length > 0, { timeout: 30_000, interval: 200 });
});

async function listInvoices() {
  return (await fetchBody(server, parties.creator, 'GET /v1/invoices')).items;
}

async function fetchContentType(url) {
  return (await (await fetch(server.resolveUrl(url))).blob()).type;
}

describe('an answered DM', () => {
  test('is captured at the processor', async () => {
    expect(await deployment.processor.gateway.listHolds()).toMatchObject([{ amount: 5000, status: 'captured' }]);
  });

  test('plays for the Seeker', async () => {
    expect(await playReply(server, parties, requestId)).toBe('video/mp4');
  });

  test('has an invoice PDF', async () => {
    const [invoice] = await listInvoices();

    const { url } = await fetchBody(server, parties.creator, `POST /v1/invoices/${invoice.id}/pdf-url`);

    expect(await fetchContentType(url)).toBe('application/pdf');
  });
});

describe('the build', () => {
  test('renders banners', async () => {
    const { banners } = await fetchBody(server, parties.creator, 'GET /v1/me/promotion');

    expect(await fetchContentType(banners[0].url)).toBe('image/png');
  });

  test('contains no file from dev/ or test/', async () => {
    const sourceMapNames = (await readdir(BUILD_DIRECTORY)).filter((name) => name.endsWith('.map'));
    const sourceMaps = await Promise.all(sourceMapNames.map((name) => readFile(path.join(BUILD_DIRECTORY, name))));

    const sources = sourceMaps.flatMap((sourceMap) => JSON.parse(sourceMap).sources);

    expect(sources).toContain('../src/main.ts');
    expect(sources.filter((source) => /\/(dev|test|node_modules)\//.test(source))).toEqual([]);
  });

  test.each(['GET /dev', 'GET /dev/mail', 'POST /dev/sessions', 'POST /dev/clock', 'GET /metrics'])(
    'has no public route %s',
    async (route) => {
      expect((await callServer(server, null, route)).status).toBe(404);
    },
  );

  test('logs each request as JSON with an id', () => {
    expect(server.listLogEntries('Request completed')[0]).toMatchObject({
      reqId: expect.stringMatching(/^[\da-f-]{36}$/),
      req: { method: 'POST', route: '/v1/auth/codes' },
      statusCode: 204,
    });
  });
});
