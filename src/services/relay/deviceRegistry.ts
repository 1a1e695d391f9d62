import * as z from 'zod';
import type { SettingsService } from '../settings.service';
import type { Database } from '../storage/database';
import type { SecretStorage } from '../storage/secretStorage';

const DEVICE_COLLECTION = 'relayDevices';

const relayDeviceSchema = z.object({
  /** The `relayDeviceId`. */
  id: z.uuid(),
  relayUrl: z.string(),
  /** A tombstone keeps its token only to ask the relay for the deletion. */
  isTombstone: z.boolean(),
});

export type RelayDevice = z.infer<typeof relayDeviceSchema>;
export type DeviceCredentials = RelayDevice & { deviceToken: string };
export type DeviceRegistry = ReturnType<typeof createDeviceRegistry>;

interface DeviceRegistryDependencies {
  database: Database;
  secretStorage: SecretStorage;
  settingsService: SettingsService;
}

function getSecretId(device: RelayDevice): string {
  return `relay-device-${device.id}`;
}

/** Stores this phone's one current registration, and the tombstones of earlier ones. */
export function createDeviceRegistry({
  database,
  secretStorage,
  settingsService,
}: DeviceRegistryDependencies) {
  const repository = database.openRepository({
    collection: DEVICE_COLLECTION,
    version: 1,
    schema: relayDeviceSchema,
  });

  function getCurrentDevice(): RelayDevice | undefined {
    return repository.getAll().find((device) => !device.isTombstone);
  }

  function updateSettings(): Promise<void> {
    return settingsService.updateSettings({ relayDeviceId: getCurrentDevice()?.id });
  }

  return {
    getCurrentDevice,
    listTombstones: () => repository.getAll().filter((device) => device.isTombstone),
    onChange: repository.onChange,

    /** Resolves with `undefined` if an OS restore brought the record without its token. */
    async readCredentials(device: RelayDevice): Promise<DeviceCredentials | undefined> {
      const deviceToken = await secretStorage.readSecret(getSecretId(device));
      return deviceToken === undefined ? undefined : { ...device, deviceToken };
    },

    async saveDevice({ deviceToken, ...device }: DeviceCredentials): Promise<void> {
      await secretStorage.writeSecret(getSecretId(device), deviceToken);
      await repository.saveRecord(device);
      await updateSettings();
    },

    /** Rebuilds a quarantined registration from the id in the settings. Its token is intact. */
    async recoverDevice(relayUrl: string): Promise<void> {
      const { relayDeviceId: id } = settingsService.getSettings();
      const wasQuarantined = id && database.listQuarantined(DEVICE_COLLECTION, id).length > 0;
      if (wasQuarantined && !repository.findById(id)) {
        await repository.saveRecord({ id, relayUrl, isTombstone: false });
      }
    },

    async storeTombstones(): Promise<void> {
      for (const { id } of repository.getAll()) {
        await repository.updateRecord(id, { isTombstone: true });
      }
      await updateSettings();
    },

    async removeDevice(device: RelayDevice): Promise<void> {
      await repository.removeRecord(device.id);
      await database.removeQuarantined(DEVICE_COLLECTION, device.id);
      await secretStorage.removeSecret(getSecretId(device));
      await updateSettings();
    },
  };
}
