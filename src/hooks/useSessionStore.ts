import type { ExtractState } from 'zustand';
import { useStore } from 'zustand';
import type { AppRuntime } from '../createAppRuntime';
import { useAppRuntime } from './useAppRuntime';

export function useSessionStore<Selection>(
  selector: (state: ExtractState<AppRuntime['sessionStore']>) => Selection,
): Selection {
  return useStore(useAppRuntime().sessionStore, selector);
}
