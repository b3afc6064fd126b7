import type { LocalFile } from '@reach/mobile/src/device/files';
import type { CameraViewProps, RecorderService } from '@reach/mobile/src/device/recorder';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';

import { createLocalFile, saveJpeg } from './blobs';
import { closeCameraStream, openCameraStream } from './camera-stream';
import { VideoSurface } from './video-surface';

const RECORDING_MIME_TYPE = 'video/mp4;codecs=avc1.42E01E,opus';

function recordUntilStopped(mediaRecorder: MediaRecorder, maxDurationSec: number): Promise<LocalFile> {
  return new Promise((resolve, reject) => {
    mediaRecorder.start();
    const timeoutId = setTimeout(() => mediaRecorder.stop(), maxDurationSec * 1000);
    mediaRecorder.onerror = (event) => reject(event.error);
    mediaRecorder.ondataavailable = ({ data }) => {
      clearTimeout(timeoutId);
      resolve(createLocalFile(new Blob([data], { type: 'video/mp4' })));
    };
  });
}

/** A computer has one camera, so `facing` only controls mirroring. */
function CameraView({ ref, facing, onReady, onError, style }: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const mediaRecorderRef = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const streamPromise = openCameraStream();
    streamPromise.then(
      (stream) => {
        if (videoRef.current) {
          videoRef.current.srcObject = stream;
        }
      },
      (error: Error) => reportError(error),
    );
    // A rejection was already reported above.
    return () => void streamPromise.then(closeCameraStream, () => {});
  }, []);

  useImperativeHandle(ref, () => ({
    async recordVideo({ maxDurationSec }) {
      const stream = videoRef.current?.srcObject;
      if (!(stream instanceof MediaStream) || mediaRecorderRef.current?.state === 'recording') {
        throw new Error('recordVideo was called before onReady or during another recording');
      }
      mediaRecorderRef.current = new MediaRecorder(stream, { mimeType: RECORDING_MIME_TYPE });
      return recordUntilStopped(mediaRecorderRef.current, maxDurationSec);
    },
    stopRecording: () => mediaRecorderRef.current?.stop(),
  }));

  return (
    <VideoSurface
      ref={videoRef}
      autoPlay
      muted
      isMirrored={facing === 'front'}
      onLoadedData={() => onReady()}
      style={style}
      testID="camera-view"
    />
  );
}

async function createPoster(videoUri: string): Promise<LocalFile> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(`Video failed to load: ${video.error?.message}`));
    video.src = videoUri;
    video.currentTime = 0.5;
  });
  return saveJpeg(await createImageBitmap(video));
}

export const recorder: RecorderService = { CameraView, createPoster };
