import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';

const { host } = globalThis;
const openSockets = new Set<TestWebSocket>();
const networkListeners = new Set<(state: { isConnected: boolean }) => void>();
const CONNECTED_STATE = { hasNetwork: true, canReachServer: true, canOpenSockets: true };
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

function changeState(changes: Partial<typeof CONNECTED_STATE>) {
  const hadNetwork = state.hasNetwork;
  state = { ...state, ...changes };
  if (!state.canOpenSockets) openSockets.forEach((socket) => socket.terminate());
  if (state.hasNetwork === hadNetwork) return;
  act(() => networkListeners.forEach((listener) => listener({ isConnected: state.hasNetwork })));
}

/** Controls the app's connection. `api` is not affected. */
export const network = {
  goOffline: () => changeState({ hasNetwork: false, canReachServer: false, canOpenSockets: false }),
  goOnline: () => changeState(CONNECTED_STATE),
  /** The phone reports a network, but every call fails. */
  blockServer: () => changeState({ canReachServer: false, canOpenSockets: false }),
  blockSockets: () => changeState({ canOpenSockets: false }),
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
    listener({ isConnected: state.hasNetwork });
    return () => networkListeners.delete(listener);
  });
}
