import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LocalFile } from './files';

export type CameraFacing = 'front' | 'back';

export interface CameraHandle {
  /**
   * Resolves with a temporary file when the recording ends: on `stopRecording`, at `maxDurationSec`, or when the
   * system interrupts the camera. Call it after `onReady`. Rejects while another recording is in progress.
   */
  recordVideo(options: { maxDurationSec: number }): Promise<LocalFile>;
  stopRecording(): void;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  /** Changing `facing` ends a recording in progress. */
  facing: CameraFacing;
  onReady: () => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface RecorderService {
  /** Requires camera and microphone permission. Unmount every `VideoView` first: a player holds the iOS audio mode. */
  CameraView: ComponentType<CameraViewProps>;
  /** Writes an early frame of the video to a temporary JPEG file. */
  createPoster(videoUri: string): Promise<LocalFile>;
}
