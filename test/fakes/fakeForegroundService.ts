import type { ForegroundNotification } from '../../src/platform/foregroundService.types';

export function createFakeForegroundService() {
  let currentNotification: ForegroundNotification | undefined;

  function setNotification(notification?: ForegroundNotification): Promise<void> {
    currentNotification = notification;
    return Promise.resolve();
  }

  return {
    /** Returns `undefined` while the service is stopped. */
    getNotification: () => currentNotification,
    startService: setNotification,
    updateNotification: setNotification,
    stopService: () => setNotification(),
  };
}
