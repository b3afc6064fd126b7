import type { Role } from '@reach/contracts/users';
import { and, eq, exists, isNotNull, isNull, or, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/database';
import { isRetainedReply, replies } from '../../infrastructure/database/schema/replies';
import { isActiveDm, requests } from '../../infrastructure/database/schema/requests';

/** Matches a request that waits for its Seeker: it has an unplayed reply, or needs another card. */
export function isActionableRequest(executor: Executor, now: Date | Placeholder): SQL | undefined {
  const unplayedReply = executor
    .select()
    .from(replies)
    .where(and(eq(replies.requestId, requests.id), isRetainedReply(now), isNull(replies.playedAt)));
  return and(isNull(requests.refundReason), or(isNotNull(requests.cardDeclinedAt), exists(unplayedReply)));
}

/** Returns the number on the app's icon, which equals the badge of the Inbox tab or of the Requests tab. */
export async function getBadgeCount(executor: Executor, user: { id: string; role: Role }, now: Date): Promise<number> {
  return executor.$count(
    requests,
    user.role === 'creator'
      ? and(eq(requests.creatorId, user.id), isActiveDm(now))
      : and(eq(requests.seekerId, user.id), isActionableRequest(executor, now)),
  );
}
