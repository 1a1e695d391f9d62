import type { AppError } from '../utils/appError';

export const TERMINAL_TYPE = 'xterm-256color';

export interface TerminalSize {
  columns: number;
  rows: number;
}

export type TransportEnd =
  /** The remote program exited. mosh and older ET servers report no `exitStatus`. */
  | { kind: 'exited'; exitStatus?: number }
  /** The transport cannot recover; the session needs a new one. */
  | { kind: 'lost'; error: AppError };

export type ProbeReason = 'networkChange' | 'foreground' | 'userRequest';

export interface TerminalTransportHandlers {
  /** Bytes for a terminal emulator. */
  onOutput: (bytes: Uint8Array) => void;
  /** mosh and ET only: contact stopped or returned, and the transport recovers by itself. */
  onLinkChange: (link: { isUp: boolean; lastContactAtMs: number }) => void;
  onRoundTrip: (roundTripMs: number) => void;
  /** Called once, and never after `close()` or `dispose()`. */
  onEnd: (end: TransportEnd) => void;
}

/** One remote terminal, over SSH, mosh or Eternal Terminal. */
export interface TerminalTransport {
  write: (bytes: Uint8Array) => void;
  resize: (size: TerminalSize) => void;
  /** Backpressure: stops `onOutput` as soon as the protocol allows, losing nothing. */
  pauseOutput: () => void;
  resumeOutput: () => void;
  /** Checks the link now instead of waiting for the next keepalive or retry. */
  probeLink: (reason: ProbeReason) => void;
  /** Ends the remote program, then releases every local resource. Never rejects. */
  close: () => Promise<void>;
  /** Releases every local resource at once and leaves a resumable server running. */
  dispose: () => void;
}
