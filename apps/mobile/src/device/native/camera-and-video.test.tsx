import { fireEvent, render, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { EventEmitter } from 'node:events';
import { createRef, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import { player } from './player';
import { recorder } from './recorder';

jest.mock('expo-camera', () => ({ CameraView: (props) => <MockCameraView {...props} /> }));
jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(),
  useVideoPlayer: (uri, setup) => mockVideoHooks.useVideoPlayer(uri, setup),
  VideoView: (props) => <MockVideoView {...props} />,
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const nativeCamera = { recordAsync: jest.fn(), stopRecording: jest.fn() };

function MockCameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => nativeCamera);
  return <View testID="native-camera" {...props} />;
}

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

function stubNativePlayer(initialStatus = 'loading') {
  const emitter = new EventEmitter();
  const nativePlayer = {
    status: initialStatus,
    playing: false,
    currentTime: 0,
    duration: 42,
    allowsExternalPlayback: true,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    generateThumbnailsAsync: jest.fn(async () => (nativePlayer.status === 'readyToPlay' ? ['thumbnail'] : [])),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    setStatus(status, error) {
      nativePlayer.status = status;
      emitter.emit('statusChange', { status, error });
    },
    setPlaying(isPlaying) {
      nativePlayer.playing = isPlaying;
      emitter.emit('playingChange', { isPlaying });
    },
  };
  createVideoPlayer.mockReturnValue(nativePlayer);
  return nativePlayer;
}

describe('CameraView', () => {
  function renderCamera() {
    const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
    render(<recorder.CameraView facing="front" {...props} />);
    return { ...props, camera: props.ref.current };
  }

  test('mounts in video mode at 720p and 2.5 Mbit/s', () => {
    renderCamera();

    expect(screen.getByTestId('native-camera').props).toMatchObject({
      mode: 'video',
      facing: 'front',
      videoQuality: '720p',
      videoBitrate: 2_500_000,
    });
  });

  test('records H.264 with the maximum duration in seconds', async () => {
    const { camera } = renderCamera();
    nativeCamera.recordAsync.mockResolvedValue({ uri: 'file:///cache/a.mp4' });

    await camera.recordVideo({ maxDurationSec: 180 });

    expect(nativeCamera.recordAsync).toHaveBeenCalledWith({ maxDuration: 180, codec: 'avc1' });
  });

  test.each([
    ['file:///cache/a.mov', 'video/quicktime'],
    ['file:///cache/a.mp4', 'video/mp4'],
  ])('returns %s as %s', async (uri, mimeType) => {
    const { camera } = renderCamera();
    nativeCamera.recordAsync.mockResolvedValue({ uri });

    await expect(camera.recordVideo({ maxDurationSec: 180 })).resolves.toEqual({ uri, mimeType });
  });

  test('rejects a second concurrent recording', async () => {
    const { camera } = renderCamera();
    nativeCamera.recordAsync.mockReturnValue(new Promise(() => {}));
    camera.recordVideo({ maxDurationSec: 180 });

    await expect(camera.recordVideo({ maxDurationSec: 180 })).rejects.toThrow('another recording is in progress');
  });

  test('records again after a failed recording', async () => {
    const { camera } = renderCamera();
    nativeCamera.recordAsync.mockRejectedValueOnce(new Error('Disk full')).mockResolvedValue({ uri: 'file:///b.mp4' });
    await camera.recordVideo({ maxDurationSec: 180 }).catch(() => {});

    await expect(camera.recordVideo({ maxDurationSec: 180 })).resolves.toMatchObject({ uri: 'file:///b.mp4' });
  });

  test('reports a mount error', () => {
    const { onError } = renderCamera();

    fireEvent(screen.getByTestId('native-camera'), 'mountError', { message: 'Camera in use' });

    expect(onError).toHaveBeenCalledWith(new Error('Camera failed to start: Camera in use'));
  });
});

describe('createPoster', () => {
  test('saves a frame as a JPEG once the video has loaded', async () => {
    const nativePlayer = stubNativePlayer();
    const image = { saveAsync: async () => ({ uri: 'file:///cache/image.jpg' }) };
    ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image });

    const posterPromise = recorder.createPoster('file:///a.mp4');
    nativePlayer.setStatus('readyToPlay');

    await expect(posterPromise).resolves.toEqual({ uri: 'file:///cache/image.jpg', mimeType: 'image/jpeg' });
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('thumbnail');
  });

  test('rejects when the video has not loaded after 5 seconds', async () => {
    jest.useFakeTimers();
    stubNativePlayer();

    const posterPromise = recorder.createPoster('file:///a.mp4');
    jest.advanceTimersByTime(5000);
    jest.useRealTimers();

    await expect(posterPromise).rejects.toThrow('timeoutMs=5000');
  });

  test('releases the player when the video fails to load', async () => {
    const nativePlayer = stubNativePlayer();

    const posterPromise = recorder.createPoster('file:///a.mp4');
    nativePlayer.setStatus('error', { message: 'Corrupt file' });

    await expect(posterPromise).rejects.toThrow('Corrupt file');
    expect(nativePlayer.release).toHaveBeenCalledTimes(1);
  });
});

describe('VideoView', () => {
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
});
