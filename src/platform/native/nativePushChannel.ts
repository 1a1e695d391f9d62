import { omit } from 'es-toolkit';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import * as z from 'zod';
import type {
  LocalNotification,
  NotificationButton,
  NotificationConfiguration,
} from '../../types/notification.types';
import type { DeviceInfo } from '../device.types';
import type { NotificationPermission, PushChannel } from '../push.types';
import { parseNotificationData, parseNotificationResponse } from './parseNotification';

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  // Android 13 reports the status `denied` even before its first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

function isPush({ request: { trigger } }: Notifications.Notification): boolean {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

function toExpoAction(button: NotificationButton): Notifications.NotificationAction {
  return {
    identifier: button.type,
    buttonTitle: button.title,
    ...(button.textInput && { textInput: button.textInput }),
    options: {
      isDestructive: button.type === 'deny',
      isAuthenticationRequired: button.requiresUnlock,
      opensAppToForeground: button.opensApp,
    },
  };
}

/** In the foreground a push stays hidden, and the notification service decides about its item. */
function getForegroundBehavior(notification: Notifications.Notification) {
  const isShown = !isPush(notification);
  return Promise.resolve({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  });
}

const onMessage: PushChannel['onMessage'] = (listener) => {
  const subscription = Notifications.addNotificationReceivedListener((notification) => {
    const data = parseNotificationData(notification);
    if (data && isPush(notification)) {
      listener(data.itemId);
    }
  });
  return () => subscription.remove();
};

const onAction: PushChannel['onAction'] = (listener) => {
  function reportResponse(response: Notifications.NotificationResponse | null): void {
    const parsedResponse = response && parseNotificationResponse(response);
    if (parsedResponse) {
      Notifications.clearLastNotificationResponse();
      listener(parsedResponse.itemId, parsedResponse.action);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  reportResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};

export function createNativePushChannel(
  operatingSystem: DeviceInfo['operatingSystem'],
): PushChannel {
  const isIos = operatingSystem === 'ios';
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  async function configureNotifications({ categories, channels }: NotificationConfiguration) {
    for (const { id, name } of isIos ? [] : channels) {
      const { DEFAULT, HIGH } = Notifications.AndroidImportance;
      await Notifications.setNotificationChannelAsync(id, {
        name,
        importance: id === 'done' ? DEFAULT : HIGH,
      });
    }
    for (const { id, buttons } of categories) {
      await Notifications.setNotificationCategoryAsync(id, buttons.map(toExpoAction));
    }
  }

  async function showNotification({ id, categoryId, data, ...texts }: LocalNotification) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        ...texts,
        ...(categoryId && { categoryIdentifier: categoryId }),
        // Only Swift reads the envelope, and Android's intents have a size limit.
        data: isIos ? data : omit(data, ['envelope']),
        interruptionLevel: data.kind === 'done' ? 'active' : 'timeSensitive',
      },
      trigger: { channelId: data.kind },
    });
  }

  return {
    onMessage,
    onAction,
    configureNotifications,
    showNotification,
    dismissNotification: Notifications.dismissNotificationAsync,
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    async register() {
      if (!isIos) {
        return undefined;
      }
      const token = z.string().parse((await Notifications.getDevicePushTokenAsync()).data);
      // An App Store build has no provisioning profile from which to read the environment.
      const environment = (await getIosPushNotificationServiceEnvironmentAsync()) ?? 'production';
      return { token, environment };
    },
    async unregister() {
      if (isIos) {
        await Notifications.unregisterForNotificationsAsync();
      }
    },
    async listNotifications() {
      return (await Notifications.getPresentedNotificationsAsync()).flatMap((notification) => {
        const data = parseNotificationData(notification);
        return data ? [{ id: notification.request.identifier, data }] : [];
      });
    },
    async setBadgeCount(badgeCount) {
      // Android's launchers count the notifications, and a count of 0 would dismiss them all.
      if (isIos) {
        await Notifications.setBadgeCountAsync(badgeCount);
      }
    },
  };
}
