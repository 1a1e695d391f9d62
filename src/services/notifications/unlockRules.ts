import type { AppStateMonitor, DeviceInfo } from '../../platform/device.types';
import type { Settings } from '../../types/settings.types';
import { AppError } from '../../utils/appError';
import type { NotificationDependencies } from './notificationService.types';

/** Long enough for a cold start. An action must not wait for some later, unrelated unlock. */
const FOREGROUND_TIMEOUT_MS = 15_000;

/** Android cannot make an action require the device unlock, but opening the app requires it. */
export function mustOpenAppToAnswer(device: DeviceInfo, { appLockEnabled }: Settings): boolean {
  return device.operatingSystem === 'android' || appLockEnabled;
}

async function waitForForeground(appState: AppStateMonitor): Promise<void> {
  const deadlineMs = Date.now() + FOREGROUND_TIMEOUT_MS;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(stopWaiting, FOREGROUND_TIMEOUT_MS);
    const unsubscribe = appState.onChange((state) => {
      if (state === 'active') {
        stopWaiting();
      }
    });
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
  // The clock is checked too, because timers stop while the app is suspended.
  if (appState.getState() !== 'active' || Date.now() > deadlineMs) {
    throw new AppError(
      'cancelled',
      `app not active within FOREGROUND_TIMEOUT_MS ${FOREGROUND_TIMEOUT_MS}`,
    );
  }
}

/** Rejects with the code `cancelled` unless the app comes to the foreground and passes App lock. */
export async function requireUnlockedApp({
  adapters,
  appLockService,
}: NotificationDependencies): Promise<void> {
  if (adapters.appState.getState() !== 'active') {
    await waitForForeground(adapters.appState);
  }
  if (appLockService.getStatus() === 'locked') {
    await appLockService.unlockApp();
  }
}
