import { memoize } from 'es-toolkit';
import { eastAsianWidth } from 'get-east-asian-width';

const FIRST_COMBINING_CODE_POINT = 0x300;
/** Combining marks, format characters, and the Hangul vowels and finals that join a syllable. */
const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Me}\p{Cf}\u1160-\u11ff\ud7b0-\ud7ff]/u;
/** Prepended_Concatenation_Mark: the format characters that are visible. */
const VISIBLE_FORMAT_PATTERN = /[\u0600-\u0605\u06dd\u070f\u0890\u0891\u08e2\u{110bd}\u{110cd}]/u;
/** Circled numbers on black squares: ambiguous in Unicode, wide in glibc. */
const GLIBC_WIDE_PATTERN = /[\u3248-\u324f]/;

const lookUpWidth = memoize((codePoint: number): 0 | 1 | 2 => {
  const character = String.fromCodePoint(codePoint);
  if (ZERO_WIDTH_PATTERN.test(character)) {
    return VISIBLE_FORMAT_PATTERN.test(character) ? 1 : 0;
  }
  return GLIBC_WIDE_PATTERN.test(character) ? 2 : eastAsianWidth(codePoint);
});

/** Returns the number of cells that `codePoint` occupies, by the rules of glibc's `wcwidth`. */
export function getCodePointWidth(codePoint: number): 0 | 1 | 2 {
  if (codePoint < FIRST_COMBINING_CODE_POINT) {
    const isControl = codePoint < 0x20 || (codePoint >= 0x7f && codePoint < 0xa0);
    return isControl ? 0 : 1;
  }
  return lookUpWidth(codePoint);
}

/** `getCodePointWidth` as an xterm.js Unicode provider: register it, then activate its `version`. */
export const xtermUnicodeProvider = {
  version: 'glibc',
  wcwidth: getCodePointWidth,
  /** xterm.js reads bits 1 and 2 as the cell's width, and bit 0 as "joins the preceding cell". */
  charProperties(codePoint: number, precedingProperties: number): number {
    const width = getCodePointWidth(codePoint);
    return width === 0 && precedingProperties !== 0 ? precedingProperties | 1 : width << 1;
  },
};
