import type { RetryLoop, RetryLoopDependencies } from '../retryLoop';
import { createRetryLoop } from '../retryLoop';
import type { DeviceRegistry, RelayDevice } from './deviceRegistry';
import type { RelayAdapters } from './relayClient';
import { hasRelayCode, sendRelayRequest } from './relayClient';

/** Asks each tombstone's relay to erase it, and removes the tombstone once the relay confirms. */
export function createDeletionLoop(
  dependencies: RetryLoopDependencies & { adapters: RelayAdapters },
  registry: DeviceRegistry,
): RetryLoop {
  async function deleteDevice(tombstone: RelayDevice, signal: AbortSignal): Promise<void> {
    const credentials = await registry.readCredentials(tombstone);
    try {
      if (credentials) {
        await sendRelayRequest(dependencies.adapters, { ...credentials, signal }, (api) =>
          api.DELETE('/devices/{id}', { params: { path: { id: tombstone.id } } }),
        );
      }
    } catch (error) {
      if (!hasRelayCode(error, 'device_not_found')) {
        throw error;
      }
    }
    await registry.removeDevice(tombstone);
  }

  return createRetryLoop(dependencies, async (signal) => {
    const deletions = registry.listTombstones().map((tombstone) => deleteDevice(tombstone, signal));
    // An unreachable former relay must not end the attempt for the others.
    await Promise.allSettled(deletions);
    await Promise.all(deletions);
    return 'done';
  });
}
