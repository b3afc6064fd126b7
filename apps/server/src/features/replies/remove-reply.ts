import { and, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isInBatch } from '../../infrastructure/database/batches';
import { runTransaction } from '../../infrastructure/database/database';
import { replies } from '../../infrastructure/database/schema/replies';
import { publishRequestEvents } from '../requests/request-events';
import { lockRequestBatch } from '../requests/request-store';

/**
 * Marks each request's reply as removed, tells both parties, and deletes the video and the poster.
 * It opens its own transaction. Repeating it, or calling it for a request without a reply, changes nothing.
 */
export async function removeReplies(context: ServerContext, requestIds: string[]): Promise<void> {
  const isOfRequests = isInBatch(replies.requestId, requestIds);
  const replyFiles = await runTransaction(context.database, async (transaction) => {
    const lockedRequests = await lockRequestBatch(transaction, requestIds);
    const removedReplies = await transaction
      .update(replies)
      .set({ removedAt: context.clock.getNow() })
      .where(and(isOfRequests, isNull(replies.removedAt)))
      .returning({ requestId: replies.requestId });
    const changedIds = new Set(removedReplies.map((reply) => reply.requestId));
    const changedRequests = lockedRequests.filter((request) => changedIds.has(request.id));
    await publishRequestEvents(transaction, 'request.updated', changedRequests);
    return transaction
      .select({ videoKey: replies.videoKey, posterKey: replies.posterKey })
      .from(replies)
      .where(isOfRequests);
  });

  const keys = replyFiles.flatMap(({ videoKey, posterKey }) => (posterKey ? [videoKey, posterKey] : [videoKey]));
  for (const key of keys) await context.mediaStore.deleteObject(key);
}
