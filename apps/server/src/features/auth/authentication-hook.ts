import { RENEWED_TOKEN_HEADER, type AccessLevel } from '@reach/contracts/endpoint';
import { ApiError } from '@reach/contracts/errors';
import type { User } from '@reach/contracts/users';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { createApiRateLimiter } from './api-rate-limiter';
import { createSessionFinder, isTokenRenewalDue, renewSessionToken } from './sessions';

function assertAccess(user: User | null, access: AccessLevel): void {
  if (access === 'session') return;
  if (!user) throw new ApiError('forbidden', 'Finish signing up first');
  if (access !== 'user' && access !== user.role) throw new ApiError('forbidden', `Only a ${access} can do this`);
}

/** Enforces each route's `access`, applies the API rate limit, and renews tokens that are in use. */
export function registerAuthenticationHook(app: FastifyInstance, context: ServerContext): void {
  const findSession = createSessionFinder(context);
  const countApiCall = createApiRateLimiter(context);

  app.addHook('onRequest', async (request, reply) => {
    const { access = 'public' } = request.routeOptions.config;
    if (access === 'public') return;

    const token = request.headers.authorization?.replace(/^Bearer +/i, '');
    const session = token && (await findSession(token));
    if (!session) throw new ApiError('unauthenticated', 'Sign in to continue');
    await countApiCall(session.subject);
    assertAccess(session.user, access);

    request.session = session;
    if (isTokenRenewalDue(session, context.clock.getNow())) {
      reply.header(RENEWED_TOKEN_HEADER, await renewSessionToken(context, session));
    }
  });
}
