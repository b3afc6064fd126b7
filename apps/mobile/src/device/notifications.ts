import type { PermissionStatus } from './permissions';

/** Receives the unvalidated `data` of the tapped push message. */
export type NotificationTapListener = (data: unknown) => void;

export interface NotificationService {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the Expo push token, or null when this build has no push configuration. Rejects on a network error. */
  getPushToken(): Promise<string | null>;
  /** Also delivers, once, the tap that launched the app. Returns a function that removes the listener. */
  addTapListener(listener: NotificationTapListener): () => void;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the app's delivered notifications from the lock screen and the notification center. */
  dismissNotifications(): Promise<void>;
}
