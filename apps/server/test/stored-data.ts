import { eq, sql } from 'drizzle-orm';
import { paymentMethods } from '../src/infrastructure/database/schema/payments';
import { replies } from '../src/infrastructure/database/schema/replies';
import type { TestContext } from './test-context';

/** Returns the name of every table, the job queue's included, in which some column contains `text`. */
export async function findTablesContaining({ database }: TestContext, text: string) {
  const { rows: tables } = await database.execute<{ schemaname: string; tablename: string }>(
    sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker') order by tablename`,
  );
  const tableNames: string[] = [];
  for (const { schemaname, tablename } of tables) {
    const table = sql`${sql.identifier(schemaname)}.${sql.identifier(tablename)}`;
    const { rowCount } = await database.execute(
      sql`select from ${table} record where strpos(record::text, ${text}) > 0`,
    );
    if (rowCount) tableNames.push(tablename);
  }
  return tableNames;
}

export async function listStoredKeys({ mediaStore }: TestContext) {
  const keys: string[] = [];
  for await (const { key } of mediaStore.listObjects()) keys.push(key);
  return keys;
}

/** Returns whether the video and the poster of the request's reply are on disk. */
export async function checkReplyFiles({ database, mediaStore }: TestContext, requestId: string) {
  const [reply] = await database.select().from(replies).where(eq(replies.requestId, requestId));
  return {
    hasVideo: await mediaStore.hasObject(reply!.videoKey),
    hasPoster: await mediaStore.hasObject(reply!.posterKey!),
  };
}

/** Counts the Seeker's stored cards, including removed ones. */
export function countCards({ database }: TestContext, seeker: { id: string }) {
  return database.$count(paymentMethods, eq(paymentMethods.seekerId, seeker.id));
}
