import { useStore } from 'zustand';
import type { SmartNoticeState } from '../store/smartNoticeStore';
import { useAppRuntime } from './useAppRuntime';

export function useSmartNoticeStore<Selection>(
  selector: (state: SmartNoticeState) => Selection,
): Selection {
  return useStore(useAppRuntime().smartNoticeStore, selector);
}
