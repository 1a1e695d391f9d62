import type { ExtractState } from 'zustand';
import { useStore } from 'zustand';
import type { AppRuntime } from '../createAppRuntime';
import { findRemoteSession } from '../services/sessions/sessionTarget';
import type { SessionTarget } from '../types/session.types';
import { useAppRuntime } from './useAppRuntime';

export function useSessionListingStore<Selection>(
  selector: (state: ExtractState<AppRuntime['sessionListingStore']>) => Selection,
): Selection {
  return useStore(useAppRuntime().sessionListingStore, selector);
}

/** Returns the session's directory when its host was last listed, with `~` for the home directory. */
export function useListedDirectory(target: SessionTarget): string | undefined {
  return useSessionListingStore(
    (state) => findRemoteSession(state.listingsByHostId.get(target.hostId), target)?.directory,
  );
}
