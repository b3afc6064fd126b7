import type { AccessLevel, Endpoint } from '@reach/contracts/endpoint';
import { errorResponseSchema } from '@reach/contracts/errors';
import type { User } from '@reach/contracts/users';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type { z } from 'zod';

export interface Session {
  id: string;
  subject: string;
  tokenIssuedAt: Date;
  email: string;
  /** Null before sign-up. */
  user: User | null;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Enforced by the authentication hook before the body is read. A route without it is public. */
    access?: AccessLevel;
  }
  interface FastifyRequest {
    session: Session | null;
    /** The origin of the absolute URLs in the response. */
    baseUrl: string;
  }
}

type ParsedInput<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface EndpointCall<E extends Endpoint> {
  params: ParsedInput<E['params']>;
  query: ParsedInput<E['query']>;
  headers: ParsedInput<E['headers']>;
  body: ParsedInput<E['body']>;
  session: E['access'] extends 'public' ? null : Session;
  user: E['access'] extends 'public' | 'session' ? User | null : User;
  baseUrl: string;
  ipAddress: string;
}

type EndpointHandler<E extends Endpoint> = (
  call: EndpointCall<E>,
) => E['response'] extends z.ZodType ? Promise<z.output<E['response']>> : Promise<void>;

function createRouteSchema({ summary, access, params, query, headers, body, response }: Endpoint): FastifySchema {
  return {
    summary,
    security: access === 'public' ? [] : [{ bearerToken: [access] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(headers && { headers }),
    ...(body && { body }),
    response: { ...(response && { 200: response }), default: errorResponseSchema },
  };
}

/** Registers `handleCall` for `endpoint`. It receives validated input from a caller who has `endpoint.access`. */
export function addRoute<E extends Endpoint>(app: FastifyInstance, endpoint: E, handleCall: EndpointHandler<E>): void {
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    config: { access: endpoint.access },
    schema: createRouteSchema(endpoint),
    handler: async (request, reply) => {
      const { params, query, headers, body, session, baseUrl, ip: ipAddress } = request;
      const call = { params, query, headers, body, session, user: session?.user ?? null, baseUrl, ipAddress };
      const result = await handleCall(call as EndpointCall<E>);
      return endpoint.response ? result : reply.code(204).send();
    },
  });
}
