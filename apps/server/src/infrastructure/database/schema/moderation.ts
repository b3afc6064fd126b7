import type { Role } from '@reach/contracts/users';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { requests } from './requests';
import { createUserIdColumn } from './users';

export const blocks = pgTable(
  'blocks',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    seekerId: createUserIdColumn('seeker_id'),
    creatorId: createUserIdColumn('creator_id'),
    blockedBy: text('blocked_by').$type<Role>().notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [unique().on(table.seekerId, table.creatorId, table.blockedBy), index().on(table.creatorId)],
);

export type ReportStatus = 'open' | 'actioned' | 'dismissed';

export const reports = pgTable(
  'reports',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Null for a report of a profile. */
    requestId: uuid('request_id').references(() => requests.id),
    reporterId: createUserIdColumn('reporter_id'),
    reportedUserId: createUserIdColumn('reported_user_id'),
    /** Masked before storage. Null once deleted. */
    reason: text('reason'),
    status: text('status').$type<ReportStatus>().notNull().default('open'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    index().on(table.status, table.createdAt, table.id),
    index().on(table.reporterId, table.createdAt),
    index().on(table.reportedUserId),
    index('reports_undeleted_reason_index')
      .on(table.createdAt)
      .where(sql`reason is not null`),
  ],
);
export type ReportRow = typeof reports.$inferSelect;
