import { mkdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { createLocalRunCommand } from '../createLocalRunCommand';
import { findProgram } from '../findProgram';

const UTILITY_NAMES =
  'cat cut grep head mkdir nohup printenv ps rm rmdir sed sh sleep tail touch tr';

/** A local shell whose PATH has the common utilities and only the multiplexers in `kinds`. */
export function createMultiplexerHost(kinds: ('tmux' | 'herdr')[]) {
  const shell = createLocalRunCommand();
  const binDirectory = path.join(shell.homeDirectory, 'system-bin');
  shell.environment.PATH = binDirectory;
  mkdirSync(binDirectory);
  for (const name of [...UTILITY_NAMES.split(' '), ...kinds]) {
    const programPath =
      name === 'herdr' ? path.join(__dirname, 'herdrStandIn.sh') : findProgram(name);
    symlinkSync(programPath!, path.join(binDirectory, name));
  }

  return {
    ...shell,
    async dispose(): Promise<void> {
      await shell.runCommand({ script: 'tmux kill-server' });
      shell.dispose();
    },
  };
}

export type MultiplexerHost = ReturnType<typeof createMultiplexerHost>;
