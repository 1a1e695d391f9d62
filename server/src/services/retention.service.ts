import type { Logger } from 'pino';
import { Op } from 'sequelize';
import type { Database } from '../database/database';
import { ERASED_ENVELOPES } from '../database/models/inboxItem';
import { DAY_MS, formatUtcDay, getDateFromNow, MINUTE_MS } from '../utils/time';
import type { DeviceService } from './device.service';

const CLEANUP_INTERVAL_MS = MINUTE_MS;
/** While an expired item's row exists, a late decision gets 410 instead of 404. */
const EXPIRED_ITEM_RETENTION_MS = 7 * DAY_MS;
const UNUSED_DEVICE_RETENTION_MS = DAY_MS;
const INACTIVE_DEVICE_RETENTION_MS = 180 * DAY_MS;
const TELEMETRY_RETENTION_MS = 90 * DAY_MS;

export function createRetentionService(database: Database, devices: DeviceService, logger: Logger) {
  let timer: NodeJS.Timeout | undefined;
  let lastCleanup = Promise.resolve();

  async function eraseExpiredItems(): Promise<void> {
    await database.InboxItem.update(ERASED_ENVELOPES, {
      where: { expiresAt: { [Op.lte]: new Date() }, eventEnvelope: { [Op.not]: null } },
    });
    await database.InboxItem.destroy({
      where: { expiresAt: { [Op.lte]: getDateFromNow(-EXPIRED_ITEM_RETENTION_MS) } },
    });
  }

  async function eraseInactiveDevices(): Promise<void> {
    const unusedFilter = {
      lastSeenOn: null,
      createdAt: { [Op.lte]: getDateFromNow(-UNUSED_DEVICE_RETENTION_MS) },
    };
    const inactiveFilter = {
      lastSeenOn: { [Op.lt]: formatUtcDay(getDateFromNow(-INACTIVE_DEVICE_RETENTION_MS)) },
    };
    await devices.deleteDeviceRows({ [Op.or]: [unusedFilter, inactiveFilter] });
  }

  async function eraseExpiredData(): Promise<void> {
    await eraseExpiredItems();
    await eraseInactiveDevices();
    await database.Claim.destroy({ where: { expiresAt: { [Op.lte]: new Date() } } });
    await database.TelemetryCount.destroy({
      where: { day: { [Op.lt]: formatUtcDay(getDateFromNow(-TELEMETRY_RETENTION_MS)) } },
    });
    await database.truncateWriteAheadLog();
  }

  function startCleanups(): void {
    timer = setInterval(() => {
      lastCleanup = lastCleanup
        .then(eraseExpiredData)
        .catch((error: unknown) => logger.error({ err: error }, 'cleanup failed'));
    }, CLEANUP_INTERVAL_MS);
  }

  async function stopCleanups(): Promise<void> {
    clearInterval(timer);
    await lastCleanup;
  }

  return { eraseExpiredData, startCleanups, stopCleanups };
}
