import type { Category } from '@reach/contracts/creators';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { createUserIdColumn, users } from './users';

export const creatorProfiles = pgTable(
  'creator_profiles',
  {
    userId: uuid('user_id')
      .primaryKey()
      .references(() => users.id),
    handle: text('handle').notNull().unique(),
    /** The normalized display name, copied here so that one table's indexes serve a search. */
    searchName: text('search_name').notNull(),
    /** A space precedes the handle and each word of the name, so one pattern matches the start of any of them. */
    searchText: text('search_text')
      .notNull()
      .generatedAlwaysAs(sql`' ' || handle || ' ' || search_name`),
    category: text('category').$type<Category>().notNull(),
    bio: text('bio').notNull(),
    avatarKey: text('avatar_key'),
    timeZone: text('time_zone').notNull(),
    dmEnabled: boolean('dm_enabled').notNull().default(true),
    callEnabled: boolean('call_enabled').notNull().default(false),
    dmFee: integer('dm_fee').notNull().default(5000),
    callFee: integer('call_fee').notNull().default(15_000),
    currency: text('currency').notNull(),
    dmActiveLimit: integer('dm_active_limit').notNull().default(20),
    gstRegistered: boolean('gst_registered').notNull(),
    gstNumber: text('gst_number'),
    sellerLegalName: text('seller_legal_name'),
    /** The encrypted payout details. Null once a deleted account has been paid out. */
    payoutRef: text('payout_ref'),
    verificationUrl: text('verification_url'),
    verificationRequestedAt: instant('verification_requested_at'),
    verifiedAt: instant('verified_at'),
    responseRatePercent: integer('response_rate_percent'),
    typicalReplyMinutes: integer('typical_reply_minutes'),
    /** Recently answered DMs and completed calls. Discover lists the highest first. */
    popularity: integer('popularity').notNull().default(0),
  },
  (table) => [
    // These two include `searchText`, so that a search filters them without reading the table.
    index('creator_profiles_popularity_index').on(table.popularity, table.userId, table.searchText),
    index('creator_profiles_category_index').on(table.category, table.popularity, table.userId, table.searchText),
    index('creator_profiles_search_index').using(
      'gin',
      table.searchText.op('gin_trgm_ops'),
      sql`(array[${table.category}])`,
    ),
    // Serves the search texts from which no trigram can be extracted, such as "%" or "田中".
    index('creator_profiles_short_search_index').using('gin', sql`list_short_substrings(${table.searchText})`),
    index().on(table.avatarKey),
    index()
      .on(table.verificationRequestedAt)
      .where(sql`verification_requested_at is not null`),
  ],
);
export type CreatorProfileRow = typeof creatorProfiles.$inferSelect;

/** Every handle ever taken. Rows are never deleted, so a handle is never reassigned. */
export const handles = pgTable('handles', {
  handle: text('handle').primaryKey(),
  creatorId: createUserIdColumn('creator_id'),
});
