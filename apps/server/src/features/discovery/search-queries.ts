import { and, desc, eq, like, ne, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { users } from '../../infrastructure/database/schema/users';
import { creatorSummaryColumns } from '../creators/creator-summary';
import { isActiveUser } from '../users/users';

interface Filters {
  hasCategory: boolean;
  hasCursor: boolean;
}

/** An index that finds the Creators who match a text: by its trigrams, or by its substrings of 1 and 2 characters. */
export type TextIndex = 'trigrams' | 'shortSubstrings';

/** Where a page's candidates come from: every Creator, the next `windowSize` in order of popularity, or an index. */
type CandidateSource = 'all' | 'window' | TextIndex;

const { userId, popularity, searchText, category, handle } = creatorProfiles;
const query = sql.placeholder('query');
const pattern = sql.placeholder('pattern');

const INDEX_CONDITIONS: Partial<Record<CandidateSource, SQL>> = {
  trigrams: like(searchText, pattern),
  // `like` would let the planner add a scan of the whole trigram index.
  shortSubstrings: sql`list_short_substrings(${searchText}) @> list_short_substrings(${query}) and strpos(${searchText}, ${query}) > 0`,
};

const POPULARITY_INDEX_FIELDS = {
  rank: sql<number>`${popularity}`,
  categoryCondition: eq(category, sql.placeholder('category')),
};
/**
 * As expressions, they rule out the popularity and category indexes, in which a rare text costs a full scan.
 * The trigram index holds the category as an array.
 */
const TEXT_INDEX_FIELDS = {
  rank: sql<number>`${popularity} + 0`,
  categoryCondition: sql`array[${category}] @> array[${sql.placeholder('category')}::text]`,
};

function createFilterCondition({ hasCategory, hasCursor }: Filters, fields = POPULARITY_INDEX_FIELDS): SQL | undefined {
  const cursor = sql`(${sql.placeholder('cursorRank')}, ${sql.placeholder('cursorId')})`;
  return and(
    hasCategory ? fields.categoryCondition : undefined,
    hasCursor ? sql`(${fields.rank}, ${userId}) < ${cursor}` : undefined,
  );
}

/** Selects the most popular active Creators, other than the one whose handle is `query`. */
export const getPageQuery = definePreparedQuery((executor, variant: Filters & { source: CandidateSource }) => {
  const indexCondition = INDEX_CONDITIONS[variant.source];
  const fields = indexCondition ? TEXT_INDEX_FIELDS : POPULARITY_INDEX_FIELDS;
  const candidateQuery = executor
    .select({ id: userId, rank: fields.rank.as('rank'), searchText })
    .from(creatorProfiles)
    .where(and(createFilterCondition(variant, fields), indexCondition))
    .orderBy(desc(fields.rank), desc(userId));
  const usesWindow = variant.source === 'window';
  const candidates = (usesWindow ? candidateQuery.limit(sql.placeholder('windowSize')) : candidateQuery).as(
    'candidates',
  );

  return executor
    .select({ ...creatorSummaryColumns, rank: candidates.rank })
    .from(candidates)
    .innerJoin(creatorProfiles, eq(userId, candidates.id))
    .innerJoin(users, eq(users.id, candidates.id))
    .where(and(isActiveUser, ne(handle, query), usesWindow ? like(candidates.searchText, pattern) : undefined))
    .orderBy(desc(candidates.rank), desc(candidates.id))
    .limit(sql.placeholder('limit'));
});

export const getExactHandleQuery = definePreparedQuery((executor, filters: Filters) =>
  executor
    .select(creatorSummaryColumns)
    .from(creatorProfiles)
    .innerJoin(users, eq(users.id, userId))
    .where(and(isActiveUser, eq(handle, query), createFilterCondition(filters))),
);
