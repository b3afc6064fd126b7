import { Camera } from 'expo-camera';

import { permissions } from './permissions';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));

const PERMISSION_RESPONSES = {
  granted: { granted: true, canAskAgain: true },
  undetermined: { granted: false, canAskAgain: true },
  denied: { granted: false, canAskAgain: false },
};

test.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'undetermined', 'undetermined'],
  ['granted', 'denied', 'denied'],
  ['denied', 'undetermined', 'denied'],
])('camera %s and microphone %s give %s', async (cameraStatus, microphoneStatus, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[cameraStatus]);
  Camera.getMicrophonePermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[microphoneStatus]);

  await expect(permissions.getCameraAndMicrophoneStatus()).resolves.toBe(expected);
});

test('a request is denied when only the microphone is refused', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.granted);
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.denied);

  await expect(permissions.requestCameraAndMicrophone()).resolves.toBe('denied');
});
