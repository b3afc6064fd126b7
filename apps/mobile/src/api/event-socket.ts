import { SECOND_MS } from '@reach/contracts/durations';
import { EVENTS_PATH, serverEventSchema, UNAUTHENTICATED_CLOSE_CODE, type ServerEvent } from '@reach/contracts/events';

const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

interface EventSocketOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  onEvent: (event: ServerEvent) => void;
  onUnauthenticated: () => void;
}

interface EventSocket {
  /** Returns true while the server delivers events. */
  isReady: () => boolean;
  /** Replaces the connection immediately. */
  reopenSocket: () => void;
  closeSocket: () => void;
}

/** Exponential backoff. The jitter spreads out the clients that one server restart disconnected. */
function calculateReconnectDelayMs(failureCount: number): number {
  return Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random() / 2);
}

export function openEventSocket({ apiUrl, getToken, onEvent, onUnauthenticated }: EventSocketOptions): EventSocket {
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isReady = false;
  let socket = createSocket();

  function createSocket(): WebSocket {
    const newSocket = new WebSocket(apiUrl.replace(/^http/, 'ws') + EVENTS_PATH);
    newSocket.onopen = () => newSocket.send(JSON.stringify({ type: 'authenticate', token: getToken() }));
    newSocket.onmessage = ({ data }) => handleMessage(data);
    newSocket.onclose = ({ code }) => handleClose(code);
    return newSocket;
  }

  function handleMessage(json: string): void {
    // A newer server can send event types that this version does not know.
    const { data: event } = serverEventSchema.safeParse(JSON.parse(json));
    if (event?.type === 'ready') {
      isReady = true;
      failureCount = 0;
    }
    if (event) onEvent(event);
  }

  function handleClose(code: number | undefined): void {
    isReady = false;
    reconnectTimeout = setTimeout(reopenSocket, calculateReconnectDelayMs(failureCount));
    failureCount += 1;
    if (code === UNAUTHENTICATED_CLOSE_CODE) onUnauthenticated();
  }

  function closeSocket(): void {
    clearTimeout(reconnectTimeout);
    isReady = false;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function reopenSocket(): void {
    closeSocket();
    socket = createSocket();
  }

  return { isReady: () => isReady, reopenSocket, closeSocket };
}
