import { noop, partition, remove } from 'es-toolkit';
import type { SshConnection } from '../../protocols/ssh/ssh.types';
import type { Host } from '../../types/host.types';
import { AppError, hasErrorCode } from '../../utils/appError';
import type { GetConnectionOptions, HostConnectionStatus } from './connection.types';
import type { DialHost } from './dial.types';
import type { PooledConnection } from './pooledConnection';
import { openPooledConnection } from './pooledConnection';
import type { ShowPrompt } from './promptQueue';
import { createSharedAttempt } from './sharedAttempt';

interface ConnectionPoolOptions {
  getHost: () => Host;
  dialHost: DialHost;
  showPrompt: ShowPrompt;
  onChange: () => void;
}

export type ConnectionPool = ReturnType<typeof createConnectionPool>;

/** One host's connections: normally one, and more while the server limits channels. */
export function createConnectionPool(poolOptions: ConnectionPoolOptions) {
  const { getHost, dialHost, onChange } = poolOptions;
  const connections: PooledConnection[] = [];
  const attempt = createSharedAttempt(addConnection, poolOptions.showPrompt, onChange);
  /** Lets a session reconnect by itself. It is dropped once the host is no longer in use. */
  let unsavedPassword: string | undefined;
  let closeError: AppError | undefined;

  function removeClosedConnections(): void {
    remove(connections, (pooledConnection) => !pooledConnection.isOpen());
    onChange();
  }

  function handleIdle(): void {
    if (connections.length === 0) {
      unsavedPassword = undefined;
    }
  }

  async function addConnection(options: { signal: AbortSignal; showPrompt: ShowPrompt }) {
    const draft = { host: getHost(), password: unsavedPassword };
    const newConnection = await openPooledConnection(
      (callbacks) => dialHost(draft, { ...options, ...callbacks }),
      { onRoundTrip: onChange, onIdle: handleIdle, onClose: removeClosedConnections },
    );
    if (options.signal.aborted) {
      newConnection.close();
      throw new AppError('cancelled', 'signal aborted the attempt as it completed');
    }
    if (newConnection.typedPassword) {
      unsavedPassword = newConnection.typedPassword.shouldSave
        ? undefined
        : newConnection.typedPassword.password;
    }
    // An unanswered probe from the same address may only be waiting for a TCP retransmission.
    const staleConnections = connections.filter(
      (pooledConnection) =>
        pooledConnection.getPendingProbe() &&
        pooledConnection.localAddress !== newConnection.localAddress,
    );
    connections.push(newConnection);
    staleConnections.forEach((pooledConnection) => pooledConnection.close());
    removeClosedConnections();
    return newConnection;
  }

  async function acquireConnection(
    options: GetConnectionOptions,
    fullConnections: readonly PooledConnection[] = [],
  ): Promise<PooledConnection> {
    if (closeError) {
      throw closeError;
    }
    const candidate = connections.find(
      (pooledConnection) => !fullConnections.includes(pooledConnection),
    );
    if (!candidate) {
      return attempt.joinAttempt(options);
    }
    await candidate.getPendingProbe();
    return candidate.isOpen() ? candidate : acquireConnection(options, fullConnections);
  }

  /** Calls `openOnConnection` on each connection in turn, and then on a new one, while the server refuses. */
  async function openChannel<Channel>(
    options: GetConnectionOptions,
    openOnConnection: (connection: SshConnection) => Promise<Channel>,
    fullConnections: readonly PooledConnection[] = [],
  ): Promise<Channel> {
    const pooledConnection = await acquireConnection(options, fullConnections);
    try {
      return await openOnConnection(pooledConnection.connection);
    } catch (error) {
      const refusesEveryChannel = fullConnections.length > 0 && !pooledConnection.hasChannels();
      if (!hasErrorCode(error, 'channelRefused') || refusesEveryChannel) {
        throw error;
      }
      return openChannel(options, openOnConnection, [...fullConnections, pooledConnection]);
    }
  }

  /** Resolves with whether every connection is still alive. */
  async function probeConnections(): Promise<boolean> {
    attempt.restartAttempt();
    const results = await Promise.all(
      connections.map((pooledConnection) => pooledConnection.probeConnection()),
    );
    return results.every(Boolean);
  }

  /** Dials a replacement during the probe, so that it is ready if the local address has changed. */
  async function handleNetworkChange(): Promise<void> {
    const controller = new AbortController();
    const [busyConnections, idleConnections] = partition(
      connections.filter((pooledConnection) => !pooledConnection.wasInteractive),
      (pooledConnection) => pooledConnection.hasChannels(),
    );
    // Dialing again costs the next caller less than waiting for a probe to time out.
    idleConnections.forEach((pooledConnection) => pooledConnection.close());
    const probePromise = probeConnections();
    if (busyConnections.length > 0) {
      // The next caller dials again and receives the error.
      attempt.joinAttempt({ canPrompt: false, signal: controller.signal }).catch(noop);
    }
    if (await probePromise) {
      controller.abort();
    }
  }

  function getStatus(): HostConnectionStatus | undefined {
    const [primaryConnection] = connections;
    if (primaryConnection) {
      return {
        state: 'connected',
        route: primaryConnection.route,
        roundTripMs: primaryConnection.getRoundTripMs(),
      };
    }
    return attempt.isRunning() ? { state: 'connecting' } : undefined;
  }

  function disposePool(error: AppError): void {
    closeError = error;
    attempt.rejectWaiters(error);
    connections.splice(0).forEach((pooledConnection) => pooledConnection.close());
  }

  return {
    acquireConnection,
    openChannel,
    probeConnections,
    handleNetworkChange,
    getStatus,
    dispose: disposePool,
  };
}
