import type { PaidRequest } from '@reach/contracts/requests';
import { useTimeSelector } from '../../api/use-time-selector';

/** Returns `request` as the server would report it now. No event announces that a pending DM reached `expiresAt`. */
export function useEffectiveRequest(request: PaidRequest): PaidRequest {
  const expiresAt = request.status === 'pending' ? request.expiresAt : null;
  const isOverdue = useTimeSelector((now) => expiresAt !== null && now >= new Date(expiresAt));
  if (expiresAt === null || !isOverdue) return request;
  return {
    ...request,
    status: 'expired',
    refundReason: 'expired',
    statusHistory: [...request.statusHistory, { status: 'expired', changedAt: expiresAt }],
  };
}
