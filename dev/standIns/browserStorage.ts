import type { KeyValueStorage, SecureStore } from '../../src/platform/storage.types';

export const STORAGE_KEY_PREFIX = 'storage/';
export const SECURE_STORE_KEY_PREFIX = 'secureStore/';

/** The entries of localStorage under `keyPrefix`. They survive a reload, and are not encrypted. */
export function createBrowserStorage(keyPrefix: string): KeyValueStorage & SecureStore {
  return {
    readAllEntries: () =>
      Promise.resolve(
        Object.entries<string>(localStorage)
          .filter(([key]) => key.startsWith(keyPrefix))
          .map(([key, value]) => [key.slice(keyPrefix.length), value]),
      ),
    getItem: (key) => Promise.resolve(localStorage.getItem(keyPrefix + key)),
    setItem: (key, value) =>
      Promise.resolve().then(() => localStorage.setItem(keyPrefix + key, value)),
    removeItem: (key) => Promise.resolve().then(() => localStorage.removeItem(keyPrefix + key)),
  };
}
