import type { i18n as I18n } from 'i18next';
import { createNanoEvents } from 'nanoevents';
import type { AppState } from '../platform/device.types';
import type { PlatformAdapters } from '../platform/platformAdapters.types';
import type { Unsubscribe } from '../types/subscription.types';
import { AppError } from '../utils/appError';
import type { ErrorReporter } from './errorReporter';
import type { SettingsService } from './settings.service';

/** `covered`: hidden while the app is inactive, and shown again without a prompt. */
export type AppLockStatus = 'unlocked' | 'covered' | 'locked';

type PromptReason = 'unlock' | 'enable' | 'disable' | 'exportSecrets';

export interface AppLockService {
  getStatus: () => AppLockStatus;
  onChange: (listener: () => void) => Unsubscribe;
  /** If the phone no longer has a passcode, turns App lock off and rejects with `passcodeRemoved`. */
  unlockApp: () => Promise<void>;
  setEnabled: (isEnabled: boolean) => Promise<void>;
  /** Rejects with the code `cancelled` unless the user passes the prompt or has no passcode. */
  requireOwner: (reason: PromptReason) => Promise<void>;
  handleAppState: (state: AppState) => void;
}

interface AppLockDependencies {
  adapters: Pick<PlatformAdapters, 'deviceLock' | 'appState'>;
  errorReporter: ErrorReporter;
  i18n: I18n;
  settingsService: SettingsService;
}

export function createAppLockService({
  adapters: { deviceLock, appState },
  errorReporter,
  i18n,
  settingsService,
}: AppLockDependencies): AppLockService {
  const events = createNanoEvents<{ change: () => void }>();
  let isAuthenticated = false;
  let shouldPromptWhenActive = true;
  let activePrompt: Promise<boolean> | undefined;

  function getStatus(): AppLockStatus {
    if (!settingsService.getSettings().appLockEnabled) {
      return 'unlocked';
    }
    if (!isAuthenticated) {
      return 'locked';
    }
    return appState.getState() === 'active' ? 'unlocked' : 'covered';
  }

  async function promptOwner(reason: PromptReason): Promise<void> {
    activePrompt ??= deviceLock
      .authenticateOwner({
        promptMessage: i18n.t(`privacy:appLock.prompts.${reason}`),
        cancelLabel: i18n.t('cancel'),
      })
      .finally(() => {
        activePrompt = undefined;
      });
    if (!(await activePrompt)) {
      throw new AppError('cancelled', `authentication failed for reason ${reason}`);
    }
    isAuthenticated = true;
    events.emit('change');
  }

  async function requireOwner(reason: PromptReason): Promise<void> {
    if (await deviceLock.hasPasscode()) {
      await promptOwner(reason);
    }
  }

  async function unlockApp(): Promise<void> {
    if (!(await deviceLock.hasPasscode())) {
      await settingsService.updateSettings({ appLockEnabled: false });
      throw new AppError('passcodeRemoved', 'appLockEnabled was set on a device with no passcode');
    }
    await promptOwner('unlock');
  }

  return {
    getStatus,
    onChange: (listener) => events.on('change', listener),
    unlockApp,
    requireOwner,

    async setEnabled(isEnabled) {
      if (isEnabled && !(await deviceLock.hasPasscode())) {
        throw new AppError('passcodeNotSet', 'the device has no passcode');
      }
      await requireOwner(isEnabled ? 'enable' : 'disable');
      await settingsService.updateSettings({ appLockEnabled: isEnabled });
    },

    handleAppState(state) {
      if (state === 'background') {
        isAuthenticated = false;
        // Android's passcode prompt is another activity, so it sends the app to the background.
        shouldPromptWhenActive = activePrompt === undefined;
      } else if (state === 'active' && shouldPromptWhenActive) {
        shouldPromptWhenActive = false;
        if (getStatus() === 'locked') {
          unlockApp().catch(errorReporter.reportError);
        }
      }
      events.emit('change');
    },
  };
}
