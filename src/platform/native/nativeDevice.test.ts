import * as ExpoClipboard from 'expo-clipboard';
import * as ExpoHaptics from 'expo-haptics';
import { AppState, Linking, Share } from 'react-native';
import { nativeAppState } from './nativeAppState';
import {
  nativeClipboard,
  nativeDeviceInfo,
  nativeExternalApps,
  nativeHaptics,
} from './nativeDevice';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('expo-device', () => ({ modelName: 'iPhone 17', deviceName: 'Alex’s iPhone' }));
jest.mock('expo-haptics');
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-GB' }],
}));

it('reports the model, not the name that the owner gave the device', () => {
  expect(nativeDeviceInfo.modelName).toBe('iPhone 17');
});

it('lists the language tags in order of preference', () => {
  expect(nativeDeviceInfo.getLanguageTags()).toEqual(['de-CH', 'en-GB']);
});

it.each([
  ['key', 'selectionAsync', []],
  ['longPress', 'impactAsync', ['medium']],
  ['success', 'notificationAsync', ['success']],
  ['warning', 'notificationAsync', ['warning']],
])('plays the haptic %s with %s', async (kind, functionName, expectedArgs) => {
  await nativeHaptics.playHaptic(kind);

  expect(ExpoHaptics[functionName]).toHaveBeenLastCalledWith(...expectedArgs);
});

it('reads the clipboard', async () => {
  ExpoClipboard.getStringAsync.mockResolvedValue('copied');

  expect(await nativeClipboard.readText()).toBe('copied');
});

it('writes the clipboard', async () => {
  await nativeClipboard.writeText('copied');

  expect(ExpoClipboard.setStringAsync).toHaveBeenCalledWith('copied');
});

it('opens a URL in another app', async () => {
  await nativeExternalApps.openUrl('https://example.com/');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});

it('opens the system settings of the app', async () => {
  await nativeExternalApps.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('shares text as the message of the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeExternalApps.shareText('ssh-ed25519 AAAA');

  expect(share).toHaveBeenCalledWith({ message: 'ssh-ed25519 AAAA' });
});

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the app status %s as %s', (status, expectedState) => {
  const listener = jest.fn();
  nativeAppState.onChange(listener);

  AppState.addEventListener.mock.lastCall[1](status);

  expect(listener).toHaveBeenCalledWith(expectedState);
});
