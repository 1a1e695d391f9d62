import type { DemoContext } from './demo.types';
import { DEMO_DISABLED_STATE, DEMO_STATE_KEY } from './demoState';
import { seedHosts } from './seedHosts';

/** In order. A step runs again for each new backend, so it replaces what it saved before. */
const SEED_STEPS: ((context: DemoContext) => Promise<void>)[] = [seedHosts];

/** Resolves with `false` if the demo is disabled or already seeded. */
export async function seedDemo(context: DemoContext): Promise<boolean> {
  const demoState = localStorage.getItem(DEMO_STATE_KEY);
  if (demoState === DEMO_DISABLED_STATE || demoState === context.config.runId) {
    return false;
  }
  await context.runtime.lifecycle.loadRuntime();
  for (const runSeedStep of SEED_STEPS) {
    await runSeedStep(context);
  }
  localStorage.setItem(DEMO_STATE_KEY, context.config.runId);
  return true;
}
