import { createFieldError } from '@reach/contracts/errors';
import type { Page } from '@reach/contracts/pagination';
import { z } from 'zod';

/** An instant in a cursor, restricted to years that PostgreSQL accepts. */
export const cursorInstantSchema = z.iso.datetime({ precision: 3 }).regex(/^[1-9]/);

/** The sort key of lists that are ordered by an instant and then by id. */
export const instantAndIdCursorSchema = z.tuple([cursorInstantSchema, z.uuid()]);

/** Returns the sort key that `createPage` encoded, or undefined for the first page. */
export function decodeCursor<SortKey>(cursor: string | undefined, schema: z.ZodType<SortKey>): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'This is not a valid cursor');
  }
}

/** Builds a page from `rows`, which were selected with a limit of `limit + 1` to detect a next page. */
export function createPage<Row, Item>(
  rows: Row[],
  options: { limit: number; getSortKey: (row: Row) => unknown[]; toItem: (row: Row) => Item },
): Page<Item> {
  const lastRow = rows.length > options.limit ? rows[options.limit - 1] : undefined;
  return {
    items: rows.slice(0, options.limit).map(options.toItem),
    nextCursor: lastRow ? Buffer.from(JSON.stringify(options.getSortKey(lastRow))).toString('base64url') : null,
  };
}
