import { addDuration } from '@reach/contracts/durations';
import { FAILED_PAYMENT_GRACE_PERIOD_MS } from '@reach/contracts/limits';
import { and, eq, gt, isNotNull, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { BATCH_SIZE, iterateRowsById } from '../../infrastructure/database/batches';
import type { Database } from '../../infrastructure/database/database';
import { paymentAttempts } from '../../infrastructure/database/schema/payments';
import { requests } from '../../infrastructure/database/schema/requests';
import { enqueueJob } from '../../infrastructure/jobs/queue';
import { failLapsedAttempts } from '../payments/payment-attempts';
import { requestRefund } from '../requests/request-actions';
import { changeMatchingRequests, iterateRequests } from '../requests/request-batches';

async function closeFailedPayments(database: Database, now: Date): Promise<void> {
  const isPastGracePeriod = and(
    eq(requests.paymentStatus, 'failed'),
    lte(requests.cardDeclinedAt, addDuration(now, -FAILED_PAYMENT_GRACE_PERIOD_MS)),
  );
  await changeMatchingRequests(database, isPastGracePeriod, (transaction, request) =>
    requestRefund(transaction, request, 'payment_failed', now),
  );
}

function iterateReleasedAttempts(database: Database): AsyncGenerator<{ id: string }> {
  return iterateRowsById((afterId) =>
    database
      .select({ id: paymentAttempts.id })
      .from(paymentAttempts)
      .where(and(eq(paymentAttempts.status, 'released'), gt(paymentAttempts.id, afterId)))
      .orderBy(paymentAttempts.id)
      .limit(BATCH_SIZE),
  );
}

/**
 * Enqueues a job for every unsettled payment and for every hold that is neither current nor in flight, and returns
 * how many. Recovery after a crash therefore depends on these tables, and not on the queue's locks.
 */
export async function reconcilePayments({ database, clock }: ServerContext): Promise<number> {
  const now = clock.getNow();
  await failLapsedAttempts(database, now);
  await closeFailedPayments(database, now);

  let jobCount = 0;
  for await (const request of iterateRequests(database, isNotNull(requests.unsettledSince))) {
    await enqueueJob(database, 'settle-payment', { requestId: request.id });
    jobCount += 1;
  }
  for await (const attempt of iterateReleasedAttempts(database)) {
    await enqueueJob(database, 'void-hold', { attemptId: attempt.id });
    jobCount += 1;
  }
  return jobCount;
}
