import { createNanoEvents } from 'nanoevents';
import type { KeyCommand } from '../../src/platform/hardwareKeyboard.types';

export function createFakeHardwareKeyboard() {
  const events = createNanoEvents<Record<KeyCommand, () => void>>();
  return {
    onKeyCommand: (command: KeyCommand, listener: () => void) => events.on(command, listener),
    pressKeyCommand: (command: KeyCommand) => events.emit(command),
  };
}
