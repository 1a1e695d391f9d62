import { createConnectionService } from '../services/connections/connection.service';
import {
  createHostKeyService,
  KNOWN_HOST_COLLECTION,
  knownHostSchema,
} from '../services/connections/hostKey.service';
import { createConnectionStore } from '../store/connectionStore';
import type { CoreRuntime } from './createCoreRuntime';

/** Builds the shared SSH connections, their prompts and the pinned host keys. */
export function createConnectionRuntime(core: CoreRuntime) {
  const { adapters, database, hostRepository, credentialService, errorReporter, lifecycle } = core;
  const knownHostRepository = database.openRepository({
    collection: KNOWN_HOST_COLLECTION,
    version: 1,
    schema: knownHostSchema,
  });
  const hostKeyService = createHostKeyService(database, knownHostRepository);
  const { dispose, ...connectionService } = createConnectionService({
    adapters,
    hostRepository,
    credentialService,
    hostKeyService,
    reportError: errorReporter.reportError,
  });
  lifecycle.onDispose(dispose);

  return {
    connectionService,
    connectionStore: createConnectionStore(connectionService),
    hostKeyService,
    knownHostRepository,
  };
}
