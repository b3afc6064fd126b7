import { z } from 'zod';

export const EVENTS_PATH = '/v1/events';

/** The close code of a socket whose token is invalid or revoked. Reconnecting with that token cannot succeed. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

export const authenticateMessageSchema = z.object({ type: z.literal('authenticate'), token: z.string() });

const requestEventSchema = z.object({
  type: z.enum(['request.created', 'request.updated', 'reply.ready']),
  requestId: z.string(),
});
export type RequestEvent = z.output<typeof requestEventSchema>;

/** `ready` follows authentication. Events before it were lost, so the client then refetches. */
export const serverEventSchema = z.union([z.object({ type: z.literal('ready') }), requestEventSchema]);
export type ServerEvent = z.output<typeof serverEventSchema>;
