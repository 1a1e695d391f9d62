import { ESC_BYTE } from './sequenceBoundary';

// DEC private mode numbers, from xterm's ctlseqs.
const APPLICATION_CURSOR_KEYS = 1;
const CURSOR_VISIBLE = 25;
const BRACKETED_PASTE = 2004;
const ALTERNATE_SCREEN = 1049;
const MOUSE_MODES = [1000, 1002, 1003, 1006];
const SOFT_RESET_MODES = [APPLICATION_CURSOR_KEYS, CURSOR_VISIBLE, BRACKETED_PASTE];
const TRACKED_MODES = new Set([...SOFT_RESET_MODES, ...MOUSE_MODES, ALTERNATE_SCREEN]);

const CANCEL_SEQUENCE = '\x18';
const FULL_RESET = '\x1bc';
const SOFT_RESET = '\x1b[!p';
const MODE_CHANGE_PATTERN = /^\x1b\[\?([\d;]+)([hl])/;
const MAX_MODE_CHANGE_LENGTH = 40;

export type ModeTracker = ReturnType<typeof createModeTracker>;

function encodeMode(mode: number, isSet: boolean): string {
  return `\x1b[?${mode}${isSet ? 'h' : 'l'}`;
}

/** Follows the modes that input depends on, which must outlive any page and any dropped output. */
export function createModeTracker() {
  /** In order of last change, because the mouse modes override each other. */
  const statesByMode = new Map<number, boolean>();
  const isSet = (mode: number) => statesByMode.get(mode) === true;

  function applySequence(text: string): void {
    if (text.startsWith(FULL_RESET)) {
      statesByMode.clear();
    } else if (text.startsWith(SOFT_RESET)) {
      SOFT_RESET_MODES.forEach((mode) => statesByMode.delete(mode));
    }
    const [, parameters = '', action] = MODE_CHANGE_PATTERN.exec(text) ?? [];
    for (const mode of parameters.split(';').map(Number)) {
      if (TRACKED_MODES.has(mode)) {
        statesByMode.delete(mode);
        statesByMode.set(mode, action === 'h');
      }
    }
  }

  return {
    /** `bytes` must not end inside a sequence. */
    scanOutput(bytes: Uint8Array): void {
      let index = bytes.indexOf(ESC_BYTE);
      while (index !== -1) {
        const introducer = String.fromCharCode(bytes[index + 1] ?? 0, bytes[index + 2] ?? 0);
        if (introducer === '[?' || introducer === '[!' || introducer.startsWith('c')) {
          applySequence(
            String.fromCharCode(...bytes.subarray(index, index + MAX_MODE_CHANGE_LENGTH)),
          );
        }
        index = bytes.indexOf(ESC_BYTE, index + 1);
      }
    },
    isApplicationCursorMode: () => isSet(APPLICATION_CURSOR_KEYS),
    isBracketedPasteMode: () => isSet(BRACKETED_PASTE),
    /** Omits the alternate screen, because selecting it also clears it. */
    serializeInputModes: () =>
      [...statesByMode]
        .filter(([mode]) => mode !== ALTERNATE_SCREEN)
        .map(([mode, state]) => encodeMode(mode, state))
        .join(''),
    serializeScreenMode: () => (isSet(ALTERNATE_SCREEN) ? encodeMode(ALTERNATE_SCREEN, true) : ''),
    /** Returns output that restores the default modes and keeps the scrollback. */
    getResetSequence(): string {
      const resets = [...MOUSE_MODES, ALTERNATE_SCREEN]
        .filter(isSet)
        .map((mode) => encodeMode(mode, false));
      return CANCEL_SEQUENCE + resets.join('') + SOFT_RESET;
    },
  };
}
