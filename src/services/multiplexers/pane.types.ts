import type { MultiplexerKind } from '../../types/host.types';

export interface PaneAddress {
  multiplexerKind: MultiplexerKind;
  multiplexerName: string;
  paneId: string;
}

export interface RemotePane extends PaneAddress {
  /** Whether it has the focus in its session. */
  isActive: boolean;
  /** False if the multiplexer can address only whichever pane has the focus. */
  isAddressable: boolean;
  /** Of the pane's foreground processes. */
  commandLines: string[];
  directory?: string;
}

export type PaneKey = 'enter' | 'escape' | { character: string };

/** Each script is POSIX sh. Except in `listScript`, `$1` is the session name and `$2` the pane. */
export interface PaneAdapter {
  /** Prints the input of `parsePanes`, for every running session. */
  listScript: string;
  parsePanes: (lines: string[]) => Omit<RemotePane, 'multiplexerKind'>[];
  /** Prints the visible rows, after up to `$3` rows of history where that disturbs nothing. */
  captureScript: string;
  /** Prints the pane's `commandLines`. */
  printCommandsScript: string;
  /** Sends `$3` as a bracketed paste. */
  pasteScript: string;
  /** Sends `$3`, which is one character or a value of `keyNames`. */
  sendKeyScript: string;
  keyNames: Record<Extract<PaneKey, string>, string>;
}

/**
 * Patterns that are valid both in JavaScript and as bytewise POSIX extended regular expressions.
 * Screen patterns apply to the result of `normalizeScreen`.
 */
export interface ComposerGuard {
  /** Must match one of the pane's `commandLines`. */
  commandPattern: string;
  /** Must match the screen. */
  composerPattern: string;
  /** Must not match the screen. */
  dialogPattern: string;
}

export interface DialogGuard {
  commandPattern: string;
  /** The normalized screen must end with this text. */
  screenSuffix: string;
}
