import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { LocalStream } from '../../device/call-media';
import { useDeviceServices } from '../../device/device-services';
import { showToast } from '../../ui/toast';
import type { TrackState } from './connection/call-connection';

export interface LocalMedia extends TrackState {
  /** Null until the camera has opened. */
  stream: LocalStream | null;
  hasFailed: boolean;
  isFrontCamera: boolean;
  toggleMicrophone: () => void;
  toggleCamera: () => void;
  flipCamera: () => void;
  retryOpening: () => void;
}

/** Holds the camera and the microphone, and keeps the screen awake, while the calling component is mounted. */
export function useLocalMedia(): LocalMedia {
  const { callMedia } = useDeviceServices();
  const [stream, setStream] = useState<LocalStream | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isMicrophoneEnabled, setIsMicrophoneEnabled] = useState(true);
  const [isCameraEnabled, setIsCameraEnabled] = useState(true);
  const [isFrontCamera, setIsFrontCamera] = useState(true);

  useEffect(() => {
    if (hasFailed) return;
    const streamPromise = callMedia.openLocalStream().catch(() => null);
    void streamPromise.then((openedStream) => {
      setStream(openedStream);
      setHasFailed(openedStream === null);
    });
    return () => void streamPromise.then((openedStream) => openedStream?.close());
  }, [callMedia, hasFailed]);

  // Android takes the camera from a background app, and capture restarts only when the track is enabled again.
  useEffect(() => {
    if (!isCameraEnabled) return;
    return focusManager.subscribe((isInForeground) => stream?.setCameraEnabled(isInForeground));
  }, [isCameraEnabled, stream]);

  useEffect(() => {
    void callMedia.setKeepAwakeEnabled(true);
    return () => void callMedia.setKeepAwakeEnabled(false);
  }, [callMedia]);

  return {
    stream,
    hasFailed,
    isMicrophoneEnabled,
    isCameraEnabled,
    isFrontCamera,
    toggleMicrophone() {
      stream?.setMicrophoneEnabled(!isMicrophoneEnabled);
      setIsMicrophoneEnabled(!isMicrophoneEnabled);
    },
    toggleCamera() {
      stream?.setCameraEnabled(!isCameraEnabled);
      setIsCameraEnabled(!isCameraEnabled);
    },
    flipCamera() {
      stream?.setCameraFacing(isFrontCamera ? 'back' : 'front').then(
        () => setIsFrontCamera(!isFrontCamera),
        () => showToast("Couldn't switch camera", 'error'),
      );
    },
    retryOpening: () => setHasFailed(false),
  };
}
