import { sortBy } from 'es-toolkit';
import type { LocalFile } from '../../platform/files.types';
import type { Host } from '../../types/host.types';
import type { Unsubscribe } from '../../types/subscription.types';
import type { Theme, ThemeDraft } from '../../types/theme.types';
import { themeColorsSchema } from '../../types/theme.types';
import { createId } from '../../utils/createId';
import type { SettingsService } from '../settings.service';
import type { Repository } from '../storage/repository';
import { BUILT_IN_THEMES } from './builtInThemes';
import { readThemeFile } from './readThemeFile';

interface ThemeServiceDependencies {
  themeRepository: Repository<Theme>;
  hostRepository: Repository<Host>;
  settingsService: SettingsService;
}

export interface ThemeService {
  /** The built-in themes, then the user's from oldest to newest. */
  listThemes: () => readonly Theme[];
  /** Appends a number to a name that another theme has. */
  createTheme: (draft: ThemeDraft) => Promise<Theme>;
  importTheme: (file: LocalFile) => Promise<Theme>;
  updateTheme: (themeId: string, draft: ThemeDraft) => Promise<void>;
  /** Hosts that used the theme follow the default theme afterwards. */
  deleteTheme: (themeId: string) => Promise<void>;
  onChange: (listener: () => void) => Unsubscribe;
}

export function createThemeService({
  themeRepository,
  hostRepository,
  settingsService,
}: ThemeServiceDependencies): ThemeService {
  function listThemes(): readonly Theme[] {
    return [...BUILT_IN_THEMES, ...sortBy(themeRepository.getAll(), ['createdAt'])];
  }

  function getUniqueName(themeId: string, preferredName: string): string {
    const otherThemes = listThemes().filter(({ id }) => id !== themeId);
    const takenNames = new Set(otherThemes.map(({ name }) => name));
    let name = preferredName;
    for (let suffix = 2; takenNames.has(name); suffix++) {
      name = `${preferredName} ${suffix}`;
    }
    return name;
  }

  function getEditableFields(themeId: string, draft: ThemeDraft): ThemeDraft {
    return { ...themeColorsSchema.parse(draft), name: getUniqueName(themeId, draft.name.trim()) };
  }

  async function addTheme(draft: ThemeDraft, source: Theme['source']): Promise<Theme> {
    const id = createId();
    const createdAt = new Date().toISOString();
    const theme = { ...getEditableFields(id, draft), id, source, createdAt };
    await themeRepository.saveRecord(theme);
    return theme;
  }

  return {
    listThemes,
    createTheme: (draft) => addTheme(draft, 'custom'),
    importTheme: async (file) => addTheme(await readThemeFile(file), 'imported'),
    updateTheme: (themeId, draft) =>
      themeRepository.updateRecord(themeId, getEditableFields(themeId, draft)),
    async deleteTheme(themeId) {
      await themeRepository.removeRecord(themeId);
      for (const { id } of hostRepository.getAll().filter((host) => host.themeId === themeId)) {
        await hostRepository.updateRecord(id, { themeId: undefined });
      }
      if (settingsService.getSettings().defaultThemeId === themeId) {
        await settingsService.updateSettings({ defaultThemeId: undefined });
      }
    },
    onChange: themeRepository.onChange,
  };
}
