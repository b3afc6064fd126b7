import { idParamsSchema } from '@reach/contracts/endpoint';
import { pageQuerySchema } from '@reach/contracts/pagination';
import type { ServerContext } from '../../context';
import { restoreUser } from '../moderation/suspension';
import { runAuditedAction } from './audit-log';
import { sendConsolePage } from './components/console-page';
import { ConfirmButton } from './components/forms';
import { PagedTable } from './components/tables';
import { Timestamp } from './components/timestamps';
import { UserLabel } from './components/user-label';
import { redirectAfterAction, type ConsoleApp } from './console-app';
import { listSuspendedUsers } from './suspended-users';

const SUSPENSIONS_PATH = '/operator/suspensions';

export function registerSuspensionRoutes(app: ConsoleApp, context: ServerContext): void {
  app.get(SUSPENSIONS_PATH, { schema: { querystring: pageQuerySchema } }, async ({ query, url }, reply) =>
    sendConsolePage(context, reply, {
      title: 'Suspended users',
      description: "A suspended user can't sign in, and a suspended creator's profile is hidden.",
      content: (
        <PagedTable
          page={await listSuspendedUsers(context.database, query)}
          url={url}
          empty={{ title: 'Nobody is suspended', message: 'To suspend someone, open a report about them.' }}
          columns={{
            User: ({ user }) => <UserLabel user={user} />,
            Since: ({ suspendedAt }) => <Timestamp instant={suspendedAt} />,
          }}
          renderActions={({ user }) => (
            <ConfirmButton
              action={`${SUSPENSIONS_PATH}/${user.id}/restore`}
              label="Restore"
              question={`Restore ${user.displayName}?`}
              consequence="They can sign in again. Requests that the suspension ended stay refunded."
            />
          )}
        />
      ),
    }),
  );

  app.post(
    `${SUSPENSIONS_PATH}/:id/restore`,
    { schema: { params: idParamsSchema } },
    async ({ params, operatorEmail }, reply) => {
      await runAuditedAction(context, { operatorEmail, action: 'restore', userId: params.id }, (transaction) =>
        restoreUser(transaction, params.id),
      );
      return redirectAfterAction(reply, SUSPENSIONS_PATH, 'restore');
    },
  );
}
