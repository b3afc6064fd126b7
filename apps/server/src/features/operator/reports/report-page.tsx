import type { FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import type { ServerContext } from '../../../context';
import type { AuditEntryRow } from '../../../infrastructure/database/schema/operator';
import { AUDIT_ACTION_LABELS, listReportHistory } from '../audit-log';
import { sendConsolePage } from '../components/console-page';
import { ConfirmButton } from '../components/forms';
import { RelativeTimestamp, Timestamp } from '../components/timestamps';
import { UserLabel } from '../components/user-label';
import { listReportActions } from './report-actions';
import { getReasonText, getSubjectLabel, REPORT_STATUSES } from './report-labels';
import { countReportsOfUser, getReportPath, type ReportDetail } from './report-queries';
import { renderReportedContent } from './reported-content';

function ReportedUserCard({
  report,
  reportCount,
  now,
}: {
  report: ReportDetail;
  reportCount: number;
  now: Date;
}): VNode {
  return (
    <section class="card">
      <h2>Reported {report.reportedUser.role}</h2>
      <UserLabel user={report.reportedUser} />
      <p class="caption">
        {reportCount === 1 ? 'This is the only report about them.' : `There are ${reportCount} reports about them.`}
      </p>
      {listReportActions(report, now).map(({ name, label, question, consequence }) => (
        <ConfirmButton
          action={`${getReportPath(report.id)}/${name}`}
          label={label}
          question={question}
          consequence={consequence}
          isDestructive={name !== 'dismiss'}
        />
      ))}
    </section>
  );
}

function HistoryCard({ entries, now }: { entries: AuditEntryRow[]; now: Date }): VNode | null {
  if (entries.length === 0) return null;
  return (
    <section class="card">
      <h2>History</h2>
      {entries.map((entry) => (
        <div>
          <strong>{AUDIT_ACTION_LABELS[entry.action]}</strong>
          <p class="caption">
            {entry.operatorEmail}, <RelativeTimestamp instant={entry.createdAt} now={now} />
          </p>
        </div>
      ))}
    </section>
  );
}

export async function sendReportPage(
  context: ServerContext,
  reply: FastifyReply,
  report: ReportDetail,
): Promise<FastifyReply> {
  const now = context.clock.getNow();
  const { label, tone } = REPORT_STATUSES[report.status];
  const reportCount = await countReportsOfUser(context.database, report.reportedUserId);
  return sendConsolePage(context, reply, {
    title: `${getSubjectLabel(report)} report`,
    description: <Timestamp instant={report.createdAt} />,
    accessory: <span class={`badge ${tone}`}>{label}</span>,
    content: (
      <div class="columns">
        <div class="stack">
          <section class="card">
            <h2>Reported by</h2>
            <UserLabel user={report.reporter} />
            <blockquote class="user-text">{getReasonText(report)}</blockquote>
          </section>
          {await renderReportedContent(context, report)}
        </div>
        <div class="stack">
          <ReportedUserCard report={report} reportCount={reportCount} now={now} />
          <HistoryCard entries={await listReportHistory(context.database, report.id)} now={now} />
        </div>
      </div>
    ),
  });
}
