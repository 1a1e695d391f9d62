import { noop, withTimeout } from 'es-toolkit';
import type { i18n as I18n } from 'i18next';
import { createNanoEvents } from 'nanoevents';
import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { SmartNotices } from '../../protocols/envelope/helperApi';
import { helperStatusSchema } from '../../protocols/envelope/helperApi';
import type { Unsubscribe } from '../../types/subscription.types';
import { AppError } from '../../utils/appError';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';
import type { ConnectionService } from '../connections/connection.types';
import { watchNewConnections } from '../connections/watchNewConnections';
import type { CredentialService } from '../credential.service';
import type { EntitlementService } from '../entitlements/entitlement.service';
import type { HostService } from '../hosts/host.service';
import { callHelper } from '../pairing/helperClient';
import type { PairingRegistry } from '../pairing/pairingRegistry';
import type { ProviderService } from '../provider.service';
import type { SettingsService } from '../settings.service';
import type { Database } from '../storage/database';
import type { ComputerStatus, ComputerSync } from './computerSync';
import { createComputerSync, deliverySchema } from './computerSync';

/** How long the deletion of a host waits for its computer to erase the key. */
export const ERASE_TIMEOUT_MS = 4_000;

export interface SmartNoticeService {
  getStatusByPairingId: () => ReadonlyMap<string, ComputerStatus>;
  /** Unlike an automatic attempt, this one may ask the user to log in. */
  retryComputer: (pairingId: string) => Promise<void>;
  /** Keeps every paired computer configured until the returned function is called. */
  watchComputers: () => Unsubscribe;
  onChange: (listener: () => void) => Unsubscribe;
}

export interface SmartNoticeDependencies {
  adapters: Pick<PlatformAdapters, 'network' | 'appState'>;
  database: Database;
  i18n: I18n;
  settingsService: SettingsService;
  credentialService: CredentialService;
  connectionService: ConnectionService;
  hostService: Pick<HostService, 'onBeforeDelete'>;
  pairingRegistry: PairingRegistry;
  entitlementService: EntitlementService;
  noticeProviderService: ProviderService;
}

async function readConfiguration(
  dependencies: SmartNoticeDependencies,
  pairingId: string,
): Promise<SmartNotices | undefined> {
  const { entitlementService, settingsService, pairingRegistry, i18n } = dependencies;
  const { isPro, expiresAt } = entitlementService.getEntitlement();
  const isPaired = pairingRegistry.findPairing(pairingId)?.state === 'active';
  if (!isPro || !expiresAt || !isPaired || !settingsService.getSettings().smartNotices) {
    return undefined;
  }
  const provider = await dependencies.noticeProviderService.readProvider();
  return provider && { ...provider, language: i18n.language, expiresAt };
}

export function createSmartNoticeService(
  dependencies: SmartNoticeDependencies,
): SmartNoticeService {
  const { adapters, database, connectionService, pairingRegistry } = dependencies;
  const deliveryRepository = database.openRepository({
    collection: 'smartNoticeDeliveries',
    version: 1,
    schema: deliverySchema,
  });
  const events = createNanoEvents<{ change: () => void }>();
  const syncsByPairingId = new Map<string, ComputerSync>();

  function findHostId(pairingId: string): string | undefined {
    return (
      pairingRegistry.findPairing(pairingId)?.hostId ??
      deliveryRepository.findById(pairingId)?.hostId
    );
  }

  function requireHostId(pairingId: string): string {
    const hostId = findHostId(pairingId);
    if (hostId === undefined) {
      throw new AppError('pairingHasNoHost', `pairingId ${pairingId} has no hostId`);
    }
    return hostId;
  }

  function wasHostDeleted(pairingId: string): boolean {
    const hasHost = pairingRegistry.findPairing(pairingId)?.hostId !== undefined;
    return !hasHost && deliveryRepository.findById(pairingId) !== undefined;
  }

  function createSync(pairingId: string): ComputerSync {
    return createComputerSync({
      pairingId,
      deliveryRepository,
      readConfiguration: async () =>
        wasHostDeleted(pairingId) ? undefined : readConfiguration(dependencies, pairingId),
      requireHostId: () => requireHostId(pairingId),
      getRelayDeviceId: () => pairingRegistry.findPairing(pairingId)?.relayDeviceId,
      async sendConfiguration(hostId, smartNotices) {
        const { runCommand } = connectionService.getRemoteHost(hostId, { canPrompt: false });
        const request = { method: 'configureSmartNotices', pairingId, smartNotices } as const;
        await callHelper(runCommand, request, helperStatusSchema);
      },
      onChange: () => events.emit('change'),
    });
  }

  function syncComputers(): void {
    for (const { id } of [...pairingRegistry.listPairings(), ...deliveryRepository.getAll()]) {
      const computerSync = syncsByPairingId.get(id) ?? createSync(id);
      syncsByPairingId.set(id, computerSync);
      computerSync.requestSync();
    }
  }

  function retryUnreachableComputers(): void {
    syncsByPairingId.forEach((computerSync) => computerSync.retryIfUnreachable());
  }

  function retryHost(hostId: string): void {
    for (const [pairingId, computerSync] of syncsByPairingId) {
      if (findHostId(pairingId) === hostId) {
        computerSync.retrySync();
      }
    }
  }

  /** Without its host, the app could never again turn a computer's smart notices off. */
  async function eraseKeyFromHost(hostId: string): Promise<void> {
    for (const [pairingId, computerSync] of syncsByPairingId) {
      if (findHostId(pairingId) === hostId) {
        await pairingRegistry.updatePairing(pairingId, { hostId: undefined });
        await withTimeout(computerSync.syncNow, ERASE_TIMEOUT_MS).catch(noop);
      }
    }
  }

  return {
    getStatusByPairingId: () =>
      new Map(
        [...syncsByPairingId].map(([pairingId, computerSync]) => [
          pairingId,
          computerSync.getStatus(),
        ]),
      ),
    async retryComputer(pairingId) {
      await connectionService.getConnection(requireHostId(pairingId));
      syncsByPairingId.get(pairingId)?.retrySync();
    },
    watchComputers() {
      const { settingsService, credentialService, entitlementService } = dependencies;
      const sources = [settingsService, credentialService, entitlementService, pairingRegistry];
      syncComputers();
      return combineUnsubscribes([
        ...sources.map((source) => source.onChange(syncComputers)),
        adapters.network.onChange(retryUnreachableComputers),
        adapters.appState.onChange(retryUnreachableComputers),
        watchNewConnections(connectionService, retryHost),
        dependencies.hostService.onBeforeDelete(eraseKeyFromHost),
        () => syncsByPairingId.forEach((computerSync) => computerSync.dispose()),
      ]);
    },
    onChange: (listener) => events.on('change', listener),
  };
}
