import type { LocalFile } from '../../platform/files.types';
import type { ThemeDraft } from '../../types/theme.types';
import { AppError } from '../../utils/appError';
import { decodeUtf8 } from '../../utils/encoding';
import { readLocalFile } from '../files/localFiles';
import { DEFAULT_DARK_THEME, DEFAULT_LIGHT_THEME } from './builtInThemes';
import { isDarkColor } from './colorConversion';
import { parseGhosttyTheme } from './parseGhosttyTheme';
import { parseItermColors } from './parseItermColors';
import type { ParsedTheme } from './themeFile.types';

export const MAX_THEME_FILE_BYTES = 1_000_000;
/** A Ghostty theme has no extension, so any other dot belongs to its name. */
const EXTENSION_PATTERN = /(?:\.(?:itermcolors|plist|xml|ghostty|conf|txt))+$/i;

function parseThemeText(text: string): ParsedTheme {
  if (text.trim() === '') {
    throw new AppError('themeFileEmpty', 'the file has no content');
  }
  if (text.includes('\0')) {
    throw new AppError('themeFormatUnsupported', 'the file contains a NUL byte');
  }
  return text.trimStart().startsWith('<') ? parseItermColors(text) : parseGhosttyTheme(text);
}

/** Reads a Ghostty or iTerm2 theme. A built-in theme supplies the palette entries that it omits. */
export async function readThemeFile(file: LocalFile): Promise<ThemeDraft> {
  const bytes = await readLocalFile(file, MAX_THEME_FILE_BYTES, 'themeFileTooLarge');
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  const { background, foreground, cursor = foreground, palette } = parseThemeText(text);
  const fallbackTheme = isDarkColor(background) ? DEFAULT_DARK_THEME : DEFAULT_LIGHT_THEME;
  return {
    name: file.name.replace(EXTENSION_PATTERN, '').trim() || file.name,
    background,
    foreground,
    cursor,
    palette: fallbackTheme.palette.map((color, index) => palette[index] ?? color),
  };
}
