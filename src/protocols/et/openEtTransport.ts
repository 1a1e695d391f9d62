import { noop } from 'es-toolkit';
import { AppError, hasErrorCode, toAppError } from '../../utils/appError';
import { createId } from '../../utils/createId';
import type { ByteStream } from '../byteStream';
import type { TerminalTransport, TerminalTransportHandlers } from '../terminalTransport.types';
import { waitForConnect } from '../waitForConnect';
import type { EtTransportOptions } from './et.types';
import { createServerUnavailableError, startEtTerminal, stopEtTerminal } from './etBootstrap';
import type { EtTerminalOptions } from './etTerminal';
import { createEtTerminal } from './etTerminal';

const CONNECT_TIMEOUT_MS = 3_000;
const OPEN_TIMEOUT_MS = 10_000;
/** Redrawing a multiplexer is faster than decrypting and parsing more than this on a phone. */
const MAX_MULTIPLEXER_CATCH_UP_BYTES = 4 * 1024 * 1024;
/** A plain shell cannot be reattached. This covers the 64 MiB that etserver retains. */
const MAX_SHELL_CATCH_UP_BYTES = 80 * 1024 * 1024;

/** Resolves once the server has accepted the session. No handler is called before that. */
async function openTerminal(
  options: Omit<EtTerminalOptions, 'onOpen'>,
  signal?: AbortSignal,
): Promise<TerminalTransport> {
  let resolveOpen = noop;
  let rejectOpen: (error: AppError) => void = noop;
  const openPromise = new Promise<void>((resolve, reject) => {
    resolveOpen = resolve;
    rejectOpen = reject;
  });
  let handlers: Omit<TerminalTransportHandlers, 'onOutput'> = {
    onLinkChange: noop,
    onRoundTrip: noop,
    onEnd(end) {
      const message = 'etterminal exited before the session opened';
      rejectOpen(end.kind === 'lost' ? end.error : new AppError('etStartFailed', message));
    },
  };

  const transport = createEtTerminal({
    ...options,
    handlers: {
      onOutput: options.handlers.onOutput,
      onLinkChange: (link) => handlers.onLinkChange(link),
      onRoundTrip: (roundTripMs) => handlers.onRoundTrip(roundTripMs),
      onEnd: (end) => handlers.onEnd(end),
    },
    onOpen() {
      // Packets from the same chunk wait until the caller holds the transport.
      transport.pauseOutput();
      resolveOpen();
    },
  });
  await waitForConnect(openPromise, { timeoutMs: OPEN_TIMEOUT_MS, signal }, transport.dispose);
  handlers = options.handlers;
  const resumeTimer = setTimeout(transport.resumeOutput, 0);
  return {
    ...transport,
    pauseOutput() {
      clearTimeout(resumeTimer);
      transport.pauseOutput();
    },
  };
}

/**
 * Starts etterminal through `runCommand` and connects to it through etserver. Rejects with the code
 * `etServerUnavailable`, `etTerminalMissing`, `etStartFailed`, `etKeyRejected`, `etProtocolError`,
 * `cancelled` or one of `runCommand`'s.
 */
export async function openEtTransport(options: EtTransportOptions): Promise<TerminalTransport> {
  const { connectTcp, runCommand, host, port, size, commandLine, handlers, signal } = options;
  const instanceId = createId();
  const maxCatchUpBytes = commandLine ? MAX_MULTIPLEXER_CATCH_UP_BYTES : MAX_SHELL_CATCH_UP_BYTES;

  function connectToServer(connectSignal?: AbortSignal): Promise<ByteStream> {
    return connectTcp({ host, port, timeoutMs: CONNECT_TIMEOUT_MS, signal: connectSignal });
  }

  /** If this fails, the next bootstrap with the same `sessionId` ends the etterminal. */
  function stopTerminal(): Promise<void> {
    return stopEtTerminal(runCommand, instanceId).catch(noop);
  }

  // Connecting first avoids starting an etterminal that no client can reach.
  const firstStream = await connectToServer(signal).catch((error: unknown) => {
    const isCancelled = hasErrorCode(error, 'cancelled');
    throw isCancelled ? error : createServerUnavailableError(port, toAppError(error).message);
  });

  try {
    const credentials = await startEtTerminal(options, instanceId);
    return await openTerminal(
      {
        firstStream,
        connect: connectToServer,
        credentials,
        maxCatchUpBytes,
        size,
        handlers,
        stopTerminal,
      },
      signal,
    ).catch((error: unknown) => {
      const isSilent = hasErrorCode(error, 'connectTimeout', 'connectionLost');
      throw isSilent ? createServerUnavailableError(port, toAppError(error).message) : error;
    });
  } catch (error) {
    firstStream.close();
    await stopTerminal();
    throw error;
  }
}
