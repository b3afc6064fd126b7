import { addDuration, DAY_MS } from '@reach/contracts/durations';
import { formatDistanceStrict } from 'date-fns';
import { and, count, eq, gt, lt, lte, notExists, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { BATCH_SIZE } from '../../infrastructure/database/batches';
import { getOnlyRow, type Executor } from '../../infrastructure/database/database';
import { notifications, type DigestKind } from '../../infrastructure/database/schema/notifications';
import { isRetainedReply, replies } from '../../infrastructure/database/schema/replies';
import { isActiveDm, requests } from '../../infrastructure/database/schema/requests';
import type { NewNotification } from './enqueue-notifications';
import type { NotificationContent } from './notification-content';

/** A digest covers the deadlines from its `eventAt` until this much later, so a Creator gets at most one a day. */
const DIGEST_SPAN_MS = DAY_MS;

interface DigestDefinition {
  table: PgTable;
  creatorId: typeof requests.creatorId | typeof replies.creatorId;
  deadline: PgColumn;
  /** How long before its earliest deadline the digest is due. */
  leadMs: number;
  isOpenItem: (now: Date) => SQL | undefined;
  composeContent: (itemCount: number, remainingTime: string) => NotificationContent;
}

const DIGESTS: Record<DigestKind, DigestDefinition> = {
  dms_expiring: {
    table: requests,
    creatorId: requests.creatorId,
    deadline: requests.expiresAt,
    leadMs: DAY_MS,
    isOpenItem: isActiveDm,
    composeContent: (itemCount, remainingTime) => ({
      topic: 'expiring_dms',
      title: itemCount === 1 ? '1 DM expires soon' : `${itemCount} DMs expire soon`,
      body: `${itemCount === 1 ? 'It' : 'The first'} expires in ${remainingTime}. Reply before then to earn the fee.`,
      path: 'inbox',
    }),
  },
  replies_expiring: {
    table: replies,
    creatorId: replies.creatorId,
    deadline: replies.deleteAt,
    leadMs: 3 * DAY_MS,
    isOpenItem: isRetainedReply,
    composeContent: (itemCount, remainingTime) => ({
      topic: 'expiring_replies',
      title: `${itemCount} ${itemCount === 1 ? 'reply' : 'replies'} will be deleted soon`,
      body: `${itemCount === 1 ? 'It' : 'The first'} will be deleted in ${remainingTime}. Download what you want to keep.`,
      path: 'replies',
    }),
  },
};

function selectEarliestDeadline(deadline: PgColumn): SQL<Date> {
  return sql`min(${deadline})`.mapWith(notifications.eventAt);
}

/** Returns a digest for up to `BATCH_SIZE` Creators with a near deadline that no earlier digest covers. */
export async function findDueDigests(executor: Executor, kind: DigestKind, now: Date): Promise<NewNotification[]> {
  const { table, creatorId, deadline, leadMs, isOpenItem } = DIGESTS[kind];
  const coveringDigest = executor
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, creatorId),
        eq(notifications.kind, kind),
        gt(notifications.eventAt, sql`${deadline} - ${DIGEST_SPAN_MS} * interval '1 millisecond'`),
        // Implied by the previous condition. As a constant, it limits the index range that is read.
        gt(notifications.eventAt, addDuration(now, -DIGEST_SPAN_MS)),
      ),
    );
  const rows = await executor
    .select({ userId: creatorId, eventAt: selectEarliestDeadline(deadline) })
    .from(table)
    .where(and(isOpenItem(now), lte(deadline, addDuration(now, leadMs)), notExists(coveringDigest)))
    .groupBy(creatorId)
    .orderBy(selectEarliestDeadline(deadline), creatorId)
    .limit(BATCH_SIZE);
  return rows.map((row) => ({ ...row, kind, requestId: null }));
}

/** Returns undefined when none of the items that the digest covers is still open. */
export async function composeDigest(
  executor: Executor,
  { kind, userId, eventAt }: { kind: DigestKind; userId: string; eventAt: Date },
  now: Date,
): Promise<NotificationContent | undefined> {
  const { table, creatorId, deadline, isOpenItem, composeContent } = DIGESTS[kind];
  const { itemCount, earliestDeadline } = getOnlyRow(
    await executor
      .select({ itemCount: count(), earliestDeadline: selectEarliestDeadline(deadline) })
      .from(table)
      .where(and(eq(creatorId, userId), isOpenItem(now), lt(deadline, addDuration(eventAt, DIGEST_SPAN_MS)))),
  );
  return itemCount === 0 ? undefined : composeContent(itemCount, formatDistanceStrict(earliestDeadline, now));
}
