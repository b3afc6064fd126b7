import { z } from 'zod';
import { handleReferenceSchema } from './creators';
import { addDuration } from './durations';
import { defineEndpoint, idParamsSchema, timestampSchema } from './endpoint';
import { CALL_CANCELLATION_NOTICE_MS, MAX_MESSAGE_LENGTH } from './limits';
import { createPageSchema, pageQuerySchema } from './pagination';
import { createRequiredTextSchema, createTextSchema } from './text';

export const INBOX_FULL_MESSAGE = "This creator's inbox is full";
export const SLOT_CONFLICT_MESSAGE = 'Slot just taken';

export const requestTypeSchema = z.enum(['dm', 'call']);
export type RequestType = z.output<typeof requestTypeSchema>;

export const requestStatusSchema = z.enum([
  'pending',
  'answered',
  'scheduled',
  'completed',
  'declined',
  'expired',
  'cancelled',
  'refunded',
]);
export type RequestStatus = z.output<typeof requestStatusSchema>;

export const paymentStatusSchema = z.enum(['held', 'captured', 'voided', 'refunded', 'failed']);

export const refundReasonSchema = z.enum([
  'declined',
  'expired',
  'cancelled',
  'creator_no_show',
  'call_failed',
  'payment_failed',
  'creator_refund',
  'operator_refund',
]);
export type RefundReason = z.output<typeof refundReasonSchema>;

export const noShowSchema = z.enum(['none', 'seeker', 'creator']);

/** `locked` waits for the Seeker to pay with another card. `unavailable` was deleted, removed or refunded. */
const replyAvailabilitySchema = z.enum(['available', 'locked', 'unavailable']);
export type ReplyAvailability = z.output<typeof replyAvailabilitySchema>;

const paidRequestSchema = z.object({
  id: z.string(),
  type: requestTypeSchema,
  status: requestStatusSchema,
  /** Null once deleted. */
  body: z.string().nullable(),
  fee: z.int(),
  currency: z.string(),
  gstAmount: z.int(),
  createdAt: timestampSchema,
  /** Null for a call. */
  expiresAt: timestampSchema.nullable(),
  callStart: timestampSchema.nullable(),
  paymentStatus: paymentStatusSchema,
  /** True while a declined renewal or charge waits for the Seeker to pay with another card. */
  needsAnotherCard: z.boolean(),
  /** When the request closes unpaid, while `needsAnotherCard` is true. */
  paymentDeadline: timestampSchema.nullable(),
  /** The card that was declined, while `needsAnotherCard` is true. Always null for the Creator. */
  declinedPaymentMethodId: z.string().nullable(),
  /** Set as soon as a refund is due. The status becomes `refunded` when the processor confirms it. */
  refundReason: refundReasonSchema.nullable(),
  refundAmount: z.int().nullable(),
  statusHistory: z.array(z.object({ status: requestStatusSchema, changedAt: timestampSchema })),
  creator: z.object({
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    isDeleted: z.boolean(),
  }),
  seeker: z.object({ displayName: z.string() }),
  reply: z
    .object({
      availability: replyAvailabilitySchema,
      durationSec: z.int(),
      deleteAt: timestampSchema,
      isPlayed: z.boolean(),
    })
    .nullable(),
  call: z
    .object({ startedAt: timestampSchema.nullable(), endsAt: timestampSchema.nullable(), noShow: noShowSchema })
    .nullable(),
});
export type PaidRequest = z.output<typeof paidRequestSchema>;

export const dmBodySchema = createRequiredTextSchema(MAX_MESSAGE_LENGTH, 'Write a message');
export const callNoteSchema = createTextSchema(MAX_MESSAGE_LENGTH);

const paymentMethodIdSchema = z.uuid('Choose a card');
const checkoutFieldsSchema = z.object({
  creatorHandle: handleReferenceSchema,
  expectedFee: z.int(),
  paymentMethodId: paymentMethodIdSchema,
});

const newRequestSchema = z.discriminatedUnion('type', [
  checkoutFieldsSchema.extend({ type: z.literal('dm'), body: dmBodySchema }),
  checkoutFieldsSchema.extend({
    type: z.literal('call'),
    body: callNoteSchema.default(''),
    callStart: z.iso.datetime({ offset: true, error: 'Choose a time' }),
  }),
]);
export type NewRequest = z.output<typeof newRequestSchema>;

const requestListQuerySchema = pageQuerySchema.extend({
  status: requestStatusSchema.optional(),
  type: requestTypeSchema.optional(),
  /** `active` is pending or scheduled; `past` is every other status. */
  phase: z.enum(['active', 'past']).optional(),
});
export type RequestListQuery = z.output<typeof requestListQuerySchema>;

const requestSummarySchema = z.object({
  pendingDmCount: z.int(),
  pendingDmAmount: z.int(),
  nextDmExpiresAt: timestampSchema.nullable(),
  scheduledCallCount: z.int(),
  /** A Seeker's requests that have an unplayed reply or need another card. */
  actionableRequestCount: z.int(),
  /** A Creator's replies that will be deleted within 7 days. */
  expiringReplyCount: z.int(),
});
export type RequestSummary = z.output<typeof requestSummarySchema>;

/** Returns the last instant at which the Seeker can cancel the call that starts at `callStart`. */
export function getCancellationDeadline(callStart: Date): Date {
  return addDuration(callStart, -CALL_CANCELLATION_NOTICE_MS);
}

export const createRequestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/requests',
  summary: 'Hold the fee and send a DM or book a call',
  access: 'seeker',
  headers: z.looseObject({ 'idempotency-key': createTextSchema(255).min(1) }),
  body: newRequestSchema,
  response: paidRequestSchema,
});

export const listRequestsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/requests',
  summary: "List the caller's requests: soonest due first for status pending or scheduled, otherwise newest first",
  access: 'user',
  query: requestListQuerySchema,
  response: createPageSchema(paidRequestSchema),
});

export const getRequestSummaryEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/me/request-summary',
  summary: "Count the caller's open requests",
  access: 'user',
  response: requestSummarySchema,
});

const singleRequestSchemas = { params: idParamsSchema, response: paidRequestSchema };

export const getRequestEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/requests/:id',
  summary: 'Get a request',
  access: 'user',
  ...singleRequestSchemas,
});

export const declineRequestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/requests/:id/decline',
  summary: 'Decline a pending DM, or a call that has not started',
  access: 'creator',
  ...singleRequestSchemas,
});

export const cancelRequestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/requests/:id/cancel',
  summary: 'Cancel a call that is at least 24 hours away',
  access: 'seeker',
  ...singleRequestSchemas,
});

export const refundRequestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/requests/:id/refund',
  summary: 'Refund an answered DM or a completed call',
  access: 'creator',
  ...singleRequestSchemas,
});

export const replaceRequestCardEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/requests/:id/payment',
  summary: 'Pay with another card',
  access: 'seeker',
  body: z.object({ paymentMethodId: paymentMethodIdSchema }),
  ...singleRequestSchemas,
});
