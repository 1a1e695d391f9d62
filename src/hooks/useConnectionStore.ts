import type { ExtractState } from 'zustand';
import { useStore } from 'zustand';
import type { AppRuntime } from '../createAppRuntime';
import { useAppRuntime } from './useAppRuntime';

export function useConnectionStore<Selection>(
  selector: (state: ExtractState<AppRuntime['connectionStore']>) => Selection,
): Selection {
  return useStore(useAppRuntime().connectionStore, selector);
}
