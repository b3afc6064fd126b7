import { APP_NAME } from '@reach/contracts/brand';
import { HANDLE_PATTERN, normalizeHandle } from '@reach/contracts/creators';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ServerContext } from '../../../context';
import { sendPage } from '../../../infrastructure/web/send-page';
import { toCreatorSummary } from '../../creators/creator-summary';
import { findPublicCreator } from '../../creators/public-creator';
import { NotFoundPage } from './not-found-page';
import { PAGE_STYLES } from './page-styles';
import { formatProfileTitle, ProfileMetadata } from './profile-metadata';
import { ProfilePage } from './profile-page';

/** A link copied from a sentence often keeps the punctuation that followed it. */
const TRAILING_PUNCTUATION = /[/.,!)]{1,3}$/;

async function sendProfilePage(
  reply: FastifyReply,
  context: ServerContext,
  typedHandle: string,
): Promise<FastifyReply> {
  const { database, clock, settings } = context;
  const { baseUrl } = reply.request;
  const handle = normalizeHandle(typedHandle.replace(TRAILING_PUNCTUATION, ''));
  const row = HANDLE_PATTERN.test(handle) ? await findPublicCreator(database, handle, clock.getNow()) : undefined;
  if (!row) {
    return sendPage(reply.code(404), {
      title: `Creator not found · ${APP_NAME}`,
      styles: PAGE_STYLES,
      content: <NotFoundPage settings={settings} />,
    });
  }

  const creator = toCreatorSummary(row, baseUrl);
  // The redirect is temporary and uncached: a Creator can return to a former handle, and a cached one would loop.
  if (creator.handle !== handle) return reply.redirect(creator.profileUrl, 302);

  return sendPage(reply.header('cache-control', 'public, max-age=60'), {
    title: formatProfileTitle(creator),
    head: <ProfileMetadata creator={creator} baseUrl={baseUrl} />,
    styles: PAGE_STYLES,
    content: <ProfilePage creator={creator} isInboxFull={row.isInboxFull} baseUrl={baseUrl} settings={settings} />,
  });
}

export function registerProfilePageRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get<{ Params: { '*': string } }>('/@*', { schema: { hide: true } }, ({ params }, reply) =>
    sendProfilePage(reply, context, params['*']),
  );
  // Some apps encode "@" as "%40", which the router decodes only inside a parameter.
  app.get<{ Params: { handle: string } }>('/:handle(^@.*)', { schema: { hide: true } }, ({ params }, reply) =>
    sendProfilePage(reply, context, params.handle),
  );
}
