import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { PermissionService } from '../permissions';
import { getPermissionStatus } from './permission-status';

export const permissions: PermissionService = {
  async getCameraAndMicrophoneStatus() {
    return getPermissionStatus(
      await Promise.all([Camera.getCameraPermissionsAsync(), Camera.getMicrophonePermissionsAsync()]),
    );
  },
  async requestCameraAndMicrophone() {
    // Sequential, because Android shows one permission request at a time.
    const cameraResponse = await Camera.requestCameraPermissionsAsync();
    const microphoneResponse = await Camera.requestMicrophonePermissionsAsync();
    return getPermissionStatus([cameraResponse, microphoneResponse]);
  },
  openSettings: () => Linking.openSettings(),
};
