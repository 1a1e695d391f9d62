import { Mutex } from 'es-toolkit';
import type { SecureStore } from '../../platform/storage.types';
import { toAppError } from '../../utils/appError';
import { runExclusive } from '../../utils/runExclusive';
import { createChunkedSecureStore } from './chunkedSecureStore';
import { createSecretIndex } from './secretIndex';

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
  const index = createSecretIndex(store);
  const mutex = new Mutex();

  async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await runExclusive(mutex, operation);
    } catch (error) {
      throw toAppError(error, 'secureStoreFailed');
    }
  }

  return {
    listSecretIds: () => runOperation(index.listIds),
    readSecret: (secretId) =>
      runOperation(async () => (await store.getItem(`secret.${secretId}`)) ?? undefined),
    writeSecret: (secretId, secret) =>
      runOperation(async () => {
        await index.addId(secretId);
        await store.setItem(`secret.${secretId}`, secret);
      }),
    removeSecret: (secretId) =>
      runOperation(async () => {
        await store.removeItem(`secret.${secretId}`);
        await index.removeId(secretId);
      }),
  };
}
