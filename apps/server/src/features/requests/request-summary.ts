import { addDuration, DAY_MS } from '@reach/contracts/durations';
import type { RequestSummary } from '@reach/contracts/requests';
import type { Role, User } from '@reach/contracts/users';
import { and, count, eq, lte, min, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../infrastructure/database/database';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { isRetainedReply, replies } from '../../infrastructure/database/schema/replies';
import { isActiveDm, isScheduledCall, requests } from '../../infrastructure/database/schema/requests';
import { isActionableRequest } from '../notifications/badge-count';
import { PARTY_COLUMNS } from './request-view';

const EXPIRING_REPLY_WINDOW_MS = 7 * DAY_MS;

const getSummaryQuery = definePreparedQuery((executor, { role }: { role: Role }) => {
  const userId = sql.placeholder('userId');
  const now = sql.placeholder('now');
  const isOwnRequest = eq(PARTY_COLUMNS[role], userId);

  return executor
    .select({
      pendingDmCount: count(),
      pendingDmAmount: sql`coalesce(sum(${requests.fee}), 0)`.mapWith(Number),
      nextDmExpiresAt: min(requests.expiresAt),
      scheduledCallCount: executor.$count(requests, and(isOwnRequest, isScheduledCall)),
      actionableRequestCount: executor.$count(
        requests,
        and(eq(requests.seekerId, userId), isActionableRequest(executor, now)),
      ),
      expiringReplyCount: executor.$count(
        replies,
        and(eq(replies.creatorId, userId), isRetainedReply(now), lte(replies.deleteAt, sql.placeholder('windowEnd'))),
      ),
    })
    .from(requests)
    .where(and(isOwnRequest, isActiveDm(now)));
});

export async function getRequestSummary(context: ServerContext, user: User): Promise<RequestSummary> {
  const now = context.clock.getNow();
  const windowEnd = addDuration(now, EXPIRING_REPLY_WINDOW_MS);
  const summary = getOnlyRow(
    await getSummaryQuery(context.database, { role: user.role }).execute({ userId: user.id, now, windowEnd }),
  );
  return { ...summary, nextDmExpiresAt: summary.nextDmExpiresAt && summary.nextDmExpiresAt.toISOString() };
}
