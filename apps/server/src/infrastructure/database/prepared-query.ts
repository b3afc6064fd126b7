import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor } from './database';

let statementCount = 0;

/**
 * Returns a getter for a prepared statement, which is built once for each executor and `variant`.
 * `variant` selects among a fixed number of SQL shapes; values that vary freely belong in placeholders.
 */
export function definePreparedQuery<Statement, Variant = undefined>(
  buildQuery: (executor: Executor, variant: Variant) => { prepare(name: string): Statement },
): (executor: Executor, ...variant: Variant extends undefined ? [] : [Variant]) => Statement {
  const statementsByVariant = new Map<string, { name: string; byExecutor: WeakMap<Executor, Statement> }>();

  return (executor, ...variantArguments) => {
    const variantKey = JSON.stringify(variantArguments);
    let statements = statementsByVariant.get(variantKey);
    if (!statements) {
      statements = { name: `statement_${++statementCount}`, byExecutor: new WeakMap() };
      statementsByVariant.set(variantKey, statements);
    }

    let statement = statements.byExecutor.get(executor);
    if (!statement) {
      statement = buildQuery(executor, variantArguments[0] as Variant).prepare(statements.name);
      statements.byExecutor.set(executor, statement);
    }
    return statement;
  };
}

/** Returns a placeholder for each name, for the values of a prepared `INSERT`. */
export function createPlaceholders<const Name extends string>(names: Name[]): Record<Name, Placeholder> {
  return Object.fromEntries(names.map((name) => [name, sql.placeholder(name)])) as Record<Name, Placeholder<Name>>;
}

/** Writes `value` into the SQL text. A prepared statement can use a partial index only with such a condition. */
export function equalsLiteral<TableColumn extends Column>(column: TableColumn, value: TableColumn['_']['data']): SQL {
  return sql`${column} = ${value}`.inlineParams();
}
