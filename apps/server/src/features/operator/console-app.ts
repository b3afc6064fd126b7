import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { AuditAction } from '../../infrastructure/database/schema/operator';

export const CONSOLE_PATH = '/operator';
export const SEE_OTHER_STATUS = 303;

/** The plugin scope in which every route requires a signed-in Operator, and every POST a CSRF token. */
export type ConsoleApp = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only within `ConsoleApp`. */
    operatorEmail: string;
  }
}

/** Redirects to the page at `path`, which then shows that `action` succeeded. */
export function redirectAfterAction(reply: FastifyReply, path: string, action: AuditAction): FastifyReply {
  return reply.redirect(`${path}?completed=${action}`, SEE_OTHER_STATUS);
}
