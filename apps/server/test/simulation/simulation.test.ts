import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@reach/contracts/durations';
import { inArray } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs';
import { requests, type RequestRow } from '../../src/infrastructure/database/schema/requests';
import { listPaymentViolations } from '../payment-audit';
import { createTestContext } from '../test-context';
import type { Outcome } from './model';
import { OPERATIONS } from './operations';
import { GATEWAY_FAULT_MESSAGE, Simulation } from './simulation';

const OPERATIONS_PER_RUN = 250;
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 500);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const CONCURRENT_JOBS_PERCENTAGE = 10;

const context = await createTestContext({ LOG_LEVEL: 'error', RATE_LIMIT_PER_MINUTE: '1000000' });

const operationArbitrary = fc.record({
  name: fc.oneof(...Object.entries(OPERATIONS).map(([name, { weight }]) => ({ weight, arbitrary: fc.constant(name) }))),
  seekerIndex: fc.nat(2),
  creatorIndex: fc.nat(1),
  requestIndex: fc.constantFrom(0, 0, 0, 1, 1, 2, 3, 5),
  role: fc.constantFrom('seeker', 'creator'),
  cardBehavior: fc.oneof(
    { weight: 6, arbitrary: fc.constant('approve') },
    { weight: 3, arbitrary: fc.constant('decline_after_first') },
    { weight: 1, arbitrary: fc.constantFrom('decline', 'timeout_once', 'timeout_always') },
  ),
  dayOffset: fc.constantFrom(2, 2, 3, 8, 9, 30),
  durationMs: fc.constantFrom(
    1,
    2 * MINUTE_MS,
    10 * MINUTE_MS,
    HOUR_MS,
    HOUR_MS,
    DAY_MS,
    DAY_MS,
    3 * DAY_MS,
    7 * DAY_MS,
  ),
});
const operationsArbitrary = fc.array(operationArbitrary, {
  minLength: OPERATIONS_PER_RUN,
  maxLength: OPERATIONS_PER_RUN,
});

function getOutcome({ status, statusHistory }: RequestRow): Outcome {
  const wasDelivered = statusHistory.some((entry) => entry.status === 'answered' || entry.status === 'completed');
  if (status === 'refunded') return wasDelivered ? 'refunded' : 'undelivered';
  return wasDelivered ? 'delivered' : 'open';
}

/** `firstHoldIndex` separates this run's holds from those of earlier runs. */
async function assertConsistency({ model, accountIds }: Simulation, firstHoldIndex: number) {
  const rows = await context.database.select().from(requests).where(inArray(requests.seekerId, accountIds));
  const holds = (await context.paymentGateway.listHolds()).slice(firstHoldIndex);

  expect(context.logLines.filter((line) => !line.includes(GATEWAY_FAULT_MESSAGE))).toEqual([]);
  expect(await listPaymentViolations(context.database, holds, accountIds)).toEqual([]);
  expect(Object.fromEntries(rows.map((row) => [row.id, [getOutcome(row), row.fee]]))).toEqual(
    Object.fromEntries(model.requests.map(({ id, outcome, fee }) => [id, [outcome, fee]])),
  );
}

async function runSimulation(operations, randomPercentages) {
  const firstHoldIndex = (await context.paymentGateway.listHolds()).length;
  const simulation = new Simulation(context, randomPercentages);
  await simulation.startRun();

  for (const { name, ...input } of operations) {
    const jobs = simulation.sampleBoolean(CONCURRENT_JOBS_PERCENTAGE) && runQueuedJobs(context);
    await Promise.all([jobs, OPERATIONS[name].runOperation(simulation, input)]);
  }
  await simulation.drainJobs();
  await assertConsistency(simulation, firstHoldIndex);

  // Past every deadline, so that each remaining request closes and each remaining hold is released.
  simulation.advanceClock(31 * DAY_MS);
  await simulation.drainJobs();
  await assertConsistency(simulation, firstHoldIndex);
}

test(
  `the gateway, ledger, requests and invoices match the model after ${OPERATION_COUNT} operations (seed ${SEED})`,
  { timeout: OPERATION_COUNT * SECOND_MS },
  async () => {
    await fc.assert(fc.asyncProperty(operationsArbitrary, fc.infiniteStream(fc.nat(99)), runSimulation), {
      seed: SEED,
      numRuns: Math.ceil(OPERATION_COUNT / OPERATIONS_PER_RUN),
      unbiased: true,
      includeErrorInReport: true,
      // A failed run leaves unsettled payments behind, which would fail every shrunk run too.
      endOnFailure: true,
    });
  },
);
