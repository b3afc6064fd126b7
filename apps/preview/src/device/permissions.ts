import type { PermissionService } from '@reach/mobile/src/device/permissions';

import { closeCameraStream, openCameraStream } from './camera-stream';

// After a grant that is not remembered, the Permissions API still reports `prompt`.
let wasRequestGranted = false;

export const permissions: PermissionService = {
  async getCameraAndMicrophoneStatus() {
    const results = await Promise.all([
      navigator.permissions.query({ name: 'camera' }),
      navigator.permissions.query({ name: 'microphone' }),
    ]);
    if (results.some(({ state }) => state === 'denied')) {
      return 'denied';
    }
    return wasRequestGranted || results.every(({ state }) => state === 'granted') ? 'granted' : 'undetermined';
  },
  async requestCameraAndMicrophone() {
    try {
      closeCameraStream(await openCameraStream());
      wasRequestGranted = true;
      return 'granted';
    } catch (error) {
      console.warn('getUserMedia failed', error);
      return 'denied';
    }
  },
  async openSettings() {
    window.alert("On a phone this opens Settings. Here, change the permission in the browser's site settings.");
  },
};
