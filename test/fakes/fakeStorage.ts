import type { KeyValueStorage, SecureStore } from '../../src/platform/storage.types';

const MAX_SECURE_VALUE_BYTES = 2_048;

function createMapWriter(entries: Map<string, string>) {
  return {
    entries,
    setItem(key: string, value: string) {
      entries.set(key, value);
      return Promise.resolve();
    },
    removeItem(key: string) {
      entries.delete(key);
      return Promise.resolve();
    },
  };
}

export function createFakeStorage(entries = new Map<string, string>()) {
  return {
    ...createMapWriter(entries),
    readAllEntries: () => Promise.resolve([...entries]),
  } satisfies KeyValueStorage;
}

/** Enforces the key alphabet and value size that the phone's secure store does. */
export function createFakeSecureStore(entries = new Map<string, string>()) {
  const writer = createMapWriter(entries);
  return {
    ...writer,
    getItem: (key: string) => Promise.resolve(entries.get(key) ?? null),
    setItem(key: string, value: string) {
      const byteLength = new TextEncoder().encode(value).length;
      if (!/^[\w.-]+$/.test(key) || byteLength >= MAX_SECURE_VALUE_BYTES) {
        return Promise.reject(new Error(`refused key "${key}" with byteLength ${byteLength}`));
      }
      return writer.setItem(key, value);
    },
  } satisfies SecureStore;
}
