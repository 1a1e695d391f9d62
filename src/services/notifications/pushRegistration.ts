import { isEqual } from 'es-toolkit';
import type { PushToken } from '../../platform/push.types';
import type { AttemptResult } from '../retryLoop';
import { createRetryLoop } from '../retryLoop';
import type { NotificationDependencies, NotificationState } from './notificationService.types';

interface StateAccess {
  getState: () => NotificationState;
  updateState: (changes: Partial<NotificationState>) => void;
}

/** Keeps the push token on the relay while notifications are on, and off it otherwise. */
export function createPushRegistration(
  dependencies: NotificationDependencies,
  { getState, updateState }: StateAccess,
) {
  const { adapters, i18n, settingsService, relayService } = dependencies;
  const { pushChannel } = adapters;
  let appliedInputs: ReturnType<typeof readInputs> | undefined;

  function readInputs() {
    const { pushEnabled, mutedNotificationKinds } = settingsService.getSettings();
    return {
      relayDeviceId: relayService.getState().relayDeviceId,
      isEnabled: pushEnabled && getState().permission === 'granted',
      preferences: {
        mutedKinds: mutedNotificationKinds,
        fallbackBody: i18n.t('notifications:fallbackBody'),
      },
    };
  }

  async function putToken(signal: AbortSignal): Promise<AttemptResult> {
    let token: PushToken | undefined;
    try {
      token = await pushChannel.register();
    } catch {
      updateState({ hasTokenError: true });
      return 'retry';
    }
    updateState({ hasTokenError: false });
    if (token && !signal.aborted) {
      const body = { ...token, ...readInputs().preferences };
      await relayService.sendDeviceRequest(
        (api, id) => api.PUT('/devices/{id}/push-token', { params: { path: { id } }, body }),
        { signal },
      );
    }
    return 'done';
  }

  const loop = createRetryLoop(dependencies, async (signal) => {
    const { relayDeviceId, isEnabled } = readInputs();
    if (relayDeviceId !== undefined && isEnabled) {
      return putToken(signal);
    }
    // The OS stops showing pushes at once, even while the relay is unreachable.
    await pushChannel.unregister();
    if (relayDeviceId !== undefined && !signal.aborted) {
      await relayService.sendDeviceRequest(
        (api, id) => api.DELETE('/devices/{id}/push-token', { params: { path: { id } } }),
        { signal },
      );
    }
    return 'done';
  });

  return {
    dispose: loop.dispose,
    syncRegistration: () => {
      const { permission = 'undetermined' } = getState();
      const inputs = readInputs();
      // No token can exist before the user has answered the OS's prompt.
      if (permission !== 'undetermined' && !isEqual(inputs, appliedInputs)) {
        appliedInputs = inputs;
        loop.startAttempts();
      }
    },
  };
}
