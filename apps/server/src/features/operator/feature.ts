import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import { ApiError } from '@reach/contracts/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Feature } from '../../context';
import { sendErrorPage } from '../../infrastructure/web/site-page';
import { registerAuditRoutes } from './audit-routes';
import { getCookieOptions, registerSignInRoutes, requireOperatorSession } from './authentication';
import { registerFailedPaymentRoutes } from './failed-payment-routes';
import { registerJobRoutes } from './job-routes';
import { registerPayoutRoutes } from './payout-routes';
import { registerReportRoutes } from './reports/report-routes';
import { getSection } from './sections';
import { registerSuspensionRoutes } from './suspension-routes';
import { registerVerificationRoutes } from './verification-routes';

function sendConsoleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const isCsrfError = String(error.code).startsWith('FST_CSRF_');
  const shownError = isCsrfError ? new ApiError('forbidden', 'This form has expired. Go back and try again.') : error;
  return sendErrorPage(reply, shownError, getSection(request.url).path);
}

export const operatorFeature: Feature = {
  async registerRoutes(app, context) {
    await app.register(formBody);
    await app.register(cookie, { secret: context.keys.cookie });
    await app.register(csrfProtection, { cookieOpts: { ...getCookieOptions(context), signed: true } });
    app.addHook('preValidation', (request, reply, done) => {
      if (request.method === 'POST') app.csrfProtection(request, reply, done);
      else done();
    });
    // The console is not part of the OpenAPI document.
    app.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, hide: true };
    });
    app.setErrorHandler(sendConsoleError);

    registerSignInRoutes(app, context);
    await app.register(async (consoleApp) => {
      requireOperatorSession(consoleApp, context);
      registerReportRoutes(consoleApp, context);
      registerVerificationRoutes(consoleApp, context);
      registerSuspensionRoutes(consoleApp, context);
      registerFailedPaymentRoutes(consoleApp, context);
      registerPayoutRoutes(consoleApp, context);
      registerJobRoutes(consoleApp, context);
      registerAuditRoutes(consoleApp, context);
    });
  },
};
