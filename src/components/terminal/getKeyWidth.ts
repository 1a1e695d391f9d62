import { MIN_TOUCH_SIZE } from '../../theme/tokens';

/** Enough of a key to read its legend, and too little to pass for a whole key. */
export const PARTIAL_KEY_WIDTH = 32;

/** Returns the smallest key width at which `rowWidth` ends inside a key, which shows that it scrolls. */
export function getKeyWidth(rowWidth: number): number {
  const wholeKeysWidth = Math.max(MIN_TOUCH_SIZE, rowWidth - PARTIAL_KEY_WIDTH);
  return wholeKeysWidth / Math.floor(wholeKeysWidth / MIN_TOUCH_SIZE);
}
