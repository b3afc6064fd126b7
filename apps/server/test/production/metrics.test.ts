import { DAY_MS, HOUR_MS } from '@reach/contracts/durations';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { replies } from '../../src/infrastructure/database/schema/replies';
import { createFileDeployment } from './file-deployment';
import { fetchBody, fetchRequest, sendDm, setRequestColumns, signUpParties, uploadReply } from './user-actions';

const deployment = await createFileDeployment();

let server;
let parties;
let requestId;
beforeAll(async () => {
  server = await deployment.startServer({ METRICS_PORT: '0' });
  parties = await signUpParties(deployment, server);
  requestId = await sendDm(server, parties);
  await uploadReply(server, parties, requestId);
  await vi.waitUntil(async () => (await fetchRequest(server, parties, requestId)).paymentStatus === 'captured', {
    timeout: 30_000,
    interval: 200,
  });
});

async function fetchMetric(name) {
  const lines = (await (await fetch(`${server.metricsUrl}/metrics`)).text()).split('\n');
  return Number(lines.find((line) => line.startsWith(`${name} `))?.slice(name.length));
}

async function fetchGaugeHours(name) {
  return Math.round((await fetchMetric(name)) / 3600);
}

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
