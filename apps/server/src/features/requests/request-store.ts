import { ApiError } from '@reach/contracts/errors';
import type { RefundReason, RequestStatus } from '@reach/contracts/requests';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../infrastructure/database/database';
import { createPlaceholders, definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { requests, type RequestRow } from '../../infrastructure/database/schema/requests';
import { enqueueJob } from '../../infrastructure/jobs/queue';
import { publishRequestEvent } from './request-events';
import { isValidTransition } from './request-rules';

export const REQUEST_NOT_FOUND_MESSAGE = "We couldn't find this request";

const getRequestQuery = definePreparedQuery((executor, { isLocking }: { isLocking: boolean }) => {
  const query = executor
    .select()
    .from(requests)
    .where(eq(requests.id, sql.placeholder('requestId')));
  return isLocking ? query.for('no key update') : query;
});

function getAccessibleRequest([request]: RequestRow[], partyId: string | undefined): RequestRow {
  if (!request || (partyId && partyId !== request.seekerId && partyId !== request.creatorId)) {
    throw new ApiError('not_found', REQUEST_NOT_FOUND_MESSAGE);
  }
  return request;
}

/** Throws `not_found` if the request does not exist, or if `partyId` is given and is neither of its parties. */
export async function getRequest(executor: Executor, requestId: string, partyId?: string): Promise<RequestRow> {
  return getAccessibleRequest(await getRequestQuery(executor, { isLocking: false }).execute({ requestId }), partyId);
}

/** Like `getRequest`, and holds the row's lock until the transaction ends. Every change to a request needs it. */
export async function lockRequest(transaction: Transaction, requestId: string, partyId?: string): Promise<RequestRow> {
  return getAccessibleRequest(await getRequestQuery(transaction, { isLocking: true }).execute({ requestId }), partyId);
}

const getInsertRequestQuery = definePreparedQuery((executor) =>
  executor.insert(requests).values(createPlaceholders(Object.keys(getTableColumns(requests)) as (keyof RequestRow)[])),
);

export async function insertRequest(transaction: Transaction, request: RequestRow): Promise<void> {
  await getInsertRequestQuery(transaction).execute(request);
  await enqueueJob(transaction, 'notify-request-change', { requestId: request.id, change: 'created' });
  await publishRequestEvent(transaction, 'request.created', request);
}

/** Changes a locked request's columns other than its status, and tells both parties. */
export async function updateRequest(
  transaction: Transaction,
  request: RequestRow,
  changes: Partial<Omit<RequestRow, 'status' | 'statusHistory'>>,
): Promise<void> {
  await transaction.update(requests).set(changes).where(eq(requests.id, request.id));
  await publishRequestEvent(transaction, 'request.updated', request);
}

type Transition =
  | { status: Extract<RequestStatus, 'answered' | 'completed'> }
  | { status: Extract<RequestStatus, 'declined' | 'expired' | 'cancelled'>; refundReason: RefundReason }
  | ({ status: 'refunded' } & Pick<RequestRow, 'paymentStatus' | 'refundRef'>);

/**
 * The only way to change a request's status. `request` must be locked by `transaction`, which also gets the
 * history entry, the event, and the job that settles the payment.
 */
export async function transitionRequest(
  transaction: Transaction,
  request: RequestRow,
  transition: Transition,
  now: Date,
): Promise<void> {
  const { status } = transition;
  if (!isValidTransition(request.status, status)) {
    throw new Error(`Invalid status transition: requestId=${request.id}, from=${request.status}, to=${status}`);
  }

  const changedAt = (status === 'expired' && request.expiresAt) || now;
  await transaction
    .update(requests)
    .set({
      ...transition,
      statusHistory: [...request.statusHistory, { status, changedAt: changedAt.toISOString() }],
      unsettledSince: status === 'refunded' ? null : now,
      cardDeclinedAt: null,
    })
    .where(eq(requests.id, request.id));

  await publishRequestEvent(transaction, 'request.updated', request);
  if (status === 'answered') await publishRequestEvent(transaction, 'reply.ready', request);
  if (status === 'answered' || status === 'refunded') {
    await enqueueJob(transaction, 'notify-request-change', { requestId: request.id, change: status });
  }
  if (status !== 'refunded') {
    await enqueueJob(transaction, 'settle-payment', { requestId: request.id });
    await enqueueJob(transaction, 'refresh-creator-statistics', { creatorId: request.creatorId });
  }
}
