import brand from '@reach/contracts/brand.json';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const { APP_NAME, APP_SCHEME } = brand;
const APP_LINK_DOMAIN = process.env.APP_LINK_DOMAIN;
const EAS_BUILD_PROFILE = process.env.EAS_BUILD_PROFILE;
const BUNDLE_IDENTIFIER = process.env.APP_BUNDLE_IDENTIFIER || `com.example.${APP_SCHEME}`;

const ACCENT_COLOR = '#6D4AFF';

const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'DeviceID',
  'EmailsOrTextMessages',
  'PhotosorVideos',
  'AudioData',
  'OtherUserContent',
  'PaymentInfo',
  'PurchaseHistory',
  'OtherFinancialInfo',
];

/** The union of the linked libraries' manifests, which Apple does not reliably read from static libraries. */
const ACCESS_REASONS_BY_API_CATEGORY = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** Merged with the declaration in the manifest of react-native-background-actions. */
const CALL_SERVICE = {
  'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
  'android:foregroundServiceType': 'microphone',
  'android:stopWithTask': 'true',
};

if (EAS_BUILD_PROFILE && EAS_BUILD_PROFILE !== 'development' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error(`EXPO_PUBLIC_API_URL must be set for a release build: EAS_BUILD_PROFILE=${EAS_BUILD_PROFILE}`);
}

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: BUNDLE_IDENTIFIER,
  associatedDomains: APP_LINK_DOMAIN ? [`applinks:${APP_LINK_DOMAIN}`] : undefined,
  infoPlist: {
    NSCameraUsageDescription: `${APP_NAME} uses your camera for video replies and video calls.`,
    NSMicrophoneUsageDescription: `${APP_NAME} uses your microphone so you can be heard in video replies and calls.`,
    NSPhotoLibraryUsageDescription: `${APP_NAME} uses the photo you choose as your profile picture.`,
    NSPhotoLibraryAddUsageDescription: `${APP_NAME} saves the replies and banners you download to your photos.`,
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    // Keeps a call's audio running while the app is in the background.
    UIBackgroundModes: ['audio'],
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
    NSPrivacyAccessedAPITypes: Object.entries(ACCESS_REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: BUNDLE_IDENTIFIER,
  googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
  // A cloud backup would keep cached messages and drafts past their deletion date.
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/icons/adaptive-foreground.png',
    monochromeImage: './assets/icons/adaptive-monochrome.png',
    backgroundColor: ACCENT_COLOR,
  },
  permissions: [
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  ],
  // Libraries declare these for features that the app does not use.
  blockedPermissions: [
    'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    'android.permission.SYSTEM_ALERT_WINDOW',
  ],
  intentFilters: APP_LINK_DOMAIN
    ? [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: APP_LINK_DOMAIN, pathPrefix: '/@' },
        },
      ]
    : undefined,
};

const plugins: ExpoConfig['plugins'] = [
  ['expo-camera', { barcodeScannerEnabled: false }],
  'expo-image-picker',
  ['expo-media-library', { granularPermissions: [] }],
  ['expo-notifications', { icon: './assets/icons/notification.png', color: ACCENT_COLOR, defaultChannel: 'default' }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/icons/splash.png',
      imageWidth: 144,
      backgroundColor: '#F8F7FB',
      dark: { image: './assets/icons/splash.png', backgroundColor: '#0D0B12' },
    },
  ],
  '@config-plugins/react-native-blob-util',
  '@config-plugins/react-native-pdf',
  '@config-plugins/react-native-webrtc',
];

/** Capture protection blanks only the picture; without this, a screen recorder on Android still gets the audio. */
function withAudioCaptureDisabled(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:allowAudioPlaybackCapture'] = 'false';
    return manifestConfig;
  });
}

/** From Android 14, a foreground service can use the microphone only if the manifest declares that type. */
function withCallService(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = application.service?.filter(({ $ }) => $['android:name'] !== CALL_SERVICE['android:name']);
    application.service = [...(otherServices ?? []), { $: CALL_SERVICE }];
    return manifestConfig;
  });
}

const baseConfig: ExpoConfig = {
  name: APP_NAME,
  slug: APP_SCHEME,
  scheme: APP_SCHEME,
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  primaryColor: ACCENT_COLOR,
  ios,
  android,
  plugins,
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default withCallService(withAudioCaptureDisabled(baseConfig));
