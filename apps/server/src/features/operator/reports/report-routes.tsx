import { idParamsSchema } from '@reach/contracts/endpoint';
import { pageQuerySchema } from '@reach/contracts/pagination';
import type { VNode } from 'preact';
import { z } from 'zod';
import type { ServerContext } from '../../../context';
import { appendAuditEntry } from '../audit-log';
import { sendConsolePage } from '../components/console-page';
import { PagedTable, StatusFilter } from '../components/tables';
import { RelativeTimestamp } from '../components/timestamps';
import { UserLabel } from '../components/user-label';
import { CONSOLE_PATH, redirectAfterAction, type ConsoleApp } from '../console-app';
import { applyReportAction } from './report-actions';
import { getReasonHeadline, getSubjectLabel, REPORT_STATUSES } from './report-labels';
import { sendReportPage } from './report-page';
import { getReportDetail, getReportPath, listReports, type ReportListItem } from './report-queries';

const listQuerySchema = pageQuerySchema.extend({ status: z.enum(['open', 'actioned', 'dismissed']).default('open') });
const actionParamsSchema = idParamsSchema.extend({ actionName: z.string() });

function ReportLabel({ report, now }: { report: ReportListItem; now: Date }): VNode {
  return (
    <>
      <strong class="user-text">{getReasonHeadline(report)}</strong>
      <p class="caption">
        {getSubjectLabel(report)} · <RelativeTimestamp instant={report.createdAt} now={now} />
      </p>
    </>
  );
}

export function registerReportRoutes(app: ConsoleApp, context: ServerContext): void {
  const { database, clock } = context;

  app.get(`${CONSOLE_PATH}/`, async (_request, reply) => reply.redirect(CONSOLE_PATH));
  app.get(CONSOLE_PATH, { schema: { querystring: listQuerySchema } }, async ({ query, url }, reply) =>
    sendConsolePage(context, reply, {
      title: 'Reports',
      description: 'You can see a message or reply only when it is reported. Each view is logged.',
      content: (
        <>
          <StatusFilter filters={REPORT_STATUSES} status={query.status} />
          <PagedTable
            page={await listReports(database, query)}
            url={url}
            empty={REPORT_STATUSES[query.status].empty}
            columns={{
              Reason: (report) => <ReportLabel report={report} now={clock.getNow()} />,
              About: (report) => <UserLabel user={report.reportedUser} />,
              From: (report) => <UserLabel user={report.reporter} />,
            }}
            renderActions={(report) => (
              <a class="button compact accent" href={getReportPath(report.id)}>
                Review
              </a>
            )}
          />
        </>
      ),
    }),
  );

  app.get(getReportPath(':id'), { schema: { params: idParamsSchema } }, async ({ params, operatorEmail }, reply) => {
    const report = await getReportDetail(database, params.id);
    const { id: reportId, reportedUserId: userId } = report;
    await appendAuditEntry(database, { operatorEmail, action: 'view-report', reportId, userId }, clock.getNow());
    return sendReportPage(context, reply, report);
  });

  app.post(
    `${getReportPath(':id')}/:actionName`,
    { schema: { params: actionParamsSchema } },
    async (request, reply) => {
      const { id: reportId, actionName } = request.params;
      const action = await applyReportAction(context, { reportId, actionName, operatorEmail: request.operatorEmail });
      return redirectAfterAction(reply, action === 'dismiss' ? CONSOLE_PATH : getReportPath(reportId), action);
    },
  );
}
