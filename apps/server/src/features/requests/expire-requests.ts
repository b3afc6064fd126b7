import type { ServerContext } from '../../context';
import { isOverdueDm } from '../../infrastructure/database/schema/requests';
import { changeMatchingRequests } from './request-batches';
import { transitionRequest } from './request-store';

/** Moves every overdue DM to `expired`, which refunds it. Returns how many there were. */
export async function expireRequests(context: ServerContext): Promise<number> {
  const now = context.clock.getNow();
  return changeMatchingRequests(context.database, isOverdueDm(now), (transaction, request) =>
    transitionRequest(transaction, request, { status: 'expired', refundReason: 'expired' }, now),
  );
}
