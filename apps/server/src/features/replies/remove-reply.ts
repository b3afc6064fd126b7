import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import { replies } from '../../infrastructure/database/schema/replies';
import { publishRequestEvent } from '../requests/request-events';
import { lockRequest } from '../requests/request-store';

/**
 * Marks the request's reply as removed, tells both parties, and deletes the video and the poster.
 * It opens its own transaction. Repeating it, or calling it for a request without a reply, changes nothing.
 */
export async function removeReply(context: ServerContext, requestId: string): Promise<void> {
  const reply = await runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, requestId);
    const [row] = await transaction.select().from(replies).where(eq(replies.requestId, requestId));
    if (row && !row.removedAt) {
      await transaction.update(replies).set({ removedAt: context.clock.getNow() }).where(eq(replies.id, row.id));
      await publishRequestEvent(transaction, 'request.updated', request);
    }
    return row;
  });
  if (!reply) return;

  await context.mediaStore.deleteObject(reply.videoKey);
  if (reply.posterKey) await context.mediaStore.deleteObject(reply.posterKey);
}
