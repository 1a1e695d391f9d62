import type { KeyValueStorage } from '../../platform/storage.types';
import type { SecretStorage } from './secretStorage';

/** The iOS keychain outlives an uninstall. Erases its secrets if `storage` is that of a new install. */
export async function removeOrphanedSecrets(
  storage: KeyValueStorage,
  secretStorage: SecretStorage,
): Promise<void> {
  // Neither is readable before the first unlock. A readable keychain proves that the phone has been
  // unlocked, so `storage` is read after it: an empty result then means that it really is empty.
  const secretIds = await secretStorage.listSecretIds();
  if (secretIds.length > 0 && (await storage.readAllEntries()).length === 0) {
    for (const secretId of secretIds) {
      await secretStorage.removeSecret(secretId);
    }
  }
}
