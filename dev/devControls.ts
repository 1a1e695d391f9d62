import type { DemoContext } from './demo/demo.types';
import { DEMO_DISABLED_STATE, DEMO_STATE_KEY } from './demo/demoState';
import { triggerTestCrash } from './triggerTestCrash';

export type DevControls = ReturnType<typeof createDevControls>;

declare global {
  interface Window {
    /** Set once the first screen is showing. public/controls.html and e2e/ use it. */
    holdfastDev?: DevControls;
  }
}

function createDevControls(context: DemoContext) {
  return {
    ...context,
    triggerTestCrash: () => triggerTestCrash(context.runtime),
    relaunchApp: () => location.reload(),
    async resetInstall() {
      context.runtime.lifecycle.disposeRuntime();
      await context.adapters.fileStore.removePath([]);
      localStorage.clear();
      localStorage.setItem(DEMO_STATE_KEY, DEMO_DISABLED_STATE);
      location.reload();
    },
    restoreDemo() {
      localStorage.removeItem(DEMO_STATE_KEY);
      location.reload();
    },
  };
}

export function exposeDevControls(context: DemoContext): void {
  window.holdfastDev = createDevControls(context);
  window.frameElement?.dispatchEvent(new Event('appready'));
}
