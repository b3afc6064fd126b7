import { addDuration, HOUR_MS } from '@reach/contracts/durations';
import { CALL_CANCELLATION_NOTICE_MS, CALL_DURATION_MS, CALL_START_GRACE_PERIOD_MS } from '@reach/contracts/limits';
import { and, gt, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isScheduledCall, requests } from '../../infrastructure/database/schema/requests';
import { hasCallStarted } from '../requests/request-actions';
import { changeMatchingRequests, iterateRequests } from '../requests/request-batches';
import { transitionRequest } from '../requests/request-store';
import { replaceHold } from './replace-hold';

const RENEWAL_NOTICE_MS = 48 * HOUR_MS;
const LATEST_CALL_END_OFFSET_MS = CALL_START_GRACE_PERIOD_MS + CALL_DURATION_MS;

async function renewExpiringHolds(context: ServerContext, now: Date): Promise<number> {
  const isRenewalDue = and(
    isScheduledCall,
    isNull(requests.cardDeclinedAt),
    gt(requests.callStart, now),
    lte(requests.callStart, addDuration(now, RENEWAL_NOTICE_MS)),
    lte(requests.holdExpiresAt, sql`${requests.callStart} + ${LATEST_CALL_END_OFFSET_MS} * interval '1 millisecond'`),
  );
  let requestCount = 0;
  for await (const request of iterateRequests(context.database, isRenewalDue)) {
    await replaceHold(context, {
      observedRequest: request,
      purpose: 'renewal',
      paymentMethodId: request.paymentMethodId,
    });
    requestCount += 1;
  }
  return requestCount;
}

async function cancelUnpaidCalls(context: ServerContext, now: Date): Promise<number> {
  const isUnpaid = and(
    isScheduledCall,
    isNotNull(requests.cardDeclinedAt),
    lte(requests.callStart, addDuration(now, CALL_CANCELLATION_NOTICE_MS)),
  );
  return changeMatchingRequests(context.database, isUnpaid, async (transaction, request) => {
    if (await hasCallStarted(transaction, request.id)) return;
    await transitionRequest(transaction, request, { status: 'cancelled', refundReason: 'payment_failed' }, now);
  });
}

/** Renews each hold that would expire before its call ends, and cancels calls whose renewal stayed declined. */
export async function renewHolds(context: ServerContext): Promise<number> {
  const now = context.clock.getNow();
  return (await renewExpiringHolds(context, now)) + (await cancelUnpaidCalls(context, now));
}
