import { addDuration, DAY_MS } from '@reach/contracts/durations';
import { lt } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { BATCH_SIZE } from '../../infrastructure/database/batches';
import { notifications } from '../../infrastructure/database/schema/notifications';
import { findDueCallReminders } from './call-reminders';
import { findDueDigests } from './digests';
import { enqueueNotifications, type NewNotification } from './enqueue-notifications';

/** After this time a notification's row is deleted, which also ends the retries of its delivery. */
const NOTIFICATION_LIFETIME_MS = 7 * DAY_MS;

/** Enqueues every reminder that is due, and returns how many. Each query reads only deadlines that are near. */
export async function sendReminders({ database, clock }: ServerContext): Promise<number> {
  const now = clock.getNow();
  let reminderCount = 0;

  async function enqueueBatches(findBatch: () => Promise<NewNotification[]>): Promise<void> {
    let enqueuedCount: number;
    do {
      enqueuedCount = await enqueueNotifications(database, await findBatch());
      reminderCount += enqueuedCount;
    } while (enqueuedCount >= BATCH_SIZE);
  }

  await enqueueBatches(() => findDueCallReminders(database, 'call_starting', now));
  await enqueueBatches(() => findDueCallReminders(database, 'call_upcoming', now));
  await enqueueBatches(() => findDueDigests(database, 'dms_expiring', now));
  await enqueueBatches(() => findDueDigests(database, 'replies_expiring', now));
  await database.delete(notifications).where(lt(notifications.eventAt, addDuration(now, -NOTIFICATION_LIFETIME_MS)));
  return reminderCount;
}
