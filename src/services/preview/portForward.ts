import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { ByteStream } from '../../protocols/byteStream';
import type { LoopbackListener } from '../../protocols/socket.types';
import type { Unsubscribe } from '../../types/subscription.types';
import type { AppError } from '../../utils/appError';
import { hasErrorCode, toAppError } from '../../utils/appError';
import { isRetryableConnectError } from '../connections/connectErrors';
import type { RemoteHost } from '../connections/connection.types';
import type { ErrorReporter } from '../errorReporter';
import type { AttemptResult } from '../retryLoop';
import { createRetryLoop } from '../retryLoop';
import { pipeStream } from './pipeStream';

export const EPHEMERAL_PORT = 0;
const IPV4_LOOPBACK = '127.0.0.1';
const IPV6_LOOPBACK = '::1';

interface PortForwardDependencies {
  adapters: Pick<PlatformAdapters, 'openLoopbackListener' | 'network' | 'appState'>;
  errorReporter: ErrorReporter;
}

interface PortForwardOptions {
  openForward: RemoteHost['openForward'];
  remotePort: number;
  /** An ephemeral port is used if this one is taken or privileged. */
  preferredLocalPort: number;
  /** Called when the server first answers, and again after each interruption. */
  onReady: (localPort: number) => void;
  onError: (error: AppError) => void;
}

/** Resolves with the loopback address on which the computer's `remotePort` accepts connections. */
async function findServerAddress({ openForward, remotePort }: PortForwardOptions): Promise<string> {
  async function probeAddress(host: string): Promise<string> {
    (await openForward({ host, port: remotePort })).close();
    return host;
  }

  return probeAddress(IPV4_LOOPBACK).catch((error: unknown) => {
    if (!hasErrorCode(error, 'forwardFailed')) {
      throw error;
    }
    return probeAddress(IPV6_LOOPBACK);
  });
}

/** Serves `remotePort` on the phone's loopback interface until the returned function is called. */
export function startPortForward(
  dependencies: PortForwardDependencies,
  options: PortForwardOptions,
): Unsubscribe {
  const { openForward, remotePort, preferredLocalPort, onReady, onError } = options;
  const retryLoop = createRetryLoop(dependencies, establishForward);
  const openStreams = new Set<ByteStream>();
  let listener: LoopbackListener | undefined;
  let serverAddress = IPV4_LOOPBACK;
  let state: 'connecting' | 'ready' | 'stopped' = 'connecting';

  function closeStream(stream: ByteStream): void {
    openStreams.delete(stream);
    stream.close();
  }

  function handleFailure(error: unknown): void {
    if (state === 'ready') {
      state = 'connecting';
      onError(toAppError(error));
      retryLoop.startAttempts();
    }
  }

  function joinStreams(localStream: ByteStream, remoteStream: ByteStream): void {
    const closeStreams = () => [localStream, remoteStream].forEach(closeStream);
    if (state === 'stopped') {
      closeStreams();
      return;
    }
    openStreams.add(remoteStream);
    localStream.resume();
    pipeStream(localStream, remoteStream, closeStreams);
    pipeStream(remoteStream, localStream, (error) => {
      closeStreams();
      if (error) {
        handleFailure(error);
      }
    });
  }

  function handleConnection(localStream: ByteStream): void {
    // Otherwise a page that polls would dial the host once per request, bypassing the backoff.
    if (state !== 'ready') {
      localStream.close();
      return;
    }
    openStreams.add(localStream);
    localStream.pause();
    openForward({ host: serverAddress, port: remotePort })
      .then((remoteStream) => joinStreams(localStream, remoteStream))
      .catch((error: unknown) => {
        closeStream(localStream);
        handleFailure(error);
      });
  }

  async function openListener(signal: AbortSignal): Promise<void> {
    const bindPort = (port: number) =>
      dependencies.adapters.openLoopbackListener({ port, onConnection: handleConnection });
    const newListener = await bindPort(preferredLocalPort).catch(() => bindPort(EPHEMERAL_PORT));
    if (signal.aborted) {
      newListener.close();
    } else {
      listener = newListener;
    }
  }

  async function connectServer(signal: AbortSignal): Promise<void> {
    serverAddress = await findServerAddress(options);
    if (!listener && !signal.aborted) {
      await openListener(signal);
    }
  }

  async function establishForward(signal: AbortSignal): Promise<AttemptResult> {
    try {
      await connectServer(signal);
      if (listener && !signal.aborted) {
        state = 'ready';
        onReady(listener.port);
      }
      return 'done';
    } catch (error) {
      if (!signal.aborted) {
        onError(toAppError(error));
      }
      const isRetryable = isRetryableConnectError(error) || hasErrorCode(error, 'forwardFailed');
      return isRetryable ? 'retry' : 'done';
    }
  }

  retryLoop.startAttempts();
  return () => {
    state = 'stopped';
    retryLoop.dispose();
    listener?.close();
    openStreams.forEach(closeStream);
  };
}
