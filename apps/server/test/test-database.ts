import { randomUUID } from 'node:crypto';
import { replaceDatabaseName, withConnection } from '../dev/database-admin';
import { DEFAULT_DATABASE_URL } from '../dev/dev-settings';

// Only the server's address is taken from DATABASE_URL. The database that it names is never opened.
const ADMIN_DATABASE_URL = replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, 'postgres');

/** Creates a database with a unique name, as a copy of `templateName`. */
export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `paid_messaging_test_${randomUUID().replaceAll('-', '')}`;
  await withConnection(ADMIN_DATABASE_URL, (client) =>
    client.query(`create database ${name} template ${templateName}`),
  );
  return {
    name,
    url: replaceDatabaseName(ADMIN_DATABASE_URL, name),
    async dropDatabase() {
      await withConnection(ADMIN_DATABASE_URL, (client) => client.query(`drop database ${name} with (force)`));
    },
  };
}
