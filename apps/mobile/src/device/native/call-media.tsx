import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { PermissionsAndroid, Platform } from 'react-native';
import { mediaDevices, RTCPeerConnection, RTCView, type MediaStream } from 'react-native-webrtc';

import type {
  CallMediaService,
  LocalStream,
  PeerConnection,
  PeerConnectionOptions,
  StreamViewProps,
} from '../call-media';
import { setLoudspeakerEnabled, startAudioSession, stopAudioSession } from './call-audio';

const VIDEO_CONSTRAINTS = { width: 1280, height: 720, frameRate: 30 };
const KEEP_AWAKE_TAG = 'call';
const BLUETOOTH_CONNECT_MIN_API_LEVEL = 31;

function createPeerConnection(stream: MediaStream, options: PeerConnectionOptions): PeerConnection {
  const connection = new RTCPeerConnection(options.iceConfiguration);
  stream.getTracks().forEach((track) => connection.addTrack(track, stream));

  connection.addEventListener('connectionstatechange', () =>
    options.onConnectionStateChange(connection.connectionState),
  );
  connection.addEventListener('icecandidate', (event) => {
    if (event.candidate) {
      const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate;
      options.onIceCandidate({ candidate, sdpMid, sdpMLineIndex });
    }
  });
  connection.addEventListener('track', ({ streams: [remoteStream] }) => {
    if (remoteStream) {
      options.onRemoteStream(remoteStream.toURL());
    }
  });

  return {
    async createOffer() {
      const offer = await connection.createOffer();
      await connection.setLocalDescription(offer);
      return { type: 'offer', sdp: offer.sdp };
    },
    async createAnswer() {
      const answer = await connection.createAnswer();
      await connection.setLocalDescription(answer);
      return { type: 'answer', sdp: answer.sdp };
    },
    setRemoteDescription: (description) => connection.setRemoteDescription(description),
    addIceCandidate: (candidate) => connection.addIceCandidate(candidate),
    restartIce(iceConfiguration) {
      // setConfiguration replaces every field: omitting iceTransportPolicy would allow a direct connection.
      connection.setConfiguration(iceConfiguration);
      connection.restartIce();
    },
    close: () => connection.close(),
  };
}

/** A refusal only excludes Bluetooth headsets from audio routing. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= BLUETOOTH_CONNECT_MIN_API_LEVEL) {
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  }
}

async function openLocalStream(): Promise<LocalStream> {
  await requestBluetoothPermission();
  const stream = await mediaDevices.getUserMedia({ audio: true, video: { ...VIDEO_CONSTRAINTS, facingMode: 'user' } });
  const [audioTrack] = stream.getAudioTracks();
  const [videoTrack] = stream.getVideoTracks();
  // When only one permission is denied, getUserMedia omits that track instead of rejecting.
  if (!audioTrack || !videoTrack) {
    stream.release();
    throw new Error(`Local stream lacks a track: hasAudio=${Boolean(audioTrack)}, hasVideo=${Boolean(videoTrack)}`);
  }

  return {
    streamId: stream.toURL(),
    setMicrophoneEnabled(isEnabled) {
      audioTrack.enabled = isEnabled;
    },
    setCameraEnabled(isEnabled) {
      videoTrack.enabled = isEnabled;
    },
    setCameraFacing: (facing) =>
      videoTrack.applyConstraints({ ...VIDEO_CONSTRAINTS, facingMode: facing === 'front' ? 'user' : 'environment' }),
    createPeerConnection: (options) => createPeerConnection(stream, options),
    // track.stop() only disables a track; release() frees the capturer.
    close: () => stream.release(),
  };
}

function StreamView({ streamId, isMirrored = false, isOverlay = false, style, testID }: StreamViewProps): ReactElement {
  return (
    <RTCView
      streamURL={streamId}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOverlay ? 1 : 0}
      style={style}
      testID={testID}
    />
  );
}

export const callMedia: CallMediaService = {
  openLocalStream,
  StreamView,
  startAudioSession,
  stopAudioSession,
  setLoudspeakerEnabled: (isEnabled) => void setLoudspeakerEnabled(isEnabled),
  setKeepAwakeEnabled: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
};
