import { DARK_PALETTE } from '@reach/contracts/palette';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';

/** In order of preference. */
const ANDROID_PRIVATE_ROUTES = ['BLUETOOTH', 'WIRED_HEADSET', 'EARPIECE'];

/** Without this service, Android silences the microphone of a background app and suspends its timers. */
function startForegroundService(): Promise<void> {
  // The service runs until `stop` only if its task never settles.
  return BackgroundService.start(() => new Promise(() => undefined), {
    taskName: 'call',
    taskTitle: 'Call in progress',
    taskDesc: 'Tap to return to your call.',
    // The config plugin of expo-notifications generates this resource.
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    color: DARK_PALETTE.accent,
    foregroundServiceType: ['microphone'],
  });
}

export function startAudioSession(): void {
  InCallManager.start({ media: 'video' });
  if (Platform.OS === 'android') {
    startForegroundService().catch((error: unknown) => console.warn('BackgroundService.start failed', error));
  }
}

export function stopAudioSession(): void {
  InCallManager.stop();
  if (Platform.OS === 'android') void BackgroundService.stop();
}

/** `chooseAudioRoute` ignores an unavailable route, and returns the available ones as JSON. */
async function selectAndroidPrivateRoute(): Promise<void> {
  for (const route of ANDROID_PRIVATE_ROUTES) {
    const { availableAudioDeviceList } = await InCallManager.chooseAudioRoute(route);
    const availableRoutes: string[] = JSON.parse(availableAudioDeviceList);
    if (availableRoutes.includes(route)) return;
  }
}

export async function setLoudspeakerEnabled(isEnabled: boolean): Promise<void> {
  // On Android, `setForceSpeakerphoneOn(false)` selects the earpiece even when a headset is connected.
  if (!isEnabled && Platform.OS === 'android') await selectAndroidPrivateRoute();
  else InCallManager.setForceSpeakerphoneOn(isEnabled);
}
