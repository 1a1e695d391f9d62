import { createFontService } from '../services/fonts/font.service';
import { createThemeService } from '../services/themes/theme.service';
import { createFontStore } from '../store/fontStore';
import { createThemeStore } from '../store/themeStore';
import { themeSchema } from '../types/theme.types';
import type { CoreRuntime } from './createCoreRuntime';

/** `themeRepository` holds only the user's themes. */
export function createThemeRuntime(core: CoreRuntime) {
  const themeRepository = core.database.openRepository({
    collection: 'themes',
    version: 1,
    schema: themeSchema,
  });
  const themeService = createThemeService({ ...core, themeRepository });
  const fontService = createFontService({ ...core, fileStore: core.adapters.fileStore });

  return {
    themeRepository,
    themeService,
    themeStore: createThemeStore(themeService, core.settingsService),
    fontService,
    fontStore: createFontStore(fontService, core.settingsService),
  };
}
