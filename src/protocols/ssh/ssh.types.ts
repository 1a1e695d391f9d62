import type { Unsubscribe } from '../../types/subscription.types';
import type { AppError } from '../../utils/appError';
import type { ByteStream } from '../byteStream';
import type { CryptoProvider } from '../cryptoProvider.types';
import type { TerminalSize } from '../terminalTransport.types';

export interface SshChannelHandlers {
  onData: (bytes: Uint8Array) => void;
  onStderr?: (bytes: Uint8Array) => void;
  /** Called once, unless `close()` came first. `error` is set if the whole connection ended. */
  onClose: (result: { exitStatus?: number; error?: AppError }) => void;
}

export interface SshChannel {
  /** Queues what the peer's window does not yet allow. */
  write: (bytes: Uint8Array) => void;
  /** Calls `callback` once the peer's window has accepted every queued byte. */
  callWhenDrained: (callback: () => void) => void;
  /** Sends EOF after the queued bytes. */
  endInput: () => void;
  /** Stops extending the receive window. */
  pause: () => void;
  resume: () => void;
  resize: (size: TerminalSize) => void;
  close: () => void;
}

interface SshSessionOptions {
  /** Interpreted by the login shell. Without it, the channel runs that shell itself. */
  commandLine?: string;
  ptySize?: TerminalSize;
  /** The receive window. A small one bounds the output in flight after Ctrl-C. */
  windowBytes?: number;
}

export interface SshTerminalOptions {
  commandLine?: string;
  size: TerminalSize;
}

/**
 * A refused channel rejects with the code `channelRefused`, a refused PTY, command or subsystem
 * with `channelRequestRefused`, and a forward with `forwardProhibited` or `forwardFailed`.
 */
export interface SshChannelOpener {
  /** `onData` and `onClose` can be called before the returned promise's continuation runs. */
  openSession: (options: SshSessionOptions, handlers: SshChannelHandlers) => Promise<SshChannel>;
  openSubsystem: (name: string, options?: { windowBytes?: number }) => Promise<ByteStream>;
  openForward: (target: { host: string; port: number }) => Promise<ByteStream>;
}

/** An authenticated connection. */
export interface SshConnection extends SshChannelOpener {
  /** Pass it as `knownKeyExchange` next time, which saves a round trip. */
  readonly keyExchangeName: string;
  /** Sends a keepalive now, and fails the connection if nothing arrives within `timeoutMs`. */
  probeConnection: (timeoutMs: number) => Promise<void>;
  /** Calls `listener` with the latest measurement, and then with each keepalive's. */
  onRoundTrip: (listener: (roundTripMs: number) => void) => Unsubscribe;
  /** Channels that are still open end with the code `connectionLost`. */
  close: () => void;
}

export interface KeyboardInteractiveChallenge {
  name: string;
  instructions: string;
  prompts: { text: string; isEchoed: boolean }[];
}

export interface SshPublicKey {
  /** For example `ssh-ed25519`, `ecdsa-sha2-nistp256` or `ssh-rsa`. */
  keyType: string;
  /** The wire encoding of RFC 4253, section 6.6. */
  blob: Uint8Array;
}

/** Time spent in a callback never counts towards a timeout; a rejection fails the connection. */
export interface SshConnectOptions {
  stream: ByteStream;
  crypto: CryptoProvider;
  username: string;
  /** An unencrypted private key in OpenSSH format. */
  privateKeyText?: string;
  /** Resolves with `undefined` to stop trying passwords. */
  getPassword?: (attemptIndex: number) => Promise<string | undefined>;
  /** Called for every round, also for one that has instructions and no prompts. */
  answerChallenge?: (challenge: KeyboardInteractiveChallenge) => Promise<string[]>;
  /** Called after the host signature has verified, and before any credential is sent. */
  verifyHostKey: (hostKey: SshPublicKey) => Promise<void>;
  /** The type of the pinned host key, which is offered first. */
  knownHostKeyType?: string;
  /** Offers only this method. If the server lacks it, rejects with the code `noCommonAlgorithm`. */
  knownKeyExchange?: string;
  /** The traffic after which this client starts a rekey. Defaults to 1 GiB. */
  rekeyLimitBytes?: number;
  /** After a banner with a `url`, the server may take minutes to answer, and that is no timeout. */
  onBanner?: (text: string, url?: string) => void;
  onChannelCountChange?: (channelCount: number) => void;
  /** Called once if an established connection ends for any reason other than `close()`. */
  onClose?: (error: AppError) => void;
  signal?: AbortSignal;
}
