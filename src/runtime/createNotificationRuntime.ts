import { createNotificationService } from '../services/notifications/notification.service';
import type { NotificationDependencies } from '../services/notifications/notificationService.types';
import { createDerivedStore } from '../store/createDerivedStore';
import type { NotificationAction } from '../types/notification.types';
import type { CoreRuntime } from './createCoreRuntime';

/** Builds the inbox's notifications, and the answers that are given from them. */
export function createNotificationRuntime(dependencies: CoreRuntime & NotificationDependencies) {
  const { lifecycle } = dependencies;
  const { notificationService, ...notifications } = createNotificationService(dependencies);

  lifecycle.onLoad(() => lifecycle.onDispose(notifications.observeInbox()));
  lifecycle.onStart(() => lifecycle.onDispose(notifications.startNotifications()));
  lifecycle.onDispose(notifications.dispose);

  return {
    notificationService,
    notificationStore: createDerivedStore([notificationService], notificationService.getState),
    /** For Android's background task, which can be the first code that runs in the process. */
    handleBackgroundAction: async (itemId: string, action: NotificationAction) => {
      await lifecycle.loadRuntime();
      await notificationService.handleAction(itemId, action);
    },
  };
}
