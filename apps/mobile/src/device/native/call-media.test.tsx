import { render, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { EventEmitter } from 'node:events';
import { PermissionsAndroid, Platform } from 'react-native';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

import { callMedia } from './call-media';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('./call-audio', () => ({}));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  RTCPeerConnection: jest.fn(),
  RTCView: 'RTCView',
}));

const RELAY_CONFIGURATION = {
  iceServers: [{ urls: ['turn:127.0.0.1:3478'], username: 'user', credential: 'secret' }],
  iceTransportPolicy: 'relay',
};

beforeEach(() => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
});

function stubNativeStream({ hasAudio = true } = {}) {
  const audioTrack = { enabled: true };
  const videoTrack = { enabled: true, applyConstraints: jest.fn() };
  const nativeStream = {
    getTracks: () => [audioTrack, videoTrack],
    getAudioTracks: () => (hasAudio ? [audioTrack] : []),
    getVideoTracks: () => [videoTrack],
    toURL: () => 'local-stream',
    release: jest.fn(),
  };
  mediaDevices.getUserMedia.mockResolvedValue(nativeStream);
  return { nativeStream, audioTrack, videoTrack };
}

async function createConnection() {
  const emitter = new EventEmitter();
  const nativeConnection = {
    connectionState: 'new',
    addEventListener: (eventName, listener) => emitter.on(eventName, listener),
    addTrack: jest.fn(),
    createOffer: async () => ({ type: 'offer', sdp: 'offer-sdp' }),
    createAnswer: async () => ({ type: 'answer', sdp: 'answer-sdp' }),
    setLocalDescription: jest.fn(),
    setConfiguration: jest.fn(),
    restartIce: jest.fn(),
  };
  RTCPeerConnection.mockImplementation(() => nativeConnection);
  const callbacks = { onIceCandidate: jest.fn(), onConnectionStateChange: jest.fn(), onRemoteStream: jest.fn() };
  const streamStubs = stubNativeStream();
  const localStream = await callMedia.openLocalStream();
  const connection = localStream.createPeerConnection({ iceConfiguration: RELAY_CONFIGURATION, ...callbacks });
  return { connection, nativeConnection, emitter, ...callbacks, ...streamStubs };
}

describe('local stream', () => {
  test('opens the microphone and the front camera at 720p', async () => {
    stubNativeStream();

    await callMedia.openLocalStream();

    expect(mediaDevices.getUserMedia).toHaveBeenCalledWith({
      audio: true,
      video: { width: 1280, height: 720, frameRate: 30, facingMode: 'user' },
    });
  });

  test('requests the Bluetooth permission on Android only', async () => {
    stubNativeStream();

    await callMedia.openLocalStream();

    expect(PermissionsAndroid.request.mock.calls).toEqual(
      Platform.select({ android: [['android.permission.BLUETOOTH_CONNECT']], ios: [] }),
    );
  });

  test('releases the camera when the microphone is unavailable', async () => {
    const { nativeStream } = stubNativeStream({ hasAudio: false });

    await expect(callMedia.openLocalStream()).rejects.toThrow('hasAudio=false');
    expect(nativeStream.release).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['setMicrophoneEnabled', { audio: false, video: true }],
    ['setCameraEnabled', { audio: true, video: false }],
  ])('%s disables only its own track', async (methodName, expected) => {
    const { audioTrack, videoTrack } = stubNativeStream();
    const localStream = await callMedia.openLocalStream();

    localStream[methodName](false);

    expect({ audio: audioTrack.enabled, video: videoTrack.enabled }).toEqual(expected);
  });

  test('keeps the resolution when switching to the back camera', async () => {
    const { videoTrack } = stubNativeStream();
    const localStream = await callMedia.openLocalStream();

    await localStream.setCameraFacing('back');

    expect(videoTrack.applyConstraints).toHaveBeenCalledWith({
      width: 1280,
      height: 720,
      frameRate: 30,
      facingMode: 'environment',
    });
  });

  test('releases the capturer on close', async () => {
    const { nativeStream } = stubNativeStream();
    const localStream = await callMedia.openLocalStream();

    localStream.close();

    expect(nativeStream.release).toHaveBeenCalledTimes(1);
  });
});

describe('peer connection', () => {
  test('is created with the relay policy', async () => {
    await createConnection();

    expect(RTCPeerConnection).toHaveBeenCalledWith(RELAY_CONFIGURATION);
  });

  test('repeats the relay policy on an ICE restart', async () => {
    const { connection, nativeConnection } = await createConnection();

    connection.restartIce(RELAY_CONFIGURATION);

    expect(nativeConnection.setConfiguration).toHaveBeenCalledWith(RELAY_CONFIGURATION);
    expect(nativeConnection.restartIce).toHaveBeenCalledTimes(1);
  });

  test('sends both local tracks in one stream', async () => {
    const { nativeConnection, nativeStream, audioTrack, videoTrack } = await createConnection();

    expect(nativeConnection.addTrack.mock.calls).toEqual([
      [audioTrack, nativeStream],
      [videoTrack, nativeStream],
    ]);
  });

  test.each([
    ['createOffer', { type: 'offer', sdp: 'offer-sdp' }],
    ['createAnswer', { type: 'answer', sdp: 'answer-sdp' }],
  ])('%s returns the description that it set locally', async (methodName, expected) => {
    const { connection, nativeConnection } = await createConnection();

    await expect(connection[methodName]()).resolves.toEqual(expected);
    expect(nativeConnection.setLocalDescription).toHaveBeenCalledWith(expected);
  });

  test('reports candidates without the end-of-candidates marker', async () => {
    const { emitter, onIceCandidate } = await createConnection();

    emitter.emit('icecandidate', { candidate: { candidate: 'candidate:1', sdpMid: '0' } });
    emitter.emit('icecandidate', { candidate: null });

    expect(onIceCandidate.mock.calls).toEqual([[{ candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: null }]]);
  });

  test('reports the remote stream by its URL', async () => {
    const { emitter, onRemoteStream } = await createConnection();

    emitter.emit('track', { streams: [{ toURL: () => 'remote-stream' }] });

    expect(onRemoteStream).toHaveBeenCalledWith('remote-stream');
  });

  test('reports a connection failure', async () => {
    const { emitter, nativeConnection, onConnectionStateChange } = await createConnection();
    nativeConnection.connectionState = 'failed';

    emitter.emit('connectionstatechange');

    expect(onConnectionStateChange).toHaveBeenCalledWith('failed');
  });
});

test('orders an overlay stream above other video surfaces', () => {
  render(<callMedia.StreamView streamId="local-stream" isOverlay testID="self-view" />);

  expect(screen.getByTestId('self-view').props).toMatchObject({ streamURL: 'local-stream', zOrder: 1 });
});

test('releases the keep-awake lock under the tag that acquired it', async () => {
  await callMedia.setKeepAwakeEnabled(true);
  await callMedia.setKeepAwakeEnabled(false);

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['call']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['call']]);
});
