import type {
  LocalNotification,
  NotificationAction,
  NotificationConfiguration,
  ShownNotification,
} from '../types/notification.types';
import type { Unsubscribe } from '../types/subscription.types';
import type { SecureStore } from './storage.types';

/** `undetermined`: the OS would still show its prompt. `denied`: only its Settings app can grant it. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PushToken {
  token: string;
  environment: 'production' | 'development';
}

/** The OS's notifications: both those that the relay pushes and those that the app raises. */
export interface PushChannel {
  /** Resolves with `undefined` on Android, where the foreground service's long poll delivers. */
  register: () => Promise<PushToken | undefined>;
  unregister: () => Promise<void>;
  /** Fires for a push that arrives in the foreground, where it is not shown. */
  onMessage: (listener: (itemId: string) => void) => Unsubscribe;
  /** Includes the action that launched the app. One action can be reported several times. */
  onAction: (listener: (itemId: string, action: NotificationAction) => void) => Unsubscribe;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  configureNotifications: (configuration: NotificationConfiguration) => Promise<void>;
  /** Replaces the notification with the same `id`, if there is one. */
  showNotification: (notification: LocalNotification) => Promise<void>;
  listNotifications: () => Promise<ShownNotification[]>;
  dismissNotification: (notificationId: string) => Promise<void>;
  setBadgeCount: (badgeCount: number) => Promise<void>;
}

/** The Swift code that decrypts pushes and sends decisions, because iOS runs no JavaScript then. */
export interface NotificationResponder {
  /** The part of the keychain that the notification service extension can read. */
  sharedStore: SecureStore;
  /** The envelopes that it has sealed, by item id. It stores each before `onAction` fires. */
  getDecisions: () => Record<string, string>;
  removeDecision: (itemId: string) => void;
}
