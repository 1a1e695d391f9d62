import type { ExtractState } from 'zustand';
import { useStore } from 'zustand';
import type { AppRuntime } from '../createAppRuntime';
import { useAppRuntime } from './useAppRuntime';

export function useSessionListingStore<Selection>(
  selector: (state: ExtractState<AppRuntime['sessionListingStore']>) => Selection,
): Selection {
  return useStore(useAppRuntime().sessionListingStore, selector);
}
