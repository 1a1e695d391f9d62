import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { AppError, hasErrorCode } from '../../utils/appError';
import type { ErrorReporter } from '../errorReporter';
import type { InboxCache } from '../inbox/inboxCache';
import type { PairingRegistry } from '../pairing/pairingRegistry';
import type { SettingsService } from '../settings.service';
import { createDeletionLoop } from './deviceDeletion';
import type { DeviceRegistry } from './deviceRegistry';
import type { RelayRequestOptions } from './relayClient';
import { parseRelayData, sendRelayRequest } from './relayClient';
import type { DeviceApiCall } from './relayIdentity';
import { createRelayIdentity } from './relayIdentity';
import type { RelayHealth, StoredDevice } from './relaySchemas';
import { healthSchema, storedDeviceSchema } from './relaySchemas';
import { parseRelayUrl } from './relayUrl';

export interface RelayState {
  /** Absent in a build with no address, until the user enters one. */
  relayUrl?: string;
  /** Absent before the first pairing, and after Delete my data. */
  relayDeviceId?: string;
  /** The relays that have not yet confirmed a deletion. */
  pendingDeletionUrls: string[];
}

export interface RelayService {
  getState: () => RelayState;
  /** Returns the canonical address, or throws the code `relayAddressMissing`. */
  requireRelayUrl: () => string;
  /** Fires after every registration, including one that replaces a device the relay has lost. */
  onRegistered: (listener: () => void) => Unsubscribe;
  /** Only pairing calls this: nothing else may make the phone known to the relay. */
  ensureRegistered: () => Promise<void>;
  /** On `device_not_found`, registers again and repeats `callApi` with the new id. */
  sendDeviceRequest: (callApi: DeviceApiCall, options?: RelayRequestOptions) => Promise<unknown>;
  fetchHealth: () => Promise<RelayHealth>;
  /** Resolves with `null` if this phone is not registered. */
  fetchStoredDevice: (signal?: AbortSignal) => Promise<StoredDevice | null>;
  /** A `pending` deletion is retried until the relay confirms it, also after a relaunch. */
  deleteMyData: () => Promise<'deleted' | 'pending'>;
  /** Checks the relay at `address`, queues the deletion from the old one, and ends the pairings. */
  changeRelayUrl: (address: string) => Promise<void>;
}

interface RelayDependencies {
  adapters: Pick<PlatformAdapters, 'fetch' | 'network' | 'appState' | 'defaultRelayUrl'>;
  errorReporter: ErrorReporter;
  settingsService: SettingsService;
  deviceRegistry: DeviceRegistry;
  pairingRegistry: PairingRegistry;
  cache: Pick<InboxCache, 'pruneItems' | 'removeQuarantined'>;
}

export function createRelayService(dependencies: RelayDependencies) {
  const { adapters, settingsService, deviceRegistry, pairingRegistry, cache } = dependencies;
  const identity = createRelayIdentity(adapters, deviceRegistry);
  const deletionLoop = createDeletionLoop(dependencies, deviceRegistry);
  let tombstoneCount = 0;

  // Also covers the tombstones of an earlier launch, and a registration that a deletion overtook.
  deviceRegistry.onChange(() => {
    const previousCount = tombstoneCount;
    tombstoneCount = deviceRegistry.listTombstones().length;
    if (tombstoneCount > previousCount) {
      deletionLoop.startAttempts();
    }
  });

  function getState(): RelayState {
    const device = deviceRegistry.getCurrentDevice();
    return {
      relayUrl:
        device?.relayUrl ?? settingsService.getSettings().relayUrl ?? adapters.defaultRelayUrl,
      relayDeviceId: device?.id,
      pendingDeletionUrls: deviceRegistry.listTombstones().map(({ relayUrl }) => relayUrl),
    };
  }

  function requireRelayUrl(): string {
    const { relayUrl } = getState();
    if (!relayUrl) {
      throw new AppError(
        'relayAddressMissing',
        'neither the build nor the settings have a relayUrl',
      );
    }
    return parseRelayUrl(relayUrl);
  }

  async function fetchHealth(relayUrl: string): Promise<RelayHealth> {
    const data = await sendRelayRequest(adapters, { relayUrl }, (api) => api.GET('/health'));
    return parseRelayData(healthSchema, data);
  }

  const relayService: RelayService = {
    getState,
    requireRelayUrl,
    onRegistered: identity.onRegistered,
    sendDeviceRequest: identity.sendDeviceRequest,
    ensureRegistered: async () => identity.ensureRegistered(requireRelayUrl()),
    fetchHealth: async () => fetchHealth(requireRelayUrl()),

    async fetchStoredDevice(signal) {
      try {
        const data = await identity.sendDeviceRequest(
          (api, id) => api.GET('/devices/{id}', { params: { path: { id } } }),
          { signal },
        );
        return parseRelayData(storedDeviceSchema, data);
      } catch (error) {
        if (hasErrorCode(error, 'relayNotRegistered')) {
          return null;
        }
        throw error;
      }
    },

    async deleteMyData() {
      await identity.markDeviceDeleted();
      await pairingRegistry.eraseSecrets();
      for (const { id } of pairingRegistry.listPairings()) {
        await pairingRegistry.removePairing(id);
      }
      await pairingRegistry.removeQuarantined();
      await cache.pruneItems();
      await cache.removeQuarantined();
      await deletionLoop.runNow();
      return deviceRegistry.listTombstones().length === 0 ? 'deleted' : 'pending';
    },

    async changeRelayUrl(address) {
      const relayUrl = parseRelayUrl(address);
      await fetchHealth(relayUrl);
      if (relayUrl !== getState().relayUrl) {
        await identity.markDeviceDeleted();
        await pairingRegistry.eraseSecrets();
      }
      const isDefault = relayUrl === adapters.defaultRelayUrl;
      await settingsService.updateSettings({ relayUrl: isDefault ? undefined : relayUrl });
    },
  };

  return {
    relayService,
    dispose: deletionLoop.dispose,
    recoverDevice: async () => {
      const { relayUrl } = getState();
      if (relayUrl) {
        await deviceRegistry.recoverDevice(relayUrl);
      }
    },

    /** The app may have been killed between storing a tombstone and erasing the secrets. */
    finishInterruptedDeletion: async () => {
      if (tombstoneCount > 0 && !deviceRegistry.getCurrentDevice()) {
        await pairingRegistry.eraseSecrets();
      }
    },
  };
}
