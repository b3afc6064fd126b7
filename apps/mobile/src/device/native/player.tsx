import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView as ExpoVideoView, type PlayerError, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';

import type { PlaybackStatus, PlayerService, VideoViewProps } from '../player';

const PROGRESS_INTERVAL_SEC = 0.25;

function configurePlayer(videoPlayer: VideoPlayer): void {
  videoPlayer.allowsExternalPlayback = false;
  videoPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC;
}

function setPosition(videoPlayer: VideoPlayer, positionSec: number): void {
  videoPlayer.currentTime = positionSec;
}

function getPlaybackStatus(videoPlayer: VideoPlayer): PlaybackStatus {
  if (videoPlayer.status !== 'readyToPlay') {
    return 'loading';
  }
  return videoPlayer.playing ? 'playing' : 'paused';
}

function SingleSourceVideoView({ ref, uri, startPositionSec = 0, ...props }: VideoViewProps): ReactElement {
  const videoPlayer = useVideoPlayer(uri, configurePlayer);
  const hasLoadedRef = useRef(false);
  const hasEndedRef = useRef(false);

  function reportStatus(): void {
    if (videoPlayer.status !== 'error') {
      props.onStatusChange?.(hasEndedRef.current ? 'ended' : getPlaybackStatus(videoPlayer));
    }
  }

  function reportProgress(positionSec: number): void {
    // The native timer also runs while loading and after an error, when the position is not meaningful.
    if (videoPlayer.status === 'readyToPlay') {
      props.onProgress?.({ positionSec, durationSec: videoPlayer.duration });
    }
  }

  function handleLoad(): void {
    hasLoadedRef.current = true;
    setPosition(videoPlayer, startPositionSec);
    reportProgress(startPositionSec);
    if (props.shouldAutoPlay) {
      videoPlayer.play();
    }
  }

  function handleStatusChange(error?: PlayerError): void {
    if (videoPlayer.status === 'error') {
      props.onError?.(new Error(`Playback failed: ${error?.message ?? 'unknown cause'}`));
    } else if (videoPlayer.status === 'readyToPlay' && !hasLoadedRef.current) {
      handleLoad();
    }
    reportStatus();
  }

  useEventListener(videoPlayer, 'statusChange', ({ error }) => handleStatusChange(error));
  useEventListener(videoPlayer, 'playingChange', reportStatus);
  useEventListener(videoPlayer, 'timeUpdate', ({ currentTime }) => reportProgress(currentTime));
  useEventListener(videoPlayer, 'playToEnd', () => {
    hasEndedRef.current = true;
    reportStatus();
  });

  // The player starts loading during render, so a local file can be ready before the listeners are attached.
  const handleInitialStatus = useEffectEvent(() => handleStatusChange());
  useEffect(() => handleInitialStatus(), []);

  // A layout effect's cleanup runs before useVideoPlayer releases the player.
  useLayoutEffect(() => () => videoPlayer.pause(), [videoPlayer]);

  useImperativeHandle(ref, () => ({
    play: () => videoPlayer.play(),
    pause: () => videoPlayer.pause(),
    seekTo(positionSec) {
      hasEndedRef.current = false;
      setPosition(videoPlayer, positionSec);
      reportStatus();
    },
  }));

  // Native fullscreen, AirPlay and Live Text would each expose frames outside the capture protection.
  // Unlike Android's default surface, a texture view is clipped by rounded corners and follows screen transitions.
  return (
    <ExpoVideoView
      player={videoPlayer}
      contentFit={props.contentFit}
      nativeControls={false}
      fullscreenOptions={{ enable: false }}
      allowsPictureInPicture={false}
      allowsVideoFrameAnalysis={false}
      surfaceType="textureView"
      style={props.style}
    />
  );
}

function VideoView(props: VideoViewProps): ReactElement {
  return <SingleSourceVideoView key={props.uri} {...props} />;
}

export const player: PlayerService = { VideoView };
