import type { NotificationTopic } from '@reach/contracts/notifications';

/** Shown on lock screens and in mailboxes: it has no message text, and of the other party only the display name. */
export interface NotificationContent {
  topic: NotificationTopic;
  title: string;
  body: string;
  /** The app's link path that the notification opens. */
  path: string;
}
