import { CameraView as ExpoCameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { useKeepAwake } from 'expo-keep-awake';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { useImperativeHandle, useRef, type ReactElement } from 'react';

import type { LocalFile } from '../files';
import { getMimeType } from '../mime-types';
import type { CameraViewProps, RecorderService } from '../recorder';
import { saveJpeg } from './jpeg';

const VIDEO_BITS_PER_SECOND = 2_500_000;
/** Past the camera's exposure ramp, and within the shortest valid reply. */
const POSTER_TIME_SEC = 0.5;
const VIDEO_LOAD_TIMEOUT_MS = 5000;

function CameraView({ ref, facing, onReady, onError, style }: CameraViewProps): ReactElement {
  const cameraRef = useRef<ExpoCameraView>(null);
  const isRecordingRef = useRef(false);
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    async recordVideo({ maxDurationSec }) {
      // A second concurrent recordAsync call never settles.
      if (isRecordingRef.current) {
        throw new Error('recordVideo was called while another recording is in progress');
      }
      isRecordingRef.current = true;
      try {
        // Without `codec`, iOS records HEVC and ignores `videoBitrate`.
        const video = await cameraRef.current?.recordAsync({ maxDuration: maxDurationSec, codec: 'avc1' });
        if (!video) {
          throw new Error('recordAsync returned no file');
        }
        return { uri: video.uri, mimeType: getMimeType(video.uri) };
      } finally {
        isRecordingRef.current = false;
      }
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <ExpoCameraView
      ref={cameraRef}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(`Camera failed to start: ${message}`))}
      style={style}
    />
  );
}

function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`Video did not load: timeoutMs=${VIDEO_LOAD_TIMEOUT_MS}`)),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') {
        clearTimeout(timeoutId);
        resolve();
      } else if (status === 'error') {
        clearTimeout(timeoutId);
        reject(new Error(`Video failed to load: ${error?.message}`));
      }
    });
  });
}

async function createPoster(videoUri: string): Promise<LocalFile> {
  const player = createVideoPlayer(videoUri);
  try {
    // iOS returns no thumbnails until the player has loaded its item.
    await waitUntilReady(player);
    const [thumbnail] = await player.generateThumbnailsAsync([POSTER_TIME_SEC]);
    if (!thumbnail) {
      throw new Error(`Video has no frame: videoUri=${videoUri}, timeSec=${POSTER_TIME_SEC}`);
    }
    return await saveJpeg(ImageManipulator.manipulate(thumbnail));
  } finally {
    player.release();
  }
}

export const recorder: RecorderService = { CameraView, createPoster };
