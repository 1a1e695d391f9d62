import { randomBytes } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { type Attributes, literal, type WhereOptions } from 'sequelize';
import type { Schemas } from '../api.types';
import { ApiError } from '../apiError';
import type { Database } from '../database/database';
import type { Device } from '../database/models/device';
import { ERASED_ENVELOPES } from '../database/models/inboxItem';
import { hashText } from '../utils/hashText';
import { formatUtcDay } from '../utils/time';
import type { CapacityService } from './capacity.service';
import type { LongPollService } from './longPoll.service';
import type { PairingCache } from './pairingCache';

const DEVICE_TOKEN_BYTES = 32;
const MAX_CACHED_DEVICES = 20_000;
const CIPHERTEXT_LENGTH_SQL = ['event_envelope', 'decision_envelope', 'outcome_envelope']
  .map((column) => `COALESCE(OCTET_LENGTH(${column}), 0)`)
  .join(' + ');

interface DeviceDependencies {
  database: Database;
  capacity: CapacityService;
  longPolls: LongPollService;
  pairingCache: PairingCache;
}

export type DeviceService = ReturnType<typeof createDeviceService>;
export type DeviceRecords = Awaited<ReturnType<DeviceService['listRecords']>>;

export function createDeviceService({
  database,
  capacity,
  longPolls,
  pairingCache,
}: DeviceDependencies) {
  // Saves a query on every long poll. Each deletion of a device must remove its entry.
  const deviceByTokenHash = new LRUCache<string, Device>({
    max: MAX_CACHED_DEVICES,
    fetchMethod: async (tokenHash) =>
      (await database.Device.findOne({ where: { tokenHash } })) ?? undefined,
  });

  async function registerDevice(): Promise<Schemas['DeviceRegistration']> {
    await capacity.requireCapacity();
    const deviceToken = randomBytes(DEVICE_TOKEN_BYTES).toString('base64url');
    const device = await database.Device.create({ tokenHash: hashText(deviceToken) });
    return { relayDeviceId: device.id, deviceToken };
  }

  async function authenticateDevice(deviceToken: string): Promise<Device> {
    const device = await deviceByTokenHash.fetch(hashText(deviceToken));
    if (!device) {
      throw new ApiError('device_not_found', 'deviceToken matches no device');
    }
    const today = formatUtcDay(new Date());
    if (device.lastSeenOn !== today) {
      await device.update({ lastSeenOn: today });
    }
    return device;
  }

  /** Returns every row that refers to `device`. Items have `ciphertextLength` for their envelopes. */
  async function listRecords(device: Device) {
    const where = { deviceId: device.id };
    const [pushRegistration, pairings, claims, items] = await Promise.all([
      database.PushRegistration.findOne({ where }),
      database.Pairing.findAll({ where, order: [['createdAt', 'ASC']] }),
      database.Claim.findAll({ where }),
      database.InboxItem.findAll({
        where,
        attributes: {
          exclude: Object.keys(ERASED_ENVELOPES),
          include: [[literal(CIPHERTEXT_LENGTH_SQL), 'ciphertextLength']],
        },
        order: [['createdAt', 'DESC']],
      }),
    ]);
    return { device, pushRegistration, pairings, claims, items };
  }

  /** Foreign keys cascade the deletion to every other row of the matching devices. */
  async function deleteDeviceRows(where: WhereOptions<Attributes<Device>>): Promise<void> {
    const devices = await database.Device.findAll({ where });
    const deviceIds = new Set(devices.map(({ id }) => id));
    await database.Device.destroy({ where: { id: [...deviceIds] } });
    // Listed after the deletion, because a device can add a pairing until then.
    const pairings = [...pairingCache.values()].filter(({ deviceId }) => deviceIds.has(deviceId));

    const message = 'device was deleted';
    for (const { id, tokenHash } of devices) {
      deviceByTokenHash.delete(tokenHash);
      longPolls.rejectPolls(`device:${id}`, new ApiError('device_not_found', message));
    }
    for (const { id } of pairings) {
      pairingCache.delete(id);
      longPolls.rejectPolls(`pairing:${id}`, new ApiError('pairing_not_found', message));
    }
  }

  async function deleteDevice(device: Device): Promise<void> {
    await deleteDeviceRows({ id: device.id });
    await database.truncateWriteAheadLog();
  }

  return { registerDevice, authenticateDevice, listRecords, deleteDeviceRows, deleteDevice };
}
