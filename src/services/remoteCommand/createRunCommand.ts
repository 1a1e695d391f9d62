import type { CommandResult, RemoteCommand, RunCommand } from '../../protocols/remoteCommand.types';
import type { SshChannel, SshConnection } from '../../protocols/ssh/ssh.types';
import { AppError, toAppError } from '../../utils/appError';
import { decodeUtf8 } from '../../utils/encoding';
import { buildInvocation } from './commandLine';
import type { OutputCollector } from './outputCollector';
import { createOutputCollector, OUTPUT_MARKER } from './outputCollector';

const DEFAULT_TIMEOUT_MS = 30_000;
const DEFAULT_MAX_OUTPUT_BYTES = 16 * 1024 * 1024;
const MAX_STDERR_BYTES = 64 * 1024;
/** What ssh(1) reports for a channel that closed without an exit status. */
const UNKNOWN_EXIT_STATUS = 255;

/** The login shell's rc files have run before `sh` starts, so all they print precedes this. */
function prependMarkers({ script, args }: RemoteCommand): RemoteCommand {
  return { script: `echo ${OUTPUT_MARKER};echo ${OUTPUT_MARKER} >&2\n${script}`, args };
}

function createShellError(stdout: OutputCollector, stderr: OutputCollector): AppError {
  const output = decodeUtf8(stdout.getPreamble()) + decodeUtf8(stderr.getPreamble());
  return new AppError('shellUnsupported', `the login shell did not start sh: ${output.trim()}`);
}

/**
 * Runs each command in its own session channel. `timeoutMs` starts once the channel is open, so
 * `openSession` may first connect and wait for the user.
 */
export function createRunCommand(openSession: SshConnection['openSession']): RunCommand {
  return (command, options = {}) =>
    new Promise<CommandResult>((resolve, reject) => {
      const { timeoutMs = DEFAULT_TIMEOUT_MS, maxOutputBytes = DEFAULT_MAX_OUTPUT_BYTES } = options;
      const { commandLine, stdinPrefix } = buildInvocation(prependMarkers(command));
      const stdout = createOutputCollector(maxOutputBytes);
      const stderr = createOutputCollector(MAX_STDERR_BYTES);
      let channel: SshChannel | undefined;
      let timer: ReturnType<typeof setTimeout> | undefined;
      let isSettled = false;
      let { outputPrefix } = options;

      function releaseResources(): void {
        isSettled = true;
        clearTimeout(timer);
        options.signal?.removeEventListener('abort', handleAbort);
        channel?.close();
      }

      function rejectCommand(error: unknown): void {
        releaseResources();
        reject(toAppError(error));
      }

      function handleAbort(): void {
        rejectCommand(new AppError('cancelled', 'signal aborted the command'));
      }

      function handleData(bytes: Uint8Array): void {
        stdout.appendBytes(bytes);
        if (stdout.hasOverflowed()) {
          const message = `stdout exceeds maxOutputBytes ${maxOutputBytes}`;
          rejectCommand(new AppError('commandOutputTooLarge', message));
        } else if (outputPrefix && stdout.getByteCount() > outputPrefix.byteCount) {
          Promise.resolve(stdout.getOutput()).then(outputPrefix.onReceive).catch(rejectCommand);
          outputPrefix = undefined;
        }
      }

      function handleClose({ exitStatus, error }: { exitStatus?: number; error?: AppError }): void {
        if (error || !stdout.hasSeenMarker()) {
          rejectCommand(error ?? createShellError(stdout, stderr));
          return;
        }
        releaseResources();
        resolve({
          stdout: stdout.getOutput(),
          stderr: decodeUtf8(stderr.getOutput()),
          exitStatus: exitStatus ?? UNKNOWN_EXIT_STATUS,
        });
      }

      function handleOpen(openedChannel: SshChannel): void {
        if (isSettled) {
          openedChannel.close();
          return;
        }
        channel = openedChannel;
        timer = setTimeout(() => {
          rejectCommand(new AppError('commandTimeout', `no exit within timeoutMs ${timeoutMs}`));
        }, timeoutMs);
        for (const bytes of [stdinPrefix, options.stdin]) {
          if (bytes) {
            channel.write(bytes);
          }
        }
        channel.endInput();
      }

      if (options.signal?.aborted) {
        handleAbort();
        return;
      }
      options.signal?.addEventListener('abort', handleAbort);
      const handlers = { onData: handleData, onStderr: stderr.appendBytes, onClose: handleClose };
      openSession({ commandLine }, handlers).then(handleOpen).catch(rejectCommand);
    });
}
