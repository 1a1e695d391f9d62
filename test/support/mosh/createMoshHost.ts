import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { noop } from 'es-toolkit';
import { connectMosh } from '../../../src/protocols/mosh/connectMosh';
import type {
  MoshBootstrapOptions,
  MoshRecord,
  MoshTransport,
} from '../../../src/protocols/mosh/mosh.types';
import { bootstrapMosh, isMoshServerRunning } from '../../../src/protocols/mosh/moshServer';
import type { TerminalSize, TransportEnd } from '../../../src/protocols/terminalTransport.types';
import { decodeUtf8, encodeUtf8 } from '../../../src/utils/encoding';
import { createHeadlessScreen } from '../createHeadlessScreen';
import type { Impairments } from '../createImpairedNetwork';
import { createImpairedNetwork } from '../createImpairedNetwork';
import { createLocalRunCommand } from '../createLocalRunCommand';
import { waitUntil } from '../waitUntil';

const CONNECT_TIMEOUT_MS = 45_000;

interface ClientOptions {
  size?: TerminalSize;
  impairments?: Impairments;
}

/** Runs real mosh-servers on loopback in a temporary HOME. Call `dispose` when the test ends. */
export function createMoshHost() {
  const shell = createLocalRunCommand({
    // mosh-server binds to the server address of the SSH connection.
    environment: { SSH_CONNECTION: '127.0.0.1 50000 127.0.0.1 22' },
  });
  const { runCommand, homeDirectory } = shell;
  // Suppresses the message of the day.
  writeFileSync(path.join(homeDirectory, '.hushlogin'), '');
  const records: MoshRecord[] = [];
  const transports: MoshTransport[] = [];

  async function runScript(script: string, ...args: string[]): Promise<string> {
    return decodeUtf8((await runCommand({ script, args })).stdout).trimEnd();
  }

  async function startServer(options: Partial<MoshBootstrapOptions> = {}): Promise<MoshRecord> {
    const record = await bootstrapMosh({ runCommand, address: '127.0.0.1', ...options });
    records.push(record);
    return record;
  }

  /** Saves into `record` itself, so a second call with it is a relaunch. */
  async function connectClient(record: MoshRecord, options: ClientOptions = {}) {
    const { size = { columns: 60, rows: 20 }, impairments } = options;
    const network = createImpairedNetwork(impairments);
    const screen = createHeadlessScreen(size);
    const status: { isLinkUp: boolean; end?: TransportEnd } = { isLinkUp: true };
    const transport = await connectMosh({
      record: { ...record },
      saveRecord: async (savedRecord) => void Object.assign(record, savedRecord),
      openDatagramSocket: network.openDatagramSocket,
      size,
      timeoutMs: CONNECT_TIMEOUT_MS,
      handlers: {
        onOutput: screen.write,
        onRoundTrip: noop,
        onLinkChange: ({ isUp }) => (status.isLinkUp = isUp),
        onEnd: (end) => (status.end = end),
      },
    });
    transports.push(transport);
    const typeText = (text: string) => transport.write(encodeUtf8(text));
    return { record, transport, network, screen, status, typeText };
  }

  async function startSession(script: string, options?: ClientOptions) {
    return connectClient(await startServer({ startupCommand: { script } }), options);
  }

  function isServerRunning(record: MoshRecord): Promise<boolean> {
    return isMoshServerRunning(runCommand, record.serverProcess);
  }

  async function disposeHost(): Promise<void> {
    transports.forEach((transport) => transport.dispose());
    for (const record of records) {
      // After SIGTERM, a server waits several seconds for a client that has exited.
      if (await isServerRunning(record)) {
        await runScript('kill -KILL "$1"', String(record.serverProcess.processId));
      }
    }
    await runScript('tmux -S "$HOME/tmux-$(id -u)/default" kill-server');
    shell.dispose();
  }

  return {
    homeDirectory,
    runCommand,
    runScript,
    startServer,
    connectClient,
    startSession,
    isServerRunning,
    dispose: disposeHost,
  };
}

export type MoshHost = ReturnType<typeof createMoshHost>;
export type MoshTestClient = Awaited<ReturnType<MoshHost['connectClient']>>;

export function waitForText({ screen }: MoshTestClient, text: string) {
  return waitUntil(() => screen.readText().includes(text));
}
