import { createAppRuntime } from '../../../src/createAppRuntime';
import type { Host, MultiplexerKind } from '../../../src/types/host.types';
import type { OpenSession } from '../../../src/types/session.types';
import { encodeUtf8 } from '../../../src/utils/encoding';
import { buildHost } from '../../builders/buildHost';
import type { FakeAdapters } from '../../fakes/createFakeAdapters';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { createFakeSecureStore, createFakeStorage } from '../../fakes/fakeStorage';
import { createHeadlessScreen } from '../createHeadlessScreen';
import { waitUntil } from '../waitUntil';
import { createFaultyNetwork } from './createFaultyNetwork';
import type { SessionHost } from './startSessionHost';

const RESET_TERMINAL = '\x1bc';
const SHELL_PROMPT_PATTERN = /[$#%>]$/m;

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;

/** Starts the whole runtime with a headless screen, and trusts a first-seen host key. */
async function launchApp(overrides: Partial<FakeAdapters>) {
  const adapters = { ...createFakeAdapters(), ...overrides };
  const runtime = createAppRuntime(adapters);
  const { connectionService, sessionService } = runtime;
  const screen = createHeadlessScreen();
  let transportCount = 0;
  connectionService.onChange(() => {
    const [prompt] = connectionService.getPrompts();
    if (prompt?.kind === 'unknownHostKey') {
      prompt.accept();
    }
  });
  sessionService.addOutputListener({
    onTransportStart() {
      transportCount += 1;
      screen.write(RESET_TERMINAL);
    },
    onOutput: (_sessionId, bytes) => screen.write(bytes),
  });
  await runtime.lifecycle.startRuntime();
  return { adapters, runtime, screen, getTransportCount: () => transportCount };
}

/** The app on a faulty network, with `sessionHost` saved. It shows one session at a time. */
export async function startTestPhone(
  { sshServer, etServer }: SessionHost,
  hostOverrides: Partial<Host> = {},
  adapterOverrides: Partial<FakeAdapters> = {},
) {
  const network = createFaultyNetwork();
  let app = await launchApp({ ...network.sockets, ...adapterOverrides });
  const key = await app.runtime.credentialService.saveCredential(
    { kind: 'privateKey', publicKey: sshServer.publicKeyLine },
    sshServer.privateKeyText,
  );
  const host = buildHost({
    hostname: sshServer.host,
    port: sshServer.port,
    username: sshServer.username,
    etPort: etServer.port,
    authMethod: 'key',
    keyId: key.id,
    ...hostOverrides,
  });
  await app.runtime.hostRepository.saveRecord(host);

  function getSession(): OpenSession {
    const { sessions, activeSessionId } = app.runtime.sessionService.getState();
    const session = sessions.find(({ id }) => id === activeSessionId);
    if (!session) {
      throw new Error('no session is active');
    }
    return session;
  }

  /** Like `waitUntil`, but a timeout reports the session and its screen. */
  async function waitWithContext(
    isConditionMet: () => boolean,
    expectation: string,
  ): Promise<void> {
    await waitUntil(isConditionMet).catch(() => {
      const context = `${JSON.stringify(getSession())}\n${app.screen.readText()}`;
      throw new Error(`timed out waiting for ${expectation}: ${context}`);
    });
  }

  function waitForText(pattern: RegExp): Promise<void> {
    return waitWithContext(() => pattern.test(app.screen.readText()), `text ${pattern}`);
  }

  function openSession(multiplexerKind?: MultiplexerKind, multiplexerName = ''): string {
    return app.runtime.sessionService.openSession({
      hostId: host.id,
      multiplexerKind,
      multiplexerName,
    });
  }

  return {
    host,
    network,
    getRuntime: () => app.runtime,
    getAdapters: () => app.adapters,
    /** Counts the transports of the current launch. */
    getTransportCount: () => app.getTransportCount(),
    getSession,
    readScreen: () => app.screen.readText(),
    waitForText,
    openSession,
    /** Opens a session and waits for its shell's prompt. */
    async openShell(multiplexerKind?: MultiplexerKind, multiplexerName?: string): Promise<string> {
      const sessionId = openSession(multiplexerKind, multiplexerName);
      await waitForText(SHELL_PROMPT_PATTERN);
      return sessionId;
    },
    async waitForState(state: OpenSession['state']): Promise<OpenSession> {
      await waitWithContext(() => getSession().state === state, `state ${state}`);
      return getSession();
    },
    typeText: (text: string) =>
      app.runtime.sessionService.writeInput(getSession().id, encodeUtf8(text)),
    emitNetworkChange: () => app.adapters.network.setOnline(true),
    /** Nothing that the app does from here on reaches the host or the next launch's storage. */
    async killAndRelaunch(
      prepareSecureStore?: (secureStore: FakeAdapters['secureStore']) => void,
    ): Promise<void> {
      const storage = createFakeStorage(new Map(app.adapters.storage.entries));
      const secureStore = createFakeSecureStore(new Map(app.adapters.secureStore.entries));
      prepareSecureStore?.(secureStore);
      network.setBlackhole(true);
      app.runtime.lifecycle.disposeRuntime();
      await network.changeAddress();
      network.setBlackhole(false);
      app = await launchApp({ ...network.sockets, ...adapterOverrides, storage, secureStore });
    },
    dispose(): void {
      app.runtime.lifecycle.disposeRuntime();
      network.resetConnections();
    },
  };
}
