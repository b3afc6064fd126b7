import type {
  CallMediaService,
  LocalStream,
  PeerConnection,
  PeerConnectionOptions,
  SessionDescription,
  StreamViewProps,
} from '@reach/mobile/src/device/call-media';
import { useEffect, useRef, type ReactElement } from 'react';

import { closeCameraStream, openCameraStream } from './camera-stream';
import { VideoSurface } from './video-surface';

const streamsById = new Map<string, MediaStream>();

/** A remote stream keeps its `id` across peer connections, so each registration gets a new one. */
function registerStream(stream: MediaStream): string {
  const streamId = crypto.randomUUID();
  streamsById.set(streamId, stream);
  return streamId;
}

function createPeerConnection(stream: MediaStream, options: PeerConnectionOptions): PeerConnection {
  const connection = new RTCPeerConnection(options.iceConfiguration);
  // As on a phone, remote audio plays whether or not a StreamView is mounted.
  const remoteAudio = Object.assign(new Audio(), { autoplay: true });
  stream.getTracks().forEach((track) => connection.addTrack(track, stream));

  connection.onconnectionstatechange = () => options.onConnectionStateChange(connection.connectionState);
  connection.onicecandidate = (event) => {
    if (event.candidate?.candidate) {
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      options.onIceCandidate({ candidate, sdpMid, sdpMLineIndex });
    }
  };
  connection.ontrack = ({ streams: [remoteStream] }) => {
    if (remoteStream) {
      remoteAudio.srcObject = new MediaStream(remoteStream.getAudioTracks());
      options.onRemoteStream(registerStream(remoteStream));
    }
  };

  async function createLocalDescription(type: SessionDescription['type']): Promise<SessionDescription> {
    const { sdp = '' } = await (type === 'offer' ? connection.createOffer() : connection.createAnswer());
    await connection.setLocalDescription({ type, sdp });
    return { type, sdp };
  }

  return {
    createOffer: () => createLocalDescription('offer'),
    createAnswer: () => createLocalDescription('answer'),
    setRemoteDescription: (description) => connection.setRemoteDescription(description),
    addIceCandidate: (candidate) => connection.addIceCandidate(candidate),
    restartIce(iceConfiguration) {
      connection.setConfiguration(iceConfiguration);
      connection.restartIce();
    },
    close: () => connection.close(),
  };
}

function setTracksEnabled(tracks: MediaStreamTrack[], isEnabled: boolean): void {
  for (const track of tracks) {
    track.enabled = isEnabled;
  }
}

async function openLocalStream(): Promise<LocalStream> {
  const stream = await openCameraStream();
  return {
    streamId: registerStream(stream),
    setMicrophoneEnabled: (isEnabled) => setTracksEnabled(stream.getAudioTracks(), isEnabled),
    setCameraEnabled: (isEnabled) => setTracksEnabled(stream.getVideoTracks(), isEnabled),
    // A computer has one camera.
    setCameraFacing: async () => {},
    createPeerConnection: (options) => createPeerConnection(stream, options),
    close: () => closeCameraStream(stream),
  };
}

function StreamView({ streamId, isMirrored, style, testID }: StreamViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = streamsById.get(streamId) ?? null;
    }
  }, [streamId]);

  return <VideoSurface ref={videoRef} autoPlay muted isMirrored={isMirrored} style={style} testID={testID} />;
}

/** A browser routes audio and keeps the screen awake by itself. */
export const callMedia: CallMediaService = {
  openLocalStream,
  StreamView,
  startAudioSession: () => {},
  stopAudioSession: () => {},
  setLoudspeakerEnabled: () => {},
  setKeepAwakeEnabled: async () => {},
};
