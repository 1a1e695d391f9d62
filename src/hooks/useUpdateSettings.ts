import type { Settings } from '../types/settings.types';
import { useAction } from './useAction';
import { useAppRuntime } from './useAppRuntime';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useAction(useAppRuntime().settingsService.updateSettings).runAction;
}
