import type { ErrorCode } from '@reach/contracts/errors';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { bigint, check, index, integer, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { createUserIdColumn } from './users';

export const cardSetups = pgTable(
  'card_setups',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    seekerId: createUserIdColumn('seeker_id'),
    setupRef: text('setup_ref').notNull(),
  },
  (table) => [index().on(table.seekerId)],
);

export const paymentMethods = pgTable(
  'payment_methods',
  {
    /** The id of the card setup that saved the card. */
    id: uuid('id').primaryKey(),
    seekerId: createUserIdColumn('seeker_id'),
    cardToken: text('card_token').notNull(),
    brand: text('brand').notNull(),
    lastFour: text('last_four').notNull(),
    createdAt: instant('created_at').notNull(),
    /** A removed card is hidden at once, and deleted when no unsettled payment needs it. */
    removedAt: instant('removed_at'),
  },
  (table) => [index().on(table.seekerId)],
);

/** `dm` and `call` create a request. The others replace the hold of an existing one. */
export type AttemptPurpose = 'dm' | 'call' | 'renewal' | 'expired_hold' | 'another_card';

/**
 * in_flight -> authorized  the hold is the request's current one
 * in_flight, authorized -> released  the attempt failed or was replaced; a hold may still exist
 * released -> voided  the gateway confirmed that no hold remains
 */
type AttemptStatus = 'in_flight' | 'authorized' | 'released' | 'voided';

/** One authorization, stored before the gateway is called. Its id is our reference for the hold. */
export const paymentAttempts = pgTable(
  'payment_attempts',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Not a foreign key: the request is inserted only after its first attempt succeeds. */
    requestId: uuid('request_id').notNull(),
    purpose: text('purpose').$type<AttemptPurpose>().notNull(),
    status: text('status').$type<AttemptStatus>().notNull().default('in_flight'),
    seekerId: createUserIdColumn('seeker_id'),
    creatorId: createUserIdColumn('creator_id'),
    /** Not a foreign key: attempts outlive cards. */
    paymentMethodId: uuid('payment_method_id').notNull(),
    amount: integer('amount').notNull(),
    currency: text('currency').notNull(),
    callStart: instant('call_start'),
    /** The client's Idempotency-Key, and the HMAC of the input that came with it. */
    clientKey: text('client_key'),
    inputHash: text('input_hash'),
    failureCode: text('failure_code').$type<ErrorCode>(),
    failureMessage: text('failure_message'),
    createdAt: instant('created_at').notNull(),
    reservedUntil: instant('reserved_until').notNull(),
  },
  (table) => [
    unique().on(table.seekerId, table.clientKey),
    uniqueIndex('payment_attempts_in_flight_request_index')
      .on(table.requestId)
      .where(sql`status = 'in_flight'`),
    index('payment_attempts_in_flight_creator_index')
      .on(table.creatorId)
      .where(sql`status = 'in_flight'`),
    index('payment_attempts_released_index')
      .on(table.id)
      .where(sql`status = 'released'`),
    index('payment_attempts_declined_index')
      .on(table.seekerId, table.createdAt)
      .where(sql`failure_code = 'payment_declined'`),
  ],
);
export type PaymentAttemptRow = typeof paymentAttempts.$inferSelect;

/** Matches an attempt that still reserves its inbox capacity or call slot at `now`. */
export function isReservedAttempt(now: Placeholder): SQL {
  return sql`(${paymentAttempts.status} = 'in_flight' and ${paymentAttempts.reservedUntil} > ${now})`;
}

export type LedgerEntryKind = 'hold' | 'capture' | 'void' | 'refund';

/** Triggers make this table append-only, and keep a capture within its hold and a refund within its capture. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    requestId: uuid('request_id').notNull(),
    attemptId: uuid('attempt_id')
      .notNull()
      .references(() => paymentAttempts.id),
    kind: text('kind').$type<LedgerEntryKind>().notNull(),
    amount: integer('amount').notNull(),
    /** The gateway's refundRef for a refund, and its paymentRef otherwise. */
    gatewayRef: text('gateway_ref').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    // This pair is the idempotency key of the gateway call.
    unique().on(table.attemptId, table.kind),
    uniqueIndex('ledger_entries_single_capture_index')
      .on(table.requestId)
      .where(sql`kind = 'capture'`),
    check('ledger_entries_amount_check', sql`amount > 0`),
  ],
);
