import { useStore } from 'zustand';
import type { HostState } from '../store/hostStore';
import type { Host } from '../types/host.types';
import { useAppRuntime } from './useAppRuntime';

export function useHostStore<Selection>(selector: (state: HostState) => Selection): Selection {
  return useStore(useAppRuntime().hostStore, selector);
}

export function useHost(hostId: string | undefined): Host | undefined {
  return useHostStore((state) => (hostId === undefined ? undefined : state.hostsById.get(hostId)));
}
