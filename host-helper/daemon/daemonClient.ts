import { spawn } from 'node:child_process';
import { existsSync, openSync } from 'node:fs';
import type { Socket } from 'node:net';
import { connect } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import {
  BUNDLE_PATH,
  CONFIG_PATH,
  LOG_PATH,
  SOCKET_NAME,
  SOCKET_PATH,
  STATE_DIRECTORY,
} from '../paths';
import type { DaemonCall } from './daemonProtocol';
import { ACCEPTED_LINE, createLineReader } from './daemonProtocol';

const START_TIMEOUT_MS = 14_000;
const CONNECT_INTERVAL_MS = 10;

/** Resolves with undefined if no daemon is running. */
export function connectToDaemon(): Promise<Socket | undefined> {
  if (!existsSync(SOCKET_PATH)) {
    return Promise.resolve(undefined);
  }
  process.chdir(STATE_DIRECTORY);
  return new Promise((resolve) => {
    const socket = connect(SOCKET_NAME, () => resolve(socket));
    socket.on('error', () => resolve(undefined));
  });
}

async function startDaemon(): Promise<Socket> {
  if (!existsSync(CONFIG_PATH)) {
    throw new Error('no phone is paired');
  }
  const daemon = spawn(process.execPath, [BUNDLE_PATH, 'daemon'], {
    cwd: STATE_DIRECTORY,
    detached: true,
    stdio: ['ignore', 'ignore', openSync(LOG_PATH, 'w', 0o600)],
  });
  daemon.unref();
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  // A daemon that lost the race against another exits with 0.
  while (Date.now() < deadlineMs && !daemon.exitCode) {
    await delay(CONNECT_INTERVAL_MS);
    const socket = await connectToDaemon();
    if (socket) {
      return socket;
    }
  }
  throw new Error(`daemon did not start; see ${LOG_PATH}`);
}

/** Resolves with the daemon's line, or with undefined if it closes the connection without one. */
function sendCall(socket: Socket, call: DaemonCall): Promise<string | undefined> {
  socket.write(`${JSON.stringify(call)}\n`);
  return createLineReader(socket)();
}

/** Sends `input` to the daemon, and resolves with whether a phone's answer was applied. */
export async function submitHook(
  agent: string,
  input: string,
  applyOutput: (output: string) => Promise<boolean>,
): Promise<boolean> {
  const socket = (await connectToDaemon()) ?? (await startDaemon());
  const output = await sendCall(socket, { type: 'hook', agent, input, environment: process.env });
  const isApplied = output !== undefined && (await applyOutput(output));
  if (isApplied) {
    await new Promise((resolve) => socket.write(`${ACCEPTED_LINE}\n`, resolve));
  }
  socket.destroy();
  return isApplied;
}

export async function stopDaemon(): Promise<void> {
  const socket = await connectToDaemon();
  if (socket) {
    await sendCall(socket, { type: 'stop' });
  }
}
