import type { HardwareKeyboard, KeyCommand } from '../../src/platform/hardwareKeyboard.types';

const MATCHERS: Record<KeyCommand, (event: KeyboardEvent) => boolean> = {
  search: ({ code, metaKey, ctrlKey, shiftKey }) =>
    code === 'KeyK' && (metaKey || (ctrlKey && shiftKey)),
  arrowUp: ({ key }) => key === 'ArrowUp',
  arrowDown: ({ key }) => key === 'ArrowDown',
  escape: ({ key }) => key === 'Escape',
};

export const browserHardwareKeyboard: HardwareKeyboard = {
  onKeyCommand(command, listener) {
    function handleKeyDown(event: KeyboardEvent): void {
      if (!event.isComposing && MATCHERS[command](event)) {
        event.preventDefault();
        listener();
      }
    }
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  },
};
