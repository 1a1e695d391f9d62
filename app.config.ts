import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import * as z from 'zod';
import packageJson from './package.json';
import permissionTexts from './src/i18n/locales/en/permissions.json';

const APPLICATION_ID = 'app.holdfast.terminal';
const BACKGROUND_COLOR = '#0F172A';
const ACCENT_COLOR = '#2563EB';

const LOCALES_DIRECTORY = './src/i18n/locales';

const cameraPermission = permissionTexts.NSCameraUsageDescription;
const faceIDPermission = permissionTexts.NSFaceIDUsageDescription;
const microphonePermission = permissionTexts.NSMicrophoneUsageDescription;
const languages = readdirSync(path.join(__dirname, LOCALES_DIRECTORY), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

/** Only iOS shows an app's own text in permission prompts. */
function readNativeTexts(language: string) {
  const filePath = path.join(__dirname, LOCALES_DIRECTORY, language, 'permissions.json');
  return {
    ios: z.record(z.string(), z.string()).parse(JSON.parse(readFileSync(filePath, 'utf8'))),
  };
}

const config: ExpoConfig = {
  name: 'Holdfast',
  slug: 'holdfast',
  scheme: 'holdfast',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(languages.map((language) => [language, readNativeTexts(language)])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    entitlements: {
      // Also the keychain access group that the notification service extension can read.
      'com.apple.security.application-groups': [`group.${APPLICATION_ID}`],
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    infoPlist: {
      NSLocalNetworkUsageDescription: permissionTexts.NSLocalNetworkUsageDescription,
      // A backup cannot hold the secrets, so it holds none of the records that refer to them.
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // The template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.gms.permission.AD_ID',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  plugins: [
    // An app built with Xcode 27 does not launch without the scene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission,
        microphonePermission,
      },
    ],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-localization', { supportedLocales: languages }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLOR,
        enableBackgroundRemoteNotifications: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission }],
    [
      'expo-speech-recognition',
      {
        speechRecognitionPermission: permissionTexts.NSSpeechRecognitionUsageDescription,
        microphonePermission,
      },
    ],
    [
      'expo-tracking-transparency',
      {
        userTrackingPermission: permissionTexts.NSUserTrackingUsageDescription,
      },
    ],
    '@bacons/apple-targets',
    'react-native-quick-crypto',
    ['./plugins/withAsyncStorageSize', { sizeMegabytes: 256 }],
    './plugins/withDocumentsExcludedFromBackup',
    './plugins/withForegroundService',
    './plugins/withKeyCommands',
    './plugins/withLoopbackCleartext',
    './plugins/withoutBackgroundFetch',
  ],
};

export default config;
