import { noop } from 'es-toolkit';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { nativeDeviceLock, nativeTrackingPermission, nativeUncaughtErrors } from './nativePrivacy';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-tracking-transparency', () => ({
  requestTrackingPermissionsAsync: async () => ({ granted: false }),
}));

afterEach(() => jest.useRealTimers());

it.each([
  [0, false],
  [1, true],
  [3, true],
])('maps the enrolled level %i to hasPasscode %s', async (level, hasPasscode) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await nativeDeviceLock.hasPasscode()).toBe(hasPasscode);
});

it('treats a cancelled prompt as not passed', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(
    await nativeDeviceLock.authenticateOwner({ promptMessage: 'Unlock', cancelLabel: 'Cancel' }),
  ).toBe(false);
});

it.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
] as const)('on %s sets app switcher protection to %s with %s', async (os, isEnabled, method) => {
  jest.replaceProperty(Platform, 'OS', os);

  await nativeDeviceLock.setAppSwitcherProtection(isEnabled);

  expect(ScreenCapture[method]).toHaveBeenCalledTimes(1);
});

it('reports a refused tracking permission', async () => {
  expect(await nativeTrackingPermission.requestPermission()).toBe(false);
});

it('forwards a fatal error to the previous handler when the listener times out', async () => {
  jest.useFakeTimers();
  const error = new Error('test crash');
  const previousHandler = jest.fn();
  ErrorUtils.setGlobalHandler(previousHandler);
  nativeUncaughtErrors.onError(() => new Promise(noop));

  ErrorUtils.getGlobalHandler()(error, true);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(previousHandler).toHaveBeenCalledWith(error, true);
});
