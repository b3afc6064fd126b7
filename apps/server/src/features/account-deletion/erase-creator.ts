import { and, eq, gt, isNotNull, isNull, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { BATCH_SIZE, iterateRowsById } from '../../infrastructure/database/batches';
import { runTransaction, type Database } from '../../infrastructure/database/database';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { replies } from '../../infrastructure/database/schema/replies';
import { requests } from '../../infrastructure/database/schema/requests';
import { getPromotionKey } from '../../infrastructure/media/media-keys';
import { deleteAvailability } from '../availability/schedules';
import { setCreatorProfileColumns } from '../creators/creator-profiles';
import { getPayableAmount } from '../invoices/balances';
import { removeReplies } from '../replies/remove-reply';
import { eraseSellerDetails } from '../requests/erase-request-data';
import { requestRefund } from '../requests/request-actions';
import { isReplyDeleted } from '../requests/request-rules';
import { lockRequest } from '../requests/request-store';

/** Each refund is committed before its reply is removed, so that a rerun after a crash misses none. */
async function refundAndRemoveReplies(context: ServerContext, creatorId: string, deletedAt: Date): Promise<void> {
  const remainingReplies = iterateRowsById((afterId) =>
    context.database
      .select()
      .from(replies)
      .where(and(eq(replies.creatorId, creatorId), isNull(replies.removedAt), gt(replies.id, afterId)))
      .orderBy(replies.id)
      .limit(BATCH_SIZE),
  );
  for await (const reply of remainingReplies) {
    if (!reply.playedAt && !isReplyDeleted(reply, deletedAt)) {
      await runTransaction(context.database, async (transaction) => {
        const request = await lockRequest(transaction, reply.requestId);
        await requestRefund(transaction, request, 'creator_refund', context.clock.getNow());
      });
    }
    await removeReplies(context, [reply.requestId]);
  }
}

/** The profile's row stays, because past requests and credit notes read it. */
export async function eraseCreatorContent(context: ServerContext, creatorId: string, deletedAt: Date): Promise<void> {
  const { database, mediaStore } = context;
  const [profile] = await database.select().from(creatorProfiles).where(eq(creatorProfiles.userId, creatorId));
  if (profile?.avatarKey) await mediaStore.deleteObject(profile.avatarKey);
  // Cached banners contain the photo and the display name.
  await mediaStore.deleteObject(getPromotionKey(creatorId));
  await setCreatorProfileColumns(database, creatorId, {
    avatarKey: null,
    bio: '',
    gstNumber: null,
    sellerLegalName: null,
  });
  await deleteAvailability(database, creatorId);
  await refundAndRemoveReplies(context, creatorId, deletedAt);
}

/** Whether no payment to the Creator can still change, and nothing is owed to them. */
export async function isCreatorSettled(database: Database, creatorId: string): Promise<boolean> {
  const unsettledCount = await database.$count(
    requests,
    and(eq(requests.creatorId, creatorId), or(isNotNull(requests.unsettledSince), isNotNull(requests.cardDeclinedAt))),
  );
  return unsettledCount === 0 && (await getPayableAmount(database, creatorId)) <= 0;
}

/** Erases what invoices, credit notes and payouts need. Call it only once `isCreatorSettled`. */
export async function eraseCreatorFinancialDetails(database: Database, creatorId: string): Promise<void> {
  await eraseSellerDetails(database, creatorId);
  await setCreatorProfileColumns(database, creatorId, { payoutRef: null, timeZone: 'UTC' });
}
