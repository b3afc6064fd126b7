import { getEarningsReportEndpoint, type ReportQuery } from '@reach/contracts/earnings';
import { getReportFileName } from '@reach/contracts/report-periods';
import type { User } from '@reach/contracts/users';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import { CSV_CONTENT_TYPE } from '../../infrastructure/csv';
import { addRoute } from '../../infrastructure/http/add-route';
import { sendObject } from '../../infrastructure/http/send-object';
import { verifySignedUrl } from '../../infrastructure/http/signed-url';
import { getReportSummary } from './earnings-summary';
import { ensureInvoicePdf, getInvoicePdfPath } from './invoice-files';
import { listInvoices } from './invoice-list';
import { PDF_CONTENT_TYPE } from './pdf/pdf-pool';
import { createReportCsv, createReportPdf } from './report-files';

export function addInvoicePdfRoute(app: FastifyInstance, context: ServerContext): void {
  app.get<{ Params: { id: string } }>(getInvoicePdfPath(':id'), { schema: { hide: true } }, async (request, reply) => {
    verifySignedUrl(context, request.url);
    const { key, fileName } = await ensureInvoicePdf(context, request.params.id);
    reply.header('content-disposition', `inline; filename="${fileName}"`);
    return sendObject(reply, context.mediaStore, { key, contentType: PDF_CONTENT_TYPE });
  });
}

async function sendReportFile(
  context: ServerContext,
  request: FastifyRequest<{ Querystring: ReportQuery }>,
  reply: FastifyReply,
): Promise<FastifyReply | undefined> {
  const { format, startMonth, endMonth } = request.query;
  if (format === 'json') return undefined;

  const creator = request.session?.user as User;
  const period = { startMonth, endMonth };
  const isCsv = format === 'csv';
  const content = isCsv
    ? createReportCsv(context.database, creator.id, period)
    : await createReportPdf(context, creator.id, period);
  return reply
    .type(isCsv ? CSV_CONTENT_TYPE : PDF_CONTENT_TYPE)
    .header('content-disposition', `attachment; filename="${getReportFileName(period, format)}"`)
    .send(content);
}

/** `addRoute` sends JSON only, so a hook in this route's own scope answers the file formats. */
export async function addReportRoute(app: FastifyInstance, context: ServerContext): Promise<void> {
  await app.register(async (scope) => {
    scope.addHook<{ Querystring: ReportQuery }>('preHandler', (request, reply) =>
      sendReportFile(context, request, reply),
    );
    addRoute(scope, getEarningsReportEndpoint, async ({ user, query: { startMonth, endMonth, cursor, limit } }) => {
      const period = { startMonth, endMonth };
      const [summary, page] = await Promise.all([
        getReportSummary(context.database, user.id, period),
        listInvoices(context.database, user.id, { cursor, limit, period }),
      ]);
      return { ...summary, ...page };
    });
  });
}
