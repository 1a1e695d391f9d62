import { useStore } from 'zustand';
import type { FontState } from '../store/fontStore';
import type { Font } from '../types/font.types';
import { useAppRuntime } from './useAppRuntime';

export function useFontStore<Selection>(selector: (state: FontState) => Selection): Selection {
  return useStore(useAppRuntime().fontStore, selector);
}

/** Returns the default font if no font has `fontName`. */
export function useFont(fontName?: string): Font {
  return useFontStore(
    ({ fonts, defaultFont }) => fonts.find(({ name }) => name === fontName) ?? defaultFont,
  );
}
