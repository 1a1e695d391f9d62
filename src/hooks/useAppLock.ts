import { useStore } from 'zustand';
import type { AppLockStatus } from '../services/appLock.service';
import { useAppRuntime } from './useAppRuntime';

export function useAppLockStatus(): AppLockStatus {
  return useStore(useAppRuntime().appLockStore, (state) => state.status);
}

export function useIsAppLocked(): boolean {
  return useAppLockStatus() === 'locked';
}
