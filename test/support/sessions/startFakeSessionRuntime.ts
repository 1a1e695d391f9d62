import { createCoreRuntime } from '../../../src/runtime/createCoreRuntime';
import { createSessionRuntime } from '../../../src/runtime/createSessionRuntime';
import type { Host } from '../../../src/types/host.types';
import { buildHost } from '../../builders/buildHost';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { createFakeSessionConnections } from '../../fakes/fakeSessionConnections';
import { createFakeStorage } from '../../fakes/fakeStorage';

type Behavior = ReturnType<typeof createFakeSessionConnections>['behavior'];

interface FakeSessionRuntimeOptions {
  host?: Host;
  behavior?: Partial<Behavior>;
  storageEntries?: Map<string, string>;
}

const disposeCallbacks: (() => void)[] = [];

afterEach(() => disposeCallbacks.splice(0).forEach((dispose) => dispose()));

/** Runs every pending promise callback. Requires fake timers. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** The session runtime on scripted connections, with one saved host, until the test ends. */
export async function startFakeSessionRuntime(options: FakeSessionRuntimeOptions = {}) {
  const { host = buildHost() } = options;
  const storage = createFakeStorage(new Map(options.storageEntries));
  const adapters = { ...createFakeAdapters(), storage };
  const { service, ...connections } = createFakeSessionConnections();
  Object.assign(connections.behavior, options.behavior);
  const core = createCoreRuntime(adapters);
  const runtime = createSessionRuntime(core, service);
  const { sessionService } = runtime;
  disposeCallbacks.push(core.lifecycle.disposeRuntime);
  await core.lifecycle.loadRuntime();
  await core.hostRepository.saveRecord(host);
  await core.lifecycle.startRuntime();

  return {
    ...core,
    ...runtime,
    ...connections,
    adapters,
    host,
    getSession: (index = 0) => sessionService.getState().sessions[index]!,
    getTerminal: (index = -1) => connections.terminals.at(index)!,
    async openTmuxSession(multiplexerName = 'work'): Promise<string> {
      const target = { hostId: host.id, multiplexerKind: 'tmux', multiplexerName } as const;
      const sessionId = sessionService.openSession(target);
      await flushPromises();
      return sessionId;
    },
  };
}

export type FakeSessionRuntime = Awaited<ReturnType<typeof startFakeSessionRuntime>>;

/** Starts a second runtime from what `app` has stored so far, as after a force-quit. */
export async function relaunchRuntime(app: FakeSessionRuntime, behavior?: Partial<Behavior>) {
  await flushPromises();
  const storageEntries = app.adapters.storage.entries;
  const relaunchedApp = await startFakeSessionRuntime({ host: app.host, behavior, storageEntries });
  await flushPromises();
  return relaunchedApp;
}
