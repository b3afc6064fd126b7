import { createCallTokenEndpoint } from '@reach/contracts/calls';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { finalizeCalls } from './call-lifecycle';
import { createCallToken } from './participation';
import { registerSignalingRoute } from './signaling-route';
import { deleteUndeliveredSignals } from './signals';

export const callsFeature: Feature = {
  registerRoutes(app, context, subscriber) {
    addRoute(app, createCallTokenEndpoint, (apiCall) => createCallToken(context, apiCall.params.id, apiCall));
    registerSignalingRoute(app, context, subscriber);
  },
  scheduledJobs: {
    'finalize-calls': async (context) => {
      await deleteUndeliveredSignals(context.database);
      return finalizeCalls(context);
    },
  },
};
