import type { Account, TestApi } from '@reach/test-support/test-api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SESSION_STORAGE_KEY } from '../src/api/stored-session';
import { App } from '../src/app';
import { createFakeDeviceServices } from './fake-device-services';
import { resetNetwork } from './network';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 59, right: 0, bottom: 34, left: 0 },
};

const appStateListeners = new Set<(appState: AppStateStatus) => void>();
const urlListeners = new Set<(event: { url: string }) => void>();

/** The client of this test file's own server. Its database and clock are shared only by the tests of the file. */
export let api: TestApi;

function trackListeners(addEventListener: jest.Mock, listeners: Set<unknown>) {
  addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

// The first test loads most modules, which takes long with a cold transform cache.
configure({ asyncUtilTimeout: 90_000 });
afterEach(() => configure({ asyncUtilTimeout: 20_000 }));

beforeAll(async () => {
  api = await globalThis.host.startServer();
}, 120_000);

beforeEach(async () => {
  // Responses and socket events arrive at any time, so their updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetNetwork();
  focusManager.setFocused(true);
  trackListeners(AppState.addEventListener, appStateListeners);
  trackListeners(Linking.addEventListener, urlListeners);
  await AsyncStorage.clear();
});

/** A path becomes a universal link. */
function resolveUrl(url: string) {
  return url.startsWith('/') ? api.apiUrl + url : url;
}

interface RenderAppOptions {
  /** Starts signed in. Without it, the app uses the session that `deviceServices` holds, if any. */
  account?: Account;
  /** A path such as `/requests`, or a complete URL. */
  initialUrl?: string;
  deviceServices?: ReturnType<typeof createFakeDeviceServices>;
}

/** Launches the app against this test file's server. `restartApp` launches it again with the same storage. */
export async function renderApp({
  account,
  initialUrl,
  deviceServices = createFakeDeviceServices(),
}: RenderAppOptions = {}) {
  if (account)
    deviceServices.secureStorage.valuesByKey.set(SESSION_STORAGE_KEY, await api.createStoredSession(account));
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl ? resolveUrl(initialUrl) : null);

  const { unmount } = render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App deviceServices={deviceServices} apiUrl={api.apiUrl} />
    </SafeAreaProvider>,
  );
  await act(async () => undefined);

  async function restartApp(url = initialUrl) {
    unmount();
    return renderApp({ initialUrl: url, deviceServices });
  }

  return { deviceServices, restartApp };
}

/** Delivers a link to the running app. */
export function openUrl(url: string) {
  act(() => urlListeners.forEach((listener) => listener({ url: resolveUrl(url) })));
}

export function changeAppState(appState: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(appState)));
}
