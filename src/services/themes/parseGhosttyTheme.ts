import { parseHexColor } from './parseHexColor';
import { createMissingKeyError, createSyntaxError, createValueError } from './themeErrors';
import type { ParsedTheme } from './themeFile.types';

const MAX_PALETTE_INDEX = 255;
const OPTION_PATTERN = /^([\w-]+)\s*(=?)\s*([^]*)$/;
/** Ghostty has no trailing comments, but people write them. A colour has no space after `#`. */
const TRAILING_COMMENT_PATTERN = /\s#\s[^]*$/;
const PALETTE_ENTRY_PATTERN = /^(\d+|0x[\da-f]+|0o[0-7]+|0b[01]+)\s*=\s*([^]*)$/i;
/** Takes its colour from the cell underneath, so it sets none of its own. */
const CELL_COLOR_PATTERN = /^cell-(?:fore|back)ground$/i;
const REQUIRED_COLOR_KEYS = ['background', 'foreground'];
const OPTIONAL_COLOR_KEYS = [
  'cursor-color',
  'cursor-text',
  'selection-background',
  'selection-foreground',
];
const THEME_KEYS = new Set(['palette', ...REQUIRED_COLOR_KEYS, ...OPTIONAL_COLOR_KEYS]);

interface Option {
  key: string;
  value: string;
  lineNumber: number;
}

/** A theme is an ordinary Ghostty configuration file, so it can hold any other option too. */
function parseThemeOptions(text: string): Option[] {
  return text.split('\n').flatMap((line, lineIndex) => {
    const [, name = '', separator, value = ''] = OPTION_PATTERN.exec(line.trim()) ?? [];
    const key = name.toLowerCase();
    const lineNumber = lineIndex + 1;
    if (!THEME_KEYS.has(key)) {
      return [];
    }
    if (!separator) {
      throw createSyntaxError(lineNumber, `expected "=" after "${key}"`);
    }
    const uncommentedValue = value.replace(TRAILING_COMMENT_PATTERN, '').trimEnd();
    return { key, value: uncommentedValue.replace(/^"(.*)"$/, '$1'), lineNumber };
  });
}

function parseColor(value: string, lineNumber: number): string {
  const color = parseHexColor(value);
  if (!color) {
    throw createValueError('themeColorInvalid', lineNumber, value);
  }
  return color;
}

function parsePaletteEntry({ value, lineNumber }: Option) {
  const [, indexText, colorText] = PALETTE_ENTRY_PATTERN.exec(value) ?? [];
  const index = Number(indexText);
  if (!colorText || index > MAX_PALETTE_INDEX) {
    throw createValueError('themePaletteEntryInvalid', lineNumber, value);
  }
  return { index, color: parseColor(colorText, lineNumber) };
}

function isUnset({ key, value }: Option): boolean {
  return value === '' || (OPTIONAL_COLOR_KEYS.includes(key) && CELL_COLOR_PATTERN.test(value));
}

/** Lines of `text` end with LF. A later option replaces an earlier one, as in Ghostty. */
export function parseGhosttyTheme(text: string): ParsedTheme {
  const colorsByKey: Partial<Record<string, string>> = {};
  const palette: (string | undefined)[] = [];

  for (const option of parseThemeOptions(text)) {
    const { key, value, lineNumber } = option;
    if (key === 'palette') {
      const { index, color } = parsePaletteEntry(option);
      palette[index] = color;
    } else {
      colorsByKey[key] = isUnset(option) ? undefined : parseColor(value, lineNumber);
    }
  }

  const { background, foreground, 'cursor-color': cursor } = colorsByKey;
  if (!background || !foreground) {
    throw createMissingKeyError(background ? 'foreground' : 'background');
  }
  return { background, foreground, cursor, palette };
}
