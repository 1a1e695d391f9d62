import { isEqual, Mutex } from 'es-toolkit';
import type { i18n as I18n } from 'i18next';
import type { AppStateMonitor } from '../platform/device.types';
import type {
  ForegroundNotification,
  ForegroundService,
} from '../platform/foregroundService.types';
import type { Unsubscribe } from '../types/subscription.types';
import { runExclusive } from '../utils/runExclusive';

/** The notification names the first of these that has a hold. */
const HOLD_REASONS = ['downloads', 'sessions', 'inbox'] as const;

type HoldReason = (typeof HOLD_REASONS)[number];

export interface BackgroundActivityService {
  /** Keeps the foreground service running until every hold's returned function has been called. */
  acquireHold: (reason: HoldReason) => Unsubscribe;
  dispose: () => void;
}

interface BackgroundActivityDependencies {
  foregroundService: ForegroundService;
  appState: AppStateMonitor;
  i18n: I18n;
  reportError: (error: unknown) => void;
}

export function createBackgroundActivityService({
  foregroundService,
  appState,
  i18n,
  reportError,
}: BackgroundActivityDependencies): BackgroundActivityService {
  const holds = new Set<{ reason: HoldReason }>();
  const mutex = new Mutex();
  let shownNotification: ForegroundNotification | undefined;

  function getRequiredNotification(): ForegroundNotification | undefined {
    const heldReasons = [...holds].map((hold) => hold.reason);
    const reason = HOLD_REASONS.find((candidate) => heldReasons.includes(candidate));
    return reason && { title: i18n.t('background:title'), text: i18n.t(`background:${reason}`) };
  }

  async function syncService(): Promise<void> {
    const notification = getRequiredNotification();
    const isStartForbidden = !shownNotification && appState.getState() !== 'active';
    if (isStartForbidden || isEqual(notification, shownNotification)) {
      return;
    }
    if (!notification) {
      await foregroundService.stopService();
    } else if (shownNotification) {
      await foregroundService.updateNotification(notification);
    } else {
      await foregroundService.startService(notification);
    }
    shownNotification = notification;
  }

  function requestSync(): void {
    runExclusive(mutex, syncService).catch(reportError);
  }

  const unsubscribeFromAppState = appState.onChange(requestSync);

  return {
    acquireHold(reason) {
      const hold = { reason };
      holds.add(hold);
      requestSync();
      return () => {
        holds.delete(hold);
        requestSync();
      };
    },
    dispose() {
      unsubscribeFromAppState();
      holds.clear();
      requestSync();
    },
  };
}
