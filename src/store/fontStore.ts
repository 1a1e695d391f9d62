import type { FontService } from '../services/fonts/font.service';
import { DEFAULT_FONT } from '../services/fonts/font.service';
import type { SettingsService } from '../services/settings.service';
import type { Font } from '../types/font.types';
import { createDerivedStore } from './createDerivedStore';

export interface FontState {
  fonts: readonly Font[];
  /** The font of every host that has none of its own. */
  defaultFont: Font;
}

export function createFontStore(fontService: FontService, settingsService: SettingsService) {
  return createDerivedStore<FontState>([fontService, settingsService], () => {
    const fonts = fontService.listFonts();
    const { defaultFontName } = settingsService.getSettings();
    const defaultFont = fonts.find(({ name }) => name === defaultFontName) ?? DEFAULT_FONT;
    return { fonts, defaultFont };
  });
}
