import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';

const { host } = globalThis;
const openSockets = new Set<TestWebSocket>();
const networkListeners = new Set<(state: { type: string; isConnected: boolean }) => void>();
const CONNECTED_STATE = { networkType: 'wifi', canReachServer: true, canOpenSockets: true };
let state = CONNECTED_STATE;

class TestWebSocket extends host.WebSocket {
  constructor(url: string) {
    super(url);
    openSockets.add(this);
    this.on('close', () => openSockets.delete(this));
    // Unlike a phone's WebSocket, `ws` throws an error event that has no listener.
    this.on('error', () => undefined);
    if (!state.canOpenSockets) this.terminate();
  }
}

function getNetInfoState() {
  return { type: state.networkType, isConnected: state.networkType !== 'none' };
}

function changeState(changes: Partial<typeof CONNECTED_STATE>) {
  const previousNetworkType = state.networkType;
  state = { ...state, ...changes };
  if (!state.canOpenSockets) openSockets.forEach((socket) => socket.terminate());
  if (state.networkType === previousNetworkType) return;
  act(() => networkListeners.forEach((listener) => listener(getNetInfoState())));
}

/** Controls the app's connection. `api` is not affected. */
export const network = {
  goOffline: () => changeState({ networkType: 'none', canReachServer: false, canOpenSockets: false }),
  goOnline: () => changeState(CONNECTED_STATE),
  /** The phone reports a network, but every call fails. */
  blockServer: () => changeState({ canReachServer: false, canOpenSockets: false }),
  blockSockets: () => changeState({ canOpenSockets: false }),
  /** The open sockets receive nothing more, not even a close event. New sockets work. */
  stallSockets: () => openSockets.forEach((socket) => socket.removeAllListeners('message')),
  switchToCellular: () => changeState({ networkType: 'cellular' }),
};

/** Gives the app a working `fetch` (a `jest.fn`), `WebSocket` and NetInfo. */
export function resetNetwork() {
  state = CONNECTED_STATE;
  globalThis.WebSocket = TestWebSocket;
  globalThis.fetch = jest.fn((url, init) =>
    state.canReachServer ? host.fetch(url, init) : Promise.reject(new TypeError('Network request failed')),
  );
  jest.mocked(addNetworkListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    listener(getNetInfoState());
    return () => networkListeners.delete(listener);
  });
}
