import { Op } from 'sequelize';
import { ApiError } from '../apiError';
import type { Database } from '../database/database';
import { ignoreDuplicateKey } from '../database/ignoreDuplicateKey';
import type { Claim } from '../database/models/claim';
import { getDateFromNow, MINUTE_MS } from '../utils/time';
import type { CapacityService } from './capacity.service';
import type { LongPollService, PollOptions } from './longPoll.service';

const CLAIM_TTL_MS = 10 * MINUTE_MS;

/** Passes a phone's public key to the host helper whose QR code it scanned. */
export function createClaimService(
  database: Database,
  capacity: CapacityService,
  longPolls: LongPollService,
) {
  async function storeClaim(deviceId: string, id: string, payload: string): Promise<void> {
    await capacity.requireCapacity(() => database.Claim.count({ where: { id } }));
    const expiresAt = getDateFromNow(CLAIM_TTL_MS);
    await ignoreDuplicateKey(database.Claim.create({ id, deviceId, payload, expiresAt }));

    const claim = await database.Claim.findByPk(id);
    if (claim?.deviceId !== deviceId || claim.payload !== payload) {
      throw new ApiError('claim_conflict', `claimId ${id} already has another claim`);
    }
    longPolls.publishChange(`claim:${id}`);
  }

  function pollClaim(id: string, options: PollOptions): Promise<Claim | null> {
    return longPolls.waitForResult(`claim:${id}`, options, () =>
      database.Claim.findOne({ where: { id, expiresAt: { [Op.gt]: new Date() } } }),
    );
  }

  return { storeClaim, pollClaim };
}
