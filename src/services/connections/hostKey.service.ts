import { z } from 'zod';
import { formatPublicKeyLine } from '../../protocols/ssh/keys/publicKey';
import type { Repository } from '../storage/repository';

export const knownHostSchema = z.object({
  /** The id of the host, so that the direct route and the tunnel verify the same key. */
  id: z.uuid(),
  publicKeyLine: z.string(),
  pinnedAt: z.iso.datetime(),
  /** The key exchange that the server is known to support. */
  keyExchangeName: z.string().optional(),
});

export type KnownHost = z.infer<typeof knownHostSchema>;
export type HostKeyService = ReturnType<typeof createHostKeyService>;

export function createHostKeyService(repository: Repository<KnownHost>) {
  return {
    findKnownHost: repository.findById,
    removeKnownHost: repository.removeRecord,
    pinHostKey: (hostId: string, hostKeyBlob: Uint8Array) =>
      repository.saveRecord({
        id: hostId,
        publicKeyLine: formatPublicKeyLine(hostKeyBlob),
        pinnedAt: new Date().toISOString(),
      }),
    saveKeyExchange: async (hostId: string, keyExchangeName: string) => {
      if (repository.findById(hostId)?.keyExchangeName !== keyExchangeName) {
        await repository.updateRecord(hostId, { keyExchangeName });
      }
    },
  };
}
