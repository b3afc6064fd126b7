import { fireEvent, render, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { stubNativePlayer } from '../../../test/native-player-stub';
import { recorder } from './recorder';

jest.mock('expo-camera', () => ({ CameraView: (props) => <MockCameraView {...props} /> }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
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
