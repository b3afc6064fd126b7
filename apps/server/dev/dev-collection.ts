import { sql } from 'drizzle-orm';
import { runTransaction, type Database, type Executor } from '../src/infrastructure/database/database';

export async function createDevSchema(database: Database): Promise<void> {
  await database.execute(`
    select pg_advisory_xact_lock(hashtext('dev schema'));
    create schema if not exists dev;
    create table if not exists dev.records (
      collection text, key text, value jsonb not null, sequence_number bigserial, primary key (collection, key)
    );
  `);
}

/** JSON values by key, stored in the `dev` schema so that the fakes' state survives a restart. */
export class DevCollection<Value extends object> {
  constructor(
    private readonly database: Database,
    private readonly name: string,
  ) {}

  async getValue(key: string, executor: Executor = this.database): Promise<Value | undefined> {
    const { rows } = await executor.execute<{ value: Value }>(
      sql`select value from dev.records where collection = ${this.name} and key = ${key}`,
    );
    return rows[0]?.value;
  }

  async setValue(key: string, value: Value, executor: Executor = this.database): Promise<void> {
    await executor.execute(sql`
      insert into dev.records (collection, key, value) values (${this.name}, ${key}, ${JSON.stringify(value)})
      on conflict (collection, key) do update set value = excluded.value
    `);
  }

  /** Replaces the value at `key` atomically, and returns the new value. */
  async updateValue(key: string, computeValue: (currentValue: Value | undefined) => Value): Promise<Value> {
    return runTransaction(this.database, async (transaction) => {
      await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${key}))`);
      const value = computeValue(await this.getValue(key, transaction));
      await this.setValue(key, value, transaction);
      return value;
    });
  }

  /** Returns the values that have every property of `filter`, newest first. */
  async listValues(filter: Partial<Value>, limit: number | null = null): Promise<Value[]> {
    const { rows } = await this.database.execute<{ value: Value }>(sql`
      select value from dev.records where collection = ${this.name} and value @> ${JSON.stringify(filter)}
      order by sequence_number desc limit ${limit}
    `);
    return rows.map((row) => row.value);
  }
}
