import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ExpoSecureStore from 'expo-secure-store';
import type { KeyValueStorage, SecureStore } from '../storage.types';

/** Readable while the phone is locked, so that Deny works from the lock screen; never backed up. */
const SECURE_STORE_OPTIONS: ExpoSecureStore.SecureStoreOptions = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeStorage: KeyValueStorage = {
  async readAllEntries() {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]]));
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

export function createNativeSecureStore(
  location: Pick<ExpoSecureStore.SecureStoreOptions, 'keychainService' | 'accessGroup'> = {},
): SecureStore {
  const options = { ...SECURE_STORE_OPTIONS, ...location };
  return {
    getItem: (key) => ExpoSecureStore.getItemAsync(key, options),
    setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, options),
    removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, options),
  };
}

export const nativeSecureStore = createNativeSecureStore();
