import { replaceRequestCardEndpoint } from '@reach/contracts/requests';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { getRequestView } from '../requests/request-view';
import { payWithAnotherCard } from './pay-with-another-card';
import { reconcilePayments } from './reconcile-payments';
import { renewHolds } from './renew-holds';
import { settlePayment } from './settle-payment';

export const settlementFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, replaceRequestCardEndpoint, async ({ user, params, body, baseUrl }) => {
      await payWithAnotherCard(context, params.id, { seekerId: user.id, paymentMethodId: body.paymentMethodId });
      return getRequestView(context, params.id, { user, baseUrl });
    });
  },
  jobs: { 'settle-payment': settlePayment },
  scheduledJobs: { 'renew-holds': renewHolds, 'reconcile-payments': reconcilePayments },
};
