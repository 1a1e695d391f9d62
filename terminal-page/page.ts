import type { ITerminalOptions } from '@xterm/xterm';
import type { AppMessage, ViewCommand } from '../src/services/terminal/pageMessages';
import { BUNDLED_FONT_FAMILIES, createFontLoader, createTheme } from './appearance';
import { postToApp } from './bridge';
import type { Emulator } from './emulator';
import { createEmulator } from './emulator';
import { createInputField } from './inputField';
import type { View } from './view';
import { createView } from './view';

const FONT_SIZE_STEPS: Partial<Record<string, number>> = { '+': 1, '=': 1, '-': -1 };

/** Creates the page, which emulates every open session and shows one. Returns its message handler. */
export function createPage(): (message: AppMessage) => void {
  const emulatorsBySessionId = new Map<string, Emulator>();
  const loadFont = createFontLoader();
  let options: ITerminalOptions = { fontFamily: BUNDLED_FONT_FAMILIES };
  let shownSessionId: string | undefined;
  let view: View | undefined;

  const { field, focusField, resetField } = createInputField({
    onInput(input) {
      if (view) {
        postToApp({ type: 'input', sessionId: view.emulator.sessionId, input });
        view.showCursorRow();
      }
    },
    onPaste: (text) => postToApp({ type: 'paste', text }),
    onCommandKey(key) {
      const fontSizeStep = FONT_SIZE_STEPS[key];
      if (fontSizeStep) {
        view?.changeFontSize(fontSizeStep);
      } else if (key === 'c') {
        view?.copySelection();
      } else {
        postToApp({ type: 'commandKey', key });
      }
    },
  });

  const commands: Record<ViewCommand, () => void> = {
    showKeyboard: () => focusField('text'),
    focusWithoutKeyboard: () => focusField('none'),
    releaseFocus: () => field.blur(),
    selectScreen: () => view?.selectScreen(),
    selectAll: () => view?.emulator.terminal.selectAll(),
    copySelection: () => view?.copySelection(),
    clearSelection: () => view?.emulator.terminal.clearSelection(),
    returnToCursor() {
      resetField();
      view?.showCursorRow();
    },
  };

  function updateView(): void {
    const emulator = shownSessionId ? emulatorsBySessionId.get(shownSessionId) : undefined;
    if (emulator !== view?.emulator) {
      resetField();
      view?.dispose();
      view = emulator && createView(emulator, options, commands.showKeyboard);
    }
  }

  function updateOptions(changes: ITerminalOptions): void {
    options = { ...options, ...changes };
    updateView();
    view?.applyOptions(changes);
  }

  function removeEmulator(sessionId: string): void {
    const emulator = emulatorsBySessionId.get(sessionId);
    emulatorsBySessionId.delete(sessionId);
    updateView();
    emulator?.dispose();
  }

  return (message) => {
    switch (message.type) {
      case 'restoreScreen':
        removeEmulator(message.sessionId);
        emulatorsBySessionId.set(message.sessionId, createEmulator(message));
        updateView();
        break;
      case 'output':
        emulatorsBySessionId.get(message.sessionId)?.writeOutput(message);
        break;
      case 'removeScreen':
        removeEmulator(message.sessionId);
        break;
      case 'showSession':
        shownSessionId = message.sessionId;
        field.ariaLabel = message.inputLabel;
        document.body.style.background = message.colors.background;
        document.body.style.setProperty('--handle-color', message.colors.cursor);
        updateOptions({ theme: createTheme(message.colors), fontSize: message.fontSize });
        break;
      case 'setFont':
        loadFont(message.font).then(
          (fontFamily) => updateOptions({ fontFamily }),
          () => {
            updateOptions({ fontFamily: BUNDLED_FONT_FAMILIES });
            postToApp({ type: 'fontRejected' });
          },
        );
        break;
      case 'command':
        commands[message.command]();
        break;
    }
  };
}
