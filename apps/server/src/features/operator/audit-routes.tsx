import { pageQuerySchema } from '@reach/contracts/pagination';
import type { VNode } from 'preact';
import type { ServerContext } from '../../context';
import { AUDIT_ACTION_LABELS, listAuditEntries, type AuditListEntry } from './audit-log';
import { sendConsolePage } from './components/console-page';
import { PagedTable } from './components/tables';
import { Timestamp } from './components/timestamps';
import type { ConsoleApp } from './console-app';
import { getReportPath } from './reports/report-queries';

function ActionLabel({ entry }: { entry: AuditListEntry }): VNode {
  const label = <strong>{AUDIT_ACTION_LABELS[entry.action]}</strong>;
  return (
    <>
      {entry.reportId ? <a href={getReportPath(entry.reportId)}>{label}</a> : label}
      <p class="caption">{entry.detail}</p>
    </>
  );
}

export function registerAuditRoutes(app: ConsoleApp, context: ServerContext): void {
  app.get('/operator/audit', { schema: { querystring: pageQuerySchema } }, async ({ query, url }, reply) =>
    sendConsolePage(context, reply, {
      title: 'Audit log',
      description: 'Every sign-in, report view, export and action, newest first.',
      content: (
        <PagedTable
          page={await listAuditEntries(context.database, query)}
          url={url}
          empty={{ title: 'No entries', message: 'What Operators do is listed here.' }}
          columns={{
            Action: (entry) => <ActionLabel entry={entry} />,
            User: ({ displayName, customerNumber }) => displayName && `${displayName} (${customerNumber})`,
            Operator: (entry) => entry.operatorEmail,
            Time: (entry) => <Timestamp instant={entry.createdAt} />,
          }}
        />
      ),
    }),
  );
}
