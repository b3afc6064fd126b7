import { SECOND_MS } from '@reach/contracts/durations';
import { createReplyPlaybackUrlEndpoint } from '@reach/contracts/replies';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type RefObject } from 'react';

import { useApiMutation } from '../../../api/hooks';
import { getServerTime } from '../../../api/server-time';
import type { PlaybackStatus, VideoHandle, VideoViewProps } from '../../../device/player';
import { getRemainingMs } from '../../../format/durations';
import { usePlayback, type Playback } from './use-playback';

/** Covers the error in the app's estimate of the server's time. */
const EXPIRY_MARGIN_MS = 5 * SECOND_MS;

interface ReplyPlayback extends Omit<Playback, 'listeners'> {
  /** Undefined until the user presses Play, because loading the video marks the reply as played. */
  videoProps: Omit<VideoViewProps, 'contentFit'> | undefined;
  error: Error | null;
  retryPlayback: () => void;
}

/** Plays a reply through signed URLs. An expired URL is replaced, and playback resumes at the same position. */
export function useReplyPlayback(
  videoRef: RefObject<VideoHandle | null>,
  requestId: string,
  durationSec: number,
): ReplyPlayback {
  const { listeners, ...playback } = usePlayback(videoRef, durationSec);
  const { data: signedUrl, error: urlError, isPending, mutate, reset } = useApiMutation(createReplyPlaybackUrlEndpoint);
  const [videoError, setVideoError] = useState<Error | null>(null);
  const [shouldAutoPlay, setShouldAutoPlay] = useState(true);

  // Dropping the URL on blur stops the video and releases the iOS audio mode for the recorder and for calls.
  useFocusEffect(useCallback(() => reset, [reset]));

  function hasValidUrl(): boolean {
    return signedUrl !== undefined && getRemainingMs(signedUrl.expiresAt, getServerTime()) > EXPIRY_MARGIN_MS;
  }

  function loadUrl(): void {
    setVideoError(null);
    listeners.onStatusChange('loading');
    mutate({ params: { id: requestId } });
  }

  function togglePlayback(): void {
    const shouldPlay = !signedUrl || playback.status !== 'playing';
    setShouldAutoPlay(shouldPlay);
    playback.togglePlayback();
    if (shouldPlay && !hasValidUrl()) loadUrl();
  }

  function handleStatusChange(status: PlaybackStatus): void {
    listeners.onStatusChange(status);
    // A player can keep buffering on an expired URL without reporting an error.
    if (status === 'loading' && !hasValidUrl()) loadUrl();
  }

  const statusWithoutUrl = isPending ? 'loading' : 'paused';
  return {
    ...playback,
    status: signedUrl ? playback.status : statusWithoutUrl,
    togglePlayback,
    error: urlError ?? videoError,
    retryPlayback: loadUrl,
    videoProps: signedUrl && {
      uri: signedUrl.url,
      startPositionSec: playback.positionSec,
      shouldAutoPlay,
      onStatusChange: handleStatusChange,
      onProgress: listeners.onProgress,
      onError: (error) => (hasValidUrl() ? setVideoError(error) : loadUrl()),
    },
  };
}
