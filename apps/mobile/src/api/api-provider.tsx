import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDeviceServices } from '../device/device-services';
import { OfflineContext } from '../ui/offline-context';
import { monitorConnection, useIsOffline } from './connection';
import { startLiveUpdates } from './live-updates';
import { SessionContext } from './session';
import { createSessionManager } from './session-manager';
import { retryTokenRevocation } from './token-revocation';

interface ApiProviderProps {
  apiUrl: string;
  children: ReactNode;
}

function getLastUpdateMs(queryClient: QueryClient): number {
  const queries = queryClient.getQueryCache().getAll();
  return Math.max(0, ...queries.map((query) => query.state.dataUpdatedAt));
}

/** Renders `children` once the session and its cached queries are restored, which needs no network. */
export function ApiProvider({ apiUrl, children }: ApiProviderProps): ReactNode {
  const deviceServices = useDeviceServices();
  const [sessionManager] = useState(() => createSessionManager(apiUrl, deviceServices));
  const { store, apiClient, queryClient } = sessionManager;
  const isRestored = useStore(store, (state) => state.isRestored);
  const activeUserId = useStore(store, (state) => (state.isSuspended ? undefined : state.session?.user?.id));
  const isOffline = useIsOffline();
  const offlineStatus = useMemo(
    () => ({ isOffline, updatedAtMs: isRestored ? getLastUpdateMs(queryClient) : undefined }),
    [isOffline, isRestored, queryClient],
  );

  useEffect(() => {
    void sessionManager.restoreSession();
    // Android remounts the app in the same runtime when it recreates the activity.
    return sessionManager.stopCachePersistence;
  }, [sessionManager]);
  useEffect(() => monitorConnection(apiClient), [apiClient]);
  useEffect(() => (activeUserId ? startLiveUpdates(sessionManager) : undefined), [activeUserId, sessionManager]);
  useEffect(() => {
    if (!isOffline) void retryTokenRevocation(apiClient, deviceServices.secureStorage);
  }, [apiClient, deviceServices, isOffline]);

  if (!isRestored) return null;
  return (
    <SessionContext value={sessionManager}>
      <QueryClientProvider client={queryClient}>
        <OfflineContext value={offlineStatus}>{children}</OfflineContext>
      </QueryClientProvider>
    </SessionContext>
  );
}
