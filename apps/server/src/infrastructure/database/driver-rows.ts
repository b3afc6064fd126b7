import { is, Placeholder, sql, type Column, type Query, type SQL } from 'drizzle-orm';
import pg from 'pg';
import type { Executor } from './database';

export interface DriverRowQuery<Row> {
  prepare(name: string): { execute(placeholderValues: Record<string, unknown>): Promise<Row[]> };
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));

function resolveParameter(parameter: unknown, placeholderValues: Record<string, unknown>): unknown {
  if (!is(parameter, Placeholder)) return parameter;
  if (!(parameter.name in placeholderValues)) throw new Error(`Placeholder has no value: name=${parameter.name}`);
  return placeholderValues[parameter.name];
}

/** Gives each field its key as its SQL alias. The result keeps the type of `fields`, so that Drizzle infers the row. */
export function aliasFields<Fields extends Record<string, Column | SQL>>(fields: Fields): Fields {
  const aliasedEntries = Object.entries(fields).map(([key, field]) => [key, sql`${field}`.as(key)]);
  return Object.fromEntries(aliasedEntries) as Fields;
}

/**
 * Makes `query`, whose selection comes from `aliasFields`, return the rows that `pg` builds. It is for the most
 * frequent queries, where Drizzle's own mapping costs up to a sixth of the request. `pg` parses `bigint` and `date`
 * columns differently from Drizzle, and ignores `mapWith`.
 */
export function withDriverRows<Row extends object>(
  executor: Executor,
  query: PromiseLike<Row[]> & { toSQL(): Query },
): DriverRowQuery<Row> {
  const { sql: text, params } = query.toSQL();
  return {
    prepare: (name) => ({
      async execute(placeholderValues) {
        const values = params.map((parameter) => resolveParameter(parameter, placeholderValues));
        return (await executor.$client.query<Row>({ name, text, types }, values)).rows;
      },
    }),
  };
}
