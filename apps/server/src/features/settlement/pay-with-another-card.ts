import { ApiError } from '@reach/contracts/errors';
import type { ServerContext } from '../../context';
import { assertSeekerCanPay } from '../payments/card-checks';
import { assertAttemptSucceeded } from '../payments/payment-attempts';
import { getRequest } from '../requests/request-store';
import { replaceHold } from './replace-hold';

/** Repeating a call that succeeded changes nothing. */
export async function payWithAnotherCard(
  context: ServerContext,
  requestId: string,
  payer: { seekerId: string; paymentMethodId: string },
): Promise<void> {
  const { seekerId, paymentMethodId } = payer;
  const request = await getRequest(context.database, requestId, seekerId);
  if (!request.cardDeclinedAt) {
    if (request.paymentMethodId === paymentMethodId && !request.refundReason) return;
    throw new ApiError('request_closed', "This request doesn't need another payment");
  }

  await assertSeekerCanPay(context.database, payer, context.clock.getNow());
  const attempt = await replaceHold(context, { observedRequest: request, purpose: 'another_card', paymentMethodId });
  if (attempt) assertAttemptSucceeded(attempt);
}
