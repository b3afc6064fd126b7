import { NOTIFICATION_CHANNELS } from '@reach/contracts/notifications';
import { runTransaction, type Database } from '../../infrastructure/database/database';
import { notifications, type NotificationRow } from '../../infrastructure/database/schema/notifications';
import { enqueueJob } from '../../infrastructure/jobs/queue';

export type NewNotification = Omit<NotificationRow, 'id'>;

/**
 * Enqueues each of `candidates` that was never enqueued before, and returns how many those are.
 * Each channel has its own job, so that the retry of one does not repeat the other.
 */
export async function enqueueNotifications(database: Database, candidates: NewNotification[]): Promise<number> {
  if (candidates.length === 0) return 0;
  return runTransaction(database, async (transaction) => {
    const insertedRows = await transaction
      .insert(notifications)
      .values(candidates)
      .onConflictDoNothing()
      .returning({ notificationId: notifications.id });
    for (const { notificationId } of insertedRows) {
      for (const channel of NOTIFICATION_CHANNELS) {
        await enqueueJob(transaction, 'deliver-notification', { notificationId, channel });
      }
    }
    return insertedRows.length;
  });
}
