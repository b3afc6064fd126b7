import type { User } from '@reach/contracts/users';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../infrastructure/database/database';
import { blocks } from '../../infrastructure/database/schema/moderation';
import { requests, type RequestRow } from '../../infrastructure/database/schema/requests';
import { advanceCall, closeCall } from '../calls/call-lifecycle';
import { havePartiesMet } from '../calls/call-rules';
import { cancelOpenRequests, isCancellableCall, lockOpenRequests } from '../requests/end-open-requests';
import { getRequest, transitionRequest } from '../requests/request-store';
import { lockParties } from '../users/users';
import { insertReport } from './reports';

const BLOCKED_DURING_CALL_REASON = 'Blocked during a call\nThis report was filed automatically.';

async function endBlockedSeekerRequest(transaction: Transaction, request: RequestRow, now: Date): Promise<void> {
  // A call that was already over keeps the outcome that it had before the block.
  const openCall = await advanceCall(transaction, request, now);
  if (request.type === 'call' && !openCall) return;

  if (openCall && havePartiesMet(openCall)) {
    await closeCall(transaction, request, { ...openCall, isBlockedByCreator: true }, now);
    const { id: requestId, creatorId: reporterId, seekerId: reportedUserId } = request;
    await insertReport(transaction, { requestId, reporterId, reportedUserId, reason: BLOCKED_DURING_CALL_REASON }, now);
    return;
  }
  // An ordinary decline, so that the request does not reveal the block to the Seeker.
  await transitionRequest(transaction, request, { status: 'declined', refundReason: 'declined' }, now);
}

/**
 * Blocks the other party of a request. A Creator's block ends every open request between the two. A Seeker's
 * block ends only the calls that the Seeker could cancel anyway. Repeating a block succeeds.
 */
export async function blockOtherParty(context: ServerContext, requestId: string, user: User): Promise<void> {
  const { seekerId, creatorId } = await getRequest(context.database, requestId, user.id);
  const isOfParties = and(eq(requests.seekerId, seekerId), eq(requests.creatorId, creatorId));

  await runTransaction(context.database, async (transaction) => {
    await lockParties(transaction, { seekerId, creatorId });
    const now = context.clock.getNow();
    await transaction
      .insert(blocks)
      .values({ seekerId, creatorId, blockedBy: user.role, createdAt: now })
      .onConflictDoNothing();

    if (user.role === 'seeker') {
      await cancelOpenRequests(transaction, and(isOfParties, isCancellableCall(now)), now);
      return;
    }
    for (const request of await lockOpenRequests(transaction, isOfParties, now)) {
      await endBlockedSeekerRequest(transaction, request, now);
    }
  });
}
