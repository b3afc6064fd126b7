import { addDuration, MINUTE_MS } from '@reach/contracts/durations';
import { ApiError } from '@reach/contracts/errors';
import { and, eq, lte, sql } from 'drizzle-orm';
import { getOnlyRow, type Executor, type Transaction } from '../../infrastructure/database/database';
import { createPlaceholders, definePreparedQuery } from '../../infrastructure/database/prepared-query';
import {
  isReservedAttempt,
  paymentAttempts,
  type PaymentAttemptRow,
} from '../../infrastructure/database/schema/payments';
import { enqueueJob } from '../../infrastructure/jobs/queue';
import { appendLedgerEntry } from './ledger';
import type { Hold } from './payment-provider';

const RESERVATION_MS = 2 * MINUTE_MS;

const NEW_ATTEMPT_FIELDS = [
  'requestId',
  'purpose',
  'seekerId',
  'creatorId',
  'paymentMethodId',
  'amount',
  'currency',
  'callStart',
  'clientKey',
  'inputHash',
] as const;

type NewAttempt = Pick<PaymentAttemptRow, (typeof NEW_ATTEMPT_FIELDS)[number]>;

export function createPaymentTimeoutError(): ApiError {
  return new ApiError('payment_timeout', "We couldn't reach your bank, so you weren't charged. Try again.");
}

const getInsertAttemptQuery = definePreparedQuery((executor) =>
  executor
    .insert(paymentAttempts)
    .values(createPlaceholders([...NEW_ATTEMPT_FIELDS, 'createdAt', 'reservedUntil']))
    .returning(),
);

export async function insertAttempt(
  transaction: Transaction,
  attempt: NewAttempt,
  now: Date,
): Promise<PaymentAttemptRow> {
  const values = { ...attempt, createdAt: now, reservedUntil: addDuration(now, RESERVATION_MS) };
  return getOnlyRow(await getInsertAttemptQuery(transaction).execute(values));
}

const getAttemptByClientKeyQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(paymentAttempts)
    .where(
      and(
        eq(paymentAttempts.seekerId, sql.placeholder('seekerId')),
        eq(paymentAttempts.clientKey, sql.placeholder('clientKey')),
      ),
    ),
);

export async function findAttemptByClientKey(
  executor: Executor,
  seekerId: string,
  clientKey: string,
): Promise<PaymentAttemptRow | undefined> {
  const [attempt] = await getAttemptByClientKeyQuery(executor).execute({ seekerId, clientKey });
  return attempt;
}

export async function findInFlightAttempt(
  executor: Executor,
  requestId: string,
): Promise<PaymentAttemptRow | undefined> {
  const [attempt] = await executor
    .select()
    .from(paymentAttempts)
    .where(and(eq(paymentAttempts.requestId, requestId), eq(paymentAttempts.status, 'in_flight')));
  return attempt;
}

const getAcceptAttemptQuery = definePreparedQuery((executor) =>
  executor
    .update(paymentAttempts)
    .set({ status: 'authorized' })
    .where(and(eq(paymentAttempts.id, sql.placeholder('attemptId')), isReservedAttempt(sql.placeholder('now')))),
);

/**
 * Marks the attempt `authorized` and enters its hold in the ledger.
 * Returns false, and changes nothing, if its reservation has lapsed or another caller has resolved it.
 */
export async function acceptAttempt(
  transaction: Transaction,
  attempt: PaymentAttemptRow,
  hold: Hold,
  now: Date,
): Promise<boolean> {
  const { id: attemptId, requestId, amount } = attempt;
  const { rowCount } = await getAcceptAttemptQuery(transaction).execute({ attemptId, now });
  if (rowCount === 0) return false;
  await appendLedgerEntry(transaction, {
    requestId,
    attemptId,
    kind: 'hold',
    amount,
    gatewayRef: hold.paymentRef,
    createdAt: now,
  });
  return true;
}

/**
 * Ends an attempt that is in flight with `failure`, and enqueues the void of any hold that it placed.
 * Returns the attempt as it now is, which is another caller's result if that resolved it first.
 */
export async function failAttempt(
  transaction: Transaction,
  attemptId: string,
  failure: ApiError,
): Promise<PaymentAttemptRow> {
  const { rowCount } = await transaction
    .update(paymentAttempts)
    .set({ status: 'released', failureCode: failure.code, failureMessage: failure.message })
    .where(and(eq(paymentAttempts.id, attemptId), eq(paymentAttempts.status, 'in_flight')));
  if (rowCount === 1) await enqueueJob(transaction, 'void-hold', { attemptId });
  return getOnlyRow(await transaction.select().from(paymentAttempts).where(eq(paymentAttempts.id, attemptId)));
}

/** Fails every attempt whose reservation has lapsed, as happens when its process dies. */
export async function failLapsedAttempts(executor: Executor, now: Date): Promise<void> {
  const { code, message } = createPaymentTimeoutError();
  await executor
    .update(paymentAttempts)
    .set({ status: 'released', failureCode: code, failureMessage: message })
    .where(and(eq(paymentAttempts.status, 'in_flight'), lte(paymentAttempts.reservedUntil, now)));
}

/** Enqueues the void of a hold that a newer one has replaced. */
export async function releaseReplacedAttempt(transaction: Transaction, attemptId: string): Promise<void> {
  await transaction.update(paymentAttempts).set({ status: 'released' }).where(eq(paymentAttempts.id, attemptId));
  await enqueueJob(transaction, 'void-hold', { attemptId });
}

/** Throws the error that ended `attempt`, if it failed. */
export function assertAttemptSucceeded({ failureCode, failureMessage }: PaymentAttemptRow): void {
  if (failureCode) throw new ApiError(failureCode, failureMessage ?? '');
}
