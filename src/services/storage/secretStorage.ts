import { Mutex } from 'es-toolkit';
import type { SecureStore } from '../../platform/storage.types';
import { toAppError } from '../../utils/appError';
import { runExclusive } from '../../utils/runExclusive';
import { createChunkedSecureStore } from './chunkedSecureStore';

/** The keychain cannot be enumerated and outlives an uninstall, so it holds its own index. */
const INDEX_KEY = 'secret-index';

/** Secrets of any size. A `secretId` matches `[A-Za-z0-9_-]+`. */
export interface SecretStorage {
  readSecret: (secretId: string) => Promise<string | undefined>;
  /** Durable once it resolves. An interrupted write keeps the previous value. */
  writeSecret: (secretId: string, secret: string) => Promise<void>;
  removeSecret: (secretId: string) => Promise<void>;
  listSecretIds: () => Promise<string[]>;
}

export function createSecretStorage(secureStore: SecureStore): SecretStorage {
  const store = createChunkedSecureStore(secureStore);
  const mutex = new Mutex();

  async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await runExclusive(mutex, operation);
    } catch (error) {
      throw toAppError(error, 'secureStoreFailed');
    }
  }

  async function readIndex(): Promise<string[]> {
    const index = await store.getItem(INDEX_KEY);
    return index ? index.split(' ') : [];
  }

  return {
    listSecretIds: () => runOperation(readIndex),
    readSecret: (secretId) =>
      runOperation(async () => (await store.getItem(`secret.${secretId}`)) ?? undefined),
    writeSecret: (secretId, secret) =>
      runOperation(async () => {
        const secretIds = await readIndex();
        if (!secretIds.includes(secretId)) {
          await store.setItem(INDEX_KEY, [...secretIds, secretId].join(' '));
        }
        await store.setItem(`secret.${secretId}`, secret);
      }),
    removeSecret: (secretId) =>
      runOperation(async () => {
        await store.removeItem(`secret.${secretId}`);
        const secretIds = await readIndex();
        if (secretIds.includes(secretId)) {
          await store.setItem(INDEX_KEY, secretIds.filter((id) => id !== secretId).join(' '));
        }
      }),
  };
}
