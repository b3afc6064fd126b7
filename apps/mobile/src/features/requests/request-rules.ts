import type { PaidRequest, RequestStatus } from '@reach/contracts/requests';

export function isActiveStatus(status: RequestStatus): boolean {
  return status === 'pending' || status === 'scheduled';
}

export function isDeliveredStatus(status: RequestStatus): boolean {
  return status === 'answered' || status === 'completed';
}

/** Also true after the charge is refunded. */
export function hasCharge({ paymentStatus }: PaidRequest): boolean {
  return paymentStatus === 'captured' || paymentStatus === 'refunded';
}
