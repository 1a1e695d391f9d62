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
    remove(connections, (pooled) => !pooled.isOpen());
    onChange();
  }

  function handleIdle(): void {
    if (connections.length === 0) {
      unsavedPassword = undefined;
    }
  }

  async function addConnection(options: { signal: AbortSignal; showPrompt: ShowPrompt }) {
    const draft = { host: getHost(), password: unsavedPassword };
    const added = await openPooledConnection(
      (callbacks) => dialHost(draft, { ...options, ...callbacks }),
      { onRoundTrip: onChange, onIdle: handleIdle, onClose: removeClosedConnections },
    );
    if (options.signal.aborted) {
      added.close();
      throw new AppError('cancelled', 'signal aborted the attempt as it completed');
    }
    if (added.typedPassword) {
      unsavedPassword = added.typedPassword.shouldSave ? undefined : added.typedPassword.password;
    }
    // An unanswered probe from the same address may only be waiting for a TCP retransmission.
    const staleConnections = connections.filter(
      (pooled) => pooled.getPendingProbe() && pooled.localAddress !== added.localAddress,
    );
    connections.push(added);
    staleConnections.forEach((pooled) => pooled.close());
    removeClosedConnections();
    return added;
  }

  async function acquireConnection(
    options: GetConnectionOptions,
    fullConnections: readonly PooledConnection[] = [],
  ): Promise<PooledConnection> {
    if (closeError) {
      throw closeError;
    }
    const candidate = connections.find((pooled) => !fullConnections.includes(pooled));
    if (!candidate) {
      return attempt.joinAttempt(options);
    }
    await candidate.getPendingProbe();
    return candidate.isOpen() ? candidate : acquireConnection(options, fullConnections);
  }

  /** Calls `open` on each connection in turn, and then on a new one, while the server refuses. */
  async function openChannel<Channel>(
    options: GetConnectionOptions,
    open: (connection: SshConnection) => Promise<Channel>,
    fullConnections: readonly PooledConnection[] = [],
  ): Promise<Channel> {
    const pooled = await acquireConnection(options, fullConnections);
    try {
      return await open(pooled.connection);
    } catch (error) {
      const refusesEveryChannel = fullConnections.length > 0 && !pooled.hasChannels();
      if (!hasErrorCode(error, 'channelRefused') || refusesEveryChannel) {
        throw error;
      }
      return openChannel(options, open, [...fullConnections, pooled]);
    }
  }

  /** Resolves with whether every connection is still alive. */
  async function probeConnections(): Promise<boolean> {
    attempt.restartAttempt();
    const results = await Promise.all(connections.map((pooled) => pooled.probeConnection()));
    return results.every(Boolean);
  }

  /** Dials a replacement during the probe, so that it is ready if the old address is gone. */
  async function handleNetworkChange(): Promise<void> {
    const controller = new AbortController();
    const [busyConnections, idleConnections] = partition(
      connections.filter((pooled) => !pooled.wasInteractive),
      (pooled) => pooled.hasChannels(),
    );
    // Dialling again costs the next caller less than waiting for a probe to time out.
    idleConnections.forEach((pooled) => pooled.close());
    const probing = probeConnections();
    if (busyConnections.length > 0) {
      // The next caller dials again and receives the error.
      attempt.joinAttempt({ canPrompt: false, signal: controller.signal }).catch(noop);
    }
    if (await probing) {
      controller.abort();
    }
  }

  function getStatus(): HostConnectionStatus | undefined {
    const [primary] = connections;
    if (primary) {
      return { state: 'connected', route: primary.route, roundTripMs: primary.getRoundTripMs() };
    }
    return attempt.isRunning() ? { state: 'connecting' } : undefined;
  }

  function dispose(error: AppError): void {
    closeError = error;
    attempt.rejectWaiters(error);
    connections.splice(0).forEach((pooled) => pooled.close());
  }

  return {
    acquireConnection,
    openChannel,
    probeConnections,
    handleNetworkChange,
    getStatus,
    dispose,
  };
}
