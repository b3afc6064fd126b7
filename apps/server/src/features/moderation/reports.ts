import { maskContactDetails } from '@reach/contact-masking';
import { addDuration, HOUR_MS } from '@reach/contracts/durations';
import { ApiError } from '@reach/contracts/errors';
import { and, eq, gt, isNotNull, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../infrastructure/database/database';
import { reports, type ReportRow, type ReportStatus } from '../../infrastructure/database/schema/moderation';
import { getPublicCreator } from '../creators/public-creator';
import { getRequest } from '../requests/request-store';

const MAX_REPORTS_PER_HOUR = 30;

interface ReportInput {
  reporterId: string;
  reason: string;
}

type NewReport = ReportInput & Pick<ReportRow, 'requestId' | 'reportedUserId'>;

export async function insertReport(executor: Executor, report: NewReport, now: Date): Promise<void> {
  await executor.insert(reports).values({ ...report, createdAt: now });
}

/** Repeating a report within an hour succeeds and adds nothing. */
async function submitReport(context: ServerContext, report: NewReport): Promise<void> {
  const now = context.clock.getNow();
  const reason = maskContactDetails(report.reason);
  const recentReports = await context.database
    .select()
    .from(reports)
    .where(and(eq(reports.reporterId, report.reporterId), gt(reports.createdAt, addDuration(now, -HOUR_MS))));

  const isDuplicate = recentReports.some(
    (row) =>
      row.reportedUserId === report.reportedUserId && row.requestId === report.requestId && row.reason === reason,
  );
  if (isDuplicate) return;
  if (recentReports.length >= MAX_REPORTS_PER_HOUR) {
    throw new ApiError('rate_limited', "You've sent a lot of reports. Try again in an hour.");
  }
  await insertReport(context.database, { ...report, reason }, now);
}

export async function reportRequest(context: ServerContext, requestId: string, input: ReportInput): Promise<void> {
  const { seekerId, creatorId } = await getRequest(context.database, requestId, input.reporterId);
  const reportedUserId = input.reporterId === seekerId ? creatorId : seekerId;
  await submitReport(context, { ...input, requestId, reportedUserId });
}

export async function reportProfile(context: ServerContext, handle: string, input: ReportInput): Promise<void> {
  const creator = await getPublicCreator(context, handle);
  if (creator.creatorId === input.reporterId) throw new ApiError('conflict', "You can't report your own profile");
  await submitReport(context, { ...input, requestId: null, reportedUserId: creator.creatorId });
}

export async function setReportStatus(executor: Executor, reportId: string, status: ReportStatus): Promise<void> {
  await executor.update(reports).set({ status }).where(eq(reports.id, reportId));
}

/** Deletes the text of the reports that match `condition`, and returns how many had any. */
export async function deleteReportReasons(executor: Executor, condition: SQL): Promise<number> {
  const { rowCount } = await executor
    .update(reports)
    .set({ reason: null })
    .where(and(condition, isNotNull(reports.reason)));
  return rowCount ?? 0;
}
