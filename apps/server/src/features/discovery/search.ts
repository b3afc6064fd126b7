import type { CreatorSummary } from '@reach/contracts/creators';
import type { CreatorSearch } from '@reach/contracts/discovery';
import type { Page } from '@reach/contracts/pagination';
import { and, desc, eq, like, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../infrastructure/database/database';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { users } from '../../infrastructure/database/schema/users';
import { createPage, decodeCursor } from '../../infrastructure/http/pagination';
import { creatorSummaryColumns, toCreatorSummary } from '../creators/creator-summary';
import { normalizeSearchText } from '../creators/search-text';
import { isActiveUser } from '../users/users';

const SHORT_WORD_PATTERN = /^[a-z\d]{1,2}$/;

const cursorSchema = z.tuple([z.int32(), z.uuid()]);

/** One or two Latin letters or digits match the start of the handle or of a word. Other text matches anywhere. */
function createMatchCondition(query: string): SQL | undefined {
  const { handle, searchName } = creatorProfiles;
  const literal = query.replace(/[\\%_]/g, '\\$&');
  return SHORT_WORD_PATTERN.test(query)
    ? or(like(handle, `${literal}%`), like(searchName, `${literal}%`), like(searchName, `% ${literal}%`))
    : or(like(handle, `%${literal}%`), like(searchName, `%${literal}%`));
}

/** The statement is not prepared, because the best plan depends on how common the search text is. */
export async function searchCreators(
  executor: Executor,
  search: CreatorSearch,
  baseUrl: string,
): Promise<Page<CreatorSummary>> {
  const { popularity, userId } = creatorProfiles;
  const cursor = decodeCursor(search.cursor, cursorSchema);
  const rows = await executor
    .select({ ...creatorSummaryColumns, popularity })
    .from(creatorProfiles)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(
        isActiveUser,
        search.query ? createMatchCondition(normalizeSearchText(search.query)) : undefined,
        search.category && eq(creatorProfiles.category, search.category),
        cursor && sql`(${popularity}, ${userId}) < ${cursor}`,
      ),
    )
    .orderBy(desc(popularity), desc(userId))
    .limit(search.limit + 1);

  return createPage(rows, {
    limit: search.limit,
    getSortKey: (row) => [row.popularity, row.creatorId],
    toItem: (row) => toCreatorSummary(row, baseUrl),
  });
}
