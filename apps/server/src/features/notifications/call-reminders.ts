import { addDuration, HOUR_MS, MINUTE_MS } from '@reach/contracts/durations';
import { and, eq, gt, lte, notExists, sql } from 'drizzle-orm';
import { BATCH_SIZE } from '../../infrastructure/database/batches';
import type { Executor } from '../../infrastructure/database/database';
import { notifications } from '../../infrastructure/database/schema/notifications';
import { isScheduledCall, requests } from '../../infrastructure/database/schema/requests';
import type { NewNotification } from './enqueue-notifications';

/** A reminder applies while the time until the call is above `minLeadMs` and at most `maxLeadMs`. */
const CALL_REMINDER_WINDOWS = {
  call_upcoming: { minLeadMs: HOUR_MS, maxLeadMs: 24 * HOUR_MS },
  call_starting: { minLeadMs: 0, maxLeadMs: 15 * MINUTE_MS },
};
export type CallReminderKind = keyof typeof CALL_REMINDER_WINDOWS;

export function isCallReminderStale(kind: CallReminderKind, callStart: Date, now: Date): boolean {
  return callStart <= addDuration(now, CALL_REMINDER_WINDOWS[kind].minLeadMs);
}

/** Returns both parties' reminders for up to `BATCH_SIZE` calls that have none of `kind` yet. */
export async function findDueCallReminders(
  executor: Executor,
  kind: CallReminderKind,
  now: Date,
): Promise<NewNotification[]> {
  const { minLeadMs, maxLeadMs } = CALL_REMINDER_WINDOWS[kind];
  const existingReminder = executor
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, requests.creatorId),
        eq(notifications.kind, kind),
        gt(notifications.eventAt, now),
        eq(notifications.requestId, requests.id),
      ),
    );
  const calls = await executor
    .select({
      requestId: requests.id,
      seekerId: requests.seekerId,
      creatorId: requests.creatorId,
      eventAt: sql`${requests.callStart}`.mapWith(notifications.eventAt),
    })
    .from(requests)
    .where(
      and(
        isScheduledCall,
        gt(requests.callStart, addDuration(now, minLeadMs)),
        lte(requests.callStart, addDuration(now, maxLeadMs)),
        notExists(existingReminder),
      ),
    )
    .limit(BATCH_SIZE);
  return calls.flatMap(({ seekerId, creatorId, ...call }) => [
    { ...call, kind, userId: seekerId },
    { ...call, kind, userId: creatorId },
  ]);
}
