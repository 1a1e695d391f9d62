import type { ConnectionService } from '../services/connections/connection.types';
import { applyHostChanges } from '../services/pairing/pairedHosts';
import { createPairingService } from '../services/pairing/pairing.service';
import { createPairingSync } from '../services/pairing/pairingSync';
import { createPairingStore } from '../store/pairingStore';
import type { CoreRuntime } from './createCoreRuntime';
import type { InboxRuntime } from './createInboxRuntime';

/** Builds pairing, and keeps the pairings in step with the saved hosts and the relay. */
export function createPairingRuntime(
  core: CoreRuntime,
  inbox: InboxRuntime,
  connectionService: ConnectionService,
) {
  const { hostRepository, errorReporter, lifecycle } = core;
  const pairingSync = createPairingSync({ ...core, ...inbox });
  const dependencies = { ...core, ...inbox, connectionService, pairingSync };
  const { syncLoop } = pairingSync;

  function handleHostChange(): void {
    applyHostChanges(dependencies).catch(errorReporter.reportError);
  }

  lifecycle.onStart(() => {
    lifecycle.onDispose(hostRepository.onChange(handleHostChange));
    syncLoop.start();
  });
  lifecycle.onDispose(inbox.relayService.onRegistered(syncLoop.start));
  lifecycle.onDispose(syncLoop.dispose);

  return {
    pairingService: createPairingService(dependencies),
    pairingStore: createPairingStore(inbox.pairingRegistry),
  };
}
