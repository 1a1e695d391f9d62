import type { LocalFile } from '../../platform/files.types';
import type { ThemeDraft } from '../../types/theme.types';
import { AppError } from '../../utils/appError';
import { decodeUtf8 } from '../../utils/encoding';
import { DEFAULT_DARK_THEME } from './builtInThemes';
import { parseGhosttyTheme } from './parseGhosttyTheme';

export const MAX_THEME_FILE_BYTES = 1_000_000;

export async function readThemeFile(file: LocalFile): Promise<ThemeDraft> {
  if (file.sizeBytes > MAX_THEME_FILE_BYTES) {
    throw new AppError(
      'themeFileTooLarge',
      `sizeBytes ${file.sizeBytes} exceeds MAX_THEME_FILE_BYTES ${MAX_THEME_FILE_BYTES}`,
    );
  }
  const theme = parseGhosttyTheme(decodeUtf8(await file.readBytes(0, file.sizeBytes)));
  const palette = DEFAULT_DARK_THEME.palette.map((color, index) => theme.palette[index] ?? color);
  return { ...theme, name: file.name, cursor: theme.cursor ?? theme.foreground, palette };
}
