import * as ExpoSecureStore from 'expo-secure-store';
import { nativeSecureStore, nativeStorage } from './nativeStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const entries = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => entries.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => entries.set(key, value)),
    deleteItemAsync: async (key) => entries.delete(key),
  };
});

it('lists the records that were set and not removed', async () => {
  await nativeStorage.setItem('kept', '1');
  await nativeStorage.setItem('removed', '2');

  await nativeStorage.removeItem('removed');

  expect(await nativeStorage.readAllEntries()).toEqual([['kept', '1']]);
});

it('stores a secret for this device only, readable while it is locked', async () => {
  await nativeSecureStore.setItem('key', 'secret');

  expect(ExpoSecureStore.setItemAsync).toHaveBeenLastCalledWith('key', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('reads a stored secret', async () => {
  await nativeSecureStore.setItem('key', 'secret');

  expect(await nativeSecureStore.getItem('key')).toBe('secret');
});

it('removes a secret', async () => {
  await nativeSecureStore.setItem('key', 'secret');

  await nativeSecureStore.removeItem('key');

  expect(await nativeSecureStore.getItem('key')).toBeNull();
});
