import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Returns the native project files as the config plugins would write them. */
function introspectConfig(environment) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...environment },
    encoding: 'utf8',
  });
  return JSON.parse(output)._internal.modResults;
}

describe('native configuration', () => {
  let ios;
  let manifest;

  beforeAll(() => {
    const config = introspectConfig({ APP_BUNDLE_IDENTIFIER: 'org.example.app', APP_LINK_DOMAIN: 'links.example' });
    ios = config.ios;
    manifest = config.android.manifest.manifest;
  });

  function getAndroidPermissions({ isRemoved }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('declares exactly these Android permissions', () => {
    expect(getAndroidPermissions({ isRemoved: false })).toEqual([
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the unused Android permissions that libraries declare', () => {
    expect(getAndroidPermissions({ isRemoved: true })).toEqual([
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('declares exactly these iOS permissions', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('disallows audio capture on Android', () => {
    expect(manifest.application[0].$['android:allowAudioPlaybackCapture']).toBe('false');
  });

  test("declares the call's foreground service with the microphone type on Android", () => {
    expect(manifest.application[0].service).toContainEqual({
      $: {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'microphone',
        'android:stopWithTask': 'true',
      },
    });
  });

  test('keeps the audio background mode on iOS', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('takes the package name from APP_BUNDLE_IDENTIFIER', () => {
    expect(manifest.$.package).toBe('org.example.app');
  });

  test('associates APP_LINK_DOMAIN on iOS', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:links.example']);
  });

  test('verifies profile links on APP_LINK_DOMAIN on Android', () => {
    const intentFilters = manifest.application[0].activity[0]['intent-filter'];

    expect(intentFilters.find(({ $ }) => $?.['android:autoVerify'] === 'true').data).toEqual([
      { $: { 'android:scheme': 'https', 'android:host': 'links.example', 'android:pathPrefix': '/@' } },
    ]);
  });
});
