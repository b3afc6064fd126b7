import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { requests } from './requests';
import { createUserIdColumn } from './users';

export const replies = pgTable(
  'replies',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    requestId: uuid('request_id')
      .notNull()
      .unique()
      .references(() => requests.id),
    creatorId: createUserIdColumn('creator_id'),
    videoKey: text('video_key').notNull().unique(),
    posterKey: text('poster_key').unique(),
    durationSec: integer('duration_sec').notNull(),
    createdAt: instant('created_at').notNull(),
    deleteAt: instant('delete_at').notNull(),
    /** When the Seeker first played the reply. */
    playedAt: instant('played_at'),
    removedAt: instant('removed_at'),
  },
  (table) => [
    index()
      .on(table.creatorId, table.deleteAt, table.id)
      .where(sql`removed_at is null`),
    index()
      .on(table.deleteAt)
      .where(sql`removed_at is null`),
  ],
);
export type ReplyRow = typeof replies.$inferSelect;

/** Matches a reply that is neither removed nor due for deletion at `now`. */
export function isRetainedReply(now: Date | Placeholder): SQL {
  return sql`(${replies.removedAt} is null and ${replies.deleteAt} > ${now})`;
}
