import type { Role } from '@reach/contracts/users';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';

export const blocks = pgTable(
  'blocks',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    seekerId: uuid('seeker_id')
      .notNull()
      .references(() => users.id),
    creatorId: uuid('creator_id')
      .notNull()
      .references(() => users.id),
    blockedBy: text('blocked_by').$type<Role>().notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [unique().on(table.seekerId, table.creatorId, table.blockedBy), index().on(table.creatorId)],
);
