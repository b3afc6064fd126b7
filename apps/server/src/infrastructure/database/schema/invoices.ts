import type { InvoiceKind } from '@reach/contracts/earnings';
import type { RefundReason, RequestType } from '@reach/contracts/requests';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { requests } from './requests';
import { createUserIdColumn, users } from './users';

/** Holds everything that the document prints. A trigger refuses updates and deletes. */
export const invoices = pgTable(
  'invoices',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Orders the documents of one date. */
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    creatorId: createUserIdColumn('creator_id'),
    requestId: uuid('request_id')
      .notNull()
      .references(() => requests.id),
    kind: text('kind').$type<InvoiceKind>().notNull(),
    number: text('number').notNull(),
    requestType: text('request_type').$type<RequestType>().notNull(),
    net: integer('net').notNull(),
    gst: integer('gst').notNull(),
    total: integer('total').notNull(),
    currency: text('currency').notNull(),
    gstRegistered: boolean('gst_registered').notNull(),
    gstNumber: text('gst_number'),
    sellerName: text('seller_name').notNull(),
    sellerHandle: text('seller_handle').notNull(),
    buyerName: text('buyer_name').notNull(),
    customerNumber: integer('customer_number').notNull(),
    originalInvoiceId: uuid('original_invoice_id').references((): AnyPgColumn => invoices.id),
    originalInvoiceNumber: text('original_invoice_number'),
    creditReason: text('credit_reason').$type<RefundReason>(),
    issuedAt: instant('issued_at').notNull(),
    /** The date of `issuedAt` in the Creator's time zone at issue. It is printed, and decides the report period. */
    issueDate: date('issue_date').notNull(),
  },
  (table) => [
    unique().on(table.requestId, table.kind),
    unique().on(table.creatorId, table.number),
    index().on(table.creatorId, table.issueDate, table.sequence),
    check('invoices_total_check', sql`net + gst = total`),
  ],
);
export type InvoiceRow = typeof invoices.$inferSelect;

/** Unlike a sequence, a row rolls back with its transaction, which keeps the numbers gapless. */
export const invoiceCounters = pgTable(
  'invoice_counters',
  {
    creatorId: createUserIdColumn('creator_id'),
    kind: text('kind').$type<InvoiceKind>().notNull(),
    lastNumber: integer('last_number').notNull(),
  },
  (table) => [primaryKey({ columns: [table.creatorId, table.kind] })],
);

/** Sums of the documents of each month, updated in the transaction that issues a document. */
export const monthlyTotals = pgTable(
  'monthly_totals',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    creatorId: createUserIdColumn('creator_id'),
    month: text('month').notNull(),
    salesCount: integer('sales_count').notNull(),
    salesGst: bigint('sales_gst', { mode: 'number' }).notNull(),
    salesTotal: bigint('sales_total', { mode: 'number' }).notNull(),
    creditsCount: integer('credits_count').notNull(),
    creditsGst: bigint('credits_gst', { mode: 'number' }).notNull(),
    creditsTotal: bigint('credits_total', { mode: 'number' }).notNull(),
    /** Sales made while registered for GST, less their credits. */
    taxableTotal: bigint('taxable_total', { mode: 'number' }).notNull(),
    /** Set while a job is sending the month's report. */
    reportClaimedAt: instant('report_claimed_at'),
    reportSentAt: instant('report_sent_at'),
  },
  (table) => [
    unique().on(table.creatorId, table.month),
    index('monthly_totals_unreported_index')
      .on(table.id, table.month)
      .where(sql`report_sent_at is null`),
  ],
);

/** One row for each Creator who has a document. */
export const creatorBalances = pgTable(
  'creator_balances',
  {
    creatorId: uuid('creator_id')
      .primaryKey()
      .references(() => users.id),
    /** Invoices less credits and payouts. Negative when a refund follows the payout of its sale. */
    payableAmount: bigint('payable_amount', { mode: 'number' }).notNull(),
  },
  (table) => [
    index('creator_balances_payable_index')
      .on(table.creatorId)
      .where(sql`payable_amount > 0`),
  ],
);
