import { ApiError } from '@reach/contracts/errors';
import { getCancellationDeadline, type RefundReason } from '@reach/contracts/requests';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database/database';
import { callSessions } from '../../infrastructure/database/schema/calls';
import type { RequestRow } from '../../infrastructure/database/schema/requests';
import { enqueueJob } from '../../infrastructure/jobs/queue';
import { getEffectiveStatus, isDelivered } from './request-rules';
import { transitionRequest, updateRequest } from './request-store';

// Each action takes a request that `transaction` has locked. Repeating an action succeeds and changes nothing.

const CLOSED_MESSAGE = 'This request is already closed';

export async function hasCallStarted(transaction: Transaction, requestId: string): Promise<boolean> {
  const sessionCount = await transaction.$count(
    callSessions,
    and(eq(callSessions.requestId, requestId), isNotNull(callSessions.startedAt)),
  );
  return sessionCount > 0;
}

export async function declineRequest(transaction: Transaction, request: RequestRow, now: Date): Promise<void> {
  if (request.refundReason === 'declined') return;
  const status = getEffectiveStatus(request, now);
  if (status !== 'pending' && status !== 'scheduled') throw new ApiError('request_closed', CLOSED_MESSAGE);
  if (status === 'scheduled' && (await hasCallStarted(transaction, request.id))) {
    throw new ApiError('request_closed', 'This call has already started');
  }
  await transitionRequest(transaction, request, { status: 'declined', refundReason: 'declined' }, now);
}

export async function cancelCall(transaction: Transaction, request: RequestRow, now: Date): Promise<void> {
  if (!request.callStart) {
    throw new ApiError('conflict', "A DM can't be withdrawn. Without a reply in 7 days, you pay nothing.");
  }
  if (request.refundReason === 'cancelled') return;
  if (request.status !== 'scheduled') throw new ApiError('request_closed', CLOSED_MESSAGE);
  if (now > getCancellationDeadline(request.callStart)) {
    throw new ApiError('request_closed', 'A call can be cancelled only until 24 hours before it starts');
  }
  await transitionRequest(transaction, request, { status: 'cancelled', refundReason: 'cancelled' }, now);
}

/** Makes the refund of an answered DM or a completed call due. The status changes when the gateway confirms it. */
export async function requestRefund(
  transaction: Transaction,
  request: RequestRow,
  refundReason: RefundReason,
  now: Date,
): Promise<void> {
  const wasDelivered = request.statusHistory.some((entry) => isDelivered(entry.status));
  if (!wasDelivered) throw new ApiError('request_closed', 'Only an answered DM or a completed call can be refunded');
  if (request.refundReason) return;
  await updateRequest(transaction, request, {
    refundReason,
    unsettledSince: request.unsettledSince ?? now,
    cardDeclinedAt: null,
  });
  await enqueueJob(transaction, 'settle-payment', { requestId: request.id });
}
