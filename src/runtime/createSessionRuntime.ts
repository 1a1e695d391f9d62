import type { AppState } from '../platform/device.types';
import type { ConnectionService } from '../services/connections/connection.types';
import { createSessionBackend } from '../services/sessions/backend/createSessionBackend';
import { removeOrphanedMoshRecords } from '../services/sessions/backend/moshRecordStorage';
import { createSessionService } from '../services/sessions/session.service';
import { createSessionListingService } from '../services/sessions/sessionListing.service';
import { createSessionStorage } from '../services/sessions/sessionStorage';
import { createSessionListingStore } from '../store/sessionListingStore';
import { createSessionStore } from '../store/sessionStore';
import type { CoreRuntime } from './createCoreRuntime';

/** The previous launch's tabs are present once the runtime has loaded, and dial when it starts. */
export function createSessionRuntime(core: CoreRuntime, connectionService: ConnectionService) {
  const { adapters, lifecycle, database, secretStorage, hostRepository } = core;
  const { reportError } = core.errorReporter;
  const sessionStorage = createSessionStorage(database, reportError);
  const sessionListingService = createSessionListingService({
    database,
    hostRepository,
    getRemoteHost: connectionService.getRemoteHost,
    reportError,
  });
  const sessionService = createSessionService({
    sessionStorage,
    hostRepository,
    reportError,
    createBackend: (session) =>
      createSessionBackend(session, {
        connectTcp: adapters.connectTcp,
        openDatagramSocket: adapters.openDatagramSocket,
        secretStorage,
        hostRepository,
        connectionService,
        listingService: sessionListingService,
        installationId: sessionStorage.getWorkspace().installationId,
        reportError,
      }),
  });

  function removeDataOfRemovedHosts(): void {
    sessionService.closeSessionsOfRemovedHosts();
    sessionListingService.removeOrphanedListings();
  }

  function handleAppStateChange(appState: AppState): void {
    if (appState === 'active') {
      sessionService.checkConnections('foreground');
    }
  }

  lifecycle.onLoad(sessionService.loadSessions);
  lifecycle.onStart(() => {
    removeDataOfRemovedHosts();
    sessionService.restoreSessions();
    lifecycle.onDispose(hostRepository.onChange(removeDataOfRemovedHosts));
    lifecycle.onDispose(adapters.appState.onChange(handleAppStateChange));
    lifecycle.onDispose(
      adapters.network.onChange(() => sessionService.checkConnections('networkChange')),
    );
  });
  lifecycle.onStart(() =>
    removeOrphanedMoshRecords(secretStorage, (sessionId) =>
      sessionService.getState().sessions.some(({ id }) => id === sessionId),
    ),
  );
  lifecycle.onDispose(sessionService.dispose);

  return {
    sessionService,
    sessionStore: createSessionStore(sessionService),
    sessionListingService,
    sessionListingStore: createSessionListingStore(sessionListingService),
  };
}
