import { getPromotionEndpoint } from '@reach/contracts/promotion';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { registerAppAssociationRoutes } from './app-association';
import { registerImageRoute } from './images/image-route';
import { registerProfilePageRoute } from './page/profile-page-route';
import { getPromotion } from './promotion';

export const promotionFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, getPromotionEndpoint, ({ user, baseUrl }) => getPromotion(context, user.id, baseUrl));
    registerImageRoute(app, context);
    registerProfilePageRoute(app, context);
    registerAppAssociationRoutes(app, context.settings);
  },
};
