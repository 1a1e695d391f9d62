import type { Host, MultiplexerKind } from '../../../src/types/host.types';
import type { FakeAdapters } from '../../fakes/createFakeAdapters';
import type { SessionHost, SessionHostOptions } from './startSessionHost';
import { startSessionHost } from './startSessionHost';
import { startTestPhone } from './startTestPhone';

/** Gives the enclosing Jest suite one host, and removes each test's phones and sessions. */
export function setUpSessionHost(options?: SessionHostOptions) {
  const cleanupTasks: (() => unknown)[] = [];
  let host: SessionHost;
  let sessionCount = 0;

  beforeAll(async () => {
    host = await startSessionHost(options);
  });
  afterEach(async () => {
    for (const cleanUp of cleanupTasks.splice(0)) {
      await cleanUp();
    }
  });
  afterAll(() => host.stop());

  async function startPhone(hostOverrides?: Partial<Host>, adapters?: Partial<FakeAdapters>) {
    const phone = await startTestPhone(host, hostOverrides, adapters);
    cleanupTasks.unshift(phone.dispose);
    return phone;
  }

  async function createSession(kind: MultiplexerKind, name = `work${(sessionCount += 1)}`) {
    cleanupTasks.push(() => host.endSession(kind, name));
    return host.createSession(kind, name);
  }

  return {
    getHost: () => host,
    startPhone,
    createSession,
    /** Starts a phone that shows the prompt of a new session, or of a plain shell. */
    async startAttachedPhone(protocol: Host['protocol'], kind?: MultiplexerKind) {
      const name = kind ? await createSession(kind) : '';
      const phone = await startPhone({ protocol });
      const sessionId = await phone.openShell(kind, name);
      return { phone, name, sessionId };
    },
  };
}
