import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { PeerConnectionOptions, StreamViewProps } from '../src/device/call-media';
import type { DeviceServices } from '../src/device/device-services';
import type { DownloadOptions, DraftFile, LocalFile } from '../src/device/files';
import { getMimeType } from '../src/device/mime-types';
import type { NotificationTapListener } from '../src/device/notifications';
import type { PdfViewProps } from '../src/device/pdf-viewer';
import type { VideoViewProps } from '../src/device/player';
import type { CameraViewProps } from '../src/device/recorder';

const CARD_PAGE_RETURN_URL = 'reach://card-setup';
const VIDEO_DURATION_SEC = 42;

/** The view (`camera-view`) is ready on mount. Call `camera.stopRecording()` to simulate reaching `maxDurationSec`. */
function createFakeRecorder() {
  let resolveRecording: ((file: LocalFile) => void) | undefined;
  const camera = {
    recordVideo: jest.fn(() => new Promise<LocalFile>((resolve) => (resolveRecording = resolve))),
    stopRecording: jest.fn(() => resolveRecording?.({ uri: 'file:///cache/recording.mp4', mimeType: 'video/mp4' })),
  };

  function CameraView({ ref, ...props }: CameraViewProps) {
    const reportReady = useEffectEvent(() => props.onReady());
    useImperativeHandle(ref, () => camera);
    useEffect(() => {
      reportReady();
    }, []);
    return <View testID="camera-view" {...props} />;
  }

  return {
    camera,
    CameraView,
    createPoster: jest.fn().mockResolvedValue({ uri: 'file:///cache/poster.jpg', mimeType: 'image/jpeg' }),
  };
}

/**
 * The view (`video-view`) loads each `uri` immediately and exposes its props. Drive it with
 * `fireEvent(view, 'progress', { positionSec, durationSec })`, `'statusChange'` or `'error'`.
 */
function createFakePlayer() {
  const video = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };

  function VideoView({ ref, ...props }: VideoViewProps) {
    const reportLoaded = useEffectEvent(() => {
      props.onProgress?.({ positionSec: props.startPositionSec ?? 0, durationSec: VIDEO_DURATION_SEC });
      props.onStatusChange?.(props.shouldAutoPlay ? 'playing' : 'paused');
    });
    useEffect(() => reportLoaded(), [props.uri]);
    useImperativeHandle(ref, () => ({
      play() {
        video.play();
        props.onStatusChange?.('playing');
      },
      pause() {
        video.pause();
        props.onStatusChange?.('paused');
      },
      seekTo(positionSec) {
        video.seekTo(positionSec);
        props.onProgress?.({ positionSec, durationSec: VIDEO_DURATION_SEC });
      },
    }));
    return <View testID="video-view" {...props} />;
  }

  return { video, VideoView };
}

/** Drive a connection through its `options`, for example `options.onConnectionStateChange('connected')`. */
function createFakePeerConnection(options: PeerConnectionOptions) {
  return {
    options,
    createOffer: jest.fn().mockResolvedValue({ type: 'offer', sdp: 'local-offer' }),
    createAnswer: jest.fn().mockResolvedValue({ type: 'answer', sdp: 'local-answer' }),
    setRemoteDescription: jest.fn().mockResolvedValue(undefined),
    addIceCandidate: jest.fn().mockResolvedValue(undefined),
    restartIce: jest.fn(),
    close: jest.fn(),
  };
}

function createFakeCallMedia() {
  const peerConnections: ReturnType<typeof createFakePeerConnection>[] = [];
  const localStream = {
    streamId: 'local-stream',
    setMicrophoneEnabled: jest.fn(),
    setCameraEnabled: jest.fn(),
    setCameraFacing: jest.fn().mockResolvedValue(undefined),
    createPeerConnection: jest.fn((options: PeerConnectionOptions) => {
      const peerConnection = createFakePeerConnection(options);
      peerConnections.push(peerConnection);
      return peerConnection;
    }),
    close: jest.fn(),
  };
  return {
    localStream,
    peerConnections,
    openLocalStream: jest.fn().mockResolvedValue(localStream),
    StreamView: (props: StreamViewProps) => <View testID="stream-view" {...props} />,
    startAudioSession: jest.fn(),
    stopAudioSession: jest.fn(),
    setLoudspeakerEnabled: jest.fn(),
    setKeepAwakeEnabled: jest.fn().mockResolvedValue(undefined),
  };
}

/** Set `canBlockCapture` to false to simulate a system that cannot block capture. */
function createFakeCaptureProtection() {
  const captureProtection = {
    canBlockCapture: true,
    lockCount: 0,
    acquireLock: jest.fn(async () => {
      captureProtection.lockCount += 1;
      return {
        isCaptureBlocked: captureProtection.canBlockCapture,
        release: jest.fn().mockImplementationOnce(() => {
          captureProtection.lockCount -= 1;
        }),
      };
    }),
  };
  return captureProtection;
}

function createFakeFiles() {
  const draftsByUri = new Map<string, DraftFile>();
  return {
    saveDraft: jest.fn(async ({ mimeType }: LocalFile, name: string) => {
      const draft = { name, mimeType, uri: `file:///documents/drafts/${name}.mp4` };
      draftsByUri.set(draft.uri, draft);
      return draft;
    }),
    listDrafts: jest.fn(async () => [...draftsByUri.values()]),
    deleteFile: jest.fn(async (uri: string) => {
      draftsByUri.delete(uri);
    }),
    uploadFile: jest.fn().mockResolvedValue({ status: 204, body: '' }),
    downloadFile: jest.fn(async ({ fileName }: DownloadOptions) => ({
      uri: `file:///cache/${fileName}`,
      mimeType: getMimeType(fileName),
    })),
  };
}

function createFakeNotifications() {
  const tapListeners = new Set<NotificationTapListener>();
  return {
    emitTap: (data: unknown) => tapListeners.forEach((listener) => listener(data)),
    getPermissionStatus: jest.fn().mockResolvedValue('undetermined'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    getPushToken: jest.fn().mockResolvedValue('ExponentPushToken[test]'),
    addTapListener: jest.fn((listener: NotificationTapListener) => {
      tapListeners.add(listener);
      return () => {
        tapListeners.delete(listener);
      };
    }),
    setBadgeCount: jest.fn().mockResolvedValue(undefined),
    dismissNotifications: jest.fn().mockResolvedValue(undefined),
  };
}

function createFakeSecureStorage() {
  const valuesByKey = new Map<string, string>();
  return {
    valuesByKey,
    getItem: jest.fn(async (key: string) => valuesByKey.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      valuesByKey.set(key, value);
    }),
    deleteItem: jest.fn(async (key: string) => {
      valuesByKey.delete(key);
    }),
  };
}

/**
 * Returns services in which every method is a `jest.fn` that succeeds. Override a result with `mockResolvedValue` or
 * `mockRejectedValue`. Pass the same instance to a second render to simulate a restart.
 */
export function createFakeDeviceServices() {
  return {
    callMedia: createFakeCallMedia(),
    captureProtection: createFakeCaptureProtection(),
    cardPage: {
      returnUrl: CARD_PAGE_RETURN_URL,
      openCardPage: jest.fn().mockResolvedValue(undefined),
    },
    files: createFakeFiles(),
    imagePicker: {
      pickSquareImage: jest.fn().mockResolvedValue({ uri: 'file:///cache/avatar.jpg', mimeType: 'image/jpeg' }),
    },
    mediaLibrary: { saveFile: jest.fn().mockResolvedValue('saved') },
    notifications: createFakeNotifications(),
    pdfViewer: { PdfView: (props: PdfViewProps) => <View testID="pdf-view" {...props} /> },
    permissions: {
      getCameraAndMicrophoneStatus: jest.fn().mockResolvedValue('granted'),
      requestCameraAndMicrophone: jest.fn().mockResolvedValue('granted'),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    player: createFakePlayer(),
    recorder: createFakeRecorder(),
    secureStorage: createFakeSecureStorage(),
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      copyImage: jest.fn().mockResolvedValue(undefined),
    },
  } satisfies DeviceServices;
}
