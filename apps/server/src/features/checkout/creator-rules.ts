import { ApiError } from '@reach/contracts/errors';
import { formatPrice } from '@reach/contracts/money';
import { INBOX_FULL_MESSAGE, type NewRequest, type RequestType } from '@reach/contracts/requests';
import { and, eq, exists, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Executor, type Transaction } from '../../infrastructure/database/database';
import { definePreparedQuery, equalsLiteral } from '../../infrastructure/database/prepared-query';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { blocks } from '../../infrastructure/database/schema/moderation';
import { isReservedAttempt, paymentAttempts } from '../../infrastructure/database/schema/payments';
import { isActiveDm, isScheduledCall, requests } from '../../infrastructure/database/schema/requests';
import { getSchedule } from '../availability/schedules';
import { assertSlotIsOpen } from '../availability/slots';
import type { Parties } from '../users/users';

const MAX_OPEN_REQUESTS_PER_SEEKER = 3;

export function createBlockedError(): ApiError {
  return new ApiError('forbidden', "You can't send requests to this creator");
}

/** Whether either party has blocked the other. Uses the placeholders `seekerId` and `creatorId`. */
export function selectIsBlocked(executor: Executor): SQL<boolean> {
  const isOfParties = and(
    eq(blocks.seekerId, sql.placeholder('seekerId')),
    eq(blocks.creatorId, sql.placeholder('creatorId')),
  );
  return exists(executor.select().from(blocks).where(isOfParties)).mapWith(Boolean);
}

const getOfferQuery = definePreparedQuery((executor, { type }: { type: RequestType }) => {
  const creatorId = sql.placeholder('creatorId');
  const now = sql.placeholder('now');
  // An attempt that is in flight counts as the request that it is about to create.
  const openRequests = executor
    .select({ seekerId: requests.seekerId })
    .from(requests)
    .where(and(eq(requests.creatorId, creatorId), type === 'dm' ? isActiveDm(now) : isScheduledCall))
    .unionAll(
      executor
        .select({ seekerId: paymentAttempts.seekerId })
        .from(paymentAttempts)
        .where(
          and(
            eq(paymentAttempts.creatorId, creatorId),
            equalsLiteral(paymentAttempts.purpose, type),
            isReservedAttempt(now),
          ),
        ),
    )
    .as('open_requests');

  return executor
    .select({
      isEnabled: type === 'dm' ? creatorProfiles.dmEnabled : creatorProfiles.callEnabled,
      fee: type === 'dm' ? creatorProfiles.dmFee : creatorProfiles.callFee,
      currency: creatorProfiles.currency,
      dmActiveLimit: creatorProfiles.dmActiveLimit,
      isBlocked: selectIsBlocked(executor),
      openRequestCount: sql<number>`count(${openRequests.seekerId})::int`,
      seekerOpenRequestCount: sql<number>`count(*) filter (where ${openRequests.seekerId} = ${sql.placeholder('seekerId')})::int`,
    })
    .from(creatorProfiles)
    .leftJoin(openRequests, sql`true`)
    .where(eq(creatorProfiles.userId, creatorId))
    .groupBy(creatorProfiles.userId);
});

/** Returns the price of `input`, or throws the first of the Creator's rules that refuses it. The parties must be locked. */
export async function checkCreatorRules(
  transaction: Transaction,
  parties: Parties,
  input: NewRequest,
  now: Date,
): Promise<{ amount: number; currency: string }> {
  const offer = getOnlyRow(await getOfferQuery(transaction, { type: input.type }).execute({ ...parties, now }));
  const typeLabel = input.type === 'dm' ? 'DMs' : 'calls';

  if (offer.isBlocked) throw createBlockedError();
  if (!offer.isEnabled) throw new ApiError('mode_disabled', `This creator isn't taking ${typeLabel} right now`);
  if (offer.fee !== input.expectedFee) {
    const change = `from ${formatPrice(input.expectedFee)} to ${formatPrice(offer.fee)}`;
    throw new ApiError('fee_changed', `The fee has changed ${change}. You haven't been charged.`);
  }
  if (input.type === 'call') {
    assertSlotIsOpen(await getSchedule(transaction, parties.creatorId, now), new Date(input.callStart), now);
  } else if (offer.openRequestCount >= offer.dmActiveLimit) {
    throw new ApiError('inbox_full', INBOX_FULL_MESSAGE);
  }
  if (offer.seekerOpenRequestCount >= MAX_OPEN_REQUESTS_PER_SEEKER) {
    throw new ApiError(
      'too_many_open_requests',
      `You already have ${MAX_OPEN_REQUESTS_PER_SEEKER} open ${typeLabel} with this creator`,
    );
  }
  return { amount: offer.fee, currency: offer.currency };
}
