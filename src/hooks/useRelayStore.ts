import { useStore } from 'zustand';
import type { RelayState } from '../services/relay/relay.service';
import { useAppRuntime } from './useAppRuntime';

export function useRelayStore<Selection>(selector: (state: RelayState) => Selection): Selection {
  return useStore(useAppRuntime().relayStore, selector);
}
