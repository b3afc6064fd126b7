import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CameraFacing } from './recorder';

export interface IceConfiguration {
  iceServers: { urls: string | string[]; username?: string; credential?: string }[];
  iceTransportPolicy: 'all' | 'relay';
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid: string | null;
  sdpMLineIndex: number | null;
}

export type PeerConnectionState = 'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface PeerConnectionOptions {
  iceConfiguration: IceConfiguration;
  onIceCandidate: (candidate: IceCandidate) => void;
  onConnectionStateChange: (state: PeerConnectionState) => void;
  /** Receives the `streamId` to pass to `StreamView`. Called once per remote track. */
  onRemoteStream: (streamId: string) => void;
}

export interface PeerConnection {
  /** Creates an offer and sets it as the local description. */
  createOffer(): Promise<SessionDescription>;
  /** Creates an answer to the remote offer and sets it as the local description. */
  createAnswer(): Promise<SessionDescription>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  /** Rejects until a remote description is set. */
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  /** Applies `iceConfiguration` and makes the next `createOffer` an ICE restart. */
  restartIce(iceConfiguration: IceConfiguration): void;
  close(): void;
}

export interface LocalStream {
  /** The value to pass to `StreamView`. */
  streamId: string;
  setMicrophoneEnabled(isEnabled: boolean): void;
  setCameraEnabled(isEnabled: boolean): void;
  setCameraFacing(facing: CameraFacing): Promise<void>;
  /** Creates a connection that sends this stream. Closing the connection leaves the stream open. */
  createPeerConnection(options: PeerConnectionOptions): PeerConnection;
  /** Releases the camera and the microphone. */
  close(): void;
}

export interface StreamViewProps {
  streamId: string;
  isMirrored?: boolean;
  /** Set on a view that overlaps another `StreamView`: Android orders video surfaces separately from other views. */
  isOverlay?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export interface CallMediaService {
  /** Opens the front camera and the microphone. */
  openLocalStream(): Promise<LocalStream>;
  StreamView: ComponentType<StreamViewProps>;
  /**
   * Routes call audio to a connected headset, or otherwise to the loudspeaker, and keeps the microphone running in the
   * background. Call it after `openLocalStream`, while the app is in the foreground.
   */
  startAudioSession(): void;
  stopAudioSession(): void;
  /** `true` forces the loudspeaker; `false` selects a connected headset or the earpiece. */
  setLoudspeakerEnabled(isEnabled: boolean): void;
  /** Prevents the screen from locking while enabled. */
  setKeepAwakeEnabled(isEnabled: boolean): Promise<void>;
}
