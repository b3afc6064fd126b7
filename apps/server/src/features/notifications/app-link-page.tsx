import { APP_NAME, APP_SCHEME } from '@reach/contracts/brand';
import { notificationTargetSchema } from '@reach/contracts/notifications';
import type { FastifyInstance } from 'fastify';
import { sendPage } from '../../infrastructure/web/send-page';
import type { Settings } from '../../settings';

/** Returns the link for an email. Mail clients make only web addresses tappable, so it goes through a page. */
export function getAppLink({ PUBLIC_BASE_URL }: Settings, path: string): string {
  return PUBLIC_BASE_URL ? `${PUBLIC_BASE_URL}/open/${path}` : `${APP_SCHEME}://${path}`;
}

/** Serves the page that forwards to the app. It reads no data, so it needs no sign-in. */
export function registerAppLinkPage(app: FastifyInstance): void {
  app.get<{ Params: { '*': string } }>('/open/*', { schema: { hide: true } }, (request, reply) => {
    const target = notificationTargetSchema.safeParse({ path: request.params['*'] });
    if (!target.success) return reply.callNotFound();

    const appUrl = `${APP_SCHEME}://${target.data.path}`;
    return sendPage(reply, {
      title: `Open ${APP_NAME}`,
      head: <meta name="robots" content="noindex" />,
      content: (
        <main>
          <h1>Continue in the app</h1>
          <p class="muted">Open this link on the phone where you use {APP_NAME}.</p>
          <a class="button" href={appUrl}>
            Open {APP_NAME}
          </a>
        </main>
      ),
    });
  });
}
