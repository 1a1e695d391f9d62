import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { reservePort } from './reservePort';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
/** The arguments of the `start` script in server/package.json. */
const NODE_ARGUMENTS = ['--heap-growing-percent=30', 'dist/main.js'];
const LISTENING_LOG_PATTERN = /"port":(\d+).*"relay listening"/;
/** Every local client has the same address, so the per-address limits must not apply. */
const UNREACHABLE_LIMIT = String(Number.MAX_SAFE_INTEGER);

interface RelayOptions {
  /** Defaults to a reserved port, which stays available for `restart`. */
  port?: number;
  host?: string;
  /** Defaults to an in-memory database, which a restart loses. */
  databasePath?: string;
  environment?: Record<string, string>;
}

export interface Relay {
  url: string;
  port: number;
  getProcessId(): number | undefined;
  /** Returns the stdout and stderr of every run so far. */
  getLogs(): string;
  /** Sends SIGTERM and waits for the process to exit. */
  stop(): Promise<void>;
  /** Sends SIGKILL and waits for the process to exit. */
  kill(): Promise<void>;
  /** Stops the process if it is running, and starts another on the same port. */
  restart(): Promise<void>;
}

async function spawnRelay(options: RelayOptions & { port: number }, logLines: string[]) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      NODE_ENV: 'production',
      HOST: options.host ?? '127.0.0.1',
      PORT: String(options.port),
      DATABASE_PATH: options.databasePath ?? ':memory:',
      CORS_ORIGIN: '*',
      MAX_REQUESTS_PER_MINUTE: UNREACHABLE_LIMIT,
      MAX_REGISTRATIONS_PER_HOUR: UNREACHABLE_LIMIT,
      MAX_TELEMETRY_BATCHES_PER_HOUR: UNREACHABLE_LIMIT,
      ...options.environment,
    },
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));

  const port = await new Promise<number>((resolve, reject) => {
    function handleLogLine(line: string): void {
      logLines.push(line);
      const portText = LISTENING_LOG_PATTERN.exec(line)?.[1];
      if (portText) {
        resolve(Number(portText));
      }
    }
    createInterface(child.stdout).on('line', handleLogLine);
    createInterface(child.stderr).on('line', handleLogLine);
    child.once('error', reject);
    child.once('close', () => {
      const summary = 'relay exited before listening (it needs `npm ci --prefix server`)';
      reject(new Error([summary, ...logLines].join('\n')));
    });
  });
  return { child, port };
}

async function terminateProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (child.kill(signal)) {
    await once(child, 'close');
  }
}

/** Builds and starts the real relay from server/ as a child process. */
export async function startRelay(options: RelayOptions = {}): Promise<Relay> {
  await promisify(execFile)(process.execPath, ['build.js'], { cwd: SERVER_DIRECTORY });
  const logLines: string[] = [];
  let relayProcess = await spawnRelay(
    { ...options, port: options.port ?? (await reservePort()) },
    logLines,
  );
  const { port } = relayProcess;

  return {
    url: `http://127.0.0.1:${port}`,
    port,
    getProcessId: () => relayProcess.child.pid,
    getLogs: () => logLines.join('\n'),
    stop: () => terminateProcess(relayProcess.child, 'SIGTERM'),
    kill: () => terminateProcess(relayProcess.child, 'SIGKILL'),
    async restart() {
      await terminateProcess(relayProcess.child, 'SIGTERM');
      relayProcess = await spawnRelay({ ...options, port }, logLines);
    },
  };
}
