import { withTimeout } from 'es-toolkit';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import {
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';
import { Platform } from 'react-native';
import type { DeviceLock, TrackingPermission, UncaughtErrorMonitor } from '../privacy.types';

const MAX_BLUR_INTENSITY = 1;
const ERROR_LISTENER_TIMEOUT_MS = 1_000;

export const nativeDeviceLock: DeviceLock = {
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateOwner: async (labels) => (await authenticateAsync(labels)).success,
  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // FLAG_SECURE blanks the image in Android's app switcher, and also blocks screenshots.
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};

export const nativeTrackingPermission: TrackingPermission = {
  isGranted: async () => (await getTrackingPermissionsAsync()).granted,
  requestPermission: async () => (await requestTrackingPermissionsAsync()).granted,
};

export const nativeUncaughtErrors: UncaughtErrorMonitor = {
  onError(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      const forwardError = () => previousHandler(error, isFatal);
      withTimeout(() => listener(error), ERROR_LISTENER_TIMEOUT_MS).then(
        forwardError,
        forwardError,
      );
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  },
};
