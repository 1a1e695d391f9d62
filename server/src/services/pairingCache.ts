import { LRUCache } from 'lru-cache';
import type { Database } from '../database/database';
import type { Pairing } from '../database/models/pairing';

const MAX_CACHED_PAIRINGS = 20_000;

export type PairingCache = ReturnType<typeof createPairingCache>;

/** Saves a query on every host helper request. Each deletion of a pairing must remove its entry. */
export function createPairingCache(database: Database) {
  return new LRUCache<string, Pairing>({
    max: MAX_CACHED_PAIRINGS,
    // A lookup that a deletion interrupts finds no pairing, instead of rejecting.
    allowStaleOnFetchAbort: true,
    fetchMethod: async (id) => (await database.Pairing.findByPk(id)) ?? undefined,
  });
}
