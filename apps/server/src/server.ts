import { ApiError } from '@reach/contracts/errors';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { FEATURES } from './feature-list';
import { registerAuthenticationHook } from './features/auth/authentication-hook';
import { Subscriber } from './infrastructure/database/pubsub';
import { createApp } from './infrastructure/http/create-app';
import { registerFontRoutes } from './infrastructure/web/font-routes';

/**
 * Creates the API server. The caller migrates the database first, and closes the pool afterwards.
 * `registerPlugins` adds an entry point's own hooks, which run before authentication.
 */
export async function createServer(
  context: ServerContext,
  registerPlugins?: (app: FastifyInstance) => Promise<void>,
): Promise<FastifyInstance> {
  const { settings, logger, clock, database } = context;
  const app = await createApp({
    logger,
    clock,
    publicBaseUrl: settings.PUBLIC_BASE_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
  });

  const subscriber = new Subscriber(settings.DATABASE_URL, logger);
  app.addHook('onReady', () => subscriber.openConnection());
  app.addHook('onClose', () => subscriber.closeConnection());

  await registerPlugins?.(app);
  registerAuthenticationHook(app, context);
  registerFontRoutes(app);
  app.get('/health', async () => {
    await database.execute('select 1').catch(() => {
      throw new ApiError('service_unavailable', 'The database is not answering');
    });
    return { status: 'ok' };
  });
  for (const feature of FEATURES) {
    void app.register(async (scope) => feature.registerRoutes?.(scope, context, subscriber));
  }
  return app;
}
