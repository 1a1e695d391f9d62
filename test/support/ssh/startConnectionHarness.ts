import { noop } from 'es-toolkit';
import type { TcpConnectOptions, TcpStream } from '../../../src/protocols/socket.types';
import type { ConnectionPrompt } from '../../../src/services/connections/connection.types';
import type { Host } from '../../../src/types/host.types';
import { buildHost } from '../../builders/buildHost';
import { recordTransportEvents } from '../recordTransportEvents';
import { startTestRuntime } from '../startTestRuntime';
import type { ScriptedSshPeer, SshScript } from './createScriptedSshPeer';
import { createScriptedSshPeer, getHostKeyBlob, HOST_SECRET_KEY } from './createScriptedSshPeer';

interface HarnessOptions {
  script?: SshScript;
  host?: Partial<Host>;
  isPinned?: boolean;
}

/** Starts the app with one saved host, whose every route leads to a new scripted peer. */
export async function startConnectionHarness(options: HarnessOptions = {}) {
  const { script = {}, isPinned = true } = options;
  const peers: ScriptedSshPeer[] = [];
  const addresses = { remoteAddress: '192.0.2.1', localAddress: '192.0.2.100' };

  function acceptConnection(_options: Partial<TcpConnectOptions>): Promise<TcpStream> {
    const peer = createScriptedSshPeer(script);
    peers.push(peer);
    return Promise.resolve({ ...peer.stream, ...addresses });
  }

  const sockets = {
    connectTcp: jest.fn(acceptConnection),
    connectWebSocket: jest.fn(acceptConnection),
  };
  const { runtime, adapters } = await startTestRuntime(sockets);
  const { connectionService, connectionStore } = runtime;
  const host = buildHost(options.host);
  await runtime.hostRepository.saveRecord(host);
  if (isPinned) {
    await runtime.hostKeyService.pinHostKey(host.id, getHostKeyBlob(HOST_SECRET_KEY));
  }

  /** The result may be awaited later: its rejection counts as handled. */
  function getConnection(connectOptions?: Parameters<typeof connectionService.getConnection>[1]) {
    const connectPromise = connectionService.getConnection(host.id, connectOptions);
    connectPromise.catch(noop);
    return connectPromise;
  }

  return {
    ...sockets,
    runtime,
    adapters,
    host,
    script,
    peers,
    addresses,
    getConnection,
    async openTerminal() {
      const { events, handlers } = recordTransportEvents();
      const { openTerminal } = await getConnection();
      return {
        events,
        terminal: await openTerminal({ size: { columns: 80, rows: 24 } }, handlers),
      };
    },
    /** Requires fake timers. */
    async waitForPrompt<Kind extends ConnectionPrompt['kind']>(kind: Kind, delayMs = 0) {
      await jest.advanceTimersByTimeAsync(delayMs);
      const { prompts } = connectionStore.getState();
      expect(prompts).toMatchObject([{ kind }]);
      return prompts[0] as Extract<ConnectionPrompt, { kind: Kind }>;
    },
  };
}
