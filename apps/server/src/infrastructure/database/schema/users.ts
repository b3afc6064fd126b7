import type { Role } from '@reach/contracts/users';
import { sql, type NotNull } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import { identities } from './auth';
import { instant } from './columns';

/** A deleted account keeps an anonymous row, because invoices and the ledger refer to it. */
export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    authSubject: uuid('auth_subject')
      .unique()
      .references(() => identities.subject, { onDelete: 'set null' }),
    role: text('role').$type<Role>().notNull(),
    displayName: text('display_name').notNull(),
    customerNumber: integer('customer_number').notNull().generatedByDefaultAsIdentity({ startWith: 100_001 }),
    /** Also when the user confirmed being 18 or older and accepted the terms. */
    createdAt: instant('created_at').notNull(),
    suspendedAt: instant('suspended_at'),
    deletedAt: instant('deleted_at'),
  },
  (table) => [
    index()
      .on(table.suspendedAt, table.id)
      .where(sql`suspended_at is not null`),
  ],
);

/** Returns a required column with a foreign key to `users`. */
export function createUserIdColumn(name: string): NotNull<PgUUIDBuilderInitial<string>> {
  return uuid(name)
    .notNull()
    .references(() => users.id);
}
