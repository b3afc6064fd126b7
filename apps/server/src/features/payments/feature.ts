import {
  completeCardSetupEndpoint,
  createCardSetupEndpoint,
  listPaymentMethodsEndpoint,
  removePaymentMethodEndpoint,
} from '@reach/contracts/payment-methods';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { voidHold } from './holds';
import { completeCardSetup, createCardSetup, listPaymentMethods, removePaymentMethod } from './payment-methods';

export const paymentsFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, listPaymentMethodsEndpoint, async ({ user }) => ({
      items: await listPaymentMethods(context, user.id),
      nextCursor: null,
    }));
    addRoute(app, createCardSetupEndpoint, ({ user, body, baseUrl }) =>
      createCardSetup(context, user.id, { returnUrl: body.returnUrl, baseUrl }),
    );
    addRoute(app, completeCardSetupEndpoint, ({ user, params }) => completeCardSetup(context, user.id, params.id));
    addRoute(app, removePaymentMethodEndpoint, ({ user, params }) => removePaymentMethod(context, user.id, params.id));
  },
  jobs: { 'void-hold': voidHold },
};
