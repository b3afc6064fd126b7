import { ApiError } from '@reach/contracts/errors';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { paymentAttempts, paymentMethods, type PaymentAttemptRow } from '../../infrastructure/database/schema/payments';
import { appendVoidEntry, getIdempotencyKey } from './ledger';
import { createPaymentTimeoutError } from './payment-attempts';
import type { AuthorizeInput, Hold } from './payment-provider';

export type Authorization = { hold: Hold; failure?: undefined } | { hold?: undefined; failure: ApiError };

const getCardTokenQuery = definePreparedQuery((executor) =>
  executor
    .select({ cardToken: paymentMethods.cardToken })
    .from(paymentMethods)
    .where(eq(paymentMethods.id, sql.placeholder('paymentMethodId'))),
);

/** Asks the gateway for the attempt's hold, and retries once if the outcome is unknown. Call it outside any transaction. */
export async function authorizeHold(context: ServerContext, attempt: PaymentAttemptRow): Promise<Authorization> {
  const [card] = await getCardTokenQuery(context.database).execute({ paymentMethodId: attempt.paymentMethodId });
  if (!card) return { failure: new ApiError('payment_declined', 'This card was removed') };

  const input: AuthorizeInput = {
    idempotencyKey: getIdempotencyKey(attempt.id, 'hold'),
    reference: attempt.id,
    cardToken: card.cardToken,
    amount: attempt.amount,
    currency: attempt.currency,
    isCardholderPresent: attempt.purpose !== 'renewal' && attempt.purpose !== 'expired_hold',
  };
  try {
    const result = await context.paymentGateway.authorize(input).catch(() => context.paymentGateway.authorize(input));
    return result.outcome === 'approved'
      ? { hold: result }
      : { failure: new ApiError('payment_declined', result.message) };
  } catch (err) {
    context.logger.warn({ err, attemptId: attempt.id }, 'Authorization outcome is unknown after one retry');
    return { failure: createPaymentTimeoutError() };
  }
}

/** Voids whatever hold the attempt placed, and records that. */
export async function voidHold(context: ServerContext, { attemptId }: { attemptId: string }): Promise<void> {
  await context.paymentGateway.void({ idempotencyKey: getIdempotencyKey(attemptId, 'void'), reference: attemptId });
  await runTransaction(context.database, async (transaction) => {
    await transaction.update(paymentAttempts).set({ status: 'voided' }).where(eq(paymentAttempts.id, attemptId));
    await appendVoidEntry(transaction, attemptId, context.clock.getNow());
  });
}
