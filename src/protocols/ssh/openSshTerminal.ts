import { noop } from 'es-toolkit';
import type { TerminalTransport, TerminalTransportHandlers } from '../terminalTransport.types';
import type { SshConnection, SshTerminalOptions } from './ssh.types';

/** At most this much output is still in flight when Ctrl-C reaches a program. */
export const TERMINAL_WINDOW_BYTES = 128 * 1024;
/** Covers a radio waking up, and TCP's retransmission backoff after a gap of a second or two. */
export const PROBE_TIMEOUT_MS = 4_000;

/** Runs `commandLine`, or the login shell, on a new PTY. */
export async function openSshTerminal(
  connection: SshConnection,
  { commandLine, size }: SshTerminalOptions,
  handlers: TerminalTransportHandlers,
): Promise<TerminalTransport> {
  const stopRoundTripUpdates = connection.onRoundTrip(handlers.onRoundTrip);
  const channel = await connection
    .openSession(
      { commandLine, ptySize: size, windowBytes: TERMINAL_WINDOW_BYTES },
      {
        onData: handlers.onOutput,
        onStderr: handlers.onOutput,
        onClose({ exitStatus, error }) {
          stopRoundTripUpdates();
          const isLost = error && exitStatus === undefined;
          handlers.onEnd(isLost ? { kind: 'lost', error } : { kind: 'exited', exitStatus });
        },
      },
    )
    .catch((error: unknown) => {
      stopRoundTripUpdates();
      throw error;
    });

  function disposeTerminal(): void {
    stopRoundTripUpdates();
    channel.close();
  }

  return {
    write: channel.write,
    resize: channel.resize,
    pauseOutput: channel.pause,
    resumeOutput: channel.resume,
    probeLink() {
      // A failed probe ends the connection, which `onEnd` reports.
      connection.probeConnection(PROBE_TIMEOUT_MS).catch(noop);
    },
    close() {
      disposeTerminal();
      return Promise.resolve();
    },
    dispose: disposeTerminal,
  };
}
