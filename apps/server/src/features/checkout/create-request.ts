import { maskContactDetails } from '@reach/contact-masking';
import { ApiError } from '@reach/contracts/errors';
import type { ServerContext } from '../../context';
import { KeyedMutex } from '../../infrastructure/keyed-mutex';
import { findHandleOwnerId } from '../creators/handles';
import { CREATOR_NOT_FOUND_MESSAGE } from '../creators/public-creator';
import { authorizeHold } from '../payments/holds';
import { assertAttemptSucceeded } from '../payments/payment-attempts';
import { reserveAttempt, type Checkout } from './reserve-attempt';
import { resolveAttempt } from './resolve-attempt';

// The row lock provides correctness. Waiting here first keeps a burst of checkouts for one Creator from
// occupying every pooled connection while they wait for that lock.
const creatorMutex = new KeyedMutex();
// The pool serves queries in arrival order, so every other request would wait behind the look-ups of such a burst.
const handleMutex = new KeyedMutex();

/** Holds the fee and creates the request, and returns its id. A repeated `clientKey` resumes or replays the first call. */
export async function createRequest(context: ServerContext, checkout: Omit<Checkout, 'creatorId'>): Promise<string> {
  const { creatorHandle } = checkout.input;
  const creatorId = await handleMutex.runExclusive(creatorHandle, () =>
    findHandleOwnerId(context.database, creatorHandle),
  );
  if (!creatorId) throw new ApiError('not_found', CREATOR_NOT_FOUND_MESSAGE);

  let attempt = await creatorMutex.runExclusive(creatorId, () => reserveAttempt(context, { ...checkout, creatorId }));
  if (attempt.status === 'in_flight') {
    const authorization = await authorizeHold(context, attempt);
    const maskedBody = maskContactDetails(checkout.input.body);
    attempt = await creatorMutex.runExclusive(creatorId, () =>
      resolveAttempt(context, attempt, authorization, maskedBody),
    );
  }
  assertAttemptSucceeded(attempt);
  return attempt.requestId;
}
