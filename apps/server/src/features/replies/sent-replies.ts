import type { Page, PageQuery } from '@reach/contracts/pagination';
import type { SentReply } from '@reach/contracts/replies';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { isRetainedReply, replies } from '../../infrastructure/database/schema/replies';
import { requests } from '../../infrastructure/database/schema/requests';
import { users } from '../../infrastructure/database/schema/users';
import { createPage, decodeCursor, instantAndIdCursorSchema } from '../../infrastructure/http/pagination';
import { getEffectiveBody } from '../requests/request-rules';
import type { Viewer } from '../requests/request-view';
import { signReplyUrl } from './reply-urls';

const cursor = sql`(${sql.placeholder('cursorInstant')}, ${sql.placeholder('cursorId')})`;
const isAfterCursor = sql`(${replies.deleteAt}, ${replies.id}) < ${cursor}`;

const getListQuery = definePreparedQuery((executor, { hasCursor }: { hasCursor: boolean }) =>
  executor
    .select({
      reply: replies,
      seekerName: users.displayName,
      message: { body: requests.body, createdAt: requests.createdAt },
    })
    .from(replies)
    .innerJoin(requests, eq(requests.id, replies.requestId))
    .innerJoin(users, eq(users.id, requests.seekerId))
    .where(
      and(
        eq(replies.creatorId, sql.placeholder('creatorId')),
        isRetainedReply(sql.placeholder('now')),
        hasCursor ? isAfterCursor : undefined,
      ),
    )
    .orderBy(desc(replies.deleteAt), desc(replies.id))
    .limit(sql.placeholder('limit')),
);

export async function listSentReplies(
  context: ServerContext,
  query: PageQuery,
  { user, baseUrl }: Viewer,
): Promise<Page<SentReply>> {
  const [cursorInstant, cursorId] = decodeCursor(query.cursor, instantAndIdCursorSchema) ?? [];
  const now = context.clock.getNow();
  const rows = await getListQuery(context.database, { hasCursor: cursorId !== undefined }).execute({
    creatorId: user.id,
    now,
    cursorInstant,
    cursorId,
    limit: query.limit + 1,
  });

  return createPage(rows, {
    limit: query.limit,
    getSortKey: ({ reply }) => [reply.deleteAt, reply.id],
    toItem: ({ reply: { requestId, ...reply }, seekerName, message }) => ({
      requestId,
      seekerName,
      message: { body: getEffectiveBody(message, now), createdAt: message.createdAt.toISOString() },
      durationSec: reply.durationSec,
      createdAt: reply.createdAt.toISOString(),
      deleteAt: reply.deleteAt.toISOString(),
      posterUrl: reply.posterKey && signReplyUrl(context, { baseUrl, requestId, purpose: 'poster' }).url,
    }),
  });
}
