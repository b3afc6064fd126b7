import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

/** Runs queries: either the pool or an open transaction. */
export type Executor = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };
export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

const CONNECTION_TIMEOUT_MS = 30_000;
/** A new connection prepares and plans every statement again, so an idle one outlives the default of 10 seconds. */
const IDLE_TIMEOUT_MS = 120_000;

export function connectDatabase(options: { databaseUrl: string; poolSize: number; logger: Logger }): Database {
  const pool = new pg.Pool({
    connectionString: options.databaseUrl,
    max: options.poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool emits it only for idle connections.
  const logConnectionError = (err: Error): void => options.logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool);
}

// One executor for the life of each connection, so that prepared queries are also reused inside transactions.
const executorsByConnection = new WeakMap<pg.PoolClient, Transaction>();

/** Commits when `runQueries` resolves and rolls back when it rejects. */
export async function runTransaction<Result>(
  database: Database,
  runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const connection = await database.$client.connect();
  const executor = executorsByConnection.get(connection) ?? drizzle(connection);
  executorsByConnection.set(connection, executor);
  try {
    await connection.query('begin');
    const result = await runQueries(executor);
    await connection.query('commit');
    return result;
  } catch (error) {
    await connection.query('rollback');
    throw error;
  } finally {
    connection.release();
  }
}

/** Returns the row of a query that always yields one, such as an aggregate or an `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected exactly one row: rowCount=${rows.length}`);
  return row;
}
