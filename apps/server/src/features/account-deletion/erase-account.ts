import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../infrastructure/database/database';
import { pendingErasures } from '../../infrastructure/database/schema/account-deletion';
import { reports } from '../../infrastructure/database/schema/moderation';
import { requests } from '../../infrastructure/database/schema/requests';
import { users } from '../../infrastructure/database/schema/users';
import { enqueueJob } from '../../infrastructure/jobs/queue';
import { deleteUserBlocks } from '../moderation/block-list';
import { deleteReportReasons } from '../moderation/reports';
import { deleteRemovedCards, removeAllCards } from '../payments/delete-cards';
import { deleteRequestBodies } from '../requests/erase-request-data';
import { eraseCreatorContent, eraseCreatorFinancialDetails, isCreatorSettled } from './erase-creator';

/**
 * Erases a deleted account's content and personal data. Every step can be repeated. The account's row in
 * `pendingErasures` is deleted last, so the job runs again after a crash, and daily while a Creator is owed money.
 */
export async function eraseAccount(context: ServerContext, { userId }: { userId: string }): Promise<void> {
  const { database } = context;
  const user = getOnlyRow(await database.select().from(users).where(eq(users.id, userId)));
  if (!user.deletedAt) throw new Error(`Cannot erase an account that is not deleted: userId=${userId}`);

  await deleteUserBlocks(database, user);
  await deleteReportReasons(database, eq(reports.reporterId, userId));
  if (user.role === 'seeker') {
    await deleteRequestBodies(database, eq(requests.seekerId, userId));
    await removeAllCards(database, userId, user.deletedAt);
    await deleteRemovedCards(database, userId);
  } else {
    await eraseCreatorContent(context, userId, user.deletedAt);
    await database
      .update(pendingErasures)
      .set({ isAwaitingSettlement: true })
      .where(eq(pendingErasures.userId, userId));
    if (!(await isCreatorSettled(database, userId))) return;
    await eraseCreatorFinancialDetails(database, userId);
  }
  await database.delete(pendingErasures).where(eq(pendingErasures.userId, userId));
}

/**
 * Enqueues every unfinished erasure again, and returns how many. The queue keeps a killed worker's job locked for
 * hours, which would delay the refunds of a deleted Creator's unplayed replies.
 */
export async function resumeErasures({ database }: ServerContext): Promise<number> {
  const erasures = await database.select().from(pendingErasures).where(eq(pendingErasures.isAwaitingSettlement, false));
  for (const { userId } of erasures) await enqueueJob(database, 'erase-account', { userId });
  return erasures.length;
}
