import { Camera } from 'expo-camera';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createCaptureProtection } from './capture-protection';
import { cardPage } from './card-page';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { secureStorage } from './secure-storage';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const PERMISSION_RESPONSES = {
  granted: { granted: true, canAskAgain: true },
  undetermined: { granted: false, canAskAgain: true },
  denied: { granted: false, canAskAgain: false },
};

describe('capture protection', () => {
  function acquireTwoLocks() {
    const captureProtection = createCaptureProtection();
    return Promise.all([captureProtection.acquireLock(), captureProtection.acquireLock()]);
  }

  test('blocks capture once for concurrent locks', async () => {
    const locks = await acquireTwoLocks();

    expect(locks.map((lock) => lock.isCaptureBlocked)).toEqual([true, true]);
    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  });

  test('keeps blocking when one of two locks is released twice', async () => {
    const [firstLock] = await acquireTwoLocks();

    firstLock.release();
    firstLock.release();

    expect(allowScreenCaptureAsync).not.toHaveBeenCalled();
  });

  test('allows capture after the last release', async () => {
    const [firstLock, secondLock] = await acquireTwoLocks();

    firstLock.release();
    secondLock.release();

    expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
  });

  test('blocks capture again after a release', async () => {
    const captureProtection = createCaptureProtection();
    (await captureProtection.acquireLock()).release();

    await captureProtection.acquireLock();

    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(2);
  });

  test('tells every lock when the system cannot block capture', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    preventScreenCaptureAsync.mockRejectedValueOnce(new Error('No key window'));

    const locks = await acquireTwoLocks();

    expect(locks.map((lock) => lock.isCaptureBlocked)).toEqual([false, false]);
  });
});

describe('camera and microphone permissions', () => {
  test.each([
    ['granted', 'granted', 'granted'],
    ['granted', 'undetermined', 'undetermined'],
    ['granted', 'denied', 'denied'],
    ['denied', 'undetermined', 'denied'],
  ])('camera %s and microphone %s give %s', async (cameraStatus, microphoneStatus, expected) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[cameraStatus]);
    Camera.getMicrophonePermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[microphoneStatus]);

    await expect(permissions.getCameraAndMicrophoneStatus()).resolves.toBe(expected);
  });

  test('a request is denied when only the microphone is refused', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.granted);
    Camera.requestMicrophonePermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.denied);

    await expect(permissions.requestCameraAndMicrophone()).resolves.toBe('denied');
  });
});

describe('notifications', () => {
  const tapResponse = { notification: { request: { content: { data: { requestId: 'request-1' } } } } };

  test('shows a notification that arrives in the foreground', async () => {
    createNotifications();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    await expect(handler.handleNotification()).resolves.toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });

  test('creates a channel for the permission prompt on Android only', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.granted);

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

  test('delivers a tap while the app is running', () => {
    const listener = jest.fn();
    createNotifications().addTapListener(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(tapResponse);

    expect(listener.mock.calls).toEqual([[{ requestId: 'request-1' }]]);
  });

  test('consumes the tap that launched the app', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(tapResponse);

    createNotifications().addTapListener(listener);

    expect(listener.mock.calls).toEqual([[{ requestId: 'request-1' }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});

describe('card page', () => {
  test('opens an ephemeral session that ends at the return URL', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

    await cardPage.openCardPage('http://127.0.0.1/card');

    expect(openAuthSessionAsync).toHaveBeenCalledWith('http://127.0.0.1/card', 'reach://card-setup', {
      preferEphemeralSession: true,
    });
  });
});

test('secure storage keeps a secret on this device only', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', { keychainAccessible: 'this-device-only' });
});
