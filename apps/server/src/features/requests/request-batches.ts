import { and, eq, gt, type SQL } from 'drizzle-orm';
import { BATCH_SIZE, iterateRowsById } from '../../infrastructure/database/batches';
import { runTransaction, type Database, type Transaction } from '../../infrastructure/database/database';
import { requests, type RequestRow } from '../../infrastructure/database/schema/requests';

/** Yields every request that matches `condition`, in constant memory. */
export function iterateRequests(database: Database, condition: SQL | undefined): AsyncGenerator<RequestRow> {
  return iterateRowsById((afterId) =>
    database
      .select()
      .from(requests)
      .where(and(condition, gt(requests.id, afterId)))
      .orderBy(requests.id)
      .limit(BATCH_SIZE),
  );
}

/**
 * Calls `changeRequest`, in a transaction of its own, for each request that still matches `condition` once
 * it is locked. Returns the number of such requests.
 */
export async function changeMatchingRequests(
  database: Database,
  condition: SQL | undefined,
  changeRequest: (transaction: Transaction, request: RequestRow) => Promise<void>,
): Promise<number> {
  let requestCount = 0;
  for await (const { id } of iterateRequests(database, condition)) {
    await runTransaction(database, async (transaction) => {
      const [request] = await transaction
        .select()
        .from(requests)
        .where(and(eq(requests.id, id), condition))
        .for('no key update');
      if (!request) return;
      await changeRequest(transaction, request);
      requestCount += 1;
    });
  }
  return requestCount;
}
