import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceServices } from '../device/device-services';
import { showToast } from '../ui/toast';
import { createApiClient, type ApiClient } from './api-client';
import { startCachePersistence } from './cache-persistence';
import { createQueryClient } from './query-client';
import { restoreServerTime, saveServerTime } from './server-time';
import { readStoredSession, SESSION_STORAGE_KEY, type Session } from './stored-session';
import { revokeToken } from './token-revocation';

export interface SessionState {
  isRestored: boolean;
  isSuspended: boolean;
  session: Session | null;
}

/** Owns the session and everything whose lifetime depends on it. */
export interface SessionManager {
  store: StoreApi<SessionState>;
  apiClient: ApiClient;
  queryClient: QueryClient;
  getToken: () => string | undefined;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  updateSession: (changes: Partial<Session>) => Promise<void>;
  /** Revokes the token, and erases the account's data from this device. */
  signOut: () => Promise<void>;
  /** Erases the account's data after the server rejected its token. */
  expireSession: () => void;
  stopCachePersistence: () => void;
}

async function eraseDeviceData({ files, notifications, secureStorage }: DeviceServices): Promise<void> {
  await Promise.allSettled([
    secureStorage.deleteItem(SESSION_STORAGE_KEY),
    AsyncStorage.clear(),
    files.listDrafts().then((drafts) => Promise.all(drafts.map((draft) => files.deleteFile(draft.uri)))),
    notifications.setBadgeCount(0),
    notifications.dismissNotifications(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

export function createSessionManager(apiUrl: string, deviceServices: DeviceServices): SessionManager {
  const { secureStorage } = deviceServices;
  const store = createStore<SessionState>(() => ({ isRestored: false, isSuspended: false, session: null }));
  const queryClient = createQueryClient();
  const apiClient = createApiClient({
    apiUrl,
    getToken,
    onTokenRenewed: (token) => void updateSession({ token }),
    onUnauthenticated: expireSession,
    onSuspended: () => store.setState({ isSuspended: true }),
  });
  let unsubscribePersister: (() => void) | undefined;

  function getToken(): string | undefined {
    return store.getState().session?.token;
  }

  async function activateSession(session: Session | null): Promise<void> {
    if (session?.user) unsubscribePersister ??= await startCachePersistence(queryClient, session.user.id);
    store.setState({ isRestored: true, session });
  }

  async function restoreSession(): Promise<void> {
    const [session] = await Promise.all([readStoredSession(secureStorage), restoreServerTime()]);
    await activateSession(session);
  }

  async function saveSession(session: Session): Promise<void> {
    await activateSession(session);
    await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }

  async function startSession(session: Session): Promise<void> {
    // The previous account leaves data behind if a response followed its sign-out, or its session became unreadable.
    queryClient.removeQueries();
    await eraseDeviceData(deviceServices);
    await saveServerTime();
    await saveSession(session);
  }

  async function updateSession(changes: Partial<Session>): Promise<void> {
    const { session } = store.getState();
    if (session) await saveSession({ ...session, ...changes });
  }

  function stopCachePersistence(): void {
    unsubscribePersister?.();
    unsubscribePersister = undefined;
  }

  async function endSession(): Promise<void> {
    stopCachePersistence();
    store.setState({ session: null, isSuspended: false });
    await queryClient.cancelQueries();
    queryClient.clear();
    await eraseDeviceData(deviceServices);
  }

  async function signOut(): Promise<void> {
    const token = getToken();
    if (token) void revokeToken(apiClient, secureStorage, token);
    await endSession();
  }

  function expireSession(): void {
    if (!getToken()) return;
    showToast("You've been signed out", 'info');
    void endSession();
  }

  return {
    store,
    apiClient,
    queryClient,
    getToken,
    restoreSession,
    startSession,
    updateSession,
    signOut,
    expireSession,
    stopCachePersistence,
  };
}
