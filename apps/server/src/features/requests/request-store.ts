import { ApiError } from '@reach/contracts/errors';
import type { RefundReason, RequestStatus } from '@reach/contracts/requests';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { isInBatch } from '../../infrastructure/database/batches';
import type { Executor, Transaction } from '../../infrastructure/database/database';
import { createPlaceholders, definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { requests, type RequestRow } from '../../infrastructure/database/schema/requests';
import { enqueueJob, enqueueJobs } from '../../infrastructure/jobs/queue';
import { publishRequestEvent, publishRequestEvents } from './request-events';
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

/** A fixed order prevents a deadlock between two transactions that lock several requests. */
const LOCK_ORDER = [requests.creatorId, requests.id];

const transitionColumns = {
  id: requests.id,
  seekerId: requests.seekerId,
  creatorId: requests.creatorId,
  status: requests.status,
  expiresAt: requests.expiresAt,
};
type TransitionRow = Pick<RequestRow, keyof typeof transitionColumns>;

/** Locks and returns the requests that match `condition`. */
export async function lockRequests(transaction: Transaction, condition: SQL | undefined): Promise<RequestRow[]> {
  return transaction
    .select()
    .from(requests)
    .where(condition)
    .orderBy(...LOCK_ORDER)
    .for('no key update');
}

/** Locks a batch of requests, and returns only the columns that a transition or an event needs. */
export async function lockRequestBatch(transaction: Transaction, requestIds: string[]): Promise<TransitionRow[]> {
  return transaction
    .select(transitionColumns)
    .from(requests)
    .where(isInBatch(requests.id, requestIds))
    .orderBy(...LOCK_ORDER)
    .for('no key update');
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

function createHistoryEntry(
  request: TransitionRow,
  status: RequestStatus,
  now: Date,
): RequestRow['statusHistory'][number] {
  if (!isValidTransition(request.status, status)) {
    throw new Error(`Invalid status transition: requestId=${request.id}, from=${request.status}, to=${status}`);
  }
  const changedAt = (status === 'expired' && request.expiresAt) || now;
  return { status, changedAt: changedAt.toISOString() };
}

/**
 * The only way to change a request's status. `lockedRequests` must be locked by `transaction`, which also gets
 * each one's history entry, event, and the job that settles its payment.
 */
export async function transitionRequests(
  transaction: Transaction,
  lockedRequests: TransitionRow[],
  transition: Transition,
  now: Date,
): Promise<void> {
  const { status } = transition;
  const requestIds = lockedRequests.map((request) => request.id);
  const entriesById = Object.fromEntries(
    lockedRequests.map((request) => [request.id, createHistoryEntry(request, status, now)]),
  );
  await transaction
    .update(requests)
    .set({
      ...transition,
      statusHistory: sql`${requests.statusHistory} || (${JSON.stringify(entriesById)}::jsonb -> ${requests.id}::text)`,
      unsettledSince: status === 'refunded' ? null : now,
      cardDeclinedAt: null,
    })
    .where(isInBatch(requests.id, requestIds));

  await publishRequestEvents(transaction, 'request.updated', lockedRequests);
  if (status === 'answered') await publishRequestEvents(transaction, 'reply.ready', lockedRequests);
  if (status === 'answered' || status === 'refunded') {
    const notifications = requestIds.map((requestId) => ({ requestId, change: status }));
    await enqueueJobs(transaction, 'notify-request-change', notifications);
  }
  if (status !== 'refunded') {
    const settlements = requestIds.map((requestId) => ({ requestId }));
    const refreshes = lockedRequests.map(({ creatorId }) => ({ creatorId }));
    await enqueueJobs(transaction, 'settle-payment', settlements);
    await enqueueJobs(transaction, 'refresh-creator-statistics', refreshes);
  }
}

export async function transitionRequest(
  transaction: Transaction,
  lockedRequest: RequestRow,
  transition: Transition,
  now: Date,
): Promise<void> {
  await transitionRequests(transaction, [lockedRequest], transition, now);
}
