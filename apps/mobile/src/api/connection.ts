import { SECOND_MS } from '@reach/contracts/durations';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { ApiClient } from './api-client';

const HEALTH_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Reports the network and foreground state to TanStack Query, and checks the server while it is unreachable.
 * The API client reports the result of every call. Returns a function that stops the monitor.
 */
export function monitorConnection(apiClient: ApiClient): () => void {
  let hasNetwork = true;

  function checkServerWhileOffline(): void {
    if (hasNetwork && !onlineManager.isOnline()) void apiClient.checkHealth();
  }

  const removeNetworkListener = addNetworkListener(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    onlineManager.setOnline(hasNetwork);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // iOS is `inactive` behind a system dialog, which is not a visit to the background.
    focusManager.setFocused(appState !== 'background');
    checkServerWhileOffline();
  });
  const interval = setInterval(checkServerWhileOffline, HEALTH_CHECK_INTERVAL_MS);

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
    clearInterval(interval);
  };
}

/** Calls `listener` when the phone gains a network or moves to another one. Returns a function that removes it. */
export function addNetworkChangeListener(listener: () => void): () => void {
  let previousType: string | undefined;
  return addNetworkListener(({ type, isConnected }) => {
    if (isConnected && previousType !== undefined && type !== previousType) listener();
    previousType = type;
  });
}

/** Returns true while the phone has no network or the server does not answer. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
