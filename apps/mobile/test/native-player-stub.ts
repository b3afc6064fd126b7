import { createVideoPlayer } from 'expo-video';
import { EventEmitter } from 'node:events';

/** Makes the mocked `createVideoPlayer` return a player whose events the test emits. */
export function stubNativePlayer(initialStatus = 'loading') {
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
