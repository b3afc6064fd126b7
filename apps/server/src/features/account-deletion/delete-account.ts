import { and, eq, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../infrastructure/database/database';
import { pendingErasures } from '../../infrastructure/database/schema/account-deletion';
import { requests } from '../../infrastructure/database/schema/requests';
import { users } from '../../infrastructure/database/schema/users';
import { enqueueJob } from '../../infrastructure/jobs/queue';
import { deleteIdentity } from '../auth/identities';
import { closeEndedCalls } from '../calls/call-lifecycle';
import { applyDisplayNameChange } from '../creators/creator-profiles';
import { cancelOpenRequests, isCancellableCall } from '../requests/end-open-requests';
import { lockUser, updateUser } from '../users/users';

/** Replaces the display name of a deleted account on the other party's requests. */
const DELETED_DISPLAY_NAME = 'Deleted account';

async function closeUserAccount(transaction: Transaction, userId: string, now: Date): Promise<void> {
  const { role, deletedAt } = await lockUser(transaction, userId);
  if (deletedAt) return;

  // Deleting the account is not a way for a Seeker to cancel a call after the deadline.
  const isEndedByDeletion =
    role === 'creator'
      ? eq(requests.creatorId, userId)
      : and(eq(requests.seekerId, userId), or(eq(requests.type, 'dm'), isCancellableCall(now)));
  await closeEndedCalls(transaction, isEndedByDeletion, now);
  await cancelOpenRequests(transaction, isEndedByDeletion, now);

  await updateUser(transaction, userId, { displayName: DELETED_DISPLAY_NAME, deletedAt: now });
  await applyDisplayNameChange(transaction, userId, DELETED_DISPLAY_NAME);
  await transaction.insert(pendingErasures).values({ userId });
  await enqueueJob(transaction, 'erase-account', { userId });
}

/**
 * Refunds the open requests, and deletes the sessions, email address and display name, in one transaction.
 * The `erase-account` job deletes the rest. `subject` need not have completed sign-up.
 */
export async function deleteAccount(context: ServerContext, subject: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const [user] = await transaction.select({ id: users.id }).from(users).where(eq(users.authSubject, subject));
    if (user) await closeUserAccount(transaction, user.id, context.clock.getNow());
    await deleteIdentity(transaction, subject);
  });
}
