import { SECOND_MS } from '@reach/contracts/durations';
import { MAX_REPLY_DURATION_SEC } from '@reach/contracts/replies';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '../../../device/device-services';
import type { CameraHandle } from '../../../device/recorder';
import { playHaptic } from '../../../ui/haptics';
import { showToast } from '../../../ui/toast';
import { useUploadManager } from '../use-reply-upload';

const TIMER_INTERVAL_MS = 250;
const FAILURE_MESSAGE = "The recording wasn't saved. Check your storage space and try again.";

interface Recording {
  isRecording: boolean;
  elapsedSec: number;
  startRecording: () => Promise<void>;
  stopRecording: () => void;
}

/** Records with the camera at `cameraRef` and saves the result as the request's draft, however the recording ends. */
export function useRecording(cameraRef: RefObject<CameraHandle | null>, requestId: string): Recording {
  const { files } = useDeviceServices();
  const uploadManager = useUploadManager();
  const navigation = useNavigation();
  const [isRecording, setIsRecording] = useState(false);
  const [elapsedSec, setElapsedSec] = useState(0);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (!isRecording) return;
    const startedAtMs = performance.now();
    const interval = setInterval(() => {
      setElapsedSec(Math.min(Math.floor((performance.now() - startedAtMs) / SECOND_MS), MAX_REPLY_DURATION_SEC));
    }, TIMER_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRecording]);

  // The camera is lost in the background and under another screen. Stopping first keeps what has been recorded.
  useEffect(() => {
    if (!isRecording) return;
    const removeBlurListener = navigation.addListener('blur', () => cameraRef.current?.stopRecording());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') cameraRef.current?.stopRecording();
    });
    return () => {
      removeBlurListener();
      subscription.remove();
    };
  }, [cameraRef, isRecording, navigation]);

  async function startRecording(): Promise<void> {
    const camera = cameraRef.current;
    if (!camera) return;
    playHaptic('impact');
    setIsRecording(true);
    try {
      const recording = await camera.recordVideo({ maxDurationSec: MAX_REPLY_DURATION_SEC });
      if (isMountedRef.current) await uploadManager.saveDraft(requestId, recording);
      else await files.deleteFile(recording.uri);
    } catch {
      if (isMountedRef.current) showToast(FAILURE_MESSAGE, 'error');
    } finally {
      setIsRecording(false);
      setElapsedSec(0);
    }
  }

  function stopRecording(): void {
    playHaptic('impact');
    cameraRef.current?.stopRecording();
  }

  return { isRecording, elapsedSec, startRecording, stopRecording };
}
