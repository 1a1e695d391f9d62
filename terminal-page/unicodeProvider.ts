import type { IUnicodeVersionProvider } from '@xterm/xterm';
import { memoize } from 'es-toolkit';
import { getCodePointWidth } from '../src/protocols/characterWidth';

/** xterm.js packs a character's properties as `width << 1 | joinsPrecedingCell`. */
const JOIN_FLAG = 1;
const WIDTH_MASK = 0b110;

const getCachedWidth = memoize(getCodePointWidth);

/** Gives xterm.js the cell widths that the host and the mosh client use. */
export const unicodeProvider: IUnicodeVersionProvider = {
  version: 'glibc',
  wcwidth: getCachedWidth,
  charProperties(codePoint, precedingProperties) {
    const width = getCachedWidth(codePoint);
    const isCombining = width === 0 && (precedingProperties & WIDTH_MASK) !== 0;
    return isCombining ? precedingProperties | JOIN_FLAG : width << 1;
  },
};
