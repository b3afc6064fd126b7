import { ApiError } from '@reach/contracts/errors';
import type { ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../infrastructure/database/database';
import type { AttemptPurpose, PaymentAttemptRow } from '../../infrastructure/database/schema/payments';
import type { RequestRow } from '../../infrastructure/database/schema/requests';
import { enqueueJob } from '../../infrastructure/jobs/queue';
import { authorizeHold, type Authorization } from '../payments/holds';
import {
  acceptAttempt,
  createPaymentTimeoutError,
  failAttempt,
  findInFlightAttempt,
  insertAttempt,
  releaseReplacedAttempt,
} from '../payments/payment-attempts';
import { isDelivered } from '../requests/request-rules';
import { lockRequest, updateRequest } from '../requests/request-store';

interface Replacement {
  /** The request as the caller saw it when it decided to replace the hold. */
  observedRequest: RequestRow;
  purpose: Exclude<AttemptPurpose, 'dm' | 'call'>;
  paymentMethodId: string;
}

/** The caller's decision stands while the request has the same status and hold, and no refund is due. */
function isReplacementValid(request: RequestRow, { observedRequest, purpose }: Replacement): boolean {
  const isSeekerAsked = request.cardDeclinedAt !== null;
  return (
    request.status === observedRequest.status &&
    request.attemptId === observedRequest.attemptId &&
    request.refundReason === null &&
    isSeekerAsked === (purpose === 'another_card')
  );
}

/** A request has one attempt in flight: an equal one is resumed, and a different or lapsed one is failed first. */
async function reserveReplacement(
  context: ServerContext,
  replacement: Replacement,
): Promise<PaymentAttemptRow | undefined> {
  const { observedRequest, purpose, paymentMethodId } = replacement;
  return runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, observedRequest.id);
    if (!isReplacementValid(request, replacement)) return undefined;

    const now = context.clock.getNow();
    const inFlightAttempt = await findInFlightAttempt(transaction, request.id);
    if (inFlightAttempt) {
      const isEqual = inFlightAttempt.purpose === purpose && inFlightAttempt.paymentMethodId === paymentMethodId;
      if (isEqual && now < inFlightAttempt.reservedUntil) return inFlightAttempt;
      await failAttempt(transaction, inFlightAttempt.id, createPaymentTimeoutError());
    }

    const { id: requestId, seekerId, creatorId, fee: amount, currency, callStart } = request;
    const attempt = { requestId, seekerId, creatorId, amount, currency, callStart, purpose, paymentMethodId };
    return insertAttempt(transaction, { ...attempt, clientKey: null, inputHash: null }, now);
  });
}

async function askForAnotherCard(transaction: Transaction, request: RequestRow, now: Date): Promise<void> {
  const paymentStatus = isDelivered(request.status) ? 'failed' : request.paymentStatus;
  await updateRequest(transaction, request, { cardDeclinedAt: now, paymentStatus, unsettledSince: null });
  await enqueueJob(transaction, 'notify-request-change', { requestId: request.id, change: 'card_declined' });
}

async function resolveReplacement(
  context: ServerContext,
  replacement: Replacement,
  attempt: PaymentAttemptRow,
  { hold, failure }: Authorization,
): Promise<PaymentAttemptRow> {
  return runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, attempt.requestId);
    const now = context.clock.getNow();
    if (!isReplacementValid(request, replacement)) {
      return failAttempt(
        transaction,
        attempt.id,
        new ApiError('request_closed', 'This request no longer needs a payment'),
      );
    }
    if (failure) {
      // The stored failure decides, because the gateway also declines an attempt that another run has voided.
      const resolvedAttempt = await failAttempt(transaction, attempt.id, failure);
      if (resolvedAttempt.failureCode === 'payment_declined' && !request.cardDeclinedAt) {
        await askForAnotherCard(transaction, request, now);
      }
      return resolvedAttempt;
    }

    const isAccepted = await acceptAttempt(transaction, attempt, hold, now);
    if (!isAccepted) return failAttempt(transaction, attempt.id, createPaymentTimeoutError());

    const isCaptureDue = isDelivered(request.status);
    await releaseReplacedAttempt(transaction, request.attemptId);
    await updateRequest(transaction, request, {
      attemptId: attempt.id,
      paymentMethodId: attempt.paymentMethodId,
      paymentRef: hold.paymentRef,
      holdExpiresAt: hold.expiresAt,
      paymentStatus: 'held',
      cardDeclinedAt: null,
      unsettledSince: isCaptureDue ? (request.unsettledSince ?? now) : null,
    });
    if (isCaptureDue) await enqueueJob(transaction, 'settle-payment', { requestId: request.id });
    return { ...attempt, status: 'authorized' };
  });
}

/**
 * Authorizes a new hold for an existing request and releases the old one. If the card is declined, the Seeker is
 * asked for another. Returns the resolved attempt, or undefined if the request changed before one was made.
 */
export async function replaceHold(
  context: ServerContext,
  replacement: Replacement,
): Promise<PaymentAttemptRow | undefined> {
  const attempt = await reserveReplacement(context, replacement);
  return attempt && resolveReplacement(context, replacement, attempt, await authorizeHold(context, attempt));
}
