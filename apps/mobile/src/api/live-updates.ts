import { SECOND_MS } from '@reach/contracts/durations';
import type { ServerEvent } from '@reach/contracts/events';
import { getRequestEndpoint } from '@reach/contracts/requests';
import { getCurrentUserEndpoint } from '@reach/contracts/users';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { addNetworkChangeListener } from './connection';
import { openEventSocket } from './event-socket';
import { refetchRequestQueries, storeRequest } from './request-cache';
import type { SessionManager } from './session-manager';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Keeps the cache current by socket, or by polling while the socket is down. Returns a function that stops both. */
export function startLiveUpdates({ apiClient, queryClient, getToken, updateSession }: SessionManager): () => void {
  const controllersByRequestId = new Map<string, AbortController>();
  let isStopped = false;

  /** Aborts an earlier fetch of the same request, so that responses cannot be stored out of order. */
  async function refetchRequest(id: string): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    controllersByRequestId.get(id)?.abort();
    controllersByRequestId.set(id, controller);

    const request = await apiClient.callEndpoint(getRequestEndpoint, { params: { id } }, { signal }).catch(() => null);
    if (signal.aborted) return;
    controllersByRequestId.delete(id);
    if (request) storeRequest(queryClient, request);
    else refetchRequestQueries(queryClient);
  }

  /** If the token is revoked or the account is suspended, the API client handles the refusal. */
  async function refetchUser(): Promise<void> {
    const user = await apiClient.callEndpoint(getCurrentUserEndpoint, {}).catch(() => null);
    if (user && !isStopped) await updateSession({ user });
  }

  function handleEvent(event: ServerEvent): void {
    if (event.type === 'ready') refetchRequestQueries(queryClient);
    else void refetchRequest(event.requestId);
  }

  /** A connection that was suspended, or whose network was lost or changed, can be dead without a close event. */
  function reconnectWhenActive(): void {
    if (focusManager.isFocused() && onlineManager.isOnline()) socket.reopenSocket();
  }

  function pollWhileDisconnected(): void {
    if (!socket.isReady() && focusManager.isFocused()) refetchRequestQueries(queryClient);
  }

  const socket = openEventSocket({
    apiUrl: apiClient.apiUrl,
    getToken,
    onEvent: handleEvent,
    onUnauthenticated: refetchUser,
  });
  const pollInterval = setInterval(pollWhileDisconnected, POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(reconnectWhenActive);
  const unsubscribeFromOnline = onlineManager.subscribe(reconnectWhenActive);
  const removeNetworkChangeListener = addNetworkChangeListener(reconnectWhenActive);
  void refetchUser();

  return () => {
    isStopped = true;
    socket.closeSocket();
    clearInterval(pollInterval);
    unsubscribeFromFocus();
    unsubscribeFromOnline();
    removeNetworkChangeListener();
    controllersByRequestId.forEach((controller) => controller.abort());
  };
}
