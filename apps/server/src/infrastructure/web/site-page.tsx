import { APP_NAME } from '@reach/contracts/brand';
import { HTTP_STATUS_BY_ERROR_CODE, type ApiError } from '@reach/contracts/errors';
import type { FastifyError, FastifyReply } from 'fastify';
import type { ComponentChildren } from 'preact';
import { toApiError } from '../http/error-handler';
import { HomeLink } from './home-link';
import { LegalLinks } from './legal-links';
import { sendPage } from './send-page';

const SITE_STYLES = `
.form-error { color: var(--danger); font-weight: 700; }
main h2 { margin-top: 12px; }
main ul { display: grid; gap: 8px; padding-left: 20px; }
footer { margin-top: 24px; border-top: 1px solid var(--border); }
`;

/** Sends a one-column page with the wordmark, `title` as its heading, and links to the legal pages. */
export function sendSitePage(reply: FastifyReply, title: string, content: ComponentChildren): FastifyReply {
  return sendPage(reply, {
    title: `${title} · ${APP_NAME}`,
    styles: SITE_STYLES,
    content: (
      <main>
        <HomeLink href="/support" />
        <h1>{title}</h1>
        {content}
        <LegalLinks />
      </main>
    ),
  });
}

/** The counterpart of `sendError` for routes that a browser opens. */
export function sendErrorPage(reply: FastifyReply, error: FastifyError | ApiError, returnPath: string): FastifyReply {
  const { code, message, details } = toApiError(error);
  if (code === 'internal_error') reply.log.error({ err: error }, 'Request failed');
  const [fieldMessage] = Object.values(details.fields ?? {});
  return sendSitePage(
    reply.code(HTTP_STATUS_BY_ERROR_CODE[code]),
    "That didn't work",
    <>
      <p class="notice danger" role="alert">
        {fieldMessage ?? message}
      </p>
      <a class="button secondary" href={returnPath}>
        Go back
      </a>
    </>,
  );
}
