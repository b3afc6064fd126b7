import { z } from 'zod';

/** Who may call an endpoint. `session` needs a token but no completed sign-up; `user` accepts both roles. */
export type AccessLevel = 'public' | 'session' | 'user' | 'seeker' | 'creator';

/** One JSON route. The server registers its handler from this definition, and the app calls it with the same one. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: AccessLevel;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** Without a response schema the route answers 204. */
  response?: z.ZodType;
}

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : undefined;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

/** Response header with the server's clock, in milliseconds since the Unix epoch. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Response header with a renewed session token, which replaces the caller's. */
export const RENEWED_TOKEN_HEADER = 'x-session-token';

export const timestampSchema = z.iso.datetime();
/** PostgreSQL accepts a UUID in either case and returns it in lower case, so ids are comparable only in that form. */
export const idParamsSchema = z.object({ id: z.uuid('This is not a valid id').toLowerCase() });
export const signedUrlSchema = z.object({ url: z.string(), expiresAt: timestampSchema });
export type SignedUrl = z.output<typeof signedUrlSchema>;
