import type { ServerContext } from '../../context';
import { BATCH_SIZE, iterateBatches } from '../../infrastructure/database/batches';
import { runTransaction, type Database } from '../../infrastructure/database/database';
import { isOverdueDm, requests } from '../../infrastructure/database/schema/requests';
import { lockRequestBatch, transitionRequests } from './request-store';

/** Expires those of `requestIds` that are still pending once they are locked, and returns how many. */
function expireBatch(database: Database, requestIds: string[], now: Date): Promise<number> {
  return runTransaction(database, async (transaction) => {
    const lockedRequests = await lockRequestBatch(transaction, requestIds);
    const overdueDms = lockedRequests.filter((request) => request.status === 'pending');
    await transitionRequests(transaction, overdueDms, { status: 'expired', refundReason: 'expired' }, now);
    return overdueDms.length;
  });
}

/** Moves every overdue DM to `expired`, which refunds it. Returns how many there were. */
export async function expireRequests({ database, clock }: ServerContext): Promise<number> {
  const now = clock.getNow();
  // An expired DM leaves the partial index on `expiresAt`, so each batch starts where the previous one ended.
  const batchQuery = database
    .select({ id: requests.id })
    .from(requests)
    .where(isOverdueDm(now))
    .orderBy(requests.expiresAt)
    .limit(BATCH_SIZE);

  let expiredCount = 0;
  for await (const rows of iterateBatches(() => batchQuery.execute())) {
    const requestIds = rows.map((row) => row.id);
    expiredCount += await expireBatch(database, requestIds, now);
  }
  return expiredCount;
}
