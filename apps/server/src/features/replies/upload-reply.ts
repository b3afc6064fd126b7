import { randomUUID } from 'node:crypto';
import { addDuration } from '@reach/contracts/durations';
import { ApiError } from '@reach/contracts/errors';
import { CONTENT_LIFETIME_MS } from '@reach/contracts/limits';
import type { ReplyUploadUrls } from '@reach/contracts/replies';
import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import { replies, type ReplyRow } from '../../infrastructure/database/schema/replies';
import type { RequestRow } from '../../infrastructure/database/schema/requests';
import { createSignedUrl } from '../../infrastructure/http/signed-url';
import { encodeJpeg, receiveImage } from '../../infrastructure/media/images';
import { UPLOAD_URL_LIFETIME_MS, type BodyWriter } from '../../infrastructure/media/upload-route';
import { storeVideo } from '../../infrastructure/media/videos';
import { getEffectiveStatus } from '../requests/request-rules';
import { getRequest, lockRequest, transitionRequest } from '../requests/request-store';
import type { Viewer } from '../requests/request-view';

const POSTER_SIZE = { width: 960, height: 960, fit: 'inside', withoutEnlargement: true } as const;

/** `answered` outlives a refund, so that repeating a completed upload always succeeds. */
type AnswerState = 'open' | 'answered' | 'closed';

function getAnswerState(request: RequestRow, now: Date): AnswerState {
  if (request.statusHistory.some((entry) => entry.status === 'answered')) return 'answered';
  return getEffectiveStatus(request, now) === 'pending' ? 'open' : 'closed';
}

function assertNotClosed(answerState: AnswerState): void {
  if (answerState === 'closed') throw new ApiError('request_closed', 'This request can no longer be answered');
}

/** The key depends on the request alone, so that a poster can arrive before the reply's row exists. */
function getPosterKey(requestId: string): string {
  return `posters/${requestId}.jpg`;
}

export async function createReplyUploadUrls(
  context: ServerContext,
  requestId: string,
  { user, baseUrl }: Viewer,
): Promise<ReplyUploadUrls> {
  const request = await getRequest(context.database, requestId, user.id);
  assertNotClosed(getAnswerState(request, context.clock.getNow()));

  const options = { baseUrl, lifetimeMs: UPLOAD_URL_LIFETIME_MS };
  const video = createSignedUrl(context, { ...options, path: `/media/replies/${request.id}/video-upload` });
  const poster = createSignedUrl(context, { ...options, path: `/media/replies/${request.id}/poster-upload` });
  return { videoUploadUrl: video.url, posterUploadUrl: poster.url, expiresAt: video.expiresAt };
}

/** Answers the DM with `video` if it is still open. Returns the state in which it found the DM. */
function commitReply(
  context: ServerContext,
  requestId: string,
  video: Pick<ReplyRow, 'videoKey' | 'durationSec'>,
): Promise<AnswerState> {
  return runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, requestId);
    const now = context.clock.getNow();
    const answerState = getAnswerState(request, now);
    if (answerState !== 'open') return answerState;

    const posterKey = getPosterKey(requestId);
    await transaction.insert(replies).values({
      ...video,
      requestId,
      creatorId: request.creatorId,
      posterKey: (await context.mediaStore.hasObject(posterKey)) ? posterKey : null,
      createdAt: now,
      deleteAt: addDuration(now, CONTENT_LIFETIME_MS),
    });
    await transitionRequest(transaction, request, { status: 'answered' }, now);
    return answerState;
  });
}

/** Stores the video and answers the DM. Does nothing if the DM already has a reply. */
export async function uploadReplyVideo(
  context: ServerContext,
  requestId: string,
  writeBody: BodyWriter,
): Promise<void> {
  const stateBeforeUpload = getAnswerState(await getRequest(context.database, requestId), context.clock.getNow());
  assertNotClosed(stateBeforeUpload);
  if (stateBeforeUpload === 'answered') return;

  const videoKey = `replies/${randomUUID()}.mp4`;
  const { durationSec } = await storeVideo(context, videoKey, writeBody);
  // If this throws, the commit may still have happened. The file stays, and retention deletes it if no row has its key.
  const stateAtCommit = await commitReply(context, requestId, { videoKey, durationSec });
  if (stateAtCommit !== 'open') await context.mediaStore.deleteObject(videoKey);
  if (stateAtCommit === 'closed') await context.mediaStore.deleteObject(getPosterKey(requestId));
  assertNotClosed(stateAtCommit);
}

/** Stores the poster, before or after the video. Does nothing if the reply already has one. */
export async function uploadReplyPoster(
  context: ServerContext,
  requestId: string,
  writeBody: BodyWriter,
): Promise<void> {
  const { database, mediaStore, clock } = context;
  const posterKey = getPosterKey(requestId);
  assertNotClosed(getAnswerState(await getRequest(database, requestId), clock.getNow()));
  if ((await database.$count(replies, eq(replies.posterKey, posterKey))) > 0) return;

  await mediaStore.writeObject(posterKey, await encodeJpeg(await receiveImage(mediaStore, writeBody, POSTER_SIZE)));

  // The lock orders this with `commitReply`: whichever runs second links the poster to the reply.
  const { answerState, isLinked } = await runTransaction(database, async (transaction) => {
    const request = await lockRequest(transaction, requestId);
    const { rowCount } = await transaction
      .update(replies)
      .set({ posterKey })
      .where(and(eq(replies.requestId, requestId), isNull(replies.removedAt)));
    return { answerState: getAnswerState(request, clock.getNow()), isLinked: rowCount === 1 };
  });
  if (answerState !== 'open' && !isLinked) await mediaStore.deleteObject(posterKey);
  assertNotClosed(answerState);
}
