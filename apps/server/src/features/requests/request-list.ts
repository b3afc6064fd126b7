import type { Page } from '@reach/contracts/pagination';
import type { PaidRequest, RequestListQuery, RequestStatus } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';
import { and, asc, desc, eq, not, or, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { definePreparedQuery, equalsLiteral } from '../../infrastructure/database/prepared-query';
import { isActiveDm, isOverdueDm, isScheduledCall, requests } from '../../infrastructure/database/schema/requests';
import { createPage, decodeCursor, instantAndIdCursorSchema } from '../../infrastructure/http/pagination';
import { buildRequestViewQuery, PARTY_COLUMNS, toPaidRequest, type Viewer } from './request-view';

type ListVariant = Pick<RequestListQuery, 'status' | 'type' | 'phase'> & { role: Role; hasCursor: boolean };

const nowPlaceholder = sql.placeholder('now');
const isActive = sql`(${isActiveDm(nowPlaceholder)} or ${isScheduledCall})`;
const PHASE_CONDITIONS = { active: isActive, past: not(isActive) };

function createStatusCondition(status: RequestStatus): SQL | undefined {
  if (status === 'pending') return isActiveDm(nowPlaceholder);
  if (status === 'expired') return or(equalsLiteral(requests.status, status), isOverdueDm(nowPlaceholder));
  // The redundant type lets the query use the index of calls.
  if (status === 'completed') return and(equalsLiteral(requests.status, status), equalsLiteral(requests.type, 'call'));
  return equalsLiteral(requests.status, status);
}

/** Open requests are listed soonest due first, and any other list newest first. */
function getSortOrder(status: RequestStatus | undefined): {
  field: 'expiresAt' | 'callStart' | 'createdAt';
  isAscending: boolean;
} {
  if (status === 'pending') return { field: 'expiresAt', isAscending: true };
  if (status === 'scheduled') return { field: 'callStart', isAscending: true };
  return { field: 'createdAt', isAscending: false };
}

const getListQuery = definePreparedQuery((executor, { role, status, type, phase, hasCursor }: ListVariant) => {
  const { field, isAscending } = getSortOrder(status);
  const sortKey = sql`(${requests[field]}, ${requests.id})`;
  const cursor = sql`(${sql.placeholder('cursorInstant')}, ${sql.placeholder('cursorId')})`;
  const isAfterCursor = isAscending ? sql`${sortKey} > ${cursor}` : sql`${sortKey} < ${cursor}`;
  const condition = and(
    eq(PARTY_COLUMNS[role], sql.placeholder('userId')),
    status && createStatusCondition(status),
    type && equalsLiteral(requests.type, type),
    phase && PHASE_CONDITIONS[phase],
    hasCursor ? isAfterCursor : undefined,
  );
  return buildRequestViewQuery(executor, condition, [requests[field], requests.id].map(isAscending ? asc : desc));
});

export async function listRequests(
  context: ServerContext,
  query: RequestListQuery,
  viewer: Viewer,
): Promise<Page<PaidRequest>> {
  const { status, type, phase, limit } = query;
  const [cursorInstant, cursorId] = decodeCursor(query.cursor, instantAndIdCursorSchema) ?? [];
  const variant = { role: viewer.user.role, status, type, phase, hasCursor: cursorId !== undefined };
  const now = context.clock.getNow();

  const rows = await getListQuery(context.database, variant).execute({
    userId: viewer.user.id,
    now,
    cursorInstant,
    cursorId,
    limit: limit + 1,
  });
  return createPage(rows, {
    limit,
    getSortKey: (row) => [row[getSortOrder(status).field], row.id],
    toItem: (row) => toPaidRequest(row, viewer, now),
  });
}
