import {
  createInvoicePdfUrlEndpoint,
  getEarningsEndpoint,
  listInvoicesEndpoint,
  listPayoutsEndpoint,
} from '@reach/contracts/earnings';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { getEarnings } from './earnings-summary';
import { addInvoicePdfRoute, addReportRoute } from './file-routes';
import { createInvoicePdfUrl } from './invoice-files';
import { listInvoices } from './invoice-list';
import { enqueueMonthlyReports, sendMonthlyReport } from './monthly-reports';
import { listPayouts } from './payouts';

export const earningsFeature: Feature = {
  async registerRoutes(app, context) {
    addRoute(app, getEarningsEndpoint, ({ user }) => getEarnings(context, user.id));
    addRoute(app, listPayoutsEndpoint, ({ user, query }) => listPayouts(context.database, user.id, query));
    addRoute(app, listInvoicesEndpoint, ({ user, query }) => listInvoices(context.database, user.id, query));
    addRoute(app, createInvoicePdfUrlEndpoint, ({ user, params, baseUrl }) =>
      createInvoicePdfUrl(context, { invoiceId: params.id, creatorId: user.id, baseUrl }),
    );
    addInvoicePdfRoute(app, context);
    await addReportRoute(app, context);
  },
  jobs: { 'send-monthly-report': sendMonthlyReport },
  scheduledJobs: { 'enqueue-monthly-reports': enqueueMonthlyReports },
};
