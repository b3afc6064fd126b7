import { ApiError } from '@reach/contracts/errors';
import type { Role } from '@reach/contracts/users';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ServerContext } from '../../context';
import { sendObject } from '../../infrastructure/http/send-object';
import { verifySignedUrl } from '../../infrastructure/http/signed-url';
import { getAvailableReply, markReplyPlayed } from './reply-access';
import type { ReplyUrlPurpose } from './reply-urls';

type MediaHandler = (response: FastifyReply, requestId: string) => Promise<FastifyReply>;

/** Serves the URLs of `signReplyUrl`. Every read rechecks the reply, so that a deletion or a refund applies at once. */
export function registerMediaRoutes(app: FastifyInstance, context: ServerContext): void {
  function addMediaRoute(purpose: ReplyUrlPurpose, sendMedia: MediaHandler): void {
    const path = `/media/replies/:id/${purpose}`;
    app.get<{ Params: { id: string } }>(path, { schema: { hide: true } }, async (request, response) => {
      verifySignedUrl(context, request.url);
      return sendMedia(response, request.params.id);
    });
  }

  function sendVideo(response: FastifyReply, videoKey: string): Promise<FastifyReply> {
    return sendObject(response, context.mediaStore, { key: videoKey, contentType: 'video/mp4' });
  }

  async function sendPoster(response: FastifyReply, requestId: string, role: Role): Promise<FastifyReply> {
    const { posterKey } = await getAvailableReply(context, requestId, role);
    if (!posterKey) throw new ApiError('not_found', "This reply doesn't have a poster");
    return sendObject(response, context.mediaStore, { key: posterKey, contentType: 'image/jpeg' });
  }

  addMediaRoute('seeker-playback', async (response, requestId) => {
    const { videoKey, playedAt } = await getAvailableReply(context, requestId, 'seeker');
    if (!playedAt && response.request.method === 'GET') await markReplyPlayed(context, requestId);
    return sendVideo(response, videoKey);
  });
  addMediaRoute('playback', async (response, requestId) => {
    const { videoKey } = await getAvailableReply(context, requestId, 'creator');
    return sendVideo(response, videoKey);
  });
  addMediaRoute('download', async (response, requestId) => {
    const { videoKey } = await getAvailableReply(context, requestId, 'creator');
    response.header('content-disposition', `attachment; filename="reply-${requestId}.mp4"`);
    return sendVideo(response, videoKey);
  });
  addMediaRoute('seeker-poster', (response, requestId) => sendPoster(response, requestId, 'seeker'));
  addMediaRoute('poster', (response, requestId) => sendPoster(response, requestId, 'creator'));
}
