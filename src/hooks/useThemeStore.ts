import { useStore } from 'zustand';
import type { ThemeState } from '../store/themeStore';
import type { Theme } from '../types/theme.types';
import { useAppRuntime } from './useAppRuntime';

export function useThemeStore<Selection>(selector: (state: ThemeState) => Selection): Selection {
  return useStore(useAppRuntime().themeStore, selector);
}

/** Returns the default theme if no theme has `themeId`. */
export function useTheme(themeId?: string): Theme {
  return useThemeStore(
    ({ themes, defaultTheme }) => themes.find(({ id }) => id === themeId) ?? defaultTheme,
  );
}
