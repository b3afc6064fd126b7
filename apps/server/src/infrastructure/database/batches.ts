export const BATCH_SIZE = 500;

const LOWEST_UUID = '00000000-0000-0000-0000-000000000000';

/**
 * Yields rows in constant memory. `selectBatch` returns up to `BATCH_SIZE` rows whose id is greater than
 * `afterId`, in ascending order of id.
 */
export async function* iterateRowsById<Row extends { id: string }>(
  selectBatch: (afterId: string) => Promise<Row[]>,
): AsyncGenerator<Row> {
  let afterId = LOWEST_UUID;
  let rows: Row[];
  do {
    rows = await selectBatch(afterId);
    yield* rows;
    afterId = rows.at(-1)?.id ?? afterId;
  } while (rows.length === BATCH_SIZE);
}
