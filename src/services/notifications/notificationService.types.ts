import type { i18n as I18n } from 'i18next';
import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { NotificationPermission } from '../../platform/push.types';
import type { NotificationAction } from '../../types/notification.types';
import type { SessionTarget } from '../../types/session.types';
import type { Unsubscribe } from '../../types/subscription.types';
import type { AppLockService } from '../appLock.service';
import type { ErrorReporter } from '../errorReporter';
import type { InboxService } from '../inbox/inbox.service';
import type { PairingRegistry } from '../pairing/pairingRegistry';
import type { DeviceRegistry } from '../relay/deviceRegistry';
import type { RelayService } from '../relay/relay.service';
import type { SettingsService } from '../settings.service';

export interface NotificationState {
  /** Absent until the OS has been asked. */
  permission?: NotificationPermission;
  /** Whether the OS refused the last request for a push token. */
  hasTokenError: boolean;
  /** The item that an action asked to open, kept until there is a screen to show it. */
  itemIdToOpen?: string;
}

export interface NotificationService {
  getState: () => NotificationState;
  onChange: (listener: () => void) => Unsubscribe;
  /** Shows the OS's prompt, so the caller must have said why. */
  requestPermission: () => Promise<void>;
  /** Needs only a loaded runtime, and never rejects. Repeated reports share the first one's work. */
  handleAction: (itemId: string, action: NotificationAction) => Promise<void>;
  /** The items of `target` raise no notification while the app is in the foreground. */
  addVisibleSession: (target: SessionTarget) => Unsubscribe;
  clearItemToOpen: () => void;
}

export interface NotificationDependencies {
  adapters: Pick<
    PlatformAdapters,
    'pushChannel' | 'notificationResponder' | 'appState' | 'network' | 'device'
  >;
  errorReporter: ErrorReporter;
  i18n: I18n;
  settingsService: SettingsService;
  appLockService: AppLockService;
  deviceRegistry: DeviceRegistry;
  pairingRegistry: PairingRegistry;
  relayService: RelayService;
  inboxService: InboxService;
}
