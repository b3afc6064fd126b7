import type { CreatorSummary } from '@reach/contracts/creators';
import type { CreatorSearch } from '@reach/contracts/discovery';
import type { Page } from '@reach/contracts/pagination';
import { z } from 'zod';
import type { Executor } from '../../infrastructure/database/database';
import { createPage, decodeCursor } from '../../infrastructure/http/pagination';
import { toCreatorSummary, type CreatorSummaryRow } from '../creators/creator-summary';
import { normalizeSearchText } from '../creators/search-text';
import { getExactHandleQuery, getPageQuery, type TextIndex } from './search-queries';

const SHORT_WORD_PATTERN = /^[a-z\d]{1,2}$/;
/** pg_trgm extracts nothing from 1 or 2 letters, nor from symbols that follow at most 1 letter. */
const NO_TRIGRAM_PATTERN = /^([\p{L}\p{N}]{1,2}|[\p{L}\p{N}]?[^\p{L}\p{N}]+)$/u;
const POPULARITY_WINDOW_SIZE = 3_000;
/** Smaller, because a category leaves the text index fewer matches to sort. */
const CATEGORY_WINDOW_SIZE = 1_000;
/** Above any popularity. */
const EXACT_HANDLE_RANK = 2 ** 31 - 1;

const cursorSchema = z.tuple([z.int32(), z.uuid()]);

type RankedRow = CreatorSummaryRow & { rank: number };

/** One or two Latin letters or digits match the start of the handle or of a word. Other text matches anywhere. */
function createLikePattern(query: string): string {
  return SHORT_WORD_PATTERN.test(query) ? `% ${query}%` : `%${query.replace(/[\\%_]/g, '\\$&')}%`;
}

function selectTextIndex(query: string): TextIndex {
  // The pattern of a short word starts with a space, which gives it a trigram.
  return NO_TRIGRAM_PATTERN.test(query) && !SHORT_WORD_PATTERN.test(query) ? 'shortSubstrings' : 'trigrams';
}

async function findRankedRows(executor: Executor, search: CreatorSearch): Promise<RankedRow[]> {
  const query = normalizeSearchText(search.query ?? '');
  const [cursorRank, cursorId] = decodeCursor(search.cursor, cursorSchema) ?? [];
  const filters = { hasCategory: search.category !== undefined, hasCursor: cursorId !== undefined };
  const values = {
    query,
    pattern: createLikePattern(query),
    category: search.category,
    cursorRank,
    cursorId,
    windowSize: filters.hasCategory ? CATEGORY_WINDOW_SIZE : POPULARITY_WINDOW_SIZE,
    limit: search.limit + 1,
  };
  if (!query) return getPageQuery(executor, { ...filters, source: 'all' }).execute(values);

  // A common text fills a page from the most popular Creators. Any other has few enough matches to sort them all.
  const [exactRows, windowRows] = await Promise.all([
    filters.hasCursor ? [] : getExactHandleQuery(executor, filters).execute(values),
    getPageQuery(executor, { ...filters, source: 'window' }).execute(values),
  ]);
  const isPageFull = windowRows.length === values.limit;
  const rows = isPageFull
    ? windowRows
    : await getPageQuery(executor, { ...filters, source: selectTextIndex(query) }).execute(values);
  return [...exactRows.map((row) => ({ ...row, rank: EXACT_HANDLE_RANK })), ...rows];
}

/** Lists the Creator whose handle equals the query, and then the other matches by popularity. */
export async function searchCreators(
  executor: Executor,
  search: CreatorSearch,
  baseUrl: string,
): Promise<Page<CreatorSummary>> {
  return createPage(await findRankedRows(executor, search), {
    limit: search.limit,
    getSortKey: (row) => [row.rank, row.creatorId],
    toItem: (row) => toCreatorSummary(row, baseUrl),
  });
}
