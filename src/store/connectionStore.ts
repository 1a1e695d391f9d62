import type {
  ConnectionPrompt,
  ConnectionService,
  HostConnectionStatus,
} from '../services/connections/connection.types';
import { createDerivedStore } from './createDerivedStore';

interface ConnectionState {
  /** Oldest first. */
  prompts: readonly ConnectionPrompt[];
  /** A host that is neither connected nor connecting is absent. */
  statusByHostId: ReadonlyMap<string, HostConnectionStatus>;
}

export function createConnectionStore(connectionService: ConnectionService) {
  return createDerivedStore<ConnectionState>([connectionService], () => ({
    prompts: connectionService.getPrompts(),
    statusByHostId: connectionService.getStatusByHostId(),
  }));
}
