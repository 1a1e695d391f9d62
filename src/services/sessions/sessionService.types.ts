import type { TerminalSize } from '../../protocols/terminalTransport.types';
import type { MultiplexerKind } from '../../types/host.types';
import type { OpenSession, SessionListing, SessionTarget } from '../../types/session.types';
import type { Unsubscribe } from '../../types/subscription.types';
import type { RemoteHostOptions } from '../connections/connection.types';

export interface SessionServiceState {
  /** In tab order. An unchanged session keeps its object identity. */
  sessions: readonly OpenSession[];
  activeSessionId?: string;
  /** Present while the sessions of the previous launch are being restored. */
  restoreProgress?: { restoredCount: number; totalCount: number };
}

export interface SessionOutputListener {
  /** A new transport has replaced the previous one; terminal modes are reset. */
  onTransportStart: (sessionId: string) => void;
  onOutput: (sessionId: string, bytes: Uint8Array) => void;
}

export interface SessionService {
  getState: () => SessionServiceState;
  onChange: (listener: () => void) => Unsubscribe;
  /** Makes the session active and returns its id at once. Reuses an open tab for the target. */
  openSession: (target: SessionTarget) => string;
  setActiveSession: (sessionId: string) => void;
  /** Retries now if reconnecting, and starts again if failed or detached. */
  retrySession: (sessionId: string) => void;
  /** Ends the transport and closes the tab. A multiplexer session keeps running on the host. */
  disconnectSession: (sessionId: string) => Promise<void>;
  /** Dropped, never queued, while the session has no transport. */
  writeInput: (sessionId: string, bytes: Uint8Array) => void;
  /** The size is also the initial size of later sessions, and survives a relaunch. */
  resizeSession: (sessionId: string, size: TerminalSize) => void;
  /** The size that the session's remote terminal has, or will get. */
  getSessionSize: (sessionId: string) => TerminalSize;
  /** Also applies to the session's later transports. */
  setOutputPaused: (sessionId: string, isPaused: boolean) => void;
  /** Makes the remote side send its whole screen again. */
  forceRedraw: (sessionId: string) => void;
  /**
   * Scrolls tmux's own history, for use while mouse reporting is off. A negative `lineCount`
   * scrolls up, as in xterm.js. Does nothing for other sessions.
   */
  scrollSession: (sessionId: string, lineCount: number) => void;
  /** Returns to the live screen after `scrollSession`. `writeInput` does so by itself. */
  scrollSessionToBottom: (sessionId: string) => void;
  /** The input that the multiplexer's prefix key sends, or `undefined` for a plain shell. */
  getPrefixSequence: (sessionId: string) => string | undefined;
  addOutputListener: (listener: SessionOutputListener) => Unsubscribe;
}

export interface SessionListingService {
  /** The last listing of each host, readable offline. */
  getListings: () => readonly SessionListing[];
  onChange: (listener: () => void) => Unsubscribe;
  /** Detects every multiplexer and lists its sessions with one remote command. */
  refreshListing: (hostId: string, options?: RemoteHostOptions) => Promise<SessionListing>;
  /**
   * Trims `name`. Rejects with the code `sessionNameEmpty`, `sessionNameInvalid`,
   * `sessionNameTooLong`, `sessionNameTaken` or `multiplexerMissing`.
   */
  createRemoteSession: (
    hostId: string,
    multiplexerKind: MultiplexerKind,
    name: string,
  ) => Promise<SessionTarget>;
  /** Ends the session and every program in it. A session that has already ended is no error. */
  endRemoteSession: (target: SessionTarget) => Promise<void>;
  /**
   * Picks the most recently used session of the host's multiplexer, and creates one if there is
   * none. `auto` tries tmux, zellij and herdr in that order, then a plain shell.
   */
  resolveDefaultTarget: (hostId: string) => Promise<SessionTarget>;
}
