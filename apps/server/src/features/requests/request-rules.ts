import { addDuration } from '@reach/contracts/durations';
import { CONTENT_LIFETIME_MS } from '@reach/contracts/limits';
import type { ReplyAvailability, RequestStatus } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';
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

/** Returns null once the message or call note is due for deletion, whether or not the daily job has run. */
export function getEffectiveBody(request: Pick<RequestRow, 'body' | 'createdAt'>, now: Date): string | null {
  return now < addDuration(request.createdAt, CONTENT_LIFETIME_MS) ? request.body : null;
}

/** A reply is deleted from `deleteAt` on, whether or not the daily job has run. */
export function isReplyDeleted(reply: Pick<ReplyRow, 'deleteAt' | 'removedAt'>, now: Date): boolean {
  return reply.removedAt !== null || now >= reply.deleteAt;
}

/** The payment restricts only the Seeker: the Creator can watch a reply until it is deleted. */
export function getReplyAvailability(
  request: Pick<RequestRow, 'paymentStatus' | 'refundReason'>,
  reply: Pick<ReplyRow, 'deleteAt' | 'removedAt'>,
  role: Role,
  now: Date,
): ReplyAvailability {
  if (isReplyDeleted(reply, now)) return 'unavailable';
  if (role === 'creator') return 'available';
  if (request.refundReason) return 'unavailable';
  return request.paymentStatus === 'failed' ? 'locked' : 'available';
}
