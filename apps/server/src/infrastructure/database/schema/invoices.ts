import type { RefundReason, RequestType } from '@reach/contracts/requests';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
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
import { users } from './users';

export type InvoiceKind = 'invoice' | 'credit';

/** Holds everything that the document prints. A trigger refuses updates and deletes. */
export const invoices = pgTable(
  'invoices',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    creatorId: uuid('creator_id')
      .notNull()
      .references(() => users.id),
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
    buyerName: text('buyer_name').notNull(),
    customerNumber: integer('customer_number').notNull(),
    originalInvoiceId: uuid('original_invoice_id').references((): AnyPgColumn => invoices.id),
    creditReason: text('credit_reason').$type<RefundReason>(),
    issuedAt: instant('issued_at').notNull(),
    /** The Creator's time zone at issue, which fixes the printed date. */
    timeZone: text('time_zone').notNull(),
  },
  (table) => [
    unique().on(table.requestId, table.kind),
    unique().on(table.creatorId, table.number),
    index().on(table.creatorId, table.issuedAt, table.number),
    check('invoices_total_check', sql`net + gst = total`),
  ],
);
export type InvoiceRow = typeof invoices.$inferSelect;

/** Unlike a sequence, a row rolls back with its transaction, which keeps the numbers gapless. */
export const invoiceCounters = pgTable(
  'invoice_counters',
  {
    creatorId: uuid('creator_id')
      .notNull()
      .references(() => users.id),
    kind: text('kind').$type<InvoiceKind>().notNull(),
    lastNumber: integer('last_number').notNull(),
  },
  (table) => [primaryKey({ columns: [table.creatorId, table.kind] })],
);
