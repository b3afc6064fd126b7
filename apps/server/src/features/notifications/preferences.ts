import type { NotificationPreferences, PreferenceChange } from '@reach/contracts/notifications';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/database';
import { notificationOptOuts } from '../../infrastructure/database/schema/notifications';

export async function getPreferences(executor: Executor, subject: string): Promise<NotificationPreferences> {
  const optOuts = await executor
    .select({ topic: notificationOptOuts.topic, channel: notificationOptOuts.channel })
    .from(notificationOptOuts)
    .where(eq(notificationOptOuts.subject, subject));
  return { optOuts };
}

export async function updatePreference(
  executor: Executor,
  subject: string,
  { topic, channel, isEnabled }: PreferenceChange,
): Promise<NotificationPreferences> {
  if (isEnabled) {
    await executor
      .delete(notificationOptOuts)
      .where(
        and(
          eq(notificationOptOuts.subject, subject),
          eq(notificationOptOuts.topic, topic),
          eq(notificationOptOuts.channel, channel),
        ),
      );
  } else {
    await executor.insert(notificationOptOuts).values({ subject, topic, channel }).onConflictDoNothing();
  }
  return getPreferences(executor, subject);
}
