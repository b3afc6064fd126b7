import {
  checkHandleEndpoint,
  createCreatorProfileEndpoint,
  getOwnCreatorProfileEndpoint,
  requestVerificationEndpoint,
  updateCreatorProfileEndpoint,
  updatePayoutDetailsEndpoint,
} from '@reach/contracts/creators';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { consumeSignInCode } from '../auth/sign-in-codes';
import {
  createCreatorProfile,
  getOwnCreatorProfile,
  setCreatorProfileColumns,
  updateCreatorProfile,
} from './creator-profiles';
import { refreshCreatorStatistics } from './creator-statistics';
import { isHandleAvailable } from './handles';
import { encryptPayoutDetails } from './payout-details';

export const creatorsFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, getOwnCreatorProfileEndpoint, ({ user, baseUrl }) => getOwnCreatorProfile(context, user.id, baseUrl));
    addRoute(app, createCreatorProfileEndpoint, async ({ user, body, baseUrl }) => {
      await createCreatorProfile(context, user, body);
      return getOwnCreatorProfile(context, user.id, baseUrl);
    });
    addRoute(app, updateCreatorProfileEndpoint, async ({ user, body, baseUrl }) => {
      await updateCreatorProfile(context, user.id, body);
      return getOwnCreatorProfile(context, user.id, baseUrl);
    });
    addRoute(app, updatePayoutDetailsEndpoint, async ({ user, body, baseUrl }) => {
      await consumeSignInCode(context, user.email, body.code);
      const payoutRef = encryptPayoutDetails(context.keys, body.payout);
      await setCreatorProfileColumns(context.database, user.id, { payoutRef });
      return getOwnCreatorProfile(context, user.id, baseUrl);
    });
    addRoute(app, requestVerificationEndpoint, async ({ user, body, baseUrl }) => {
      const verificationRequest = { verificationUrl: body.url, verificationRequestedAt: context.clock.getNow() };
      await setCreatorProfileColumns(context.database, user.id, verificationRequest);
      return getOwnCreatorProfile(context, user.id, baseUrl);
    });
    addRoute(app, checkHandleEndpoint, async ({ user, params }) => ({
      isAvailable: await isHandleAvailable(context.database, params.handle, user.id),
    }));
  },
  jobs: { 'refresh-creator-statistics': refreshCreatorStatistics },
};
