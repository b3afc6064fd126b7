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
    addRoute(app, blockUserEndpoint, async (call) => {
      await blockOtherParty(context, call.params.id, call.user);
      return getRequestView(context, call.params.id, call);
    });
    addRoute(app, listBlocksEndpoint, (call) => listBlocks(context.database, call.query, call));
    addRoute(app, deleteBlockEndpoint, ({ params, user }) => deleteBlock(context.database, params.id, user));
  },
};
