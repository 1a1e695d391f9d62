import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createMultiplexerSession,
  endMultiplexerSession,
} from '../../../src/services/multiplexers/multiplexerCommands';
import { requireSuccess } from '../../../src/services/remoteCommand/requireSuccess';
import type { MultiplexerKind } from '../../../src/types/host.types';
import { createLocalRunCommand } from '../createLocalRunCommand';
import { startEtServer } from '../et/startEtServer';
import type { startDropbearServer } from '../ssh/startDropbearServer';
import type { SshServerOptions } from '../startSshServer';
import { startSshServer } from '../startSshServer';

/** One pane and no plugins, whose compilation takes seconds and whose dialogs capture input. */
const ZELLIJ_FILES = {
  'config.kdl': 'show_startup_tips false\nshow_release_notes false\npane_frames false\n',
  'layouts/default.kdl': 'layout {\n  pane\n}\n',
};

export interface SessionHostOptions extends SshServerOptions {
  startServer?: typeof startSshServer | typeof startDropbearServer;
}

export type SessionHost = Awaited<ReturnType<typeof startSessionHost>>;

/** A computer with sshd and etserver, whose logins find this process's PATH. */
export async function startSessionHost({
  startServer = startSshServer,
  ...options
}: SessionHostOptions = {}) {
  const etServer = await startEtServer();
  const searchPath = [etServer.binDirectory, process.env.PATH].join(path.delimiter);
  const sshServer = await startServer({
    ...options,
    environment: { PATH: searchPath, ...options.environment },
  });
  const desktop = createLocalRunCommand({
    environment: { ...sshServer.environment, PATH: searchPath },
  });

  async function writeHomeFile(relativePath: string, text: string): Promise<void> {
    const filePath = path.join(sshServer.homeDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, text);
  }

  /** Runs `script` as the user at the computer's own keyboard, and returns its trimmed stdout. */
  async function runScript(script: string, ...args: string[]): Promise<string> {
    return requireSuccess(await desktop.runCommand({ script, args })).trim();
  }

  /** Returns the mosh-server processes that the saved host `hostId` has started. */
  async function listMoshServerIds(hostId: string): Promise<number[]> {
    return (await runScript('ps xeww -o pid= -o command='))
      .split('\n')
      .filter((row) => /^ *\d+ mosh-server /.test(row) && row.includes(`CLIENT_ID=${hostId}`))
      .map((row) => Number.parseInt(row, 10));
  }

  for (const [fileName, text] of Object.entries(ZELLIJ_FILES)) {
    await writeHomeFile(`.config/zellij/${fileName}`, text);
  }
  return {
    sshServer,
    etServer,
    desktopEnvironment: desktop.environment,
    runScript,
    writeHomeFile,
    listMoshServerIds,
    createSession: (kind: MultiplexerKind, name: string) =>
      createMultiplexerSession(desktop.runCommand, { kind, name }),
    endSession: (kind: MultiplexerKind, name: string) =>
      endMultiplexerSession(desktop.runCommand, { kind, name }),
    async stop(): Promise<void> {
      desktop.dispose();
      await etServer.stop();
      await sshServer.stop();
    },
  };
}
