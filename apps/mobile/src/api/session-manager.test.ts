import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeDeviceServices } from '../../test/fake-device-services';
import { getServerTime, recordServerTime, restoreServerTime } from './server-time';
import { createSessionManager } from './session-manager';
import { retryTokenRevocation } from './token-revocation';

const SESSION = { token: 'token', user: null, hasCreatorProfile: false };

function createSignedOutManager() {
  const deviceServices = createFakeDeviceServices();
  return { ...deviceServices, sessionManager: createSessionManager('http://127.0.0.1', deviceServices) };
}

beforeEach(async () => {
  globalThis.fetch = async () => new Response(null, { status: 204 });
  await AsyncStorage.clear();
});

// A reset of the Android keystore ends a session without a sign-out.
describe('a sign-in after a session that ended without a sign-out', () => {
  test("erases the earlier account's stored values", async () => {
    const { sessionManager } = createSignedOutManager();
    await AsyncStorage.setItem('onboarding-draft', '{"profile":{"handle":"first_account"}}');

    await sessionManager.startSession(SESSION);

    expect(await AsyncStorage.getItem('onboarding-draft')).toBeNull();
  });

  test("erases the earlier account's recordings", async () => {
    const { sessionManager, files } = createSignedOutManager();
    await files.saveDraft({ uri: 'file:///cache/recording.mp4', mimeType: 'video/mp4' }, 'request-1');

    await sessionManager.startSession(SESSION);

    expect(await files.listDrafts()).toEqual([]);
  });
});

test("a restart after a sign-out and a sign-in restores the server's time", async () => {
  const { sessionManager } = createSignedOutManager();
  recordServerTime(Date.parse('2040-06-01T00:00:00Z'));
  await sessionManager.signOut();
  await sessionManager.startSession(SESSION);

  await restoreServerTime();

  expect(getServerTime().getUTCFullYear()).toBe(2040);
});

test('a token is revoked after a restart when the app was killed during its revocation', async () => {
  const { sessionManager, secureStorage } = createSignedOutManager();
  await sessionManager.startSession(SESSION);
  globalThis.fetch = () => new Promise(() => undefined);
  await sessionManager.signOut();
  globalThis.fetch = jest.fn(async () => new Response(null, { status: 204 }));

  await retryTokenRevocation(sessionManager.apiClient, secureStorage);

  expect(fetch).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ method: 'DELETE', headers: { authorization: 'Bearer token' } }),
  );
});
