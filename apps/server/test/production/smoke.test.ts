import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, HOUR_MS } from '@reach/contracts/durations';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { replies } from '../../src/infrastructure/database/schema/replies';
import { createTemporaryDatabase } from '../test-database';
import { createDeployment } from './deployment';
import {
  callServer,
  fetchBody,
  playReply,
  sendDm,
  setRequestColumns,
  signUpParties,
  uploadReply,
} from './user-actions';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../dist');

const temporaryDatabase = await createTemporaryDatabase();
const deployment = await createDeployment(temporaryDatabase.url);
afterAll(async () => {
  await deployment.stopDeployment();
  await temporaryDatabase.dropDatabase();
});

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

async function fetchMetric(name) {
  const lines = (await (await fetch(`${server.metricsUrl}/metrics`)).text()).split('\n');
  return Number(lines.find((line) => line.startsWith(`${name} `))?.slice(name.length));
}

async function fetchGaugeHours(name) {
  return Math.round((await fetchMetric(name)) / 3600);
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

describe('metrics', () => {
  test('count responses by route', async () => {
    const labels = '{method="POST",route="/v1/requests",status="200"}';

    expect(await fetchMetric(`http_request_duration_seconds_count${labels}`)).toBe(1);
  });

  test.each(['oldest_unsettled_payment_age_seconds', 'oldest_overdue_deletion_age_seconds'])(
    'give 0 for %s when nothing is due',
    async (name) => {
      expect(await fetchMetric(name)).toBe(0);
    },
  );

  test('give the age of a void that the processor keeps failing', async () => {
    const declinedId = await sendDm(server, parties);
    deployment.processor.gateway.interceptOperation = () => Promise.reject(new Error('Processor outage'));
    await fetchBody(server, parties.creator, `POST /v1/requests/${declinedId}/decline`);

    await setRequestColumns(deployment, declinedId, { unsettledSince: new Date(Date.now() - 3 * HOUR_MS) });

    expect(await fetchGaugeHours('oldest_unsettled_payment_age_seconds')).toBe(3);
  });

  test('give the age of an overdue reply', async () => {
    const deleteAt = new Date(Date.now() - 5 * HOUR_MS);

    await deployment.database.update(replies).set({ deleteAt }).where(eq(replies.requestId, requestId));

    expect(await fetchGaugeHours('oldest_overdue_deletion_age_seconds')).toBe(5);
  });

  test('give the age of an overdue message', async () => {
    await setRequestColumns(deployment, requestId, { createdAt: new Date(Date.now() - 61 * DAY_MS) });

    expect(await fetchGaugeHours('oldest_overdue_deletion_age_seconds')).toBe(24);
  });
});

describe('the server refuses to start', () => {
  test('and names each missing or weak setting, without its value', async () => {
    const environment = { SIGNING_SECRET: undefined, ENCRYPTION_SECRET: 'hunter2', TURN_SECRET: 'a'.repeat(64) };

    const error = await deployment.startServer({ ...environment, PAYMENT_PROVIDER_MODULE: undefined }).catch(String);

    expect(error.trim().split('\n')).toEqual([
      'Error: Server ended: exitCode=1',
      'Invalid configuration:',
      '  SIGNING_SECRET: is required',
      '  ENCRYPTION_SECRET: is too weak; generate one with `openssl rand -base64 32`',
      '  PAYMENT_PROVIDER_MODULE: is required, because no payment processor is built in; see docs/operations.md',
      '  TURN_SECRET: is too weak; generate one with `openssl rand -base64 32`',
    ]);
  });

  test('when the media directory cannot be created', async () => {
    const start = deployment.startServer({ MEDIA_DIRECTORY: path.join(BUILD_DIRECTORY, 'main.js') });

    await expect(start).rejects.toThrow('MEDIA_DIRECTORY is not writable');
  });
});
