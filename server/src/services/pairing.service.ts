import type { Schemas } from '../api.types';
import { ApiError } from '../apiError';
import type { Database } from '../database/database';
import { ignoreDuplicateKey } from '../database/ignoreDuplicateKey';
import type { Pairing } from '../database/models/pairing';
import { hashText } from '../utils/hashText';
import type { CapacityService } from './capacity.service';
import type { InboxService } from './inbox.service';
import type { LongPollService } from './longPoll.service';
import type { PairingCache } from './pairingCache';

interface PairingDependencies {
  database: Database;
  capacity: CapacityService;
  inbox: InboxService;
  longPolls: LongPollService;
  pairingCache: PairingCache;
}

export type PairingService = ReturnType<typeof createPairingService>;

export function createPairingService({
  database,
  capacity,
  inbox,
  longPolls,
  pairingCache,
}: PairingDependencies) {
  async function authenticateHelper(helperToken: string): Promise<Pairing> {
    const pairing = await pairingCache.fetch(hashText(helperToken));
    if (!pairing) {
      throw new ApiError('pairing_not_found', 'helperToken matches no pairing');
    }
    return pairing;
  }

  async function storePairing(
    deviceId: string,
    id: string,
    { helperToken, computerName }: Schemas['PairingRequest'],
  ): Promise<void> {
    if (hashText(helperToken) !== id) {
      throw new ApiError('pairing_proof_invalid', `helperToken does not hash to pairingId ${id}`);
    }
    await capacity.requireCapacity(() => database.Pairing.count({ where: { id } }));
    if (await ignoreDuplicateKey(database.Pairing.create({ id, deviceId, computerName }))) {
      await pairingCache.fetch(id);
      return;
    }
    const pairing = await pairingCache.fetch(id);
    if (pairing?.deviceId !== deviceId) {
      throw new ApiError('pairing_conflict', `pairing ${id} belongs to another device`);
    }
    await pairing.update({ computerName });
  }

  async function confirmPairing(pairing: Pairing): Promise<void> {
    if (!pairing.confirmedAt) {
      await pairing.update({ confirmedAt: new Date() });
    }
  }

  async function deletePairing(deviceId: string, id: string): Promise<void> {
    const pairing = await database.Pairing.findOne({ where: { id, deviceId } });
    if (!pairing) {
      return;
    }
    // The pairing goes last, so that a retry completes an interrupted removal.
    await inbox.expirePairingItems(pairing);
    await pairing.destroy();
    pairingCache.delete(id);
    longPolls.rejectPolls(
      `pairing:${id}`,
      new ApiError('pairing_not_found', 'pairing was deleted'),
    );
    await database.truncateWriteAheadLog();
  }

  return { authenticateHelper, storePairing, confirmPairing, deletePairing };
}
