import type { ConnectionService } from '../services/connections/connection.types';
import { createHostService } from '../services/hosts/host.service';
import { createKeyService } from '../services/keys/key.service';
import { createCredentialListStore } from '../store/credentialListStore';
import type { CoreRuntime } from './createCoreRuntime';

export function createHostRuntime(core: CoreRuntime, connectionService: ConnectionService) {
  const keyService = createKeyService(core.credentialService, core.adapters);
  return {
    hostService: createHostService({ ...core, connectionService }),
    keyService,
    credentialListStore: createCredentialListStore(core.credentialService, keyService),
  };
}
