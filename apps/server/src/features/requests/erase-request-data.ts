import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import { BATCH_SIZE } from '../../infrastructure/database/batches';
import type { Database, Executor } from '../../infrastructure/database/database';
import { requests } from '../../infrastructure/database/schema/requests';

/** Deletes the message or call note of the requests that match `condition`, in batches, and returns how many. */
export async function deleteRequestBodies(database: Database, condition: SQL): Promise<number> {
  const nextBatchIds = database
    .select({ id: requests.id })
    .from(requests)
    .where(and(condition, isNotNull(requests.body)))
    .orderBy(requests.createdAt)
    .limit(BATCH_SIZE);

  let deletedCount = 0;
  let batchRowCount: number;
  do {
    const { rowCount } = await database.update(requests).set({ body: null }).where(inArray(requests.id, nextBatchIds));
    batchRowCount = rowCount ?? 0;
    deletedCount += batchRowCount;
  } while (batchRowCount === BATCH_SIZE);
  return deletedCount;
}

/** Clears the legal name and ABN that were copied onto a Creator's requests. No invoice may still be due. */
export async function eraseSellerDetails(executor: Executor, creatorId: string): Promise<void> {
  await executor.update(requests).set({ sellerName: '', gstNumber: null }).where(eq(requests.creatorId, creatorId));
}
