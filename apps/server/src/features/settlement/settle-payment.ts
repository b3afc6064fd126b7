import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import type { RequestRow } from '../../infrastructure/database/schema/requests';
import { enqueueJob } from '../../infrastructure/jobs/queue';
import { issueCreditNote, issueInvoice } from '../invoices/issue-documents';
import { voidHold } from '../payments/holds';
import { appendLedgerEntry, getIdempotencyKey } from '../payments/ledger';
import { isDelivered } from '../requests/request-rules';
import { getRequest, lockRequest, transitionRequest, updateRequest } from '../requests/request-store';
import { replaceHold } from './replace-hold';

// Two runs of the job can overlap. Each step replays its gateway call with the same idempotency key, and then
// records the result under the request's lock unless the other run already has.

async function capturePayment(context: ServerContext, observedRequest: RequestRow): Promise<void> {
  const { id: requestId, attemptId, paymentRef, paymentMethodId, fee: amount } = observedRequest;
  const idempotencyKey = getIdempotencyKey(attemptId, 'capture');
  const { outcome } = await context.paymentGateway.capture({ idempotencyKey, paymentRef, amount });
  if (outcome === 'hold_expired') {
    if (observedRequest.refundReason) await voidPayment(context, observedRequest);
    else await replaceHold(context, { observedRequest, purpose: 'expired_hold', paymentMethodId });
    return;
  }

  await runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, requestId);
    if (request.paymentStatus !== 'held') return;
    const now = context.clock.getNow();
    const isRefundDue = request.refundReason !== null;
    await appendLedgerEntry(transaction, {
      requestId,
      attemptId,
      kind: 'capture',
      amount,
      gatewayRef: paymentRef,
      createdAt: now,
    });
    await updateRequest(transaction, request, {
      paymentStatus: 'captured',
      unsettledSince: isRefundDue ? request.unsettledSince : null,
    });
    await issueInvoice(transaction, request, now);
    if (isRefundDue) await enqueueJob(transaction, 'settle-payment', { requestId });
  });
}

async function voidPayment(context: ServerContext, observedRequest: RequestRow): Promise<void> {
  await voidHold(context, observedRequest);
  await runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, observedRequest.id);
    if (request.status === 'refunded') return;
    const paymentStatus = request.paymentStatus === 'failed' ? 'failed' : 'voided';
    await transitionRequest(
      transaction,
      request,
      { status: 'refunded', paymentStatus, refundRef: null },
      context.clock.getNow(),
    );
  });
}

async function refundPayment(context: ServerContext, observedRequest: RequestRow): Promise<void> {
  const { id: requestId, attemptId, paymentRef, fee: amount } = observedRequest;
  const idempotencyKey = getIdempotencyKey(attemptId, 'refund');
  const { refundRef } = await context.paymentGateway.refund({ idempotencyKey, paymentRef, amount });

  await runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, requestId);
    if (request.status === 'refunded') return;
    const now = context.clock.getNow();
    await appendLedgerEntry(transaction, {
      requestId,
      attemptId,
      kind: 'refund',
      amount,
      gatewayRef: refundRef,
      createdAt: now,
    });
    await transitionRequest(transaction, request, { status: 'refunded', paymentStatus: 'refunded', refundRef }, now);
    await issueCreditNote(transaction, request, now);
  });
}

/**
 * Takes the next step toward settling a request's payment. A delivered request is captured even when a refund is
 * already due, because an earlier capture may have succeeded without its response arriving.
 */
export async function settlePayment(context: ServerContext, { requestId }: { requestId: string }): Promise<void> {
  const request = await getRequest(context.database, requestId);
  if (!request.unsettledSince) return;
  if (request.paymentStatus === 'captured') return refundPayment(context, request);
  if (request.paymentStatus === 'held' && isDelivered(request.status)) return capturePayment(context, request);
  return voidPayment(context, request);
}
