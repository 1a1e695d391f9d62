import type { ByteStream } from '../../protocols/byteStream';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import type { KeyboardInteractiveChallenge } from '../../protocols/ssh/ssh.types';
import type { Host } from '../../types/host.types';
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

export type HostConnectionStatus =
  { state: 'connecting' } | { state: 'connected'; route: ConnectionRoute; roundTripMs?: number };

/** A question that a connection attempt is waiting on. The app shows the oldest as a sheet. */
export type ConnectionPrompt = { id: string; host: Host; cancel: () => void } & (
  | { kind: 'unknownHostKey'; keyType: string; fingerprint: string; accept: () => void }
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
      submit: (answer: { password: string; shouldSave: boolean }) => void;
    }
  | {
      kind: 'challenge';
      challenge: KeyboardInteractiveChallenge;
      submit: (answers: string[]) => void;
    }
  /** The server is waiting for the user to visit a link, as Tailscale SSH does. */
  | { kind: 'banner'; text: string; url: string }
);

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
