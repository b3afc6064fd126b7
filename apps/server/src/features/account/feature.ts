import { ApiError } from '@reach/contracts/errors';
import { getCurrentUserEndpoint, signUpEndpoint, updateCurrentUserEndpoint } from '@reach/contracts/users';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { changeDisplayName, completeSignUp } from './account';

export const accountFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, signUpEndpoint, ({ session, body }) => completeSignUp(context, session, body));
    addRoute(app, getCurrentUserEndpoint, async ({ user }) => {
      if (!user) throw new ApiError('not_found', 'Finish signing up first');
      return user;
    });
    addRoute(app, updateCurrentUserEndpoint, ({ user, body }) => changeDisplayName(context, user, body.displayName));
  },
};
