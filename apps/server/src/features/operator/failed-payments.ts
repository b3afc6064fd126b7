import { addDuration, MINUTE_MS } from '@reach/contracts/durations';
import type { Page, PageQuery } from '@reach/contracts/pagination';
import { and, desc, eq, isNotNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/database';
import { requests, type RequestRow } from '../../infrastructure/database/schema/requests';
import { createPage, decodeCursor, instantAndIdCursorSchema } from '../../infrastructure/http/pagination';
import { selectUserSummary, type UserSummary } from './user-summary';

/** Settlement is retried every minute, so a payment that is unsettled for this long has failed repeatedly. */
const SETTLEMENT_TIMEOUT_MS = 10 * MINUTE_MS;

export type FailedPayment = Pick<
  RequestRow,
  'type' | 'fee' | 'paymentRef' | 'paymentStatus' | 'refundReason' | 'createdAt' | 'cardDeclinedAt' | 'unsettledSince'
> & {
  seeker: UserSummary;
  creator: UserSummary;
};

function isUnresolvedPayment(now: Date): SQL | undefined {
  return or(isNotNull(requests.cardDeclinedAt), lte(requests.unsettledSince, addDuration(now, -SETTLEMENT_TIMEOUT_MS)));
}

export async function countUnresolvedPayments(executor: Executor, now: Date): Promise<number> {
  return executor.$count(requests, isUnresolvedPayment(now));
}

/** Lists the newest request first. A `closed` one ended because the Seeker did not pay with another card. */
export async function listFailedPayments(
  executor: Executor,
  { status, cursor, limit }: PageQuery & { status: 'unresolved' | 'closed' },
  now: Date,
): Promise<Page<FailedPayment>> {
  const sortKey = decodeCursor(cursor, instantAndIdCursorSchema);
  const hasStatus = status === 'closed' ? eq(requests.refundReason, 'payment_failed') : isUnresolvedPayment(now);
  const rows = await executor
    .select({
      id: requests.id,
      type: requests.type,
      fee: requests.fee,
      paymentRef: requests.paymentRef,
      paymentStatus: requests.paymentStatus,
      refundReason: requests.refundReason,
      createdAt: requests.createdAt,
      cardDeclinedAt: requests.cardDeclinedAt,
      unsettledSince: requests.unsettledSince,
      seeker: selectUserSummary(requests.seekerId),
      creator: selectUserSummary(requests.creatorId),
    })
    .from(requests)
    .where(and(hasStatus, sortKey && sql`(${requests.createdAt}, ${requests.id}) < ${sortKey}`))
    .orderBy(desc(requests.createdAt), desc(requests.id))
    .limit(limit + 1);
  return createPage(rows, { limit, getSortKey: (row) => [row.createdAt, row.id], toItem: (row) => row });
}
