import { randomUUID } from 'node:crypto';
import { ApiError } from '@reach/contracts/errors';
import type { NewRequest } from '@reach/contracts/requests';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import type { PaymentAttemptRow } from '../../infrastructure/database/schema/payments';
import { computeHmac } from '../../infrastructure/keys';
import { CREATOR_NOT_FOUND_MESSAGE } from '../creators/public-creator';
import { assertSeekerCanPay } from '../payments/card-checks';
import { findAttemptByClientKey, insertAttempt } from '../payments/payment-attempts';
import { lockParties, type Parties } from '../users/users';
import { checkCreatorRules } from './creator-rules';

export interface Checkout extends Parties {
  /** The client's Idempotency-Key. */
  clientKey: string;
  input: NewRequest;
}

function assertSameInput(attempt: PaymentAttemptRow, inputHash: string): void {
  if (attempt.inputHash === inputHash) return;
  const requestId = attempt.failureCode ? undefined : attempt.requestId;
  throw new ApiError('idempotency_conflict', 'This was already submitted with different details', { requestId });
}

/**
 * Returns the attempt that `clientKey` names. For a new key it checks every rule and inserts one, which reserves
 * the inbox capacity or the slot, so that a refused Seeker's card is never touched.
 */
export async function reserveAttempt(context: ServerContext, checkout: Checkout): Promise<PaymentAttemptRow> {
  const { clientKey, input, ...parties } = checkout;
  const { paymentMethodId } = input;
  const inputHash = computeHmac(context.keys.requestInput, JSON.stringify(input));

  return runTransaction(context.database, async (transaction) => {
    const { areBothActive } = await lockParties(transaction, parties);
    const existingAttempt = await findAttemptByClientKey(transaction, parties.seekerId, clientKey);
    if (existingAttempt) {
      assertSameInput(existingAttempt, inputHash);
      return existingAttempt;
    }

    if (!areBothActive) throw new ApiError('not_found', CREATOR_NOT_FOUND_MESSAGE);
    const now = context.clock.getNow();
    const price = await checkCreatorRules(transaction, parties, input, now);
    await assertSeekerCanPay(transaction, { seekerId: parties.seekerId, paymentMethodId }, now);

    const callStart = input.type === 'call' ? new Date(input.callStart) : null;
    const attempt = { requestId: randomUUID(), purpose: input.type, paymentMethodId, callStart, clientKey, inputHash };
    return insertAttempt(transaction, { ...attempt, ...parties, ...price }, now);
  });
}
