import { once } from 'node:events';
import { chmodSync, rmSync, statSync } from 'node:fs';
import type { Server } from 'node:net';
import { createServer } from 'node:net';
import { createCodexWatcher } from '../agents/codexThread';
import { logError } from '../errors';
import { createPrivateDirectory, runWithStateLock } from '../files';
import { BUNDLE_PATH, JOURNAL_DIRECTORY, SOCKET_PATH, STATE_DIRECTORY } from '../paths';
import { createRelayRetrier } from '../relay/relayRetrier';
import { createRequestBroker } from '../requests/requestBroker';
import { connectToDaemon } from './daemonClient';
import { handleConnection } from './handleConnection';

const IDLE_TIMEOUT_MS = 30 * 60_000;
/** An updated bundle takes over at the first pause of this length. */
const OUTDATED_IDLE_TIMEOUT_MS = 2_000;
const EXIT_CHECK_INTERVAL_MS = 1_000;

/** Changes when the file is replaced or deleted. */
function getModifiedAtMs(filePath: string): number | undefined {
  return statSync(filePath, { throwIfNoEntry: false })?.mtimeMs;
}

function serveHooks(server: Server): void {
  const broker = createRequestBroker(createRelayRetrier());
  const services = {
    broker,
    codexWatcher: createCodexWatcher(broker),
    exitDaemon: () => process.exit(),
  };
  const socketModifiedAtMs = getModifiedAtMs(SOCKET_PATH);
  const bundleModifiedAtMs = getModifiedAtMs(BUNDLE_PATH);
  let lastActivityAtMs = Date.now();

  broker.reportInterruptedRequests().catch(logError);
  server.on('connection', (socket) => {
    lastActivityAtMs = Date.now();
    socket.on('error', logError);
    handleConnection(socket, services)
      .finally(() => socket.end())
      .catch(logError);
  });

  setInterval(() => {
    if (broker.hasOpenRequests()) {
      lastActivityAtMs = Date.now();
    }
    const isOutdated = getModifiedAtMs(BUNDLE_PATH) !== bundleModifiedAtMs;
    const idleTimeoutMs = isOutdated ? OUTDATED_IDLE_TIMEOUT_MS : IDLE_TIMEOUT_MS;
    const isReachable = getModifiedAtMs(SOCKET_PATH) === socketModifiedAtMs;
    if (!isReachable || Date.now() - lastActivityAtMs > idleTimeoutMs) {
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
    const server = createServer().listen(SOCKET_PATH);
    await once(server, 'listening');
    serveHooks(server);
  });
}
