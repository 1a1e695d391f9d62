import { useSyncExternalStore } from 'react';
import { useAppRuntime } from './useAppRuntime';

export function useIsOnline(): boolean {
  const { network } = useAppRuntime().adapters;
  return useSyncExternalStore(network.onChange, network.isOnline);
}
