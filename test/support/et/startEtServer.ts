import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { attempt, once as runOnce } from 'es-toolkit';
import { quoteShellWord } from '../../../src/services/remoteCommand/commandLine';
import { findProgram } from '../findProgram';
import { reservePort } from '../reservePort';
import { waitUntil } from '../waitUntil';
import type { DaemonAddress } from './startStandInDaemon';
import { startStandInDaemon } from './startStandInDaemon';

const STAND_IN_TERMINAL_PATH = path.join(__dirname, 'etterminalStandIn.mjs');

interface EtServerOptions {
  /** Defaults to the first etserver on PATH. `null`, or none on PATH, selects the stand-in. */
  etserverPath?: string | null;
  host?: string;
  port?: number;
  /** For a real etserver only, for example `['ip', 'netns', 'exec', name]`. */
  commandPrefix?: string[];
}

async function startRealDaemon(command: string[], { host, port, fifoPath }: DaemonAddress) {
  const [program = '', ...args] = command;
  const child = spawn(
    program,
    [...args, `--bindip=${host}`, `--port=${port}`, '--telemetry=false'],
    {
      env: { NODE_ENV: 'test', PATH: process.env.PATH, HOME: path.dirname(fifoPath) },
      stdio: 'ignore',
    },
  );
  const exitPromise = once(child, 'exit');
  // etserver creates this socket after it has started listening on `port`.
  await waitUntil(() => existsSync(fifoPath));
  return {
    async stop(): Promise<void> {
      child.kill('SIGKILL');
      await exitPromise;
    },
  };
}

/** Starts a private etserver. `binDirectory` holds an `etterminal` that registers with it. */
export async function startEtServer(options: EtServerOptions = {}) {
  const {
    etserverPath = findProgram('etserver'),
    host = '127.0.0.1',
    commandPrefix = [],
  } = options;
  const directory = await mkdtemp(path.join(os.tmpdir(), 'et-'));
  const port = options.port ?? (await reservePort());
  const address = { host, port, fifoPath: path.join(directory, 'fifo') };
  const fifoArgument = `--serverfifo=${address.fifoPath}`;
  const sharedArgs = [fifoArgument, `--logdir=${directory}`];

  const terminalProgram = etserverPath
    ? [path.resolve(etserverPath, '../etterminal')]
    : [process.execPath, STAND_IN_TERMINAL_PATH];
  const terminalCommand = [...terminalProgram, ...sharedArgs].map(quoteShellWord).join(' ');
  const binDirectory = path.join(directory, 'bin');
  await mkdir(binDirectory);
  const wrapperScript = `#!/bin/sh\nexec ${terminalCommand} "$@"\n`;
  await writeFile(path.join(binDirectory, 'etterminal'), wrapperScript, { mode: 0o755 });

  const daemon = etserverPath
    ? await startRealDaemon([...commandPrefix, etserverPath, ...sharedArgs], address)
    : await startStandInDaemon(address);

  /** Returns the etterminal processes that were started through `binDirectory`. */
  function listTerminalProcessIds(): number[] {
    return execFileSync('ps', ['-A', '-ww', '-o', 'pid=', '-o', 'args='], { encoding: 'utf8' })
      .split('\n')
      .filter((line) => line.includes(` ${fifoArgument} `) && line.includes('etterminal'))
      .map((line) => Number.parseInt(line, 10));
  }

  return {
    ...address,
    binDirectory,
    listTerminalProcessIds,
    stop: runOnce(async () => {
      await daemon.stop();
      // Since 7.1, etterminal outlives etserver.
      for (const processId of listTerminalProcessIds()) {
        attempt(() => process.kill(processId, 'SIGKILL'));
      }
      await rm(directory, { recursive: true, force: true, maxRetries: 5 });
    }),
  };
}
