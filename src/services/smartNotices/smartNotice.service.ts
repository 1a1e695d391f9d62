import type { i18n as I18n } from 'i18next';
import { createNanoEvents } from 'nanoevents';
import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { SmartNotices } from '../../protocols/envelope/helperApi';
import { helperStatusSchema } from '../../protocols/envelope/helperApi';
import type { Pairing } from '../../types/pairing.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { AppError } from '../../utils/appError';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';
import type { ConnectionService } from '../connections/connection.types';
import type { CredentialService } from '../credential.service';
import type { EntitlementService } from '../entitlements/entitlement.service';
import type { ErrorReporter } from '../errorReporter';
import { callHelper } from '../pairing/helperClient';
import type { PairingRegistry } from '../pairing/pairingRegistry';
import type { ProviderService } from '../provider.service';
import type { SettingsService } from '../settings.service';
import type { Database } from '../storage/database';
import type { ComputerStatus, ComputerSync } from './computerSync';
import { createComputerSync, deliverySchema } from './computerSync';

export interface SmartNoticeService {
  getStatusByPairingId: () => ReadonlyMap<string, ComputerStatus>;
  /** Unlike an automatic attempt, this one may ask the user to log in. */
  retryComputer: (pairing: Pairing) => Promise<void>;
  /** Keeps every paired computer configured until the returned function is called. */
  watchComputers: () => Unsubscribe;
  onChange: (listener: () => void) => Unsubscribe;
}

export interface SmartNoticeDependencies {
  adapters: Pick<PlatformAdapters, 'network' | 'appState'>;
  database: Database;
  errorReporter: ErrorReporter;
  i18n: I18n;
  settingsService: SettingsService;
  credentialService: CredentialService;
  connectionService: ConnectionService;
  pairingRegistry: PairingRegistry;
  entitlementService: EntitlementService;
  noticeProviderService: ProviderService;
}

function requireHostId(pairingId: string, pairingRegistry: PairingRegistry): string {
  const hostId = pairingRegistry.findPairing(pairingId)?.hostId;
  if (hostId === undefined) {
    throw new AppError('pairingHasNoHost', `pairingId ${pairingId} has no hostId`);
  }
  return hostId;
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

async function sendConfiguration(
  { connectionService, pairingRegistry }: SmartNoticeDependencies,
  pairingId: string,
  smartNotices: SmartNotices | undefined,
): Promise<void> {
  const hostId = requireHostId(pairingId, pairingRegistry);
  const { runCommand } = connectionService.getRemoteHost(hostId, { canPrompt: false });
  await callHelper(
    runCommand,
    { method: 'configureSmartNotices', pairingId, smartNotices },
    helperStatusSchema,
  );
}

/** Calls `listener` each time that a host goes from any other state to connected. */
function watchNewConnections(
  connectionService: ConnectionService,
  listener: (hostId: string) => void,
): Unsubscribe {
  let statusByHostId = connectionService.getStatusByHostId();
  return connectionService.onChange(() => {
    const previousStatusByHostId = statusByHostId;
    statusByHostId = connectionService.getStatusByHostId();
    for (const [hostId, { state }] of statusByHostId) {
      if (state === 'connected' && previousStatusByHostId.get(hostId)?.state !== state) {
        listener(hostId);
      }
    }
  });
}

export function createSmartNoticeService(
  dependencies: SmartNoticeDependencies,
): SmartNoticeService {
  const { adapters, database, errorReporter, connectionService, pairingRegistry } = dependencies;
  const deliveryRepository = database.openRepository({
    collection: 'smartNoticeDeliveries',
    version: 1,
    schema: deliverySchema,
  });
  const events = createNanoEvents<{ change: () => void }>();
  const syncsByPairingId = new Map<string, ComputerSync>();

  function getSync({ id: pairingId }: Pairing): ComputerSync {
    const sync =
      syncsByPairingId.get(pairingId) ??
      createComputerSync({
        pairingId,
        deliveryRepository,
        readConfiguration: () => readConfiguration(dependencies, pairingId),
        sendConfiguration: (configuration) =>
          sendConfiguration(dependencies, pairingId, configuration),
        onChange: () => events.emit('change'),
      });
    syncsByPairingId.set(pairingId, sync);
    return sync;
  }

  function syncComputers(): void {
    pairingRegistry.listPairings().forEach((pairing) => getSync(pairing).requestSync());
  }

  function removeUnpairedComputers(): void {
    for (const [pairingId, sync] of syncsByPairingId) {
      if (!pairingRegistry.findPairing(pairingId)) {
        sync.dispose();
        syncsByPairingId.delete(pairingId);
        deliveryRepository.removeRecord(pairingId).catch(errorReporter.reportError);
      }
    }
  }

  function retryUnreachableComputers(): void {
    syncsByPairingId.forEach((sync) => sync.retryIfUnreachable());
  }

  function retryHost(hostId: string): void {
    const pairings = pairingRegistry.listPairings().filter((pairing) => pairing.hostId === hostId);
    pairings.forEach((pairing) => getSync(pairing).retrySync());
  }

  return {
    getStatusByPairingId: () =>
      new Map([...syncsByPairingId].map(([pairingId, sync]) => [pairingId, sync.getStatus()])),
    async retryComputer(pairing) {
      await connectionService.getConnection(requireHostId(pairing.id, pairingRegistry));
      getSync(pairing).retrySync();
    },
    watchComputers() {
      const { settingsService, credentialService, entitlementService } = dependencies;
      const sources = [settingsService, credentialService, entitlementService, pairingRegistry];
      syncComputers();
      return combineUnsubscribes([
        ...sources.map((source) => source.onChange(syncComputers)),
        pairingRegistry.onChange(removeUnpairedComputers),
        adapters.network.onChange(retryUnreachableComputers),
        adapters.appState.onChange(retryUnreachableComputers),
        watchNewConnections(connectionService, retryHost),
        () => syncsByPairingId.forEach((sync) => sync.dispose()),
      ]);
    },
    onChange: (listener) => events.on('change', listener),
  };
}
