import type { MoshRecord } from '../../../protocols/mosh/mosh.types';
import { moshRecordSchema } from '../../../protocols/mosh/mosh.types';
import { jsonTextSchema } from '../../../utils/jsonSchema';
import type { SecretStorage } from '../../storage/secretStorage';

const SECRET_ID_PREFIX = 'mosh-';

const storedRecordSchema = jsonTextSchema.pipe(moshRecordSchema);

/** One session's MoshRecord. It holds the key, so it lives in the secure store. */
export function createMoshRecordStorage(secretStorage: SecretStorage, sessionId: string) {
  const secretId = SECRET_ID_PREFIX + sessionId;
  return {
    readRecord: async () =>
      storedRecordSchema.safeParse(await secretStorage.readSecret(secretId)).data,
    saveRecord: (record: MoshRecord) => secretStorage.writeSecret(secretId, JSON.stringify(record)),
    removeRecord: () => secretStorage.removeSecret(secretId),
  };
}

/** Removes the records that a crash during a disconnect, or a reinstall, left without a session. */
export async function removeOrphanedMoshRecords(
  secretStorage: SecretStorage,
  hasSession: (sessionId: string) => boolean,
): Promise<void> {
  for (const secretId of await secretStorage.listSecretIds()) {
    if (
      secretId.startsWith(SECRET_ID_PREFIX) &&
      !hasSession(secretId.slice(SECRET_ID_PREFIX.length))
    ) {
      await secretStorage.removeSecret(secretId);
    }
  }
}
