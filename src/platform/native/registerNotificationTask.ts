import type { NotificationTaskPayload } from 'expo-notifications';
import { registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { NotificationAction } from '../../types/notification.types';
import { parseNotificationResponse } from './parseNotification';

const TASK_NAME = 'notification-action';

/**
 * Call it at module scope: for an action on a killed app, Android loads the bundle and runs the
 * task without rendering anything. iOS gives no action to a task.
 */
export async function registerNotificationTask(
  handleAction: (itemId: string, action: NotificationAction) => Promise<void>,
): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  defineTask<NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    const response = 'actionIdentifier' in data ? parseNotificationResponse(data) : undefined;
    if (response) {
      await handleAction(response.itemId, response.action);
    }
  });
  await registerTaskAsync(TASK_NAME);
}
