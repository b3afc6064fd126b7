import { addDuration } from '@reach/contracts/durations';
import { CONTENT_LIFETIME_MS } from '@reach/contracts/limits';
import { and, gt, isNull, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { BATCH_SIZE, iterateBatches, iterateRowsById } from '../../infrastructure/database/batches';
import type { Database } from '../../infrastructure/database/database';
import { pendingErasures } from '../../infrastructure/database/schema/account-deletion';
import { reports } from '../../infrastructure/database/schema/moderation';
import { replies } from '../../infrastructure/database/schema/replies';
import { requests } from '../../infrastructure/database/schema/requests';
import { enqueueJob } from '../../infrastructure/jobs/queue';
import { deleteReportReasons } from '../moderation/reports';
import { deleteRemovedCards } from '../payments/delete-cards';
import { removeReplies } from '../replies/remove-reply';
import { deleteRequestBodies } from '../requests/erase-request-data';
import { deleteOrphanFiles } from './orphan-files';

async function removeExpiredReplies(context: ServerContext, now: Date): Promise<number> {
  // A removed reply leaves the partial index on `deleteAt`, so each query reads only the rows that it returns.
  const batchQuery = context.database
    .select({ requestId: replies.requestId })
    .from(replies)
    .where(and(isNull(replies.removedAt), lte(replies.deleteAt, now)))
    .orderBy(replies.deleteAt)
    .limit(BATCH_SIZE);

  let replyCount = 0;
  for await (const rows of iterateBatches(() => batchQuery.execute())) {
    const requestIds = rows.map((row) => row.requestId);
    await removeReplies(context, requestIds);
    replyCount += rows.length;
  }
  return replyCount;
}

async function enqueuePendingErasures(database: Database): Promise<void> {
  const erasures = iterateRowsById((afterId) =>
    database
      .select({ id: pendingErasures.userId })
      .from(pendingErasures)
      .where(gt(pendingErasures.userId, afterId))
      .orderBy(pendingErasures.userId)
      .limit(BATCH_SIZE),
  );
  for await (const { id } of erasures) await enqueueJob(database, 'erase-account', { userId: id });
}

/** Returns the number of texts, replies, cards and orphan files deleted. */
export async function deleteExpiredContent(context: ServerContext): Promise<number> {
  const { database } = context;
  const now = context.clock.getNow();
  const creationCutoff = addDuration(now, -CONTENT_LIFETIME_MS);

  await enqueuePendingErasures(database);
  const bodyCount = await deleteRequestBodies(database, lte(requests.createdAt, creationCutoff));
  const reasonCount = await deleteReportReasons(database, lte(reports.createdAt, creationCutoff));
  const cardCount = await deleteRemovedCards(database);
  const replyCount = await removeExpiredReplies(context, now);
  const fileCount = await deleteOrphanFiles(context);
  return bodyCount + reasonCount + cardCount + replyCount + fileCount;
}
