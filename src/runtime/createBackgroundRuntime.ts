import { createBackgroundActivityService } from '../services/backgroundActivity.service';
import type { SessionService } from '../services/sessions/sessionService.types';
import type { Session } from '../types/session.types';
import type { Unsubscribe } from '../types/subscription.types';
import type { CoreRuntime } from './createCoreRuntime';

function needsConnection({ state }: Session): boolean {
  return state !== 'detached' && state !== 'failed';
}

/** Builds the holds on Android's foreground service, and keeps one while a session needs it. */
export function createBackgroundRuntime(
  { adapters, errorReporter, i18n, lifecycle }: CoreRuntime,
  sessionService: Pick<SessionService, 'getState' | 'onChange'>,
) {
  const backgroundActivityService = createBackgroundActivityService({
    foregroundService: adapters.foregroundService,
    appState: adapters.appState,
    i18n,
    reportError: errorReporter.reportError,
  });
  let releaseHold: Unsubscribe | undefined;

  function updateSessionHold(): void {
    if (sessionService.getState().sessions.some(needsConnection)) {
      releaseHold ??= backgroundActivityService.acquireHold('sessions');
    } else {
      releaseHold?.();
      releaseHold = undefined;
    }
  }

  lifecycle.onDispose(backgroundActivityService.dispose);
  lifecycle.onDispose(sessionService.onChange(updateSessionHold));

  return { backgroundActivityService };
}
