import { sql } from 'drizzle-orm';
import { bigint, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { createUserIdColumn } from './users';

/** A bank transfer to a Creator, as recorded by the Operator. */
export const payouts = pgTable(
  'payouts',
  {
    /** Chosen by the caller, so that it serves as the idempotency key. */
    id: uuid('id').primaryKey(),
    creatorId: createUserIdColumn('creator_id'),
    amount: bigint('amount', { mode: 'number' }).notNull(),
    /** The reference on the bank statement. The Creator sees it. */
    reference: text('reference').notNull(),
    paidAt: instant('paid_at').notNull(),
  },
  (table) => [index().on(table.creatorId, table.paidAt, table.id), check('payouts_amount_check', sql`amount > 0`)],
);
export type PayoutRow = typeof payouts.$inferSelect;
