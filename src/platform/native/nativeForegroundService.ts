import { asyncNoop, noop, withTimeout } from 'es-toolkit';
import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { darkColors } from '../../theme/tokens';
import type { ForegroundNotification, ForegroundService } from '../foregroundService.types';

const START_TIMEOUT_MS = 10_000;

/** Resolves when the task is running: Android crashes an app that stops the service any earlier. */
function startTask({ title, text }: ForegroundNotification): Promise<void> {
  return new Promise((resolve, reject) => {
    function runUntilStopped(): Promise<void> {
      resolve();
      return new Promise(noop);
    }

    BackgroundActions.start(runUntilStopped, {
      taskName: 'holdfast',
      taskTitle: title,
      taskDesc: text,
      // The expo-notifications config plugin generates this drawable.
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: darkColors.primaryFill,
      // Matches plugins/withForegroundService.js.
      foregroundServiceType: ['specialUse'],
    }).catch(reject);
  });
}

export function createNativeForegroundService(): ForegroundService {
  if (Platform.OS === 'ios') {
    return { startService: asyncNoop, updateNotification: asyncNoop, stopService: asyncNoop };
  }
  return {
    startService: (notification) => withTimeout(() => startTask(notification), START_TIMEOUT_MS),
    updateNotification: ({ title, text }) =>
      BackgroundActions.updateNotification({ taskTitle: title, taskDesc: text }),
    stopService: () => BackgroundActions.stop(),
  };
}
