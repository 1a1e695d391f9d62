import { useStore } from 'zustand';
import type { PairingState } from '../store/pairingStore';
import type { Pairing } from '../types/pairing.types';
import { useAppRuntime } from './useAppRuntime';

export function usePairingStore<Selection>(
  selector: (state: PairingState) => Selection,
): Selection {
  return useStore(useAppRuntime().pairingStore, selector);
}

export function usePairing(pairingId: string | undefined): Pairing | undefined {
  return usePairingStore(({ pairings }) => pairings.find(({ id }) => id === pairingId));
}

export function useIsHostPaired(hostId: string): boolean {
  return usePairingStore(({ pairings }) =>
    pairings.some((pairing) => pairing.hostId === hostId && pairing.state === 'active'),
  );
}
