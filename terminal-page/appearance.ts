import type { ITheme } from '@xterm/xterm';
import { zipObject } from 'es-toolkit';
import type { TerminalColors, TerminalFont } from '../src/services/terminal/pageMessages';
import { applyOpacity } from '../src/theme/tokens';
import { decodeBase64 } from '../src/utils/encoding';

export const BUNDLED_FONT_FAMILIES = '"JetBrains Mono", "Nerd Font Symbols", monospace';

const SELECTION_OPACITY = 0.35;
const ANSI_COLORS = ['Black', 'Red', 'Green', 'Yellow', 'Blue', 'Magenta', 'Cyan', 'White'];
const PALETTE_KEYS = [
  ...ANSI_COLORS.map((name) => name.toLowerCase()),
  ...ANSI_COLORS.map((name) => `bright${name}`),
];

export function createTheme({ background, foreground, cursor, palette }: TerminalColors): ITheme {
  return {
    ...zipObject(PALETTE_KEYS, palette),
    background,
    foreground,
    cursor,
    cursorAccent: background,
    selectionBackground: applyOpacity(cursor, SELECTION_OPACITY),
  };
}

/** xterm.js caches the width of each glyph, so a font must be loaded before its first use. */
export async function loadBundledFonts(): Promise<void> {
  await Promise.all([...document.fonts].map((fontFace) => fontFace.load()));
}

/** Returns a function that loads a font in place of the previous one and gives its family list. */
export function createFontLoader(): (font?: TerminalFont) => Promise<string> {
  let fontFaces: FontFace[] = [];
  let loadCount = 0;

  return async (font) => {
    // xterm.js measures again only when the family name changes.
    const family = `Custom${++loadCount}`;
    const files = Object.entries({ normal: font?.regularBase64, bold: font?.boldBase64 });
    fontFaces.forEach((fontFace) => document.fonts.delete(fontFace));
    fontFaces = files.flatMap(([weight, base64]) =>
      base64 ? new FontFace(family, new Uint8Array(decodeBase64(base64)), { weight }) : [],
    );
    fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
    await Promise.all(fontFaces.map((fontFace) => fontFace.loaded));
    return font ? `${family}, ${BUNDLED_FONT_FAMILIES}` : BUNDLED_FONT_FAMILIES;
  };
}
