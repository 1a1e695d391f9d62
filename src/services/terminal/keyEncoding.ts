import type { KeyPress, TerminalInput } from '../../types/shortcut.types';

const ESC = '\x1b';

// The tables follow "PC-Style Function Keys" in xterm's ctlseqs.
const CURSOR_KEY_FINALS: Partial<Record<string, string>> = {
  ArrowUp: 'A',
  ArrowDown: 'B',
  ArrowRight: 'C',
  ArrowLeft: 'D',
  Home: 'H',
  End: 'F',
};
const FUNCTION_KEY_FINALS: Partial<Record<string, string>> = { F1: 'P', F2: 'Q', F3: 'R', F4: 'S' };
const TILDE_KEY_NUMBERS: Partial<Record<string, number>> = {
  Insert: 2,
  Delete: 3,
  PageUp: 5,
  PageDown: 6,
  F5: 15,
  F6: 17,
  F7: 18,
  F8: 19,
  F9: 20,
  F10: 21,
  F11: 23,
  F12: 24,
};
const CONTROL_KEY_CHARACTERS: Partial<Record<string, string>> = {
  Escape: ESC,
  Tab: '\t',
  Enter: '\r',
  Backspace: '\x7f',
};
/** The Ctrl combinations that clearing the high bits does not give. */
const CTRL_EXCEPTIONS: Partial<Record<string, string>> = {
  ' ': '\0',
  '2': '\0',
  '6': '\x1e',
  '-': '\x1f',
  '/': '\x1f',
  '?': '\x7f',
  '\x7f': '\b',
};
const CTRL_MASK = 0x1f;

function applyCtrl(character: string): string {
  return /^[@-_a-z]$/.test(character)
    ? String.fromCharCode(character.charCodeAt(0) & CTRL_MASK)
    : (CTRL_EXCEPTIONS[character] ?? character);
}

function encodeCharacterKey({ key, ctrl, alt, shift }: KeyPress): string {
  if (shift && key === 'Tab') {
    return `${ESC}[Z`;
  }
  // Coding agents, zsh and fish read Alt-Enter as a new line that does not submit.
  if (shift && key === 'Enter') {
    return `${ESC}\r`;
  }
  const character = CONTROL_KEY_CHARACTERS[key] ?? (shift ? key.toUpperCase() : key);
  return (alt ? ESC : '') + (ctrl ? applyCtrl(character) : character);
}

function encodeKeyPress(keyPress: KeyPress, isApplicationCursorMode: boolean): string {
  const { key, ctrl, alt, shift } = keyPress;
  const modifierBits = (shift ? 1 : 0) + (alt ? 2 : 0) + (ctrl ? 4 : 0);
  const modifierParameter = modifierBits === 0 ? '' : `;${modifierBits + 1}`;
  const tildeNumber = TILDE_KEY_NUMBERS[key];
  if (tildeNumber) {
    return `${ESC}[${tildeNumber}${modifierParameter}~`;
  }
  const final = CURSOR_KEY_FINALS[key] ?? FUNCTION_KEY_FINALS[key];
  if (!final) {
    return encodeCharacterKey(keyPress);
  }
  if (modifierParameter) {
    return `${ESC}[1${modifierParameter}${final}`;
  }
  return ESC + (isApplicationCursorMode || key in FUNCTION_KEY_FINALS ? 'O' : '[') + final;
}

export function encodeInput(input: TerminalInput, isApplicationCursorMode = false): string {
  return 'text' in input
    ? input.text.replace(/\r?\n/g, '\r')
    : encodeKeyPress(input, isApplicationCursorMode);
}
