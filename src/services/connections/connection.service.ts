import { createNanoEvents } from 'nanoevents';
import type { AppState } from '../../platform/device.types';
import { openSshTerminal } from '../../protocols/ssh/openSshTerminal';
import type { SshChannelOpener, SshConnection } from '../../protocols/ssh/ssh.types';
import type { Host } from '../../types/host.types';
import { AppError } from '../../utils/appError';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';
import { createRunCommand } from '../remoteCommand/createRunCommand';
import { authorizeKey } from './authorizeKey';
import type {
  ConnectionService,
  GetConnectionOptions,
  HostConnection,
  HostConnectionStatus,
  HostDraft,
} from './connection.types';
import type { ConnectionPool } from './connectionPool';
import { createConnectionPool } from './connectionPool';
import type { ConnectionDependencies, DialHost, DialOptions } from './dial.types';
import { dialHost } from './dialHost';
import { createDraftPins } from './draftPins';
import { isSameLogin } from './isSameLogin';
import { createPromptQueue } from './promptQueue';
import { readSavedPassword } from './savedPassword';
import { testConnection } from './testConnection';

export function createConnectionService(
  dependencies: ConnectionDependencies,
): ConnectionService & { dispose: () => void } {
  const { adapters, hostRepository, hostKeyService, reportError } = dependencies;
  const events = createNanoEvents<{ change: () => void }>();
  const onChange = () => events.emit('change');
  const { showPrompt, getPrompts } = createPromptQueue(onChange);
  const dialSavedHost: DialHost = (draft, options) => dialHost(dependencies, draft, options);
  const draftPins = createDraftPins(hostKeyService);
  /** `host` is the version of the host that `pool` connects to. */
  const entriesByHostId = new Map<string, { host: Host; pool: ConnectionPool }>();
  let wasInBackground = adapters.appState.getState() === 'background';
  let isDisposed = false;

  function requireHost(hostId: string): Host {
    const host = hostRepository.findById(hostId);
    if (!host) {
      throw new AppError('hostNotFound', `no host has hostId ${hostId}`);
    }
    return host;
  }

  function dialDraft(draft: HostDraft, options?: Omit<DialOptions, 'showPrompt'>) {
    return dialHost(
      { ...dependencies, hostKeyService: draftPins.getHostKeyService(draft.host) },
      draft,
      { ...options, showPrompt },
    );
  }

  function getPool(hostId: string): ConnectionPool {
    if (isDisposed) {
      throw new AppError('cancelled', 'the connection service is disposed');
    }
    const getHost = () => requireHost(hostId);
    const entry = entriesByHostId.get(hostId) ?? {
      host: getHost(),
      pool: createConnectionPool({ getHost, dialHost: dialSavedHost, showPrompt, onChange }),
    };
    entriesByHostId.set(hostId, entry);
    return entry.pool;
  }

  /** The code is retryable, so that a session connects again with the host's new settings. */
  function closePool(hostId: string): void {
    const entry = entriesByHostId.get(hostId);
    entriesByHostId.delete(hostId);
    entry?.pool.dispose(new AppError('connectionLost', `connections of hostId ${hostId} closed`));
  }

  function createChannelApi(
    hostId: string,
    options: GetConnectionOptions,
  ): Omit<HostConnection, 'route'> {
    const openChannel = async <Channel>(
      openOnConnection: (connection: SshConnection) => Promise<Channel>,
    ) => getPool(hostId).openChannel(options, openOnConnection);
    const connection: SshChannelOpener = {
      openSession: (...args) => openChannel((ssh) => ssh.openSession(...args)),
      openSubsystem: (...args) => openChannel((ssh) => ssh.openSubsystem(...args)),
      openForward: (...args) => openChannel((ssh) => ssh.openForward(...args)),
    };
    return {
      connection,
      openTerminal: (...args) => openChannel((ssh) => openSshTerminal(ssh, ...args)),
      runCommand(command, commandOptions) {
        // The command's signal also ends a connection attempt that the command started.
        const api = createChannelApi(hostId, { ...options, signal: commandOptions?.signal });
        return createRunCommand(api.connection.openSession)(command, commandOptions);
      },
    };
  }

  function handleHostChange(): void {
    for (const [hostId, { host }] of [...entriesByHostId]) {
      if (!isSameLogin(host, hostRepository.findById(hostId))) {
        closePool(hostId);
      }
    }
  }

  function handleNetworkChange(isOnline: boolean): void {
    if (isOnline) {
      for (const { pool } of entriesByHostId.values()) {
        pool.handleNetworkChange().catch(reportError);
      }
    }
  }

  function handleAppStateChange(state: AppState): void {
    if (state === 'background') {
      wasInBackground = true;
    } else if (state === 'active' && wasInBackground) {
      wasInBackground = false;
      for (const { pool } of entriesByHostId.values()) {
        pool.probeConnections().catch(reportError);
      }
    }
  }

  const removeListeners = combineUnsubscribes([
    hostRepository.onChange(handleHostChange),
    adapters.network.onChange(handleNetworkChange),
    adapters.appState.onChange(handleAppStateChange),
  ]);

  return {
    getRemoteHost(hostId, options = {}) {
      const { connection, runCommand } = createChannelApi(hostId, options);
      const { openSubsystem, openForward } = connection;
      return { runCommand, openSubsystem, openForward };
    },
    async getConnection(hostId, options = {}) {
      const { route, remoteAddress } = await getPool(hostId).acquireConnection(options);
      const channelApi = createChannelApi(hostId, { canPrompt: options.canPrompt });
      return { ...channelApi, route, remoteAddress };
    },
    testConnection: (draft, onProgress, signal) =>
      testConnection({
        host: draft.host,
        dial: (options) => dialDraft(draft, options),
        onProgress,
        signal,
      }),
    async installPublicKey(draft, publicKeyLine) {
      const host: Host = { ...draft.host, authMethod: 'password' };
      const { connection } = await dialDraft({ ...draft, host });
      try {
        await authorizeKey(createRunCommand(connection.openSession), publicKeyLine);
      } finally {
        connection.close();
      }
    },
    saveDraftPin: draftPins.savePin,
    discardDraftPin: draftPins.discardPin,
    readSavedPassword: (host) => readSavedPassword(dependencies, host),

    removeHostState(hostId) {
      closePool(hostId);
      return hostKeyService.removeKnownHost(hostId);
    },
    getPrompts,
    getStatusByHostId() {
      const statusByHostId = new Map<string, HostConnectionStatus>();
      for (const [hostId, { pool }] of entriesByHostId) {
        const status = pool.getStatus();
        if (status) {
          statusByHostId.set(hostId, status);
        }
      }
      return statusByHostId;
    },
    onChange: (listener) => events.on('change', listener),
    dispose() {
      isDisposed = true;
      removeListeners();
      [...entriesByHostId.keys()].forEach(closePool);
    },
  };
}
