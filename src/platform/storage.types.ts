/** Unencrypted storage for records. Secrets belong in SecureStore. */
export interface KeyValueStorage {
  readAllEntries: () => Promise<(readonly [key: string, value: string])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The keychain or keystore. Keys match `[A-Za-z0-9_.-]+`, and values stay under 2 KB. */
export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
