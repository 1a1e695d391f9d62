import type { DemoContext } from './demo.types';
import { DEMO_DISABLED_STATE, DEMO_STATE_KEY } from './demoState';
import { seedHosts } from './seedHosts';
import { seedSessions } from './seedSessions';

/** In order. A step runs again for each new backend, so it replaces what it saved before. */
const SEED_STEPS: ((context: DemoContext) => void | Promise<void>)[] = [seedHosts, seedSessions];

export async function seedDemo(context: DemoContext): Promise<void> {
  const demoState = localStorage.getItem(DEMO_STATE_KEY);
  if (demoState === DEMO_DISABLED_STATE || demoState === context.config.runId) {
    return;
  }
  await context.runtime.lifecycle.loadRuntime();
  for (const runSeedStep of SEED_STEPS) {
    await runSeedStep(context);
  }
  localStorage.setItem(DEMO_STATE_KEY, context.config.runId);
}
