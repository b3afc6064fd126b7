import { getAvailabilityEndpoint, replaceAvailabilityEndpoint } from '@reach/contracts/availability';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { getSchedule, replaceAvailability } from './schedules';

export const availabilityFeature: Feature = {
  registerRoutes(app, { database, clock }) {
    addRoute(app, getAvailabilityEndpoint, ({ user }) => getSchedule(database, user.id, clock.getNow()));
    addRoute(app, replaceAvailabilityEndpoint, ({ user, body }) => replaceAvailability(database, user.id, body));
  },
};
