import { spawn } from 'node:child_process';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { noop } from 'es-toolkit';
import { SIGNAL_EXIT_STATUS_BASE } from '../../src/protocols/exitStatus';
import type { SshConnection } from '../../src/protocols/ssh/ssh.types';
import { createRunCommand } from '../../src/services/remoteCommand/createRunCommand';

interface LocalRunCommandOptions {
  /** The login shell. */
  shell?: string;
  /** Overrides variables of the clean environment. */
  environment?: Record<string, string>;
}

/**
 * The app's `runCommand` with a local login shell in place of sshd, in a temporary HOME that also
 * holds the multiplexers' sockets. Call `dispose` when the test ends.
 */
export function createLocalRunCommand(options: LocalRunCommandOptions = {}) {
  const { shell = '/bin/sh' } = options;
  const homeDirectory = realpathSync(mkdtempSync(path.join(os.tmpdir(), 'home-')));
  const environment = {
    HOME: homeDirectory,
    PATH: process.env.PATH ?? '',
    SHELL: shell,
    TMUX_TMPDIR: homeDirectory,
    XDG_RUNTIME_DIR: homeDirectory,
    ZELLIJ_SOCKET_DIR: path.join(homeDirectory, 'zellij'),
    ...options.environment,
  };
  const runningProcessIds = new Set<number>();

  function killProcessGroup(processId: number | undefined) {
    if (processId !== undefined && runningProcessIds.delete(processId)) {
      process.kill(-processId, 'SIGKILL');
    }
  }

  const openSession: SshConnection['openSession'] = ({ commandLine = '' }, handlers) =>
    new Promise((resolve, reject) => {
      const child = spawn(shell, ['-c', commandLine], {
        cwd: environment.HOME,
        env: { NODE_ENV: 'test', ...environment },
        detached: true,
      });
      const { pid: processId } = child;
      child.on('error', reject);
      if (processId === undefined) {
        return;
      }
      runningProcessIds.add(processId);
      // A command may exit without reading its stdin.
      child.stdin.on('error', noop);
      child.stdout.on('data', (buffer: Buffer) => handlers.onData(new Uint8Array(buffer)));
      child.stderr.on('data', (buffer: Buffer) => handlers.onStderr?.(new Uint8Array(buffer)));
      child.on('exit', () => runningProcessIds.delete(processId));
      child.on('close', (exitCode, signalName) => {
        const signalNumber = signalName ? os.constants.signals[signalName] : 0;
        handlers.onClose({ exitStatus: exitCode ?? SIGNAL_EXIT_STATUS_BASE + signalNumber });
      });
      resolve({
        write: (bytes) => child.stdin.write(bytes),
        callWhenDrained: (callback) => child.stdin.write('', callback),
        endInput: () => child.stdin.end(),
        pause: () => child.stdout.pause(),
        resume: () => child.stdout.resume(),
        resize: noop,
        close: () => killProcessGroup(processId),
      });
    });

  return {
    runCommand: createRunCommand(openSession),
    homeDirectory,
    environment,
    dispose() {
      [...runningProcessIds].forEach(killProcessGroup);
      rmSync(homeDirectory, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}

export type LocalRunCommand = ReturnType<typeof createLocalRunCommand>;
