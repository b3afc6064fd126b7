import { ApiError } from '@reach/contracts/errors';

import { createFakeDeviceServices } from '../../../../test/fake-device-services';
import { CallConnection } from './call-connection';

const ICE_CONFIGURATION = { iceServers: [{ urls: ['turn:127.0.0.1:3478'] }], iceTransportPolicy: 'relay' };
const CANDIDATE = { candidate: 'candidate:1 1 udp 41 127.0.0.1 50000 typ relay', sdpMid: '0', sdpMLineIndex: 0 };
const OFFER = { type: 'offer', connectionId: 'connection-1', offerId: 'offer-1', sdp: 'remote-offer' };
const ROOM_STATE = {
  type: 'room-state',
  startedAt: '2027-01-13T00:00:00.000Z',
  endsAt: '2027-01-13T00:15:00.000Z',
  presenceId: 'presence-1',
  peerPresenceId: 'peer-presence-1',
  havePartiesMet: true,
  isRefundExpected: false,
  feeSecuredAt: null,
  stayUntil: null,
};

let sockets;

class FakeWebSocket {
  static OPEN = 1;
  readyState = FakeWebSocket.OPEN;
  sentMessages = [];
  close = jest.fn();

  constructor() {
    sockets.push(this);
  }

  send(json) {
    this.sentMessages.push(JSON.parse(json));
  }
}

function listSentMessages(type) {
  return sockets.at(-1).sentMessages.filter((message) => message.type === type);
}

async function receiveMessage(message) {
  sockets.at(-1).onmessage({ data: JSON.stringify(message) });
  await jest.advanceTimersByTimeAsync(0);
}

async function advanceWithHeartbeats(secondCount) {
  for (let secondIndex = 0; secondIndex < secondCount; secondIndex += 1) {
    await receiveMessage({ type: 'heartbeat', serverTimeMs: Date.now() });
    await jest.advanceTimersByTimeAsync(1000);
  }
}

async function dropSocketAndRejoin() {
  sockets.at(-1).onclose({ code: 1006 });
  await jest.advanceTimersByTimeAsync(1000);
  await receiveMessage({ ...ROOM_STATE, presenceId: 'presence-2' });
}

async function joinRoom(role) {
  const { localStream, peerConnections } = createFakeDeviceServices().callMedia;
  const options = {
    role,
    localStream,
    fetchToken: jest.fn().mockResolvedValue({ signalingUrl: 'ws://127.0.0.1', ...ICE_CONFIGURATION }),
    onStateChange: jest.fn(),
    onDisconnect: jest.fn(),
  };
  const connection = new CallConnection(options);
  connection.joinCall();
  await jest.advanceTimersByTimeAsync(0);
  await receiveMessage(ROOM_STATE);
  return { ...options, connection, peerConnections, getState: () => options.onStateChange.mock.lastCall[0] };
}

async function connectSeeker() {
  const call = await joinRoom('seeker');
  await receiveMessage(OFFER);
  call.peerConnections[0].options.onRemoteStream('remote-stream');
  call.peerConnections[0].options.onConnectionStateChange('connected');
  return call;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-13T00:00:00.000Z') });
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
});

afterEach(() => jest.useRealTimers());

describe('negotiation', () => {
  test('the Seeker asks for an offer when the Creator is present', async () => {
    await joinRoom('seeker');

    expect(listSentMessages('offer-request')).toEqual([{ type: 'offer-request', connectionId: null }]);
  });

  test('the Seeker answers an offer', async () => {
    await joinRoom('seeker');

    await receiveMessage(OFFER);

    expect(listSentMessages('answer')).toEqual([{ type: 'answer', offerId: 'offer-1', sdp: 'local-answer' }]);
  });

  test("a connection uses the token's relay policy", async () => {
    const { peerConnections } = await connectSeeker();

    expect(peerConnections[0].options.iceConfiguration).toEqual(ICE_CONFIGURATION);
  });

  test('the Creator restarts ICE, with the relay policy, on the connection that the Seeker names', async () => {
    const { peerConnections } = await joinRoom('creator');
    await receiveMessage({ type: 'offer-request', connectionId: null });

    await receiveMessage({ type: 'offer-request', connectionId: listSentMessages('offer')[0].connectionId });

    expect(peerConnections[0].restartIce).toHaveBeenCalledWith(ICE_CONFIGURATION);
  });

  test('the Creator ignores the answer to a replaced offer', async () => {
    const { peerConnections } = await joinRoom('creator');
    await receiveMessage({ type: 'offer-request', connectionId: null });
    await receiveMessage({ type: 'offer-request', connectionId: null });

    await receiveMessage({ type: 'answer', offerId: listSentMessages('offer')[0].offerId, sdp: 'stale-answer' });

    expect(peerConnections[1].setRemoteDescription).not.toHaveBeenCalled();
  });

  test('a candidate gathered during an answer is sent after that answer', async () => {
    const { peerConnections } = await connectSeeker();
    peerConnections[0].createAnswer.mockImplementation(async () => {
      peerConnections[0].options.onIceCandidate(CANDIDATE);
      return { type: 'answer', sdp: 'local-answer' };
    });

    await receiveMessage({ ...OFFER, offerId: 'offer-2' });

    expect(sockets[0].sentMessages.slice(-2).map(({ type }) => type)).toEqual(['answer', 'candidate']);
  });

  test('a rejected candidate leaves the call connected', async () => {
    const { peerConnections, getState } = await connectSeeker();
    peerConnections[0].addIceCandidate.mockRejectedValue(new Error('Unknown ufrag'));

    await receiveMessage({ type: 'candidate', ...CANDIDATE });

    expect(getState().status).toBe('connected');
  });
});

describe('a media failure', () => {
  test('makes the Seeker ask for an ICE restart', async () => {
    const { peerConnections } = await connectSeeker();

    peerConnections[0].options.onConnectionStateChange('disconnected');

    expect(listSentMessages('offer-request').at(-1).connectionId).toBe('connection-1');
  });

  test('makes the Seeker ask for a new connection after 15 seconds', async () => {
    const { peerConnections } = await connectSeeker();
    peerConnections[0].options.onConnectionStateChange('failed');

    await advanceWithHeartbeats(15);

    expect(listSentMessages('offer-request').at(-1).connectionId).toBeNull();
  });

  test('is reported when nothing connects within 15 seconds', async () => {
    await joinRoom('creator');

    await advanceWithHeartbeats(15);

    expect(listSentMessages('media-report')).toEqual([{ type: 'media-report', result: 'failed' }]);
  });

  test('is not reported by a party who is alone', async () => {
    await joinRoom('seeker');
    await receiveMessage({ ...ROOM_STATE, peerPresenceId: null });

    await advanceWithHeartbeats(15);

    expect(listSentMessages('media-report')).toEqual([]);
  });

  test('ends the retries after 2 minutes', async () => {
    const { peerConnections, onDisconnect } = await connectSeeker();
    peerConnections[0].options.onConnectionStateChange('failed');

    await advanceWithHeartbeats(120);

    expect(onDisconnect.mock.calls).toEqual([['failed']]);
  });
});

describe('a lost socket', () => {
  test('keeps the video while retrying', async () => {
    const { getState } = await connectSeeker();

    sockets[0].onclose({ code: 1012 });

    expect(getState()).toMatchObject({ status: 'retrying', remoteStreamId: 'remote-stream' });
  });

  test('is replaced after a second', async () => {
    const { getState } = await connectSeeker();

    await dropSocketAndRejoin();

    expect(getState().status).toBe('connected');
  });

  test('is detected after 10 seconds without a heartbeat', async () => {
    const { getState } = await connectSeeker();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(getState().status).toBe('retrying');
  });

  test('is followed by the track state on the new socket', async () => {
    const { connection } = await connectSeeker();
    connection.setLocalTracks({ isCameraEnabled: false, isMicrophoneEnabled: true });

    await dropSocketAndRejoin();

    expect(listSentMessages('track-state')).toMatchObject([{ isCameraEnabled: false }]);
  });

  test.each([
    [119_999, []],
    [120_000, [['failed']]],
  ])('with an unreachable server has after %d ms the disconnections %j', async (elapsedMs, expectedCalls) => {
    const { fetchToken, onDisconnect } = await joinRoom('seeker');
    fetchToken.mockRejectedValue(new TypeError('Network request failed'));
    sockets[0].onclose({ code: 1006 });

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onDisconnect.mock.calls).toEqual(expectedCalls);
  });
});

describe('the end', () => {
  test('comes at endsAt for connected media, although the server is unreachable', async () => {
    const { fetchToken, onDisconnect } = await connectSeeker();
    fetchToken.mockRejectedValue(new TypeError('Network request failed'));

    await jest.advanceTimersByTimeAsync(15 * 60_000);

    expect(onDisconnect.mock.calls).toEqual([['ended']]);
  });

  test('closes the peer connection', async () => {
    const { peerConnections } = await connectSeeker();

    sockets[0].onclose({ code: 4410 });

    expect(peerConnections[0].close).toHaveBeenCalled();
  });

  test('is recognized from a refused token', async () => {
    const { fetchToken, onDisconnect } = await connectSeeker();
    fetchToken.mockRejectedValue(new ApiError('request_closed', 'This call is over'));
    sockets[0].onclose({ code: 1006 });

    await jest.advanceTimersByTimeAsync(1000);

    expect(onDisconnect.mock.calls).toEqual([['ended']]);
  });

  test('of a socket replaced by another device causes no reconnection', async () => {
    await connectSeeker();
    sockets[0].onclose({ code: 4409 });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(sockets).toHaveLength(1);
  });

  test('by leaving opens no socket for a token that arrives later', async () => {
    const { connection } = await connectSeeker();
    connection.joinCall();

    connection.leaveCall();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sockets).toHaveLength(1);
  });
});

test('withdraws the time at which the fee is secured while signaling is down', async () => {
  const { getState } = await joinRoom('creator');
  await receiveMessage({ ...ROOM_STATE, feeSecuredAt: '2027-01-13T00:05:00.000Z' });

  sockets.at(-1).onclose({ code: 1006 });

  expect(getState().room.feeSecuredAt).toBeNull();
});
