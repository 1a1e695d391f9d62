import { sortBy } from 'es-toolkit';
import type { FileStore, LocalFile, StoredFilePath } from '../../platform/files.types';
import type { BuiltInFont, Font, ImportedFont } from '../../types/font.types';
import { importedFontSchema } from '../../types/font.types';
import type { Host } from '../../types/host.types';
import { INHERITED_FONT_NAME } from '../../types/host.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { AppError } from '../../utils/appError';
import { createId } from '../../utils/createId';
import { readLocalFile, writeStoredFile } from '../files/localFiles';
import type { SettingsService } from '../settings.service';
import type { Database } from '../storage/database';
import type { Repository } from '../storage/repository';
import { parseFontFile } from './parseFontFile';

/** The terminal page receives the whole file in one message. */
export const MAX_FONT_FILE_BYTES = 25_000_000;

export const DEFAULT_FONT: BuiltInFont = {
  id: 'jetBrainsMono',
  source: 'builtin',
  name: 'JetBrains Mono',
};

const BUILT_IN_FONTS: readonly BuiltInFont[] = [
  DEFAULT_FONT,
  { id: 'firaCode', source: 'builtin', name: 'Fira Code' },
  { id: 'ibmPlexMono', source: 'builtin', name: 'IBM Plex Mono' },
];

interface FontServiceDependencies {
  database: Database;
  fileStore: FileStore;
  hostRepository: Repository<Host>;
  settingsService: SettingsService;
}

export interface FontService {
  /** The built-in fonts, then the imported ones by name. */
  listFonts: () => readonly Font[];
  importFont: (file: LocalFile) => Promise<ImportedFont>;
  getFontFile: (font: ImportedFont) => Promise<LocalFile>;
  /** Hosts that used the font follow the default font afterwards. */
  deleteFont: (font: ImportedFont) => Promise<void>;
  onChange: (listener: () => void) => Unsubscribe;
}

function getFontPath({ id, format }: ImportedFont): StoredFilePath {
  return ['fonts', `${id}.${format}`];
}

export function createFontService({
  database,
  fileStore,
  hostRepository,
  settingsService,
}: FontServiceDependencies): FontService {
  const repository = database.openRepository({
    collection: 'fonts',
    version: 1,
    schema: importedFontSchema,
  });

  function listFonts(): readonly Font[] {
    return [...BUILT_IN_FONTS, ...sortBy(repository.getAll(), [({ name }) => name.toLowerCase()])];
  }

  async function importFont(file: LocalFile): Promise<ImportedFont> {
    const bytes = await readLocalFile(file, MAX_FONT_FILE_BYTES, 'fontFileTooLarge');
    const metadata = parseFontFile(bytes);
    const name = metadata.name.replace(/ Regular$/, '') || file.name;
    if (name === INHERITED_FONT_NAME || listFonts().some((font) => font.name === name)) {
      throw new AppError('fontNameTaken', `font name "${name}" is taken`, { parameters: { name } });
    }
    const sizeBytes = bytes.length;
    const font: ImportedFont = { ...metadata, id: createId(), source: 'imported', name, sizeBytes };
    try {
      await writeStoredFile(fileStore, getFontPath(font), bytes);
      await repository.saveRecord(font);
    } catch (error) {
      await fileStore.removePath(getFontPath(font));
      throw error;
    }
    return font;
  }

  return {
    listFonts,
    importFont,
    async getFontFile(font) {
      const file = await fileStore.findFile(getFontPath(font));
      if (!file) {
        throw new AppError('terminalFontRejected', `the file of font ${font.id} is missing`);
      }
      return file;
    },
    async deleteFont(font) {
      await fileStore.removePath(getFontPath(font));
      await repository.removeRecord(font.id);
      for (const { id } of hostRepository.getAll().filter((host) => host.fontName === font.name)) {
        await hostRepository.updateRecord(id, { fontName: INHERITED_FONT_NAME });
      }
      if (settingsService.getSettings().defaultFontName === font.name) {
        await settingsService.updateSettings({ defaultFontName: undefined });
      }
    },
    onChange: repository.onChange,
  };
}
