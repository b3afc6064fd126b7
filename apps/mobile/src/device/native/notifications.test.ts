import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TAP_RESPONSE = { notification: { request: { content: { data: { requestId: 'request-1' } } } } };

test('shows a notification that arrives in the foreground', async () => {
  createNotifications();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  await expect(handler.handleNotification()).resolves.toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('creates a channel for the permission prompt on Android only', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });

  await createNotifications().requestPermission();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(Platform.select({ android: ['default'], ios: [] }));
});

test('gets the push token of the configured EAS project', async () => {
  Constants.expoConfig = { extra: { eas: { projectId: 'project-1' } } };
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: 'ExponentPushToken[1]' });

  await expect(createNotifications().getPushToken()).resolves.toBe('ExponentPushToken[1]');
  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'project-1' });
});

test('has no push token without an EAS project', async () => {
  Constants.expoConfig = { extra: { eas: {} } };

  await expect(createNotifications().getPushToken()).resolves.toBeNull();
});

test('rejects when the push token request fails', async () => {
  Constants.expoConfig = { extra: { eas: { projectId: 'project-1' } } };
  Notifications.getExpoPushTokenAsync.mockRejectedValue(new Error('ERR_NOTIFICATIONS_NETWORK_ERROR'));

  await expect(createNotifications().getPushToken()).rejects.toThrow('ERR_NOTIFICATIONS_NETWORK_ERROR');
});

test('clears the badge on iOS only, because Android would dismiss the delivered notifications', async () => {
  await createNotifications().setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync.mock.calls).toEqual(Platform.select({ android: [], ios: [[0]] }));
});

test('delivers a tap while the app is running', () => {
  const listener = jest.fn();
  createNotifications().addTapListener(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([[{ requestId: 'request-1' }]]);
});

test('consumes the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  createNotifications().addTapListener(listener);

  expect(listener.mock.calls).toEqual([[{ requestId: 'request-1' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
