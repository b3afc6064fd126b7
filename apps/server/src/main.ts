import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE_MS, SECOND_MS } from '@reach/contracts/durations';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { runEntryPoint, StartupError, waitForStopSignal } from './entry-point';
import { migrateDatabase } from './infrastructure/database/migrate';
import { registerHttpMetrics, startMetricsServer } from './production/metrics';
import { createProductionContext } from './production/production-context';
import { productionSettingsSchema } from './production/production-settings';
import { applyTimeout } from './production/timeout';
import { createServer } from './server';
import { parseEnvironment } from './settings';
import { startWorker } from './worker';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../migrations');
/** Closes the connection of a client that stops sending its request or reading its response. */
const SOCKET_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
/** Work that is still running after this is abandoned, and recovers as it does after a crash. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;
/** With Node's default of 511, the kernel resets part of a burst of 2,000 connections. */
const LISTEN_BACKLOG = 4096;

async function checkDependencies({ database, mediaStore }: ServerContext): Promise<void> {
  await database.$client.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  await mediaStore
    .withTemporaryPath((filePath) => writeFile(filePath, ''))
    .catch((error: NodeJS.ErrnoException) => {
      // A full volume must not prevent the start, because the deletion job frees space.
      if (error.code !== 'ENOSPC') throw new StartupError(`MEDIA_DIRECTORY is not writable: ${error.message}`);
    });
}

async function closeApiServer(app: FastifyInstance): Promise<void> {
  // `close` ends only the connections that are idle now. This ends each of the others after its response.
  app.server.keepAliveTimeout = 1;
  await app.close();
}

async function main(): Promise<void> {
  const settings = parseEnvironment(productionSettingsSchema, process.env);
  const { PROCESS_ROLE: role, METRICS_HOST: metricsHost, METRICS_PORT: metricsPort } = settings;
  const context = await createProductionContext(settings);
  const { database, logger } = context;
  await checkDependencies(context);
  await migrateDatabase(database, MIGRATIONS_DIRECTORY, logger);

  // graphile-worker does not await the query that records a job's result, so a database outage would end the process.
  process.on('unhandledRejection', (err) => logger.error({ err }, 'Unhandled rejection'));
  const stopSignal = waitForStopSignal();
  const metricsServer =
    metricsPort === undefined ? undefined : await startMetricsServer(context, { host: metricsHost, port: metricsPort });
  const worker = role === 'api' ? undefined : await startWorker(context);
  const app = role === 'worker' ? undefined : await createServer(context, metricsServer && registerHttpMetrics);
  app?.server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  const apiUrl = await app?.listen({ host: settings.HOST, port: settings.PORT, backlog: LISTEN_BACKLOG });
  logger.info({ role, apiUrl, metricsUrl: metricsServer?.listeningOrigin }, 'Process started');

  // A worker that stops by itself fails the process, so that its supervisor restarts it.
  const workerFailure = worker?.promise.then(() => Promise.reject(new Error('The job worker stopped unexpectedly')));
  await (workerFailure ? Promise.race([stopSignal, workerFailure]) : stopSignal);

  logger.info('Process stopping');
  const shutdown = Promise.all([app && closeApiServer(app), worker?.stop(), metricsServer?.close()]);
  await applyTimeout(
    shutdown.then(() => database.$client.end()),
    { operation: 'shutdown', timeoutMs: SHUTDOWN_TIMEOUT_MS },
  );
  logger.info('Process stopped');
}

await runEntryPoint(main);
