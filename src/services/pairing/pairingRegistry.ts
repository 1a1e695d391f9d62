import type { PairingKeys } from '../../protocols/envelope/pairingKeys';
import { derivePairingKeys } from '../../protocols/envelope/pairingKeys';
import type { Pairing } from '../../types/pairing.types';
import { pairingSchema } from '../../types/pairing.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { AppError } from '../../utils/appError';
import type { Database } from '../storage/database';
import type { SecretStorage } from '../storage/secretStorage';

const PAIRING_COLLECTION = 'pairings';
const SECRET_ID_PREFIX = 'pairing-';

export type PairedComputer = Pick<Pairing, 'hostId' | 'computerName' | 'hasHostnameInName'>;

/** The pairings on this phone. Their secrets are in the secure store, and their keys in memory. */
export interface PairingRegistry {
  listPairings: () => readonly Pairing[];
  findPairing: (pairingId: string) => Pairing | undefined;
  hasKeys: (pairingId: string) => boolean;
  requireKeys: (pairingId: string) => PairingKeys;
  readSecret: (pairingId: string) => Promise<string | undefined>;
  /** Marks a pairing as `stale` if its secret is corrupt, or missing as after an OS restore. */
  loadKeys: () => Promise<void>;
  addPairing: (pairingSecret: string, computer: PairedComputer) => Promise<Pairing>;
  updatePairing: (pairingId: string, changes: Partial<Pairing>) => Promise<void>;
  removePairing: (pairingId: string) => Promise<void>;
  removeQuarantined: () => Promise<void>;
  /** Leaves every pairing `stale`, so that the app can offer to pair it again. */
  eraseSecrets: () => Promise<void>;
  onChange: (listener: () => void) => Unsubscribe;
}

function getSecretId(pairingId: string): string {
  return SECRET_ID_PREFIX + pairingId;
}

export function createPairingRegistry(
  database: Database,
  secretStorage: SecretStorage,
): PairingRegistry {
  const repository = database.openRepository({
    collection: PAIRING_COLLECTION,
    version: 1,
    schema: pairingSchema,
  });
  const keysByPairingId = new Map<string, PairingKeys>();

  function readSecret(pairingId: string): Promise<string | undefined> {
    return secretStorage.readSecret(getSecretId(pairingId));
  }

  async function eraseSecret(pairingId: string): Promise<void> {
    await secretStorage.removeSecret(getSecretId(pairingId));
    await repository.updateRecord(pairingId, { state: 'stale' });
    keysByPairingId.delete(pairingId);
  }

  return {
    listPairings: repository.getAll,
    findPairing: repository.findById,
    updatePairing: repository.updateRecord,
    onChange: repository.onChange,
    readSecret,
    hasKeys: (pairingId) =>
      keysByPairingId.has(pairingId) && repository.findById(pairingId)?.state !== 'stale',
    requireKeys(pairingId) {
      const keys = keysByPairingId.get(pairingId);
      if (!keys) {
        throw new AppError('helperNotPaired', `pairing ${pairingId} has no keys`);
      }
      return keys;
    },
    async loadKeys() {
      for (const { id } of repository.getAll().filter(({ state }) => state !== 'stale')) {
        const pairingSecret = await readSecret(id);
        const keys = pairingSecret === undefined ? undefined : derivePairingKeys(pairingSecret);
        if (keys?.pairingId === id) {
          keysByPairingId.set(id, keys);
        } else {
          await repository.updateRecord(id, { state: 'stale' });
        }
      }
    },
    async addPairing(pairingSecret, computer) {
      const keys = derivePairingKeys(pairingSecret);
      const pairedAt = new Date().toISOString();
      const pairing: Pairing = { ...computer, id: keys.pairingId, state: 'pending', pairedAt };
      await secretStorage.writeSecret(getSecretId(pairing.id), pairingSecret);
      keysByPairingId.set(pairing.id, keys);
      await repository.saveRecord(pairing);
      return pairing;
    },
    async removePairing(pairingId) {
      await eraseSecret(pairingId);
      await repository.removeRecord(pairingId);
    },
    removeQuarantined: () => database.removeQuarantined(PAIRING_COLLECTION),
    async eraseSecrets() {
      for (const { id } of repository.getAll()) {
        await eraseSecret(id);
      }
      // A quarantined pairing has a secret and no record.
      const secretIds = await secretStorage.listSecretIds();
      await Promise.all(
        secretIds.filter((id) => id.startsWith(SECRET_ID_PREFIX)).map(secretStorage.removeSecret),
      );
    },
  };
}
