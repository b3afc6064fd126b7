import { z } from 'zod';
import { defineEndpoint, idParamsSchema, signedUrlSchema, timestampSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';

export const MIN_REPLY_DURATION_SEC = 1;
export const MAX_REPLY_DURATION_SEC = 180;

export const REPLY_UNAVAILABLE_MESSAGE = 'This reply is no longer available';

const replyUploadUrlsSchema = z.object({
  videoUploadUrl: z.string(),
  posterUploadUrl: z.string(),
  expiresAt: timestampSchema,
});
export type ReplyUploadUrls = z.output<typeof replyUploadUrlsSchema>;

const sentReplySchema = z.object({
  requestId: z.string(),
  seekerName: z.string(),
  /** The DM. Its `body` is deleted 60 days after its own `createdAt`, which is up to 7 days before the reply. */
  message: z.object({ body: z.string().nullable(), createdAt: timestampSchema }),
  durationSec: z.int(),
  createdAt: timestampSchema,
  deleteAt: timestampSchema,
  /** A signed URL, or null if no poster was uploaded. */
  posterUrl: z.string().nullable(),
});
export type SentReply = z.output<typeof sentReplySchema>;

export const createReplyUploadUrlsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/requests/:id/reply/upload-url',
  summary: 'Get signed URLs for a reply. A PUT of the video answers the DM; the poster is optional',
  access: 'creator',
  params: idParamsSchema,
  response: replyUploadUrlsSchema,
});

export const createReplyPlaybackUrlEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/requests/:id/reply/playback-url',
  summary: "Get a signed URL that plays the reply. The Seeker's first GET of it marks the reply as played",
  access: 'user',
  params: idParamsSchema,
  response: signedUrlSchema,
});

export const createReplyPosterUrlEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/requests/:id/reply/poster-url',
  summary: "Get a signed URL of the reply's poster, or null if it has none",
  access: 'user',
  params: idParamsSchema,
  response: z.object({ url: z.string().nullable() }),
});

export const createReplyDownloadUrlEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/requests/:id/reply/download-url',
  summary: "Get a signed URL that downloads the caller's own reply",
  access: 'creator',
  params: idParamsSchema,
  response: signedUrlSchema,
});

export const listSentRepliesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/replies',
  summary: "List the caller's replies that are not deleted, newest first",
  access: 'creator',
  query: pageQuerySchema,
  response: createPageSchema(sentReplySchema),
});
