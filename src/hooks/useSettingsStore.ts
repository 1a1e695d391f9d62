import { useStore } from 'zustand';
import type { Settings } from '../types/settings.types';
import { useAppRuntime } from './useAppRuntime';

export function useSettingsStore<Selection>(
  selector: (settings: Settings) => Selection,
): Selection {
  return useStore(useAppRuntime().settingsStore, selector);
}
