import { asyncNoop } from 'es-toolkit';
import type { Host } from '../../types/host.types';
import type { HostKeyService, KnownHost } from './hostKey.service';
import { buildKnownHost } from './hostKey.service';
import { getServerAddress } from './savedPassword';

/** Holds the host keys that were accepted in the host editor, in memory, until the host is saved. */
export function createDraftPins(hostKeyService: HostKeyService) {
  const pinsByHostId = new Map<string, KnownHost>();

  /** A draft pin applies only to the address at which the user accepted it. */
  function findPin(host: Host): KnownHost | undefined {
    const pin = pinsByHostId.get(host.id);
    return pin?.serverAddress === getServerAddress(host) ? pin : undefined;
  }

  return {
    /** Returns a HostKeyService for the draft `host`, with which a login writes no stored pin. */
    getHostKeyService: (host: Host): HostKeyService => ({
      ...hostKeyService,
      findKnownHost: (hostId) => findPin(host) ?? hostKeyService.findKnownHost(hostId),
      pinHostKey(hostId, hostKeyBlob, serverAddress) {
        pinsByHostId.set(hostId, buildKnownHost(hostId, hostKeyBlob, serverAddress));
        return Promise.resolve();
      },
      saveKeyExchange: asyncNoop,
    }),
    savePin: async (host: Host) => {
      const pin = findPin(host);
      if (pin) {
        await hostKeyService.saveKnownHost(pin);
      }
      pinsByHostId.delete(host.id);
    },
    discardPin: (hostId: string) => {
      pinsByHostId.delete(hostId);
    },
  };
}
