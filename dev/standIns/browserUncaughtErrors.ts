import type { UncaughtErrorMonitor } from '../../src/platform/privacy.types';

export const browserUncaughtErrors: UncaughtErrorMonitor = {
  onError(listener) {
    function handleError(event: ErrorEvent): void {
      listener(event.error).catch(console.error);
    }
    window.addEventListener('error', handleError);
    return () => window.removeEventListener('error', handleError);
  },
};
