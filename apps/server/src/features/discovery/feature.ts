import { listSlotsEndpoint } from '@reach/contracts/availability';
import { getCreatorProfileEndpoint, searchCreatorsEndpoint } from '@reach/contracts/discovery';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { getCreatorProfile, listCreatorSlots } from './profile';
import { searchCreators } from './search';

export const discoveryFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, searchCreatorsEndpoint, ({ query, baseUrl }) => searchCreators(context.database, query, baseUrl));
    addRoute(app, getCreatorProfileEndpoint, ({ params, baseUrl }) =>
      getCreatorProfile(context, params.handle, baseUrl),
    );
    addRoute(app, listSlotsEndpoint, ({ params }) => listCreatorSlots(context, params.handle));
  },
};
