import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import { sendSitePage } from '../../infrastructure/web/site-page';
import { addEmailCodePages, type EmailCodeForm } from '../auth/email-code-pages';
import { CsrfTokenContext, PostForm } from './components/forms';
import { CONSOLE_PATH, SEE_OTHER_STATUS } from './console-app';
import { createOperatorSession, deleteOperatorSession, findOperatorEmail } from './operator-sessions';

const SIGN_IN_PATH = '/operator/sign-in';
const SESSION_COOKIE_NAME = 'operator_session';

export function getCookieOptions({ settings }: ServerContext): CookieSerializeOptions {
  const isHttps = settings.PUBLIC_BASE_URL?.startsWith('https:') ?? false;
  return { path: CONSOLE_PATH, httpOnly: true, sameSite: 'strict', secure: isHttps };
}

function getSessionToken(request: FastifyRequest): string {
  return request.cookies[SESSION_COOKIE_NAME] ?? '';
}

function sendSignInPage(reply: FastifyReply, form: EmailCodeForm): FastifyReply {
  return sendSitePage(
    reply,
    'Operator console',
    <CsrfTokenContext.Provider value={reply.generateCsrf()}>
      <p class="muted">Sign in to review reports, verify creators and record payouts.</p>
      <PostForm action={form.action}>{form.fields}</PostForm>
    </CsrfTokenContext.Provider>,
  );
}

export function registerSignInRoutes(app: FastifyInstance, context: ServerContext): void {
  addEmailCodePages(app, context, {
    path: SIGN_IN_PATH,
    submitButton: <button>Sign in</button>,
    sendFormPage: sendSignInPage,
    async handleVerifiedEmail(reply, email) {
      const token = await createOperatorSession(context, email);
      return reply
        .setCookie(SESSION_COOKIE_NAME, token, getCookieOptions(context))
        .redirect(CONSOLE_PATH, SEE_OTHER_STATUS);
    },
  });
}

/** Makes every route of `app` redirect to sign-in unless the caller is an Operator, and adds sign-out. */
export function requireOperatorSession(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('operatorEmail', '');
  app.addHook('onRequest', async (request, reply) => {
    const operatorEmail = await findOperatorEmail(context, getSessionToken(request));
    if (!operatorEmail) return reply.redirect(SIGN_IN_PATH, SEE_OTHER_STATUS);
    request.operatorEmail = operatorEmail;
  });

  app.post('/operator/sign-out', async (request, reply) => {
    await deleteOperatorSession(context, getSessionToken(request), request.operatorEmail);
    return reply.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(context)).redirect(SIGN_IN_PATH, SEE_OTHER_STATUS);
  });
}
