import { createRequestEndpoint } from '@reach/contracts/requests';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { getRequestView } from '../requests/request-view';
import { createRequest } from './create-request';

export const checkoutFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, createRequestEndpoint, async ({ user, headers, body, baseUrl }) => {
      const requestId = await createRequest(context, {
        seekerId: user.id,
        clientKey: headers['idempotency-key'],
        input: body,
      });
      return getRequestView(context, requestId, { user, baseUrl });
    });
  },
};
