import type { AppError } from '../utils/appError';
import type { ByteStream } from './byteStream';

export interface TcpConnectOptions {
  host: string;
  port: number;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface TcpStream extends ByteStream {
  /** The IP address that `host` resolved to. */
  readonly remoteAddress: string;
  /** This device's IP address. A new one shows that older connections cannot recover. */
  readonly localAddress?: string;
}

/**
 * Connects with TCP_NODELAY. Rejects with the code `dnsLookupFailed`, `connectionRefused`,
 * `hostUnreachable`, `connectTimeout` or `cancelled`.
 */
export type ConnectTcp = (options: TcpConnectOptions) => Promise<TcpStream>;

export interface DatagramSocketOptions {
  /** The peer's IP address; never a name. */
  address: string;
  port: number;
  onMessage: (datagram: Uint8Array) => void;
  /** The socket can no longer receive and has to be replaced. */
  onError: (error: AppError) => void;
}

export interface DatagramSocket {
  /** A send failure counts as packet loss and is not reported. */
  send: (datagram: Uint8Array) => void;
  close: () => void;
}

/** Binds a new local port. Rejects with the code `addressFamilyUnsupported` or `hostUnreachable`. */
export type OpenDatagramSocket = (options: DatagramSocketOptions) => Promise<DatagramSocket>;

export interface WebSocketConnectOptions {
  url: string;
  headers: Readonly<Record<string, string>>;
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * Opens a stream that sends one binary message per write. A refused upgrade rejects with the code
 * `webSocketUpgradeRefused` and the parameter `status`; other failures are those of ConnectTcp.
 */
export type ConnectWebSocket = (options: WebSocketConnectOptions) => Promise<ByteStream>;

export interface LoopbackListenerOptions {
  /** 0 selects an ephemeral port. */
  port: number;
  onConnection: (stream: ByteStream) => void;
}

export interface LoopbackListener {
  port: number;
  /** Stops accepting. Streams that were already accepted stay open. */
  close: () => void;
}

/** Listens on 127.0.0.1 only. Rejects with the code `listenFailed`. */
export type OpenLoopbackListener = (options: LoopbackListenerOptions) => Promise<LoopbackListener>;
