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
  call: Viewer & { params: { id: string } },
  changeRequest: (transaction: Transaction, request: RequestRow, now: Date) => Promise<void>,
): Promise<PaidRequest> {
  await runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, call.params.id, call.user.id);
    await changeRequest(transaction, request, context.clock.getNow());
  });
  return getRequestView(context, call.params.id, call);
}

export const requestsFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, listRequestsEndpoint, (call) => listRequests(context, call.query, call));
    addRoute(app, getRequestSummaryEndpoint, ({ user }) => getRequestSummary(context, user));
    addRoute(app, getRequestEndpoint, (call) => getRequestView(context, call.params.id, call));
    addRoute(app, declineRequestEndpoint, (call) => applyAction(context, call, declineRequest));
    addRoute(app, cancelRequestEndpoint, (call) => applyAction(context, call, cancelCall));
    addRoute(app, refundRequestEndpoint, (call) =>
      applyAction(context, call, (transaction, request, now) =>
        requestRefund(transaction, request, 'creator_refund', now),
      ),
    );
  },
  scheduledJobs: { 'expire-requests': expireRequests },
};
