import { addDuration } from '@reach/contracts/durations';
import { CALL_CANCELLATION_NOTICE_MS } from '@reach/contracts/limits';
import { and, gte, or, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database/database';
import { isActiveDm, isScheduledCall, requests, type RequestRow } from '../../infrastructure/database/schema/requests';
import { lockRequests, transitionRequests } from './request-store';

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
  return lockRequests(transaction, and(condition, or(isActiveDm(now), isScheduledCall)));
}

/** Cancels, and so refunds, the open requests that match `condition`. */
export async function cancelOpenRequests(
  transaction: Transaction,
  condition: SQL | undefined,
  now: Date,
): Promise<void> {
  const openRequests = await lockOpenRequests(transaction, condition, now);
  await transitionRequests(transaction, openRequests, { status: 'cancelled', refundReason: 'cancelled' }, now);
}
