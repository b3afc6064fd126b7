import { addDuration } from '@reach/contracts/durations';
import { DM_LIFETIME_MS } from '@reach/contracts/limits';
import { calculateGstAmount } from '@reach/contracts/money';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { getOnlyRow, runTransaction } from '../../infrastructure/database/database';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import type { PaymentAttemptRow } from '../../infrastructure/database/schema/payments';
import type { RequestRow } from '../../infrastructure/database/schema/requests';
import { users } from '../../infrastructure/database/schema/users';
import type { Authorization } from '../payments/holds';
import { acceptAttempt, createPaymentTimeoutError, failAttempt } from '../payments/payment-attempts';
import type { Hold } from '../payments/payment-provider';
import { insertRequest } from '../requests/request-store';
import { lockParties } from '../users/users';
import { createBlockedError, selectIsBlocked } from './creator-rules';

interface RequestSources {
  attempt: PaymentAttemptRow;
  hold: Hold;
  seller: { displayName: string; legalName: string | null; gstRegistered: boolean; gstNumber: string | null };
  maskedBody: string;
}

const getSellerQuery = definePreparedQuery((executor) =>
  executor
    .select({
      displayName: users.displayName,
      legalName: creatorProfiles.sellerLegalName,
      gstRegistered: creatorProfiles.gstRegistered,
      gstNumber: creatorProfiles.gstNumber,
      isBlocked: selectIsBlocked(executor),
    })
    .from(creatorProfiles)
    .innerJoin(users, eq(users.id, creatorProfiles.userId))
    .where(eq(creatorProfiles.userId, sql.placeholder('creatorId'))),
);

function buildRequest({ attempt, hold, seller, maskedBody }: RequestSources, now: Date): RequestRow {
  const isDm = attempt.purpose === 'dm';
  const status = isDm ? 'pending' : 'scheduled';
  return {
    id: attempt.requestId,
    type: isDm ? 'dm' : 'call',
    seekerId: attempt.seekerId,
    creatorId: attempt.creatorId,
    body: maskedBody,
    status,
    statusHistory: [{ status, changedAt: now.toISOString() }],
    createdAt: now,
    expiresAt: isDm ? addDuration(now, DM_LIFETIME_MS) : null,
    callStart: attempt.callStart,
    fee: attempt.amount,
    currency: attempt.currency,
    gstAmount: seller.gstRegistered ? calculateGstAmount(attempt.amount) : 0,
    gstRegistered: seller.gstRegistered,
    gstNumber: seller.gstNumber,
    sellerName: seller.legalName || seller.displayName,
    attemptId: attempt.id,
    paymentMethodId: attempt.paymentMethodId,
    paymentRef: hold.paymentRef,
    holdExpiresAt: hold.expiresAt,
    paymentStatus: 'held',
    unsettledSince: null,
    cardDeclinedAt: null,
    refundReason: null,
    refundRef: null,
  };
}

/** Creates the request if the hold was placed and the reservation still stands, and fails the attempt otherwise. */
export async function resolveAttempt(
  context: ServerContext,
  attempt: PaymentAttemptRow,
  { hold, failure }: Authorization,
  maskedBody: string,
): Promise<PaymentAttemptRow> {
  return runTransaction(context.database, async (transaction) => {
    if (failure) return failAttempt(transaction, attempt.id, failure);

    const { areBothActive } = await lockParties(transaction, attempt);
    const seller = getOnlyRow(await getSellerQuery(transaction).execute(attempt));
    if (!areBothActive || seller.isBlocked) return failAttempt(transaction, attempt.id, createBlockedError());

    const now = context.clock.getNow();
    const isAccepted = await acceptAttempt(transaction, attempt, hold, now);
    if (!isAccepted) return failAttempt(transaction, attempt.id, createPaymentTimeoutError());

    await insertRequest(transaction, buildRequest({ attempt, hold, seller, maskedBody }, now));
    return { ...attempt, status: 'authorized' };
  });
}
