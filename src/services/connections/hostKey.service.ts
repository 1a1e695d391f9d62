import * as z from 'zod';
import { formatPublicKeyLine } from '../../protocols/ssh/keys/publicKey';
import type { Database } from '../storage/database';
import type { Repository } from '../storage/repository';

export const KNOWN_HOST_COLLECTION = 'knownHosts';

export const knownHostSchema = z.object({
  /** The id of the host, so that the direct route and the tunnel verify the same key. */
  id: z.uuid(),
  publicKeyLine: z.string(),
  pinnedAt: z.iso.datetime(),
  /** The `getServerAddress` of the host when its key was pinned. */
  serverAddress: z.string().optional(),
  /** The key exchange that the server is known to support. */
  keyExchangeName: z.string().optional(),
});

export type KnownHost = z.infer<typeof knownHostSchema>;
export type HostKeyService = ReturnType<typeof createHostKeyService>;

export function buildKnownHost(
  hostId: string,
  hostKeyBlob: Uint8Array,
  serverAddress?: string,
): KnownHost {
  const publicKeyLine = formatPublicKeyLine(hostKeyBlob);
  return { id: hostId, publicKeyLine, pinnedAt: new Date().toISOString(), serverAddress };
}

export function createHostKeyService(database: Database, repository: Repository<KnownHost>) {
  return {
    findKnownHost: repository.findById,
    saveKnownHost: repository.saveRecord,
    removeKnownHost: repository.removeRecord,
    wasPinQuarantined: (hostId: string) =>
      database.listQuarantined(KNOWN_HOST_COLLECTION, hostId).length > 0,
    pinHostKey: (hostId: string, hostKeyBlob: Uint8Array, serverAddress?: string) =>
      repository.saveRecord(buildKnownHost(hostId, hostKeyBlob, serverAddress)),
    saveKeyExchange: async (hostId: string, keyExchangeName: string) => {
      if (repository.findById(hostId)?.keyExchangeName !== keyExchangeName) {
        await repository.updateRecord(hostId, { keyExchangeName });
      }
    },
  };
}
