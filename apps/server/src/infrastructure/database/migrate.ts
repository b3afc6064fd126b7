import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/worker-logger';
import type { Database } from './database';

/** Applies the pending migrations. An advisory lock lets several processes start at once. */
export async function migrateDatabase(database: Database, migrationsDirectory: string, logger: Logger): Promise<void> {
  const connection = await database.$client.connect();
  try {
    await connection.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(connection), { migrationsFolder: migrationsDirectory });
    await runMigrations({ pgPool: database.$client, logger: createWorkerLogger(logger) });
  } finally {
    // Closing the connection releases the lock.
    connection.release(true);
  }
}
