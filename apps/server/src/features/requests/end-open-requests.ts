import { addDuration } from '@reach/contracts/durations';
import { CALL_CANCELLATION_NOTICE_MS } from '@reach/contracts/limits';
import { and, gte, or, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database/database';
import { isActiveDm, isScheduledCall, requests, type RequestRow } from '../../infrastructure/database/schema/requests';
import { transitionRequest } from './request-store';

/** Matches a call whose cancellation deadline has not passed at `now`. */
export function isCancellableCall(now: Date): SQL {
  return gte(requests.callStart, addDuration(now, CALL_CANCELLATION_NOTICE_MS));
}

/**
 * Locks and returns the active DMs and scheduled calls that match `condition`. Lock a party's row first, so that
 * a concurrent checkout either commits before this query or is refused.
 */
export async function lockOpenRequests(
  transaction: Transaction,
  condition: SQL | undefined,
  now: Date,
): Promise<RequestRow[]> {
  return transaction
    .select()
    .from(requests)
    .where(and(condition, or(isActiveDm(now), isScheduledCall)))
    .orderBy(requests.creatorId, requests.id)
    .for('no key update');
}

/** Cancels, and so refunds, the open requests that match `condition`. */
export async function cancelOpenRequests(
  transaction: Transaction,
  condition: SQL | undefined,
  now: Date,
): Promise<void> {
  for (const request of await lockOpenRequests(transaction, condition, now)) {
    await transitionRequest(transaction, request, { status: 'cancelled', refundReason: 'cancelled' }, now);
  }
}
