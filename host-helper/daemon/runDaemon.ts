import { once } from 'node:events';
import { chmodSync, rmSync, statSync } from 'node:fs';
import type { Server } from 'node:net';
import { createServer } from 'node:net';
import { createCodexWatcher } from '../agents/codexThread';
import { logError } from '../errors';
import { createPrivateDirectory, runWithStateLock } from '../files';
import {
  BUNDLE_PATH,
  JOURNAL_DIRECTORY,
  SOCKET_NAME,
  SOCKET_PATH,
  STATE_DIRECTORY,
} from '../paths';
import { createRelayRetrier } from '../relay/relayRetrier';
import { createRequestBroker } from '../requests/requestBroker';
import { connectToDaemon } from './daemonClient';
import { handleConnection } from './handleConnection';

const IDLE_TIMEOUT_MS = 30 * 60_000;
const EXIT_CHECK_INTERVAL_MS = 1_000;

/** Changes when the file is replaced or deleted. */
function getModifiedAtMs(filePath: string): number | undefined {
  return statSync(filePath, { throwIfNoEntry: false })?.mtimeMs;
}

function serveHooks(server: Server): void {
  const broker = createRequestBroker(createRelayRetrier());
  const codexWatcher = createCodexWatcher(broker);
  const services = { broker, codexWatcher, exitDaemon: () => process.exit() };
  const socketModifiedAtMs = getModifiedAtMs(SOCKET_PATH);
  const bundleModifiedAtMs = getModifiedAtMs(BUNDLE_PATH);
  let activeCallCount = 0;
  let lastCallAtMs = Date.now();

  broker.reportInterruptedRequests().catch(logError);
  server.on('connection', (socket) => {
    activeCallCount += 1;
    socket.on('error', logError);
    handleConnection(socket, services)
      .finally(() => {
        activeCallCount -= 1;
        lastCallAtMs = Date.now();
        socket.end();
      })
      .catch(logError);
  });

  setInterval(() => {
    const isBusy = activeCallCount > 0 || broker.hasOpenRequests() || codexWatcher.isWatching();
    const isOutdated = getModifiedAtMs(BUNDLE_PATH) !== bundleModifiedAtMs;
    const hasTimedOut = Date.now() - lastCallAtMs > IDLE_TIMEOUT_MS;
    const isReachable = getModifiedAtMs(SOCKET_PATH) === socketModifiedAtMs;
    if (!isReachable || (!isBusy && (isOutdated || hasTimedOut))) {
      services.exitDaemon();
    }
  }, EXIT_CHECK_INTERVAL_MS);
}

/** Serves the hooks of every agent of this user. Returns at once if a daemon is already running. */
export async function runDaemon(): Promise<void> {
  await runWithStateLock(async () => {
    const runningDaemon = await connectToDaemon();
    if (runningDaemon) {
      runningDaemon.destroy();
      return;
    }
    // The directory's mode is the socket's access control.
    chmodSync(STATE_DIRECTORY, 0o700);
    createPrivateDirectory(JOURNAL_DIRECTORY);
    rmSync(SOCKET_PATH, { force: true });
    process.chdir(STATE_DIRECTORY);
    const server = createServer().listen(SOCKET_NAME);
    await once(server, 'listening');
    serveHooks(server);
  });
}
