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

/** Returns a selection in which each column's SQL alias is its key. */
export function aliasColumns(columns: Record<string, Column>): Record<string, SQL.Aliased> {
  return Object.fromEntries(Object.entries(columns).map(([key, column]) => [key, sql`${column}`.as(key)]));
}

/**
 * Makes `query`, whose selection comes from `aliasColumns`, return the rows that `pg` builds. For a page of wide rows,
 * Drizzle's own mapping costs a sixth of the request. `pg` parses `bigint` and `date` columns differently from Drizzle.
 */
export function withDriverRows<Row extends object>(executor: Executor, query: { toSQL(): Query }): DriverRowQuery<Row> {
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
