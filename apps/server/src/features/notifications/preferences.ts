import type { NotificationPreferences } from '@reach/contracts/notifications';
import { eq } from 'drizzle-orm';
import { runTransaction, type Database, type Executor } from '../../infrastructure/database/database';
import { notificationOptOuts } from '../../infrastructure/database/schema/notifications';

export async function getPreferences(executor: Executor, subject: string): Promise<NotificationPreferences> {
  const optOuts = await executor
    .select({ topic: notificationOptOuts.topic, channel: notificationOptOuts.channel })
    .from(notificationOptOuts)
    .where(eq(notificationOptOuts.subject, subject));
  return { optOuts };
}

export async function setPreferences(
  database: Database,
  subject: string,
  { optOuts }: NotificationPreferences,
): Promise<NotificationPreferences> {
  return runTransaction(database, async (transaction) => {
    await transaction.delete(notificationOptOuts).where(eq(notificationOptOuts.subject, subject));
    if (optOuts.length > 0) {
      const rows = optOuts.map((optOut) => ({ ...optOut, subject }));
      await transaction.insert(notificationOptOuts).values(rows).onConflictDoNothing();
    }
    return getPreferences(transaction, subject);
  });
}
