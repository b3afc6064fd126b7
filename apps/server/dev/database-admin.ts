import pg from 'pg';
import { StartupError } from '../src/entry-point';

const UNDEFINED_DATABASE_SQLSTATE = '3D000';

/** Returns the URL of the database `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

export async function withConnection<Result>(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  try {
    await withConnection(databaseUrl, (client) => client.query('select 1'));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code !== UNDEFINED_DATABASE_SQLSTATE) {
      throw new StartupError(
        `Cannot connect to PostgreSQL at ${host} (${message || code}). Start it, or set DATABASE_URL to the address of a running server.`,
      );
    }
    await withConnection(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
      client.query(`create database ${pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)))}`),
    );
  }
}
