import type { TerminalSize } from '../../protocols/terminalTransport.types';
import type { OpenSession, SessionTarget } from '../../types/session.types';
import type { Unsubscribe } from '../../types/subscription.types';

export interface SessionServiceState {
  /** In tab order. An unchanged session keeps its object identity. */
  sessions: readonly OpenSession[];
  activeSessionId?: string;
  /** Present while the sessions of the previous launch are being restored. */
  restoreProgress?: { restoredCount: number; totalCount: number };
}

export interface SessionOutputListener {
  /** A new transport has replaced the previous one; terminal modes start afresh. */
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
  setOutputPaused: (sessionId: string, isPaused: boolean) => void;
  /** Makes the remote side send its whole screen again. */
  forceRedraw: (sessionId: string) => void;
  addOutputListener: (listener: SessionOutputListener) => Unsubscribe;
}
