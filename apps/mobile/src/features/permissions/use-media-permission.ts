import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '../../device/device-services';
import type { PermissionStatus } from '../../device/permissions';

interface MediaPermission {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

/** Tracks the camera and microphone permission, which can change in the system settings while the app is away. */
export function useMediaPermission(): MediaPermission {
  const { permissions } = useDeviceServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const checkStatus = (): void => void permissions.getCameraAndMicrophoneStatus().then(setStatus);
    checkStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkStatus();
    });
    return () => subscription.remove();
  }, [permissions]);

  return { status, requestPermission: () => permissions.requestCameraAndMicrophone().then(setStatus) };
}
