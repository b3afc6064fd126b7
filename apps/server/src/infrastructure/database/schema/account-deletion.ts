import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

/** A deleted account that still has data to erase. The daily job enqueues `erase-account` for every row. */
export const pendingErasures = pgTable('pending_erasures', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id),
  /** True once only a Creator's financial details remain. */
  isAwaitingSettlement: boolean('is_awaiting_settlement').notNull().default(false),
});
