import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type PlaybackStatus = 'loading' | 'playing' | 'paused' | 'ended';

export interface PlaybackProgress {
  positionSec: number;
  durationSec: number;
}

export interface VideoHandle {
  /** After `ended`, call `seekTo(0)` first. */
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
}

export interface VideoViewProps {
  ref?: Ref<VideoHandle>;
  /** A remote URL or a local file. A new value reloads the player. */
  uri: string;
  /** Read once per `uri`, when it has loaded. Defaults to 0. */
  startPositionSec?: number;
  /** Read once per `uri`, when it has loaded. */
  shouldAutoPlay: boolean;
  contentFit: 'contain' | 'cover';
  onStatusChange?: (status: PlaybackStatus) => void;
  /** Called when `uri` has loaded, then about four times a second during playback. */
  onProgress?: (progress: PlaybackProgress) => void;
  onError?: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface PlayerService {
  /** Renders video only: no controls, fullscreen, picture-in-picture or casting. */
  VideoView: ComponentType<VideoViewProps>;
}
