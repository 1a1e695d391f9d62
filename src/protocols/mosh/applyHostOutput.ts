import { createGridEditor } from './gridEditor';
import type { Screen } from './screen';
import { DEFAULT_STYLE, MOUSE_PROTOCOL_MODES } from './screen';

const TEXT_PATTERN = /([^\x00-\x1f\x7f-\x9f]+)/;
const CSI_PATTERN = /\x1b\[\??([\d;]*)([@-~])/;
const OSC_PATTERN = /\x1b\]([^\x07\x1b]*)(?:\x07|\x1b\\)/;
const CONTROL_PATTERN = /[\x07\x08\n\r]/;
const TOKEN_PATTERN = new RegExp(
  [TEXT_PATTERN, CSI_PATTERN, OSC_PATTERN, CONTROL_PATTERN].map(({ source }) => source).join('|'),
  'g',
);

/**
 * Returns `baseScreen` after `output`. mosh-server describes a screen change with a small, fixed subset
 * of ECMA-48, and never splits a sequence between two diffs.
 */
export function applyHostOutput(baseScreen: Screen, output: string): Screen {
  const editor = createGridEditor(baseScreen);
  const modes = new Set(baseScreen.modes);
  let { title, clipboard, bellCount } = baseScreen;

  function resetMode(mode: number): void {
    const affectedModes = MOUSE_PROTOCOL_MODES.includes(mode) ? MOUSE_PROTOCOL_MODES : [mode];
    affectedModes.forEach((affectedMode) => modes.delete(affectedMode));
  }

  function applyControlSequence(parameters: string, finalCharacter: string): void {
    const [first = 0, second = 0] = parameters.split(';').map(Number);
    switch (finalCharacter) {
      case 'H':
        editor.moveCursor(first - 1, second - 1);
        break;
      case 'r':
        editor.setScrollRegion((first || 1) - 1, (second || baseScreen.size.rows) - 1);
        break;
      case 'K':
        editor.eraseCells(baseScreen.size.columns);
        break;
      case 'X':
        editor.eraseCells(first || 1);
        break;
      case 'J':
        editor.eraseScreen();
        break;
      case 'm':
        editor.setStyle(parameters || DEFAULT_STYLE);
        break;
      case 'h':
        resetMode(first);
        modes.add(first);
        break;
      case 'l':
        resetMode(first);
        break;
    }
  }

  function applyOperatingSystemCommand(command: string): void {
    title = /^[02];(.*)/.exec(command)?.[1] ?? title;
    clipboard = /^52;c;(.*)/.exec(command)?.[1] ?? clipboard;
  }

  function applyControlCharacter(character: string): void {
    switch (character) {
      case '\r':
        editor.moveCursorLeft(baseScreen.size.columns);
        break;
      case '\b':
        editor.moveCursorLeft(1);
        break;
      case '\n':
        editor.feedLine();
        break;
      case '\x07':
        bellCount += 1;
        break;
    }
  }

  for (const match of output.matchAll(TOKEN_PATTERN)) {
    const [token, text, parameters = '', finalCharacter, command] = match;
    if (text) {
      editor.printText(text);
    } else if (finalCharacter) {
      applyControlSequence(parameters, finalCharacter);
    } else if (command) {
      applyOperatingSystemCommand(command);
    } else {
      applyControlCharacter(token);
    }
  }
  return { ...baseScreen, ...editor.getGrid(), modes, title, clipboard, bellCount };
}
