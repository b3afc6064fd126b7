import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';

import { setLoudspeakerEnabled, startAudioSession, stopAudioSession } from './call-audio';

jest.mock('react-native-background-actions', () => ({
  start: jest.fn(async () => undefined),
  stop: jest.fn(async () => undefined),
}));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  chooseAudioRoute: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test('starts the audio session in video mode', () => {
  startAudioSession();

  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
});

test('forces the loudspeaker', async () => {
  await setLoudspeakerEnabled(true);

  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[true]]);
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('starts no background task', () => {
    startAudioSession();

    expect(BackgroundService.start).not.toHaveBeenCalled();
  });

  test('lets the system select the route when the loudspeaker is disabled', async () => {
    await setLoudspeakerEnabled(false);

    expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[false]]);
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('starts a foreground service of the microphone type', () => {
    startAudioSession();

    expect(BackgroundService.start).toHaveBeenCalledWith(
      expect.any(Function),
      expect.objectContaining({ foregroundServiceType: ['microphone'] }),
    );
  });

  test('stops the foreground service with the audio session', () => {
    stopAudioSession();

    expect(BackgroundService.stop).toHaveBeenCalledTimes(1);
  });

  test('only logs a foreground service that fails to start', async () => {
    const error = new Error('Task icon not found');
    BackgroundService.start.mockRejectedValueOnce(error);
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);

    startAudioSession();

    await waitFor(() => expect(warnSpy).toHaveBeenCalledWith('BackgroundService.start failed', error));
  });

  test.each([
    [['SPEAKER_PHONE', 'EARPIECE', 'WIRED_HEADSET', 'BLUETOOTH'], 'BLUETOOTH'],
    [['SPEAKER_PHONE', 'EARPIECE', 'WIRED_HEADSET'], 'WIRED_HEADSET'],
    [['SPEAKER_PHONE', 'EARPIECE'], 'EARPIECE'],
  ])('disabling the loudspeaker with the routes %j selects %s', async (availableRoutes, expectedRoute) => {
    InCallManager.chooseAudioRoute.mockResolvedValue({ availableAudioDeviceList: JSON.stringify(availableRoutes) });

    await setLoudspeakerEnabled(false);

    expect(InCallManager.chooseAudioRoute).toHaveBeenLastCalledWith(expectedRoute);
  });
});
