import type { Page, PageQuery } from '@reach/contracts/pagination';
import { and, desc, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/database';
import { users } from '../../infrastructure/database/schema/users';
import { createPage, decodeCursor, instantAndIdCursorSchema } from '../../infrastructure/http/pagination';
import { selectUserSummary, type UserSummary } from './user-summary';

/** Lists the suspended users who have not deleted their account, most recently suspended first. */
export async function listSuspendedUsers(
  executor: Executor,
  { cursor, limit }: PageQuery,
): Promise<Page<{ user: UserSummary; suspendedAt: Date }>> {
  const sortKey = decodeCursor(cursor, instantAndIdCursorSchema);
  const rows = await executor
    .select({ user: selectUserSummary(users.id), suspendedAt: sql`${users.suspendedAt}`.mapWith(users.suspendedAt) })
    .from(users)
    .where(
      and(
        isNotNull(users.suspendedAt),
        isNull(users.deletedAt),
        sortKey && sql`(${users.suspendedAt}, ${users.id}) < ${sortKey}`,
      ),
    )
    .orderBy(desc(users.suspendedAt), desc(users.id))
    .limit(limit + 1);
  return createPage(rows, { limit, getSortKey: (row) => [row.suspendedAt, row.user.id], toItem: (row) => row });
}
