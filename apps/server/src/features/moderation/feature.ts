import {
  blockUserEndpoint,
  deleteBlockEndpoint,
  listBlocksEndpoint,
  reportProfileEndpoint,
  reportRequestEndpoint,
} from '@reach/contracts/moderation';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { getRequestView } from '../requests/request-view';
import { deleteBlock, listBlocks } from './block-list';
import { blockOtherParty } from './block-other-party';
import { reportProfile, reportRequest } from './reports';

export const moderationFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, reportRequestEndpoint, ({ params, body, user }) =>
      reportRequest(context, params.id, { reporterId: user.id, reason: body.reason }),
    );
    addRoute(app, reportProfileEndpoint, ({ params, body, user }) =>
      reportProfile(context, params.handle, { reporterId: user.id, reason: body.reason }),
    );
    addRoute(app, blockUserEndpoint, async (apiCall) => {
      await blockOtherParty(context, apiCall.params.id, apiCall.user);
      return getRequestView(context, apiCall.params.id, apiCall);
    });
    addRoute(app, listBlocksEndpoint, (apiCall) => listBlocks(context.database, apiCall.query, apiCall));
    addRoute(app, deleteBlockEndpoint, ({ params, user }) => deleteBlock(context.database, params.id, user));
  },
};
