import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';
import type { DeviceInfo } from '../../src/platform/device.types';
import type { NotificationPermission, PushChannel, PushToken } from '../../src/platform/push.types';
import type {
  LocalNotification,
  NotificationAction,
  NotificationActionType,
  NotificationConfiguration,
} from '../../src/types/notification.types';
import { createId } from '../../src/utils/createId';

export const FAKE_PUSH_TOKEN: PushToken = { token: 'fake-push-token', environment: 'development' };

export interface FakePushState extends NotificationConfiguration {
  permission: NotificationPermission;
  isRegistered: boolean;
  badgeCount: number;
  /** Newest first. */
  notifications: LocalNotification[];
  launchAction?: Parameters<FakePushEvents['action']>;
}

interface FakePushEvents {
  message: (itemId: string) => void;
  action: (itemId: string, action: NotificationAction) => void;
}

/** The OS's notification centre. Like the real one, it outlives a relaunch of the app. */
export function createFakePushChannel(operatingSystem: DeviceInfo['operatingSystem'] = 'ios') {
  const events = createNanoEvents<FakePushEvents>();
  const store = createStore<FakePushState>(() => ({
    permission: 'undetermined',
    isRegistered: false,
    badgeCount: 0,
    notifications: [],
    categories: [],
    channels: [],
  }));

  function updateState(changes: Partial<FakePushState>): Promise<void> {
    store.setState(changes);
    return Promise.resolve();
  }

  function listOtherNotifications(notificationId: string): LocalNotification[] {
    return store.getState().notifications.filter(({ id }) => id !== notificationId);
  }

  const channel: PushChannel = {
    async register() {
      await updateState({ isRegistered: true });
      return operatingSystem === 'ios' ? FAKE_PUSH_TOKEN : undefined;
    },
    unregister: () => updateState({ isRegistered: false }),
    onMessage: (listener) => events.on('message', listener),
    onAction(listener) {
      const { launchAction } = store.getState();
      if (launchAction) {
        store.setState({ launchAction: undefined });
        listener(...launchAction);
      }
      return events.on('action', listener);
    },
    getPermission: () => Promise.resolve(store.getState().permission),
    async requestPermission() {
      if (store.getState().permission === 'undetermined') {
        await updateState({ permission: 'granted' });
      }
      return store.getState().permission;
    },
    configureNotifications: updateState,
    showNotification: (notification) =>
      updateState({
        notifications: [notification, ...listOtherNotifications(notification.id)],
      }),
    listNotifications: () =>
      Promise.resolve(store.getState().notifications.map(({ id, data }) => ({ id, data }))),
    dismissNotification: (id) => updateState({ notifications: listOtherNotifications(id) }),
    setBadgeCount: (badgeCount) => updateState({ badgeCount }),
  };

  return {
    ...channel,
    store,
    getState: store.getState,
    setPermission: (permission: NotificationPermission) => store.setState({ permission }),
    emitMessage: (itemId: string) => events.emit('message', itemId),

    /** Reports the user's action, to the next launch if the app is not running. */
    emitAction: (
      { body, data }: LocalNotification,
      type: NotificationActionType,
      replyText?: string,
    ) => {
      const action: NotificationAction = { id: createId(), type, shownText: body, replyText };
      if (events.events.action?.length) {
        events.emit('action', data.itemId, action);
      } else {
        store.setState({ launchAction: [data.itemId, action] });
      }
      return action;
    },
  };
}
