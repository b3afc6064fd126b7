import { buffer } from 'node:stream/consumers';
import { APP_NAME } from '@reach/contracts/brand';
import { NO_GST_MESSAGE, type ReportSummary } from '@reach/contracts/earnings';
import { formatAmount } from '@reach/contracts/money';
import { formatMonth, getPeriod, getReportFileName } from '@reach/contracts/report-periods';
import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { CSV_CONTENT_TYPE } from '../../infrastructure/csv';
import { BATCH_SIZE, iterateRowsById } from '../../infrastructure/database/batches';
import type { Executor } from '../../infrastructure/database/database';
import { identities } from '../../infrastructure/database/schema/auth';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { monthlyTotals } from '../../infrastructure/database/schema/invoices';
import { users } from '../../infrastructure/database/schema/users';
import { enqueueJob } from '../../infrastructure/jobs/queue';
import { getLocalMonth } from '../invoices/local-date';
import { claimMonthlyReport, releaseMonthlyReport, type CreatorMonth } from '../invoices/monthly-totals';
import { getReportSummary } from './earnings-summary';
import { PDF_CONTENT_TYPE } from './pdf/pdf-pool';
import { createReportCsv, createReportPdf } from './report-files';

/** UTC+14, where each month ends first. */
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

/** Enqueues the report of every month that has a document, has ended in its Creator's time zone, and is unsent. */
export async function enqueueMonthlyReports({ database, clock }: ServerContext): Promise<number> {
  const now = clock.getNow();
  const unreportedMonths = iterateRowsById((afterId) =>
    database
      .select({
        id: monthlyTotals.id,
        creatorId: monthlyTotals.creatorId,
        month: monthlyTotals.month,
        timeZone: creatorProfiles.timeZone,
      })
      .from(monthlyTotals)
      .innerJoin(creatorProfiles, eq(creatorProfiles.userId, monthlyTotals.creatorId))
      .where(
        and(
          isNull(monthlyTotals.reportSentAt),
          lt(monthlyTotals.month, getLocalMonth(now, EARLIEST_TIME_ZONE)),
          gt(monthlyTotals.id, afterId),
        ),
      )
      .orderBy(monthlyTotals.id)
      .limit(BATCH_SIZE),
  );

  let jobCount = 0;
  for await (const { creatorId, month, timeZone } of unreportedMonths) {
    if (month >= getLocalMonth(now, timeZone)) continue;
    await enqueueJob(database, 'send-monthly-report', { creatorId, month });
    jobCount += 1;
  }
  return jobCount;
}

function formatReportText(month: string, summary: ReportSummary): string {
  return [
    `You earned ${formatAmount(summary.total)} on ${APP_NAME} in ${formatMonth(month)}.`,
    '',
    `Sales: ${formatAmount(summary.sales.total)}`,
    `Credits: ${formatAmount(-summary.credits.total)}`,
    `Net: ${formatAmount(summary.net)}`,
    summary.activityStatement ? `GST: ${formatAmount(summary.gst)}` : NO_GST_MESSAGE,
    '',
    'The full report is attached as a PDF and a spreadsheet, ready for your accountant.',
    'For a quarter or a financial year, open Earnings in the app.',
  ].join('\n');
}

/** Returns undefined for a deleted account. */
async function findEmailAddress(executor: Executor, userId: string): Promise<string | undefined> {
  const [identity] = await executor
    .select({ email: identities.email })
    .from(users)
    .innerJoin(identities, eq(identities.subject, users.authSubject))
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
  return identity?.email;
}

async function emailReport(context: ServerContext, { creatorId, month }: CreatorMonth): Promise<void> {
  const emailAddress = await findEmailAddress(context.database, creatorId);
  if (!emailAddress) return;

  const period = getPeriod('month', month);
  const summary = await getReportSummary(context.database, creatorId, period);
  const pdf = await createReportPdf(context, creatorId, period);
  const csv = await buffer(createReportCsv(context.database, creatorId, period));
  await context.mailer.sendMail({
    to: emailAddress,
    subject: `Your earnings report for ${formatMonth(month)}`,
    text: formatReportText(month, summary),
    attachments: [
      { filename: getReportFileName(period, 'pdf'), contentType: PDF_CONTENT_TYPE, content: pdf },
      { filename: getReportFileName(period, 'csv'), contentType: CSV_CONTENT_TYPE, content: csv },
    ],
  });
}

/** Does nothing if the report was sent, or if a concurrent run is sending it. */
export async function sendMonthlyReport(context: ServerContext, creatorMonth: CreatorMonth): Promise<void> {
  if (!(await claimMonthlyReport(context.database, creatorMonth, context.clock.getNow()))) return;
  let sentAt: Date | null = null;
  try {
    await emailReport(context, creatorMonth);
    sentAt = context.clock.getNow();
  } finally {
    await releaseMonthlyReport(context.database, creatorMonth, sentAt);
  }
}
