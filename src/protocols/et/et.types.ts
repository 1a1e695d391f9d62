import type { RunCommand } from '../remoteCommand.types';
import type { ConnectTcp } from '../socket.types';
import type { TerminalSize, TerminalTransportHandlers } from '../terminalTransport.types';

export interface EtTransportOptions {
  connectTcp: ConnectTcp;
  /** Starts etterminal, and ends it again on `close()`. */
  runCommand: RunCommand;
  host: string;
  /** etserver's TCP port. */
  port: number;
  /** Unique to this phone and stable across relaunches. Ends any earlier etterminal with it. */
  sessionId: string;
  size: TerminalSize;
  /** A multiplexer's attach command, run as `$SHELL -c commandLine`. Default: a login shell. */
  commandLine?: string;
  handlers: TerminalTransportHandlers;
  /** Cancels opening; it has no effect on an open transport. */
  signal?: AbortSignal;
}

/** What etterminal has registered with etserver for one session. */
export interface EtCredentials {
  clientId: string;
  passkey: string;
}

export interface EtPacket {
  type: number;
  payload: Uint8Array;
}
