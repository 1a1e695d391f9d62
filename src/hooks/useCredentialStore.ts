import type { ExtractState } from 'zustand';
import { useStore } from 'zustand';
import type { AppRuntime } from '../createAppRuntime';
import { useAppRuntime } from './useAppRuntime';

export function useCredentialStore<Selection>(
  selector: (state: ExtractState<AppRuntime['credentialStore']>) => Selection,
): Selection {
  return useStore(useAppRuntime().credentialStore, selector);
}
