import type { ReplyAvailability, RequestStatus } from '@reach/contracts/requests';
import type { ReplyRow } from '../../infrastructure/database/schema/replies';
import type { RequestRow } from '../../infrastructure/database/schema/requests';

const NEXT_STATUSES: Record<RequestStatus, RequestStatus[]> = {
  pending: ['answered', 'declined', 'expired', 'cancelled'],
  scheduled: ['completed', 'declined', 'expired', 'cancelled'],
  answered: ['refunded'],
  completed: ['refunded'],
  declined: ['refunded'],
  expired: ['refunded'],
  cancelled: ['refunded'],
  refunded: [],
};

export function isValidTransition(status: RequestStatus, nextStatus: RequestStatus): boolean {
  return NEXT_STATUSES[status].includes(nextStatus);
}

/** Whether the Creator delivered what was paid for, so that the fee is captured. */
export function isDelivered(status: RequestStatus): boolean {
  return status === 'answered' || status === 'completed';
}

/** A DM is expired from `expiresAt` on, whether or not the hourly job has stored that. */
export function getEffectiveStatus(request: Pick<RequestRow, 'status' | 'expiresAt'>, now: Date): RequestStatus {
  return request.status === 'pending' && request.expiresAt && now >= request.expiresAt ? 'expired' : request.status;
}

/** A reply is deleted from `deleteAt` on, whether or not the daily job has run. */
export function isReplyDeleted(reply: Pick<ReplyRow, 'deleteAt' | 'removedAt'>, now: Date): boolean {
  return reply.removedAt !== null || now >= reply.deleteAt;
}

/** What the payment allows the Seeker to do with a reply that is not deleted. The Creator always has access to it. */
export function getSeekerReplyAvailability(
  request: Pick<RequestRow, 'paymentStatus' | 'refundReason'>,
): ReplyAvailability {
  if (request.refundReason) return 'unavailable';
  return request.paymentStatus === 'failed' ? 'locked' : 'available';
}
