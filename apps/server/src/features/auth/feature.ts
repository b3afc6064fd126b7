import { createSessionEndpoint, deleteSessionEndpoint, sendSignInCodeEndpoint } from '@reach/contracts/auth';
import { eq } from 'drizzle-orm';
import type { Feature } from '../../context';
import { sessions } from '../../infrastructure/database/schema/auth';
import { addRoute } from '../../infrastructure/http/add-route';
import { createSession, deleteExpiredSessions, revokeSessions } from './sessions';
import { consumeSignInCode, deleteExpiredSignInCodes, sendSignInCode } from './sign-in-codes';

export const authFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, sendSignInCodeEndpoint, ({ body, ipAddress }) => sendSignInCode(context, body.email, ipAddress));
    addRoute(app, createSessionEndpoint, async ({ body }) => {
      await consumeSignInCode(context, body.email, body.code);
      return createSession(context, body.email);
    });
    addRoute(app, deleteSessionEndpoint, ({ session }) =>
      revokeSessions(context.database, eq(sessions.id, session.id)),
    );
  },
  scheduledJobs: {
    'delete-expired-credentials': async (context) =>
      (await deleteExpiredSignInCodes(context)) + (await deleteExpiredSessions(context)),
  },
};
