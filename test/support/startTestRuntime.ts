import type { AppRuntime } from '../../src/createAppRuntime';
import { createAppRuntime } from '../../src/createAppRuntime';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { createFakeAdapters } from '../fakes/createFakeAdapters';

const startedRuntimes: AppRuntime[] = [];

afterEach(() => {
  for (const runtime of startedRuntimes.splice(0)) {
    runtime.lifecycle.disposeRuntime();
  }
});

/** Starts the whole app on fakes until the test ends. Pass earlier `adapters` to relaunch it. */
export async function startTestRuntime(overrides: Partial<FakeAdapters> = {}) {
  const adapters = { ...createFakeAdapters(), ...overrides };
  const runtime = createAppRuntime(adapters);
  startedRuntimes.push(runtime);
  await runtime.lifecycle.startRuntime();
  return { runtime, adapters };
}
