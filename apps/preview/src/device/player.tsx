import type { PlaybackStatus, PlayerService, VideoViewProps } from '@reach/mobile/src/device/player';
import { useImperativeHandle, useRef, type ReactElement, type SyntheticEvent } from 'react';

import { VideoSurface } from './video-surface';

type VideoEvent = SyntheticEvent<HTMLVideoElement>;

function getPlaybackStatus(video: HTMLVideoElement): PlaybackStatus {
  if (video.ended) {
    return 'ended';
  }
  if (video.readyState < video.HAVE_FUTURE_DATA) {
    return 'loading';
  }
  return video.paused ? 'paused' : 'playing';
}

/** `play` rejects when autoplay is blocked or `pause` interrupts it. The video then stays paused, which is reported. */
function startPlayback(video: HTMLVideoElement | null): void {
  video?.play().catch(() => {});
}

function VideoView({ ref, uri, startPositionSec = 0, ...props }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    play: () => startPlayback(videoRef.current),
    pause: () => videoRef.current?.pause(),
    seekTo(positionSec) {
      if (videoRef.current) {
        videoRef.current.currentTime = positionSec;
      }
    },
  }));

  function reportStatus({ currentTarget }: VideoEvent): void {
    props.onStatusChange?.(getPlaybackStatus(currentTarget));
  }

  function reportProgress({ currentTarget }: VideoEvent): void {
    if (currentTarget.readyState >= currentTarget.HAVE_METADATA) {
      props.onProgress?.({ positionSec: currentTarget.currentTime, durationSec: currentTarget.duration });
    }
  }

  function handleLoad(event: VideoEvent): void {
    event.currentTarget.currentTime = startPositionSec;
    reportProgress(event);
    if (props.shouldAutoPlay) {
      startPlayback(event.currentTarget);
    }
  }

  return (
    <VideoSurface
      ref={videoRef}
      src={uri}
      preload="auto"
      contentFit={props.contentFit}
      onLoadStart={reportStatus}
      onLoadedMetadata={handleLoad}
      onCanPlay={reportStatus}
      onPlaying={reportStatus}
      onPause={reportStatus}
      onWaiting={reportStatus}
      onEnded={reportStatus}
      onTimeUpdate={reportProgress}
      onError={({ currentTarget }) => props.onError?.(new Error(`Playback failed: ${currentTarget.error?.message}`))}
      style={props.style}
      testID="video-view"
    />
  );
}

export const player: PlayerService = { VideoView };
