import type { SignedUrl } from '@reach/contracts/endpoint';
import { ApiError } from '@reach/contracts/errors';
import { REPLY_UNAVAILABLE_MESSAGE } from '@reach/contracts/replies';
import type { Role } from '@reach/contracts/users';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { replies, type ReplyRow } from '../../infrastructure/database/schema/replies';
import { requests } from '../../infrastructure/database/schema/requests';
import { publishRequestEvent } from '../requests/request-events';
import { getReplyAvailability } from '../requests/request-rules';
import { getRequest, lockRequest } from '../requests/request-store';
import type { Viewer } from '../requests/request-view';
import { signReplyUrl } from './reply-urls';

type AvailableReply = Pick<ReplyRow, 'videoKey' | 'posterKey' | 'playedAt'>;

const getReplyQuery = definePreparedQuery((executor) =>
  executor
    .select({
      reply: {
        videoKey: replies.videoKey,
        posterKey: replies.posterKey,
        playedAt: replies.playedAt,
        deleteAt: replies.deleteAt,
        removedAt: replies.removedAt,
      },
      request: { paymentStatus: requests.paymentStatus, refundReason: requests.refundReason },
    })
    .from(replies)
    .innerJoin(requests, eq(requests.id, replies.requestId))
    .where(eq(replies.requestId, sql.placeholder('requestId'))),
);

/** Throws `reply_unavailable` unless the request's party with `role` may watch the reply now. */
export async function getAvailableReply(
  context: ServerContext,
  requestId: string,
  role: Role,
): Promise<AvailableReply> {
  const [row] = await getReplyQuery(context.database).execute({ requestId });
  if (!row) throw new ApiError('reply_unavailable', "This request doesn't have a reply");

  const availability = getReplyAvailability(row.request, row.reply, role, context.clock.getNow());
  if (availability === 'unavailable') throw new ApiError('reply_unavailable', REPLY_UNAVAILABLE_MESSAGE);
  if (availability === 'locked') throw new ApiError('reply_unavailable', 'Pay with another card to watch this reply');
  return row.reply;
}

/** Like `getAvailableReply`, and throws `not_found` if the request belongs to other people. */
async function getOwnReply(context: ServerContext, requestId: string, { user }: Viewer): Promise<AvailableReply> {
  await getRequest(context.database, requestId, user.id);
  return getAvailableReply(context, requestId, user.role);
}

export async function createPlaybackUrl(context: ServerContext, requestId: string, viewer: Viewer): Promise<SignedUrl> {
  await getOwnReply(context, requestId, viewer);
  const purpose = viewer.user.role === 'seeker' ? 'seeker-playback' : 'playback';
  return signReplyUrl(context, { baseUrl: viewer.baseUrl, requestId, purpose });
}

export async function createDownloadUrl(context: ServerContext, requestId: string, viewer: Viewer): Promise<SignedUrl> {
  await getOwnReply(context, requestId, viewer);
  return signReplyUrl(context, { baseUrl: viewer.baseUrl, requestId, purpose: 'download' });
}

export async function createPosterUrl(
  context: ServerContext,
  requestId: string,
  viewer: Viewer,
): Promise<{ url: string | null }> {
  const { posterKey } = await getOwnReply(context, requestId, viewer);
  const purpose = viewer.user.role === 'seeker' ? 'seeker-poster' : 'poster';
  return { url: posterKey && signReplyUrl(context, { baseUrl: viewer.baseUrl, requestId, purpose }).url };
}

/** Records the Seeker's first playback under the request's lock, because an unplayed reply can be refunded. */
export async function markReplyPlayed(context: ServerContext, requestId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, requestId);
    const { rowCount } = await transaction
      .update(replies)
      .set({ playedAt: context.clock.getNow() })
      .where(and(eq(replies.requestId, requestId), isNull(replies.playedAt)));
    if (rowCount === 1) await publishRequestEvent(transaction, 'request.updated', request);
  });
}
