import type { Unsubscribe } from '../../types/subscription.types';
import type { ConnectionService } from './connection.types';

/** Calls `listener` each time that a host goes from any other state to connected. */
export function watchNewConnections(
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
