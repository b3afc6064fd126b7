import { useState, type RefObject } from 'react';

import type { PlaybackProgress, PlaybackStatus, VideoHandle } from '../../../device/player';

export interface Playback extends PlaybackProgress {
  status: PlaybackStatus;
  togglePlayback: () => void;
  seekTo: (positionSec: number) => void;
  /** The `VideoView` props that report its state. */
  listeners: {
    onStatusChange: (status: PlaybackStatus) => void;
    onProgress: (progress: PlaybackProgress) => void;
  };
}

/** Tracks and controls the `VideoView` at `videoRef`. The position outlives the view. */
export function usePlayback(videoRef: RefObject<VideoHandle | null>, initialDurationSec = 0): Playback {
  const [status, setStatus] = useState<PlaybackStatus>('loading');
  const [progress, setProgress] = useState({ positionSec: 0, durationSec: initialDurationSec });

  function seekTo(positionSec: number): void {
    setProgress({ ...progress, positionSec });
    if (status === 'ended') setStatus('paused');
    videoRef.current?.seekTo(positionSec);
  }

  function togglePlayback(): void {
    if (status === 'ended') seekTo(0);
    if (status === 'playing') videoRef.current?.pause();
    else videoRef.current?.play();
  }

  return {
    ...progress,
    status,
    togglePlayback,
    seekTo,
    listeners: { onStatusChange: setStatus, onProgress: setProgress },
  };
}
