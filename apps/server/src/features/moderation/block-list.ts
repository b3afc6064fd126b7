import { ApiError } from '@reach/contracts/errors';
import type { Block } from '@reach/contracts/moderation';
import type { Page, PageQuery } from '@reach/contracts/pagination';
import type { User } from '@reach/contracts/users';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/database';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { blocks } from '../../infrastructure/database/schema/moderation';
import { users } from '../../infrastructure/database/schema/users';
import { createPage, decodeCursor, instantAndIdCursorSchema } from '../../infrastructure/http/pagination';
import type { Viewer } from '../requests/request-view';
import { getAvatarUrl } from '../users/public-urls';

const OWN_ID_COLUMNS = { seeker: blocks.seekerId, creator: blocks.creatorId };
const OTHER_PARTY_ID_COLUMNS = { seeker: blocks.creatorId, creator: blocks.seekerId };

function isCreatedBy(user: User): SQL | undefined {
  return and(eq(OWN_ID_COLUMNS[user.role], user.id), eq(blocks.blockedBy, user.role));
}

export async function listBlocks(
  executor: Executor,
  query: PageQuery,
  { user, baseUrl }: Viewer,
): Promise<Page<Block>> {
  const sortKey = decodeCursor(query.cursor, instantAndIdCursorSchema);
  const rows = await executor
    .select({
      id: blocks.id,
      createdAt: blocks.createdAt,
      displayName: users.displayName,
      avatarKey: creatorProfiles.avatarKey,
    })
    .from(blocks)
    .innerJoin(users, eq(users.id, OTHER_PARTY_ID_COLUMNS[user.role]))
    .leftJoin(creatorProfiles, eq(creatorProfiles.userId, users.id))
    .where(and(isCreatedBy(user), sortKey && sql`(${blocks.createdAt}, ${blocks.id}) < ${sortKey}`))
    .orderBy(desc(blocks.createdAt), desc(blocks.id))
    .limit(query.limit + 1);

  return createPage(rows, {
    limit: query.limit,
    getSortKey: (row) => [row.createdAt, row.id],
    toItem: (row) => ({
      id: row.id,
      displayName: row.displayName,
      avatarUrl: getAvatarUrl(baseUrl, row.avatarKey),
      createdAt: row.createdAt.toISOString(),
    }),
  });
}

export async function deleteBlock(executor: Executor, blockId: string, user: User): Promise<void> {
  const { rowCount } = await executor.delete(blocks).where(and(eq(blocks.id, blockId), isCreatedBy(user)));
  if (rowCount === 0) throw new ApiError('not_found', "This person isn't blocked");
}

/** Deletes the blocks by and of `user`. */
export async function deleteUserBlocks(executor: Executor, user: Pick<User, 'id' | 'role'>): Promise<void> {
  await executor.delete(blocks).where(eq(OWN_ID_COLUMNS[user.role], user.id));
}
