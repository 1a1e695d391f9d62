import type { ByteStream } from '../../protocols/byteStream';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import type {
  KeyboardInteractiveChallenge,
  SshChannelOpener,
  SshTerminalOptions,
} from '../../protocols/ssh/ssh.types';
import type {
  TerminalTransport,
  TerminalTransportHandlers,
} from '../../protocols/terminalTransport.types';
import type { Host } from '../../types/host.types';
import type { Unsubscribe } from '../../types/subscription.types';
import type { AppError } from '../../utils/appError';

export type ConnectionRoute = 'direct' | 'tunnel';

/** One saved host's shared SSH connection. Each call connects or reconnects first if needed. */
export interface RemoteHost {
  runCommand: RunCommand;
  openSubsystem: (name: string, options?: { windowBytes?: number }) => Promise<ByteStream>;
  openForward: (target: { host: string; port: number }) => Promise<ByteStream>;
}

export interface RemoteHostOptions {
  /** With `false`, a connection that needs the user rejects with the code `promptRequired`. */
  canPrompt?: boolean;
}

export interface GetConnectionOptions extends RemoteHostOptions {
  /** Rejects with the code `cancelled`. The attempt itself ends when its last caller has left. */
  signal?: AbortSignal;
}

export interface HostConnection {
  /** An open channel holds the connection open, so there is nothing to release. */
  connection: SshChannelOpener;
  openTerminal: (
    options: SshTerminalOptions,
    handlers: TerminalTransportHandlers,
  ) => Promise<TerminalTransport>;
  runCommand: RunCommand;
  route: ConnectionRoute;
  /** The computer's IP address. Absent on the tunnel route. */
  remoteAddress?: string;
}

export type HostConnectionStatus =
  { state: 'connecting' } | { state: 'connected'; route: ConnectionRoute; roundTripMs?: number };

export interface PasswordAnswer {
  password: string;
  /** It is saved once the server accepts it. Otherwise it is kept in memory for reconnects. */
  shouldSave: boolean;
}

export type PromptQuestion =
  | {
      kind: 'unknownHostKey';
      keyType: string;
      fingerprint: string;
      /** The host had a pinned key, whose record became unreadable. */
      wasPinLost: boolean;
      accept: () => void;
    }
  | {
      kind: 'changedHostKey';
      fingerprint: string;
      pinnedFingerprint: string;
      pinnedAt: string;
      accept: () => void;
    }
  | {
      kind: 'password';
      wasRefused: boolean;
      /** Whether the login is that of a saved host with password authentication. */
      canSave: boolean;
      submit: (answer: PasswordAnswer) => void;
    }
  | {
      kind: 'challenge';
      challenge: KeyboardInteractiveChallenge;
      submit: (answers: string[]) => void;
    }
  /** The server is waiting for the user to visit a link, as Tailscale SSH does. */
  | { kind: 'banner'; text: string; url: string };

/** A question that a connection attempt is waiting on. The app shows the oldest as a sheet. */
export type ConnectionPrompt = PromptQuestion & { id: string; host: Host; cancel: () => void };

export type ConnectionTestStep = 'nameLookup' | 'port' | 'hostKey' | 'login' | 'multiplexer';

export type ConnectionTestStepResult =
  | { state: 'pending' | 'running' | 'skipped' }
  /** `detail` is text from the computer, such as an address, a fingerprint or `tmux 3.4`. */
  | { state: 'passed'; detail?: string }
  | { state: 'failed'; error: AppError };

export type ConnectionTestReport = Record<ConnectionTestStep, ConnectionTestStepResult>;

/** A host as it stands in the editor, with the secrets that are typed but not yet saved. */
export interface HostDraft {
  host: Host;
  password?: string;
  tunnelSecret?: string;
}

export interface ConnectionService {
  getRemoteHost: (hostId: string, options?: RemoteHostOptions) => RemoteHost;
  /** Resolves with the shared connection. Concurrent callers share one attempt and its prompts. */
  getConnection: (hostId: string, options?: GetConnectionOptions) => Promise<HostConnection>;
  /** Resolves when the last step has finished. A failed step is in the report, not a rejection. */
  testConnection: (
    draft: HostDraft,
    onProgress: (report: ConnectionTestReport) => void,
    signal?: AbortSignal,
  ) => Promise<void>;
  /** Logs in by password, and adds `publicKeyLine` to authorized_keys unless it is there. */
  installPublicKey: (draft: HostDraft, publicKeyLine: string) => Promise<void>;
  /** Stores the host key that `testConnection` or `installPublicKey` accepted at `host`'s address. */
  saveDraftPin: (host: Host) => Promise<void>;
  discardDraftPin: (hostId: string) => void;
  /** Omits a password that was typed for another computer before the host was edited. */
  readSavedPassword: (host: Host) => Promise<string | undefined>;
  /** Closes the host's connections and removes its pinned key. */
  removeHostState: (hostId: string) => Promise<void>;
  /** Oldest first. */
  getPrompts: () => readonly ConnectionPrompt[];
  getStatusByHostId: () => ReadonlyMap<string, HostConnectionStatus>;
  onChange: (listener: () => void) => Unsubscribe;
}
