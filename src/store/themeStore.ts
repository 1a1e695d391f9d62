import type { SettingsService } from '../services/settings.service';
import { DEFAULT_DARK_THEME } from '../services/themes/builtInThemes';
import type { ThemeService } from '../services/themes/theme.service';
import type { Theme } from '../types/theme.types';
import { createDerivedStore } from './createDerivedStore';

export interface ThemeState {
  themes: readonly Theme[];
  /** The theme of every host that has none of its own. */
  defaultTheme: Theme;
}

export function createThemeStore(themeService: ThemeService, settingsService: SettingsService) {
  return createDerivedStore<ThemeState>([themeService, settingsService], () => {
    const themes = themeService.listThemes();
    const { defaultThemeId } = settingsService.getSettings();
    const defaultTheme = themes.find(({ id }) => id === defaultThemeId) ?? DEFAULT_DARK_THEME;
    return { themes, defaultTheme };
  });
}
