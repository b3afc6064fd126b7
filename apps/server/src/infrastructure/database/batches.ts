import { sql, type Column, type SQL } from 'drizzle-orm';

export const BATCH_SIZE = 500;

const LOWEST_UUID = '00000000-0000-0000-0000-000000000000';

/** Like `inArray`, with one parameter for the whole batch instead of one for each value. */
export function isInBatch(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/**
 * Yields batches until one is not full. `selectBatch` returns up to `BATCH_SIZE` rows. It either continues after
 * `lastRow`, or relies on the caller to make each yielded row stop matching.
 */
export async function* iterateBatches<Row>(selectBatch: (lastRow?: Row) => Promise<Row[]>): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    rows = await selectBatch(rows.at(-1));
    yield rows;
  } while (rows.length === BATCH_SIZE);
}

/**
 * Yields rows in constant memory. `selectBatch` returns up to `BATCH_SIZE` rows whose id is greater than
 * `afterId`, in ascending order of id.
 */
export async function* iterateRowsById<Row extends { id: string }>(
  selectBatch: (afterId: string) => Promise<Row[]>,
): AsyncGenerator<Row> {
  for await (const rows of iterateBatches<Row>((lastRow) => selectBatch(lastRow?.id ?? LOWEST_UUID))) yield* rows;
}
