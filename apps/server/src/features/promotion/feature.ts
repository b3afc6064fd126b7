import { getPromotionEndpoint } from '@reach/contracts/promotion';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { registerAppAssociationRoutes } from './app-association';
import { registerImageRoute } from './images/image-route';
import { registerProfilePageRoutes } from './page/profile-page-routes';
import { getPromotion } from './promotion';

export const promotionFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, getPromotionEndpoint, ({ user, baseUrl }) => getPromotion(context, user.id, baseUrl));
    registerImageRoute(app, context);
    registerProfilePageRoutes(app, context);
    registerAppAssociationRoutes(app, context.settings);
  },
};
