import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { requests } from './requests';

/** Created when the first party asks to join. */
export const callSessions = pgTable('call_sessions', {
  requestId: uuid('request_id')
    .primaryKey()
    .references(() => requests.id),
  roomId: text('room_id').notNull(),
  startedAt: instant('started_at'),
  endedAt: instant('ended_at'),
  noShow: text('no_show', { enum: ['none', 'seeker', 'creator'] })
    .notNull()
    .default('none'),
});
