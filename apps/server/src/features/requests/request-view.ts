import { addDuration } from '@reach/contracts/durations';
import { ApiError } from '@reach/contracts/errors';
import { CALL_DURATION_MS, FAILED_PAYMENT_GRACE_PERIOD_MS } from '@reach/contracts/limits';
import { getCancellationDeadline, type PaidRequest } from '@reach/contracts/requests';
import type { Role, User } from '@reach/contracts/users';
import { and, eq, sql, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context';
import type { Executor } from '../../infrastructure/database/database';
import { aliasFields, withDriverRows, type DriverRowQuery } from '../../infrastructure/database/driver-rows';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { callSessions } from '../../infrastructure/database/schema/calls';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { replies } from '../../infrastructure/database/schema/replies';
import { requests } from '../../infrastructure/database/schema/requests';
import { users } from '../../infrastructure/database/schema/users';
import { getAvatarUrl } from '../users/public-urls';
import { getEffectiveBody, getEffectiveStatus, getReplyAvailability } from './request-rules';
import { REQUEST_NOT_FOUND_MESSAGE } from './request-store';

/** The party for whom a request is rendered. */
export interface Viewer {
  user: User;
  baseUrl: string;
}

export const PARTY_COLUMNS = { seeker: requests.seekerId, creator: requests.creatorId };

const seekers = alias(users, 'seekers');
const creators = alias(users, 'creators');

const requestColumns = {
  id: requests.id,
  type: requests.type,
  status: requests.status,
  statusHistory: requests.statusHistory,
  body: requests.body,
  fee: requests.fee,
  currency: requests.currency,
  gstAmount: requests.gstAmount,
  createdAt: requests.createdAt,
  expiresAt: requests.expiresAt,
  callStart: requests.callStart,
  paymentStatus: requests.paymentStatus,
  cardDeclinedAt: requests.cardDeclinedAt,
  paymentMethodId: requests.paymentMethodId,
  refundReason: requests.refundReason,
  seekerName: seekers.displayName,
  creatorName: creators.displayName,
  creatorHandle: creatorProfiles.handle,
  creatorAvatarKey: creatorProfiles.avatarKey,
  creatorDeletedAt: creators.deletedAt,
};
const replyAndCallColumns = {
  durationSec: replies.durationSec,
  deleteAt: replies.deleteAt,
  playedAt: replies.playedAt,
  removedAt: replies.removedAt,
  noShow: callSessions.noShow,
  startedAt: callSessions.startedAt,
};

type LeftJoined<Row> = { [Key in keyof Row]: Row[Key] | null };
type RequestViewRow = InferColumnsDataTypes<typeof requestColumns> &
  LeftJoined<InferColumnsDataTypes<typeof replyAndCallColumns>>;

/** Builds the query for up to `limit` (a placeholder) rows that `toPaidRequest` accepts. */
export function buildRequestViewQuery(
  executor: Executor,
  condition: SQL | undefined,
  order: SQL[] = [],
): DriverRowQuery<RequestViewRow> {
  const query = executor
    .select(aliasFields({ ...requestColumns, ...replyAndCallColumns }))
    .from(requests)
    .innerJoin(seekers, eq(seekers.id, requests.seekerId))
    .innerJoin(creators, eq(creators.id, requests.creatorId))
    .innerJoin(creatorProfiles, eq(creatorProfiles.userId, requests.creatorId))
    .leftJoin(replies, eq(replies.requestId, requests.id))
    .leftJoin(callSessions, eq(callSessions.requestId, requests.id))
    .where(condition)
    .orderBy(...order)
    .limit(sql.placeholder('limit'));
  return withDriverRows(executor, query);
}

function toReplyView(row: RequestViewRow, role: Role, now: Date): PaidRequest['reply'] {
  const { durationSec, deleteAt, playedAt, removedAt } = row;
  if (durationSec === null || deleteAt === null) return null;
  return {
    availability: getReplyAvailability(row, { deleteAt, removedAt }, role, now),
    durationSec,
    deleteAt: deleteAt.toISOString(),
    isPlayed: playedAt !== null,
  };
}

function toCallView({ startedAt, noShow }: RequestViewRow): PaidRequest['call'] {
  return {
    startedAt: startedAt && startedAt.toISOString(),
    endsAt: startedAt && addDuration(startedAt, CALL_DURATION_MS).toISOString(),
    noShow: noShow ?? 'none',
  };
}

function getPaymentDeadline({ cardDeclinedAt, status, callStart }: RequestViewRow): Date | null {
  if (cardDeclinedAt === null) return null;
  if (status === 'scheduled' && callStart) return getCancellationDeadline(callStart);
  return addDuration(cardDeclinedAt, FAILED_PAYMENT_GRACE_PERIOD_MS);
}

export function toPaidRequest(row: RequestViewRow, viewer: Viewer, now: Date): PaidRequest {
  const status = getEffectiveStatus(row, now);
  const expiresAt = row.expiresAt && row.expiresAt.toISOString();
  const isAwaitingExpiryJob = expiresAt !== null && status !== row.status;
  return {
    id: row.id,
    type: row.type,
    status,
    statusHistory: isAwaitingExpiryJob ? [...row.statusHistory, { status, changedAt: expiresAt }] : row.statusHistory,
    body: getEffectiveBody(row, now),
    fee: row.fee,
    currency: row.currency,
    gstAmount: row.gstAmount,
    createdAt: row.createdAt.toISOString(),
    expiresAt,
    callStart: row.callStart && row.callStart.toISOString(),
    paymentStatus: row.paymentStatus,
    needsAnotherCard: row.cardDeclinedAt !== null,
    paymentDeadline: getPaymentDeadline(row)?.toISOString() ?? null,
    declinedPaymentMethodId: row.cardDeclinedAt && viewer.user.role === 'seeker' ? row.paymentMethodId : null,
    refundReason: isAwaitingExpiryJob ? 'expired' : row.refundReason,
    refundAmount: status === 'refunded' ? row.fee : null,
    creator: {
      handle: row.creatorHandle,
      displayName: row.creatorName,
      avatarUrl: getAvatarUrl(viewer.baseUrl, row.creatorAvatarKey),
      isDeleted: row.creatorDeletedAt !== null,
    },
    seeker: { displayName: row.seekerName },
    reply: toReplyView(row, viewer.user.role, now),
    call: row.type === 'call' ? toCallView(row) : null,
  };
}

const getRequestViewQuery = definePreparedQuery((executor, { role }: { role: Role }) =>
  buildRequestViewQuery(
    executor,
    and(eq(requests.id, sql.placeholder('requestId')), eq(PARTY_COLUMNS[role], sql.placeholder('userId'))),
  ),
);

export async function getRequestView(context: ServerContext, requestId: string, viewer: Viewer): Promise<PaidRequest> {
  const { id: userId, role } = viewer.user;
  const [row] = await getRequestViewQuery(context.database, { role }).execute({ requestId, userId, limit: 1 });
  if (!row) throw new ApiError('not_found', REQUEST_NOT_FOUND_MESSAGE);
  return toPaidRequest(row, viewer, context.clock.getNow());
}
