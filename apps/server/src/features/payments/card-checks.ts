import { addDuration, HOUR_MS } from '@reach/contracts/durations';
import { ApiError, createFieldError } from '@reach/contracts/errors';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/database';
import { definePreparedQuery, equalsLiteral } from '../../infrastructure/database/prepared-query';
import { paymentAttempts, paymentMethods } from '../../infrastructure/database/schema/payments';

const MAX_DECLINES_PER_HOUR = 10;

const getUsableCardQuery = definePreparedQuery((executor) =>
  executor
    .select({
      recentDeclineCount: executor.$count(
        paymentAttempts,
        and(
          eq(paymentAttempts.seekerId, sql.placeholder('seekerId')),
          equalsLiteral(paymentAttempts.failureCode, 'payment_declined'),
          gt(paymentAttempts.createdAt, sql.placeholder('windowStart')),
        ),
      ),
    })
    .from(paymentMethods)
    .where(
      and(
        eq(paymentMethods.id, sql.placeholder('paymentMethodId')),
        eq(paymentMethods.seekerId, sql.placeholder('seekerId')),
        isNull(paymentMethods.removedAt),
      ),
    ),
);

/** Throws unless the card is one of the Seeker's, and the Seeker is under the limit of declined payments. */
export async function assertSeekerCanPay(
  executor: Executor,
  payer: { seekerId: string; paymentMethodId: string },
  now: Date,
): Promise<void> {
  const [card] = await getUsableCardQuery(executor).execute({ ...payer, windowStart: addDuration(now, -HOUR_MS) });
  if (!card) throw createFieldError('paymentMethodId', "We couldn't find this card. Choose another one.", 'not_found');
  if (card.recentDeclineCount >= MAX_DECLINES_PER_HOUR) {
    throw new ApiError('rate_limited', 'Too many declined payments. Try again in an hour.');
  }
}
