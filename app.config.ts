import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import packageJson from './package.json';

const APPLICATION_ID = 'app.holdfast.terminal';
const BACKGROUND_COLOR = '#0F172A';
const ACCENT_COLOR = '#2563EB';

const cameraPermission = 'Holdfast uses the camera to scan the pairing code on your computer.';
const faceIDPermission = 'Holdfast uses Face ID to unlock the app.';
const microphonePermission = 'Holdfast uses the microphone when you dictate a message.';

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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: z.string().optional().parse(process.env.APPLE_TEAM_ID),
    supportsTablet: true,
    entitlements: {
      // Also the keychain access group that the notification service extension can read.
      'com.apple.security.application-groups': [`group.${APPLICATION_ID}`],
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Holdfast connects to your computers on this network.',
      // A backup cannot hold the secrets, so it holds none of the records that refer to them.
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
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
        photosPermission: 'Holdfast sends the photos you choose to your computer.',
        cameraPermission,
        microphonePermission,
      },
    ],
    ['expo-local-authentication', { faceIDPermission }],
    'expo-localization',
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
        speechRecognitionPermission: 'Holdfast turns what you dictate into text on this phone.',
        microphonePermission,
      },
    ],
    [
      'expo-tracking-transparency',
      {
        userTrackingPermission:
          'This tells us how you found Holdfast. Every feature works if you decline.',
      },
    ],
    '@bacons/apple-targets',
    'react-native-quick-crypto',
    ['./plugins/withAsyncStorageSize', { sizeMegabytes: 256 }],
    './plugins/withForegroundService',
    './plugins/withKeyCommands',
    './plugins/withLoopbackCleartext',
  ],
};

export default config;
