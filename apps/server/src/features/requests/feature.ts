import {
  cancelRequestEndpoint,
  declineRequestEndpoint,
  getRequestEndpoint,
  getRequestSummaryEndpoint,
  listRequestsEndpoint,
  refundRequestEndpoint,
  type PaidRequest,
} from '@reach/contracts/requests';
import type { Feature, ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../infrastructure/database/database';
import type { RequestRow } from '../../infrastructure/database/schema/requests';
import { addRoute } from '../../infrastructure/http/add-route';
import { expireRequests } from './expire-requests';
import { cancelCall, declineRequest, requestRefund } from './request-actions';
import { listRequests } from './request-list';
import { lockRequest } from './request-store';
import { getRequestSummary } from './request-summary';
import { getRequestView, type Viewer } from './request-view';

/** Locks the caller's request, applies `changeRequest` to it, and returns the result. */
async function applyAction(
  context: ServerContext,
  apiCall: Viewer & { params: { id: string } },
  changeRequest: (transaction: Transaction, request: RequestRow, now: Date) => Promise<void>,
): Promise<PaidRequest> {
  await runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, apiCall.params.id, apiCall.user.id);
    await changeRequest(transaction, request, context.clock.getNow());
  });
  return getRequestView(context, apiCall.params.id, apiCall);
}

export const requestsFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, listRequestsEndpoint, (apiCall) => listRequests(context, apiCall.query, apiCall));
    addRoute(app, getRequestSummaryEndpoint, ({ user }) => getRequestSummary(context, user));
    addRoute(app, getRequestEndpoint, (apiCall) => getRequestView(context, apiCall.params.id, apiCall));
    addRoute(app, declineRequestEndpoint, (apiCall) => applyAction(context, apiCall, declineRequest));
    addRoute(app, cancelRequestEndpoint, (apiCall) => applyAction(context, apiCall, cancelCall));
    addRoute(app, refundRequestEndpoint, (apiCall) =>
      applyAction(context, apiCall, (transaction, request, now) =>
        requestRefund(transaction, request, 'creator_refund', now),
      ),
    );
  },
  scheduledJobs: { 'expire-requests': expireRequests },
};
