import type { PaidRequest, RefundReason, RequestStatus, RequestType } from '@reach/contracts/requests';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { paymentAttempts } from './payments';
import { createUserIdColumn } from './users';

export const requests = pgTable(
  'requests',
  {
    id: uuid('id').primaryKey(),
    type: text('type').$type<RequestType>().notNull(),
    seekerId: createUserIdColumn('seeker_id'),
    creatorId: createUserIdColumn('creator_id'),
    /** Masked before storage. Null once deleted. */
    body: text('body'),
    status: text('status').$type<RequestStatus>().notNull(),
    statusHistory: jsonb('status_history').$type<PaidRequest['statusHistory']>().notNull(),
    createdAt: instant('created_at').notNull(),
    expiresAt: instant('expires_at'),
    callStart: instant('call_start'),

    // Copied from the Creator's profile at creation.
    fee: integer('fee').notNull(),
    currency: text('currency').notNull(),
    gstAmount: integer('gst_amount').notNull(),
    gstRegistered: boolean('gst_registered').notNull(),
    gstNumber: text('gst_number'),
    sellerName: text('seller_name').notNull(),

    // The current hold.
    attemptId: uuid('attempt_id')
      .notNull()
      .references(() => paymentAttempts.id),
    paymentMethodId: uuid('payment_method_id').notNull(),
    paymentRef: text('payment_ref').notNull(),
    holdExpiresAt: instant('hold_expires_at').notNull(),

    paymentStatus: text('payment_status').$type<PaidRequest['paymentStatus']>().notNull().default('held'),
    /** Set while a capture, void or refund is due and the gateway has not confirmed it. */
    unsettledSince: instant('unsettled_since'),
    /** Set while a declined authorization waits for the Seeker to pay with another card. */
    cardDeclinedAt: instant('card_declined_at'),
    /** Set once, when a refund becomes due. The hold is never replaced after that. */
    refundReason: text('refund_reason').$type<RefundReason>(),
    refundRef: text('refund_ref'),
  },
  (table) => [
    index().on(table.seekerId, table.createdAt, table.id),
    index().on(table.creatorId, table.createdAt, table.id),
    index('requests_creator_calls_index')
      .on(table.creatorId, table.createdAt, table.id)
      .where(sql`type = 'call'`),
    index('requests_creator_refunds_index')
      .on(table.creatorId, table.createdAt, table.id)
      .where(sql`status = 'refunded'`),
    index('requests_creator_unfinished_index')
      .on(table.creatorId, table.createdAt, table.id)
      .where(sql`status in ('pending', 'scheduled', 'declined', 'expired', 'cancelled')`),
    index('requests_inbox_index')
      .on(table.creatorId, table.expiresAt, table.id)
      .where(sql`status = 'pending'`),
    uniqueIndex('requests_booked_slot_index')
      .on(table.creatorId, table.callStart)
      .where(sql`status = 'scheduled'`),
    index('requests_expiry_index')
      .on(table.expiresAt, table.creatorId)
      .where(sql`status = 'pending'`),
    index('requests_payment_failed_index')
      .on(table.createdAt, table.id)
      .where(sql`refund_reason = 'payment_failed'`),
    index('requests_scheduled_index')
      .on(table.callStart)
      .where(sql`status = 'scheduled'`),
    index('requests_unsettled_index')
      .on(table.id)
      .where(sql`unsettled_since is not null`),
    index('requests_card_declined_index')
      .on(table.id)
      .where(sql`card_declined_at is not null`),
    index('requests_undeleted_body_index')
      .on(table.createdAt)
      .where(sql`body is not null`),
  ],
);
export type RequestRow = typeof requests.$inferSelect;

/** Matches a DM that can still be answered at `now`. An overdue one stays `pending` until the hourly job runs. */
export function isActiveDm(now: Date | Placeholder): SQL {
  return sql`(${requests.status} = 'pending' and ${requests.expiresAt} > ${now})`;
}

export function isOverdueDm(now: Date | Placeholder): SQL {
  return sql`(${requests.status} = 'pending' and ${requests.expiresAt} <= ${now})`;
}

export const isScheduledCall = sql`${requests.status} = 'scheduled'`;
