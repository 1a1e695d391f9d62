import { useStore } from 'zustand';
import type { Shortcut } from '../types/shortcut.types';
import { useAppRuntime } from './useAppRuntime';

export function useShortcuts(): readonly Shortcut[] {
  return useStore(useAppRuntime().shortcutStore, (state) => state.shortcuts);
}
