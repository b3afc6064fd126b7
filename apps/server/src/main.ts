import path from 'node:path';
import { runEntryPoint, StartupError, waitForStopSignal } from './entry-point';
import { migrateDatabase } from './infrastructure/database/migrate';
import { registerHttpMetrics, startMetricsServer } from './production/metrics';
import { createProductionContext } from './production/production-context';
import { productionSettingsSchema } from './production/production-settings';
import { createServer } from './server';
import { parseEnvironment } from './settings';
import { startWorker } from './worker';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../migrations');

async function main(): Promise<void> {
  const settings = parseEnvironment(productionSettingsSchema, process.env);
  const { PROCESS_ROLE: role, METRICS_HOST: metricsHost, METRICS_PORT: metricsPort } = settings;
  const context = await createProductionContext(settings);
  const { database, logger } = context;
  await database.$client.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  await migrateDatabase(database, MIGRATIONS_DIRECTORY, logger);

  const stopSignal = waitForStopSignal();
  const metricsServer = metricsPort
    ? await startMetricsServer(context, { host: metricsHost, port: metricsPort })
    : undefined;
  const worker = role === 'api' ? undefined : await startWorker(context);
  const app = role === 'worker' ? undefined : await createServer(context, metricsServer && registerHttpMetrics);
  await app?.listen({ host: settings.HOST, port: settings.PORT });
  logger.info({ role }, 'Process started');

  // A worker that stops by itself ends the process, so that its supervisor restarts it.
  await (worker ? Promise.race([stopSignal, worker.promise]) : stopSignal);
  await Promise.all([app?.close(), worker?.stop(), metricsServer?.close()]);
  await database.$client.end();
  logger.info('Process stopped');
}

await runEntryPoint(main);
