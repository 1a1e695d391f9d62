import { useSyncExternalStore } from 'react';
import type { AppState } from '../platform/device.types';
import { useAppRuntime } from './useAppRuntime';

export function useAppState(): AppState {
  const { appState } = useAppRuntime().adapters;
  return useSyncExternalStore(appState.onChange, appState.getState);
}
