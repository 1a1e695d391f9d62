import type { MultiplexerKind } from '../../types/host.types';
import type { RemoteSession } from '../../types/session.types';

export interface MultiplexerSession {
  kind: MultiplexerKind;
  name: string;
}

export interface MultiplexerClient extends MultiplexerSession {
  /** Alphanumeric. Identifies this phone's client of the session across reconnects. */
  clientId: string;
}

export type ParsedSession = Omit<RemoteSession, 'multiplexerKind'>;

/** Each script is POSIX sh, in which `$1` is the session name and `$2` is the `clientId`. */
export interface MultiplexerAdapter {
  defaultPrefixSequence: string;
  /** Matches a character that a new name cannot have. Any listed name can be attached. */
  invalidNamePattern: RegExp;
  maxNameBytes: number;
  /** Prints the version on the first line, and then the input of `parseSessions`. */
  listScript: string;
  parseSessions: (lines: string[]) => ParsedSession[];
  /** Succeeds only if a session with exactly this name is running. Precedes each script below. */
  findScript: string;
  /** Starts a detached session and prints the name that the multiplexer stored. */
  createScript: string;
  /** Removes the previous client with this `clientId`, and replaces the shell with a new client. */
  attachScript: string;
  endScript: string;
}

export interface RemoteHistory {
  /** A negative `lineCount` scrolls up. Resolves with whether the pane now shows history. */
  scrollLines: (lineCount: number, signal: AbortSignal) => Promise<boolean>;
  scrollToBottom: (signal: AbortSignal) => Promise<void>;
}
