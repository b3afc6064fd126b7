import { idParamsSchema } from '@reach/contracts/endpoint';
import { pageQuerySchema } from '@reach/contracts/pagination';
import type { VNode } from 'preact';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { cursorInstantSchema } from '../../infrastructure/http/pagination';
import { getProfileUrl } from '../users/public-urls';
import { runAuditedAction } from './audit-log';
import { sendConsolePage } from './components/console-page';
import { ConfirmButton } from './components/forms';
import { PagedTable } from './components/tables';
import { RelativeTimestamp } from './components/timestamps';
import { UserLabel } from './components/user-label';
import { redirectAfterAction, type ConsoleApp } from './console-app';
import { decideVerification, listVerificationRequests, type VerificationRequest } from './verification';

const VERIFICATION_PATH = '/operator/verification';

const decisionSchema = {
  params: idParamsSchema.extend({ action: z.enum(['grant-badge', 'refuse-badge']) }),
  body: z.object({ requestedAt: cursorInstantSchema }),
};

function renderDecisionButtons({ creator, requestedAt }: VerificationRequest): VNode {
  const requestedAtField = <input type="hidden" name="requestedAt" value={requestedAt.toISOString()} />;
  return (
    <>
      <ConfirmButton
        action={`${VERIFICATION_PATH}/${creator.id}/refuse-badge`}
        label="Refuse"
        question={`Refuse ${creator.displayName}?`}
        consequence="They won't have the badge, and can ask again in Settings."
        isDestructive
      >
        {requestedAtField}
      </ConfirmButton>
      <ConfirmButton
        action={`${VERIFICATION_PATH}/${creator.id}/grant-badge`}
        label="Grant badge"
        question={`Verify ${creator.displayName}?`}
        consequence="The badge shows in Discover and on their profile until they change their display name or handle."
      >
        {requestedAtField}
      </ConfirmButton>
    </>
  );
}

function PublicAccountLink({ request, baseUrl }: { request: VerificationRequest; baseUrl: string }): VNode {
  // Serializing converts a look-alike Unicode host to Punycode, and `host` drops a misleading user name.
  const { href, host, pathname, search } = new URL(request.publicAccountUrl);
  return (
    <>
      <a href={href} target="_blank" rel="noreferrer">
        {host + pathname + search}
      </a>
      <p class="caption user-text">Must show {getProfileUrl(baseUrl, request.handle)}</p>
    </>
  );
}

export function registerVerificationRoutes(app: ConsoleApp, context: ServerContext): void {
  app.get(VERIFICATION_PATH, { schema: { querystring: pageQuerySchema } }, async ({ query, url, baseUrl }, reply) =>
    sendConsolePage(context, reply, {
      title: 'Verification',
      description: "Grant the badge when the public account is really this person's and shows their profile link.",
      content: (
        <PagedTable
          page={await listVerificationRequests(context.database, query)}
          url={url}
          empty={{ title: 'Nobody is waiting', message: 'Creators ask for the badge in Settings.' }}
          columns={{
            Creator: ({ creator }) => <UserLabel user={creator} />,
            'Public account': (request) => <PublicAccountLink request={request} baseUrl={baseUrl} />,
            Asked: ({ requestedAt }) => <RelativeTimestamp instant={requestedAt} now={context.clock.getNow()} />,
          }}
          renderActions={renderDecisionButtons}
        />
      ),
    }),
  );

  app.post(
    `${VERIFICATION_PATH}/:id/:action`,
    { schema: decisionSchema },
    async ({ params, body, operatorEmail }, reply) => {
      const { id: creatorId, action } = params;
      const decision = { creatorId, requestedAt: new Date(body.requestedAt), isGranted: action === 'grant-badge' };
      await runAuditedAction(context, { operatorEmail, action, userId: creatorId }, (transaction, now) =>
        decideVerification(transaction, decision, now),
      );
      return redirectAfterAction(reply, VERIFICATION_PATH, action);
    },
  );
}
