import type { RemoteCommand, RunCommand } from '../../../protocols/remoteCommand.types';
import type {
  TerminalSize,
  TerminalTransport,
  TerminalTransportHandlers,
} from '../../../protocols/terminalTransport.types';
import type { Host, Protocol } from '../../../types/host.types';
import type { DetachReason, OpenSession } from '../../../types/session.types';
import type { GetConnectionOptions, HostConnection } from '../../connections/connection.types';
import type { RemoteHistory } from '../../multiplexers/multiplexer.types';

export interface SessionTransport extends TerminalTransport {
  /** Present if the transport keeps the screen in memory, as mosh does. */
  repaintScreen?: () => void;
}

export interface TransportRequest {
  /** Read as late as possible, because the screen is measured while the connection is made. */
  getSize: () => TerminalSize;
  handlers: TerminalTransportHandlers;
  /** Aborted when the request, or the transport that it opened, is no longer in use. */
  signal: AbortSignal;
}

export type TransportDescription = Pick<
  OpenSession,
  'activeProtocol' | 'fallbackReason' | 'isViaTunnel'
>;

export interface OpenedTransport extends TransportDescription {
  transport: SessionTransport;
}

/** Everything that one session does on its host, whatever the protocol and the multiplexer. */
export interface SessionBackend {
  /** Rejects with the code `sessionEnded` if the shell that it would resume has exited. */
  openTransport: (request: TransportRequest) => Promise<OpenedTransport>;
  /** Determines why the remote program exited. Rejects if it neither detached nor ended. */
  resolveExit: (exitStatus: number | undefined) => Promise<DetachReason>;
  /** Ends the session's mosh and ET servers, except the one that `closedProtocol` has just ended. */
  releaseServers: (closedProtocol: Protocol | undefined) => Promise<void>;
  isWaitingForUser: () => boolean;
  getPrefixSequence: () => string | undefined;
  /** Absent if scrolling needs no remote command. */
  history?: RemoteHistory;
}

/** What the mosh and ET launchers know about their session. */
export interface LauncherContext {
  sessionId: string;
  /** Absent for a plain shell. */
  startupCommand?: RemoteCommand;
  getConnection: (options: GetConnectionOptions) => Promise<HostConnection>;
  /** Never prompts, and tags the command with the host's id. */
  runBackgroundCommand: RunCommand;
}

/** Starts and ends the host-side process of a protocol that is bootstrapped over SSH. */
export interface ServerLauncher {
  startTransport: (
    target: { host: Host; address: string },
    request: TransportRequest,
  ) => Promise<SessionTransport>;
  /** `isServerEnded`: closing the transport has already ended the process. */
  releaseServer: (options: { isServerEnded: boolean }) => Promise<void>;
}
