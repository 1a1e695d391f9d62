import { sortBy } from 'es-toolkit';
import type { PairingRegistry } from '../services/pairing/pairingRegistry';
import type { Pairing } from '../types/pairing.types';
import { createDerivedStore } from './createDerivedStore';

export interface PairingState {
  /** Oldest first, without those that the computer has yet to confirm. */
  pairings: readonly Pairing[];
}

export function createPairingStore(pairingRegistry: PairingRegistry) {
  return createDerivedStore<PairingState>([pairingRegistry], () => {
    const pairings = pairingRegistry.listPairings().filter(({ state }) => state !== 'pending');
    return { pairings: sortBy(pairings, ['pairedAt']) };
  });
}
