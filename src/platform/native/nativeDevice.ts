import * as ExpoClipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as ExpoDevice from 'expo-device';
import * as ExpoHaptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Linking, Platform, Share } from 'react-native';
import type { Clipboard, DeviceInfo, ExternalApps, HapticKind, Haptics } from '../device.types';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  key: () => ExpoHaptics.selectionAsync(),
  longPress: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const nativeDeviceInfo: DeviceInfo = {
  operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
  modelName: ExpoDevice.modelName ?? Platform.OS,
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
};

export const nativeHaptics: Haptics = { playHaptic: (kind) => HAPTIC_PLAYERS[kind]() };

export const nativeClipboard: Clipboard = {
  readText: () => ExpoClipboard.getStringAsync(),
  async writeText(text) {
    await ExpoClipboard.setStringAsync(text);
  },
};

export const nativeExternalApps: ExternalApps = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
