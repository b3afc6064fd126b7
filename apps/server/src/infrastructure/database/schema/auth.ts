import { bigint, boolean, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** A verified email address. No other table holds one. */
export const identities = pgTable('identities', {
  subject: uuid('subject').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    subject: uuid('subject')
      .notNull()
      .references(() => identities.subject, { onDelete: 'cascade' }),
    /** When the newest token of this session was issued. */
    renewedAt: instant('renewed_at').notNull(),
  },
  (table) => [index().on(table.subject)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    emailHash: text('email_hash').notNull(),
    ipAddressHash: text('ip_address_hash').notNull(),
    codeHash: text('code_hash').notNull(),
    failedAttemptCount: integer('failed_attempt_count').notNull().default(0),
    isUsed: boolean('is_used').notNull().default(false),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [index().on(table.emailHash, table.createdAt), index().on(table.ipAddressHash, table.createdAt)],
);

/** The layout that rate-limiter-flexible's PostgreSQL store requires. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
