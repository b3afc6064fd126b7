import type { AddressInfo } from 'node:net';
import cors from '@fastify/cors';
import { RENEWED_TOKEN_HEADER, SERVER_TIME_HEADER } from '@reach/contracts/endpoint';
import { createServer } from '../src/server';
import { StartupError } from '../src/entry-point';
import { startWorker } from '../src/worker';
import type { DevContext } from './dev-context';
import { registerDevRoutes } from './dev-routes';

interface DevServer {
  port: number;
  stopServer(): Promise<void>;
}

/** Serves the API with the dev routes, and runs jobs in the same process. */
export async function startDevServer(context: DevContext): Promise<DevServer> {
  const { HOST: host, PORT: port } = context.settings;
  // The browser preview has another origin. The routes under /dev stay closed to other sites' scripts.
  const app = await createServer(context, async (baseApp) => {
    await baseApp.register(cors, {
      delegator: async ({ url }: { url: string }) => ({
        origin: !url.startsWith('/dev'),
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: [SERVER_TIME_HEADER, RENEWED_TOKEN_HEADER],
        maxAge: 600,
      }),
    });
  });
  registerDevRoutes(app, context);
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new StartupError(`Port ${port} is in use. Stop that program, or set PORT.`)
      : error;
  });
  const worker = await startWorker(context);

  return {
    port: (app.server.address() as AddressInfo).port,
    async stopServer() {
      await Promise.all([app.close(), worker.stop()]);
      await context.database.$client.end();
    },
  };
}
