import { ApiError } from '@reach/contracts/errors';
import type { Page, PageQuery } from '@reach/contracts/pagination';
import type { RequestType } from '@reach/contracts/requests';
import { and, asc, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/database';
import { callSessions, type CallSessionRow } from '../../../infrastructure/database/schema/calls';
import { creatorProfiles } from '../../../infrastructure/database/schema/creators';
import { reports, type ReportRow, type ReportStatus } from '../../../infrastructure/database/schema/moderation';
import { replies, type ReplyRow } from '../../../infrastructure/database/schema/replies';
import { requests, type RequestRow } from '../../../infrastructure/database/schema/requests';
import { createPage, decodeCursor, instantAndIdCursorSchema } from '../../../infrastructure/http/pagination';
import { selectUserSummary, type UserSummary } from '../user-summary';

export interface ReportListItem extends ReportRow {
  reporter: UserSummary;
  reportedUser: UserSummary;
  /** Null for a report of a profile. */
  requestType: RequestType | null;
}

export interface ReportDetail extends ReportListItem {
  request: RequestRow | null;
  reply: ReplyRow | null;
  callSession: CallSessionRow | null;
  reportedUserBio: string | null;
}

const listItemColumns = {
  ...getTableColumns(reports),
  reporter: selectUserSummary(reports.reporterId),
  reportedUser: selectUserSummary(reports.reportedUserId),
  requestType: requests.type,
};

export function getReportPath(reportId: string): string {
  return `/operator/reports/${reportId}`;
}

/** Lists open reports oldest first, and closed ones newest first. */
export async function listReports(
  executor: Executor,
  { status, cursor, limit }: PageQuery & { status: ReportStatus },
): Promise<Page<ReportListItem>> {
  const sortKey = decodeCursor(cursor, instantAndIdCursorSchema);
  const isAscending = status === 'open';
  const comparison = isAscending ? sql`>` : sql`<`;
  const rows = await executor
    .select(listItemColumns)
    .from(reports)
    .leftJoin(requests, eq(requests.id, reports.requestId))
    .where(
      and(eq(reports.status, status), sortKey && sql`(${reports.createdAt}, ${reports.id}) ${comparison} ${sortKey}`),
    )
    .orderBy(...[reports.createdAt, reports.id].map(isAscending ? asc : desc))
    .limit(limit + 1);
  return createPage(rows, { limit, getSortKey: (row) => [row.createdAt, row.id], toItem: (row) => row });
}

/** The console's only query for messages and replies, so the Operator reaches content through a report alone. */
export async function getReportDetail(executor: Executor, reportId: string): Promise<ReportDetail> {
  const [report] = await executor
    .select({
      ...listItemColumns,
      request: requests,
      reply: replies,
      callSession: callSessions,
      reportedUserBio: creatorProfiles.bio,
    })
    .from(reports)
    .leftJoin(requests, eq(requests.id, reports.requestId))
    .leftJoin(replies, eq(replies.requestId, reports.requestId))
    .leftJoin(callSessions, eq(callSessions.requestId, reports.requestId))
    .leftJoin(creatorProfiles, eq(creatorProfiles.userId, reports.reportedUserId))
    .where(eq(reports.id, reportId));
  if (!report) throw new ApiError('not_found', "We couldn't find this report");
  return report;
}

export async function countReportsOfUser(executor: Executor, userId: string): Promise<number> {
  return executor.$count(reports, eq(reports.reportedUserId, userId));
}
