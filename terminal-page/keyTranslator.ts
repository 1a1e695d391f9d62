import type { KeyPress } from '../src/types/shortcut.types';
import { namedKeySchema } from '../src/types/shortcut.types';

/** The `keyCode` of a key that an input method consumes (UI Events, section 7.3.1). */
const INPUT_METHOD_KEY_CODE = 229;
const ASCII_CHARACTER_PATTERN = /^[ -~]$/;

export interface KeyDown {
  key: string;
  code: string;
  keyCode: number;
  ctrlKey: boolean;
  altKey: boolean;
  shiftKey: boolean;
  metaKey: boolean;
}

type KeyAction = { type: 'key'; keyPress: KeyPress } | { type: 'command'; key: string };

/** Returns the unmodified US-layout character of the letter, digit and period keys. */
function getBaseCharacter(code: string): string | undefined {
  return code === 'Period' ? '.' : /^(?:Key|Digit)(.)$/.exec(code)?.[1]?.toLowerCase();
}

/** Returns the ASCII character that a Ctrl or Alt combination applies to. */
function getModifiedCharacter({ key, code, altKey, shiftKey }: KeyDown): string | undefined {
  const baseCharacter = getBaseCharacter(code);
  if (!ASCII_CHARACTER_PATTERN.test(key)) {
    // Option-B reports "∫", and Ctrl-C on a Cyrillic layout reports "с".
    return shiftKey ? baseCharacter?.toUpperCase() : baseCharacter;
  }
  // Many layouts need Option or AltGr to type these characters at all.
  const isLayoutSymbol = altKey && baseCharacter !== undefined && '@#[]{}|\\~'.includes(key);
  return isLayoutSymbol ? undefined : key;
}

/** Whether a key with a physical `code` typed an ASCII character, with no input method involved. */
export function isHardwareCharacter(event: KeyDown): boolean {
  const { key, code, keyCode, ctrlKey, altKey, metaKey } = event;
  const isPhysicalKey = code !== '' && code !== 'Unidentified' && keyCode !== INPUT_METHOD_KEY_CODE;
  return isPhysicalKey && ASCII_CHARACTER_PATTERN.test(key) && !(ctrlKey || altKey || metaKey);
}

/** Returns `undefined` for a key that is left to the field, whose value then reports it. */
export function translateKeyDown(event: KeyDown): KeyAction | undefined {
  const { key, ctrlKey: ctrl, altKey: alt, shiftKey: shift } = event;
  if (event.keyCode === INPUT_METHOD_KEY_CODE) {
    return undefined;
  }
  if (event.metaKey || (ctrl && shift && /^[a-z]$/i.test(key))) {
    return key.length === 1 ? { type: 'command', key: key.toLowerCase() } : undefined;
  }
  const isNamedKey = namedKeySchema.safeParse(key).success;
  if (!ctrl && !alt && (!isNamedKey || key === 'Backspace')) {
    return undefined;
  }
  const pressedKey = isNamedKey ? key : getModifiedCharacter(event);
  return pressedKey ? { type: 'key', keyPress: { key: pressedKey, ctrl, alt, shift } } : undefined;
}
