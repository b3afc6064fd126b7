import { randomInt } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { vi } from 'vitest';
import { requests } from '../../src/infrastructure/database/schema/requests';
import type { Deployment } from '../production/deployment';
import type { ServerProcess } from '../production/server-process';
import {
  fetchBody,
  getSuccessBody,
  playReply,
  sendDm,
  signUpParties,
  uploadReply,
  type Parties,
} from '../production/user-actions';

const CLIENT_COUNT = 6;
const MAX_DMS_PER_CLIENT = 2000;
const MAX_GATEWAY_LATENCY_MS = 200;
/** Shorter than a reservation, so that a repeated checkout is never refused as timed out. */
const RETRY_WAIT_OPTIONS = { timeout: 110_000, interval: 200 };

export const LOAD_ENVIRONMENT = { RATE_LIMIT_PER_MINUTE: '1000000', DATABASE_POOL_SIZE: '10' };

interface AcknowledgedDm {
  requestId: string;
  parties: Parties;
  expectedPaymentStatus: 'captured' | 'voided' | 'refunded';
}

/** Sends a DM and answers, declines or refunds it. Each step is repeated, on a random process, until it is acknowledged. */
async function completeDm(servers: ServerProcess[], parties: Parties): Promise<AcknowledgedDm> {
  const retryStep = (runStep) => vi.waitFor(() => runStep(servers[randomInt(servers.length)]), RETRY_WAIT_OPTIONS);
  const idempotencyKey = crypto.randomUUID();
  const requestId = await retryStep((server) => sendDm(server, parties, { idempotencyKey }));
  const postAction = (action: string) =>
    retryStep((server) => fetchBody(server, parties.creator, `POST /v1/requests/${requestId}/${action}`));

  const expectedPaymentStatus = (['captured', 'voided', 'refunded'] as const)[randomInt(3)];
  if (expectedPaymentStatus === 'voided') await postAction('decline');
  else await retryStep(async (server) => getSuccessBody(await uploadReply(server, parties, requestId)));
  if (expectedPaymentStatus === 'refunded') await postAction('refund');
  return { requestId, parties, expectedPaymentStatus };
}

/** Starts clients that complete one DM after another. Gateway latency makes many faults fall inside a gateway call. */
export async function startLoad(deployment: Deployment, servers: ServerProcess[]) {
  deployment.processor.gateway.interceptOperation = async (_idempotencyKey, applyOperation) => {
    await delay(randomInt(MAX_GATEWAY_LATENCY_MS));
    return delay(randomInt(MAX_GATEWAY_LATENCY_MS), await applyOperation());
  };
  const allParties = await Promise.all(
    Array.from({ length: CLIENT_COUNT }, () => signUpParties(deployment, servers[0])),
  );
  const acknowledgedDms: AcknowledgedDm[] = [];
  let isStopping = false;
  const clientResults = Promise.allSettled(
    allParties.map(async (parties) => {
      for (let dmCount = 0; dmCount < MAX_DMS_PER_CLIENT && !isStopping; dmCount += 1) {
        acknowledgedDms.push(await completeDm(servers, parties));
      }
    }),
  );

  async function waitForMoreDms(dmCount: number) {
    const expectedCount = acknowledgedDms.length + dmCount;
    await vi.waitUntil(() => acknowledgedDms.length >= expectedCount, RETRY_WAIT_OPTIONS);
  }

  await waitForMoreDms(2 * CLIENT_COUNT);
  return {
    waitForMoreDms,
    /** Lets each client finish its current DM, and returns every acknowledged one. */
    async stopLoad() {
      isStopping = true;
      const failure = (await clientResults).find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
      return acknowledgedDms;
    },
  };
}

/** Describes each stored DM that differs from what its client was told, and each paid reply that does not play. */
export async function listDataLosses(
  { database }: Deployment,
  server: ServerProcess,
  acknowledgedDms: AcknowledgedDm[],
) {
  const paymentStatuses = new Map((await database.select().from(requests)).map((row) => [row.id, row.paymentStatus]));
  const losses: string[] = [];
  if (paymentStatuses.size !== acknowledgedDms.length) {
    losses.push(`Request counts differ: stored=${paymentStatuses.size}, acknowledged=${acknowledgedDms.length}`);
  }
  for (const { requestId, parties, expectedPaymentStatus } of acknowledgedDms) {
    const paymentStatus = paymentStatuses.get(requestId);
    if (paymentStatus !== expectedPaymentStatus) {
      losses.push(`Wrong status: requestId=${requestId}, expected=${expectedPaymentStatus}, actual=${paymentStatus}`);
    } else if (paymentStatus === 'captured' && (await playReply(server, parties, requestId)) !== 'video/mp4') {
      losses.push(`Reply does not play: requestId=${requestId}`);
    }
  }
  return losses;
}
