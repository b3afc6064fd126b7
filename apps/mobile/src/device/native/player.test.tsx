import { render, screen } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';
import { createRef, useState } from 'react';
import { View } from 'react-native';

import { stubNativePlayer } from '../../../test/native-player-stub';
import { player } from './player';

jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(),
  useVideoPlayer: (uri, setup) => mockVideoHooks.useVideoPlayer(uri, setup),
  VideoView: (props) => <MockVideoView {...props} />,
}));

function MockVideoView(props) {
  return <View testID="native-video" {...props} />;
}

const mockVideoHooks = {
  useVideoPlayer(uri, setup) {
    const [nativePlayer] = useState(() => {
      const createdPlayer = createVideoPlayer(uri);
      setup(createdPlayer);
      return createdPlayer;
    });
    return nativePlayer;
  },
};

function renderVideo(overrides = {}, initialStatus = 'loading') {
  const nativePlayer = stubNativePlayer(initialStatus);
  const props = { ref: createRef(), onStatusChange: jest.fn(), onProgress: jest.fn(), onError: jest.fn() };
  render(<player.VideoView uri="file:///a.mp4" {...props} {...overrides} />);
  return { ...props, nativePlayer, video: props.ref.current };
}

test('disables every feature that shows frames outside the app', () => {
  const { nativePlayer } = renderVideo();

  expect(nativePlayer.allowsExternalPlayback).toBe(false);
  expect(screen.getByTestId('native-video').props).toMatchObject({
    nativeControls: false,
    fullscreenOptions: { enable: false },
    allowsPictureInPicture: false,
    allowsVideoFrameAnalysis: false,
  });
});

test('plays from the start position once loaded', () => {
  const { nativePlayer } = renderVideo({ startPositionSec: 12, shouldAutoPlay: true });

  nativePlayer.setStatus('readyToPlay');

  expect(nativePlayer.currentTime).toBe(12);
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('reports a source that loaded before the listeners were attached', () => {
  const { onProgress } = renderVideo({}, 'readyToPlay');

  expect(onProgress).toHaveBeenCalledWith({ positionSec: 0, durationSec: 42 });
});

test('keeps the position after buffering', () => {
  const { nativePlayer, video } = renderVideo({ startPositionSec: 12 }, 'readyToPlay');
  video.seekTo(30);

  nativePlayer.setStatus('loading');
  nativePlayer.setStatus('readyToPlay');

  expect(nativePlayer.currentTime).toBe(30);
});

test('applies the start position again for a new uri', () => {
  renderVideo({}, 'readyToPlay');
  const nextPlayer = stubNativePlayer('readyToPlay');

  screen.rerender(<player.VideoView uri="file:///b.mp4" startPositionSec={20} />);

  expect(nextPlayer.currentTime).toBe(20);
});

test('reports each status from loading to the end', () => {
  const { nativePlayer, onStatusChange } = renderVideo();

  nativePlayer.setStatus('readyToPlay');
  nativePlayer.setPlaying(true);
  nativePlayer.emit('playToEnd');

  expect(onStatusChange.mock.calls.flat()).toEqual(['loading', 'paused', 'playing', 'ended']);
});

test('stays ended when the player then becomes idle', () => {
  const { nativePlayer, onStatusChange } = renderVideo({}, 'readyToPlay');
  nativePlayer.emit('playToEnd');

  nativePlayer.setStatus('idle');

  expect(onStatusChange).toHaveBeenLastCalledWith('ended');
});

test('leaves the ended status on a seek', () => {
  const { nativePlayer, onStatusChange, video } = renderVideo({}, 'readyToPlay');
  nativePlayer.emit('playToEnd');

  video.seekTo(0);

  expect(onStatusChange).toHaveBeenLastCalledWith('paused');
});

test('ignores time updates while loading', () => {
  const { nativePlayer, onProgress } = renderVideo();

  nativePlayer.emit('timeUpdate', { currentTime: 0 });

  expect(onProgress).not.toHaveBeenCalled();
});

test('reports a playback error', () => {
  const { nativePlayer, onError } = renderVideo();

  nativePlayer.setStatus('error', { message: 'HTTP 403' });

  expect(onError).toHaveBeenCalledWith(new Error('Playback failed: HTTP 403'));
});

test('pauses on unmount', () => {
  const { nativePlayer } = renderVideo();

  screen.unmount();

  expect(nativePlayer.pause).toHaveBeenCalledTimes(1);
});
