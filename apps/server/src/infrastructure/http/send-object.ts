import send from '@fastify/send';
import { ApiError } from '@reach/contracts/errors';
import type { FastifyReply } from 'fastify';
import type { MediaStore } from '../media/media-store';

const READ_BUFFER_BYTES = 1024 * 1024;

interface ObjectResponse {
  key: string;
  contentType: string;
  /** A public object never changes under its URL, so any cache may keep it. */
  isPublic?: boolean;
}

/** Sends a stored object, with support for Range requests. */
export async function sendObject(
  reply: FastifyReply,
  mediaStore: MediaStore,
  object: ObjectResponse,
): Promise<FastifyReply> {
  const result = await send(reply.request.raw, encodeURI(`/${object.key}`), {
    root: mediaStore.directory,
    cacheControl: false,
    contentType: false,
    highWaterMark: READ_BUFFER_BYTES,
  });
  if (result.statusCode === 404) throw new ApiError('not_found', 'This file is no longer available');

  return reply
    .code(result.statusCode)
    .type(object.contentType)
    .headers(result.headers)
    .header('cache-control', object.isPublic ? 'public, max-age=604800, immutable' : 'private, no-store')
    .send(result.stream);
}
