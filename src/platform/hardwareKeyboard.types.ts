import type { Unsubscribe } from '../types/subscription.types';

/** `search` is Cmd-K, or Ctrl-Shift-K on Android. It is never Ctrl-K, which shells use. */
export type KeyCommand = 'search' | 'arrowUp' | 'arrowDown' | 'escape';

export interface HardwareKeyboard {
  /** While a command has a listener, its key does not reach the focused view. */
  onKeyCommand: (command: KeyCommand, listener: () => void) => Unsubscribe;
}
