import type { ConnectionService } from '../services/connections/connection.types';
import { watchNewConnections } from '../services/connections/watchNewConnections';
import { applyHostChanges } from '../services/pairing/pairedHosts';
import { createPairingService } from '../services/pairing/pairing.service';
import { createPairingSync } from '../services/pairing/pairingSync';
import { reportLogin } from '../services/pairing/reportLogin';
import { createPairingStore } from '../store/pairingStore';
import type { CoreRuntime } from './createCoreRuntime';
import type { InboxRuntime } from './createInboxRuntime';

/** Builds pairing, and keeps the pairings in sync with the saved hosts and the relay. */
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
    handleHostChange();
    lifecycle.onDispose(hostRepository.onChange(handleHostChange));
    lifecycle.onDispose(
      watchNewConnections(connectionService, (hostId) => reportLogin(dependencies, hostId)),
    );
    syncLoop.startAttempts();
  });
  lifecycle.onDispose(inbox.relayService.onRegistered(syncLoop.startAttempts));
  lifecycle.onDispose(syncLoop.dispose);

  return {
    pairingService: createPairingService(dependencies),
    pairingStore: createPairingStore(inbox.pairingRegistry),
  };
}
