import { useStore } from 'zustand';
import type { SearchState } from '../services/search/search.service';
import { useAppRuntime } from './useAppRuntime';

export function useSearchStore<Selection>(selector: (state: SearchState) => Selection): Selection {
  return useStore(useAppRuntime().searchStore, selector);
}
