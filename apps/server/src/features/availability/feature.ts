import {
  getAvailabilityEndpoint,
  listTimeZonesEndpoint,
  replaceAvailabilityEndpoint,
} from '@reach/contracts/availability';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { getSchedule, replaceAvailability } from './schedules';
import { listTimeZones } from './time-zones';

export const availabilityFeature: Feature = {
  registerRoutes(app, { database, clock }) {
    addRoute(app, getAvailabilityEndpoint, ({ user }) => getSchedule(database, user.id, clock.getNow()));
    addRoute(app, replaceAvailabilityEndpoint, ({ user, body }) => replaceAvailability(database, user.id, body));
    addRoute(app, listTimeZonesEndpoint, async () => ({ items: listTimeZones(), nextCursor: null }));
  },
};
