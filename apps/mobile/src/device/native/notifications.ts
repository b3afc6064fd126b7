import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationService, NotificationTapListener } from '../notifications';
import type { PermissionStatus } from '../permissions';
import { getPermissionStatus } from './permission-status';

/** Android delivers notifications, and from version 13 shows the permission prompt, only once a channel exists. */
async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Messages, replies and calls',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function requestPermission(): Promise<PermissionStatus> {
  await ensureAndroidChannel();
  return getPermissionStatus([await Notifications.requestPermissionsAsync()]);
}

async function getPushToken(): Promise<string | null> {
  const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
  if (!projectId) {
    return null;
  }
  await ensureAndroidChannel();
  const token = await Notifications.getExpoPushTokenAsync({ projectId });
  return token.data;
}

function addTapListener(listener: NotificationTapListener): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next listener would receive this tap again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Android derives the badge from the delivered notifications, and a count of 0 would dismiss them all. */
async function setBadgeCount(count: number): Promise<void> {
  if (Platform.OS === 'ios') {
    await Notifications.setBadgeCountAsync(count);
  }
}

export function createNotifications(): NotificationService {
  // Applies to notifications that arrive in the foreground, where the microphone of a recording or a call would pick
  // up a sound. Without a sound, Android lists the notification but shows no banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus: async () => getPermissionStatus([await Notifications.getPermissionsAsync()]),
    requestPermission,
    getPushToken,
    addTapListener,
    setBadgeCount,
    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
  };
}
