import {
  getNotificationPreferencesEndpoint,
  registerPushTokenEndpoint,
  setNotificationPreferencesEndpoint,
} from '@reach/contracts/notifications';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { registerAppLinkPage } from './app-link-page';
import { deliverNotification } from './deliver-notification';
import { notifyRequestChange } from './notify-request-change';
import { getPreferences, setPreferences } from './preferences';
import { registerPushToken } from './push-tokens';
import { sendReminders } from './send-reminders';
import { unlockAbandonedJobs } from './unlock-abandoned-jobs';

export const notificationsFeature: Feature = {
  registerRoutes(app, { database }) {
    addRoute(app, getNotificationPreferencesEndpoint, ({ session }) => getPreferences(database, session.subject));
    addRoute(app, setNotificationPreferencesEndpoint, ({ session, body }) =>
      setPreferences(database, session.subject, body),
    );
    addRoute(app, registerPushTokenEndpoint, ({ session, body }) =>
      registerPushToken(database, session.id, body.pushToken),
    );
    registerAppLinkPage(app);
  },
  jobs: { 'notify-request-change': notifyRequestChange, 'deliver-notification': deliverNotification },
  scheduledJobs: {
    'send-reminders': async (context) => {
      await unlockAbandonedJobs(context.database);
      return sendReminders(context);
    },
  },
};
