import type { Notification, NotificationResponse } from 'expo-notifications';
import type { NotificationAction, NotificationData } from '../../types/notification.types';
import { actionTypeSchema, notificationDataSchema } from '../../types/notification.types';
import { jsonTextSchema } from '../../utils/jsonSchema';

/** Returns `undefined` for a notification of no inbox item, such as the foreground service's. */
export function parseNotificationData({
  request: { content },
}: Notification): NotificationData | undefined {
  // A background task receives Android's raw bundle, in which the data is still JSON text.
  const data =
    content.data ?? ('dataString' in content && jsonTextSchema.safeParse(content.dataString).data);
  return notificationDataSchema.safeParse(data).data;
}

export function parseNotificationResponse({
  notification,
  actionIdentifier,
  userText,
}: NotificationResponse) {
  const data = parseNotificationData(notification);
  if (!data) {
    return undefined;
  }
  const action: NotificationAction = {
    id: [data.itemId, notification.date, actionIdentifier].join('/'),
    type: actionTypeSchema.catch('open').parse(actionIdentifier),
    shownText: notification.request.content.body ?? '',
    replyText: userText,
  };
  return { itemId: data.itemId, action };
}
