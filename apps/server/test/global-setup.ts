import type { TestProject } from 'vitest/node';
import { MIGRATIONS_DIRECTORY } from '../dev/dev-settings';
import { connectDatabase } from '../src/infrastructure/database/database';
import { migrateDatabase } from '../src/infrastructure/database/migrate';
import { createLogger } from '../src/infrastructure/logger';
import { createTemporaryDatabase } from './test-database';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTemporaryDatabase();
  const logger = createLogger('error');
  const database = connectDatabase({ databaseUrl: template.url, poolSize: 2, logger });
  await migrateDatabase(database, MIGRATIONS_DIRECTORY, logger);
  await database.$client.end();
  project.provide('templateDatabaseName', template.name);
  return template.dropDatabase;
}
