import { ApiError } from '@reach/contracts/errors';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { FEATURES } from './feature-list';
import { registerAuthenticationHook } from './features/auth/authentication-hook';
import { Subscriber } from './infrastructure/database/pubsub';
import { createApp } from './infrastructure/http/create-app';

/** Creates the API server. The caller migrates the database first, and closes the pool afterwards. */
export async function createServer(context: ServerContext): Promise<FastifyInstance> {
  const { settings, logger, clock, database } = context;
  const app = await createApp({ logger, clock, publicBaseUrl: settings.PUBLIC_BASE_URL, trustedProxies: settings.TRUSTED_PROXIES });

  const subscriber = new Subscriber(settings.DATABASE_URL, logger);
  app.addHook('onReady', () => subscriber.openConnection());
  app.addHook('onClose', () => subscriber.closeConnection());

  registerAuthenticationHook(app, context);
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
