import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { RunCommand } from '../../../src/protocols/remoteCommand.types';
import { createLocalRunCommand } from '../createLocalRunCommand';
import { findProgram } from '../findProgram';
import { spawnSftpServer } from '../spawnSftpServer';

const disposers: (() => void)[] = [];

afterEach(() => disposers.splice(0).forEach((dispose) => dispose()));

/** A host with a local shell and OpenSSH's sftp-server in a temporary HOME, until the test ends. */
export function createTestHost() {
  const { runCommand, homeDirectory, environment, dispose } = createLocalRunCommand();
  let scriptPrefix = '';
  disposers.push(dispose);

  function runScript(script: string): string {
    const env = { NODE_ENV: 'test', ...environment } as const;
    return execFileSync('sh', ['-ec', script], {
      cwd: homeDirectory,
      env,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  }

  const runPrefixedCommand: RunCommand = ({ script, args }, options) =>
    runCommand({ script: scriptPrefix + script, args }, options);

  return {
    homeDirectory,
    runScript,
    runCommand: runPrefixedCommand,
    openSubsystem: () => Promise.resolve(spawnSftpServer(homeDirectory)),
    /** Returns the file's absolute path. */
    writeFile(relativePath: string, content: string | Uint8Array): string {
      const filePath = path.join(homeDirectory, relativePath);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
      return filePath;
    },
    /** Leaves only `programNames` on the PATH of later commands. */
    restrictPrograms(programNames: string[]): void {
      runScript(
        `mkdir programs; ln -s ${['sh', ...programNames].map(findProgram).join(' ')} programs`,
      );
      scriptPrefix = 'PATH=$HOME/programs\n';
    },
  };
}
