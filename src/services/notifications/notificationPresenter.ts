import { keyBy } from 'es-toolkit';
import type { InboxItem } from '../../types/inbox.types';
import type { NotificationData, ShownNotification } from '../../types/notification.types';
import type { SessionTarget } from '../../types/session.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { isSameTarget } from '../sessions/sessionTarget';
import { buildItemNotification } from './notificationContent';
import type { NotificationDependencies } from './notificationService.types';

/** Android drops an app's new notifications once it shows a few dozen, approvals included. */
const MAX_PENDING_NOTIFICATION_COUNT = 20;
const MAX_DONE_NOTIFICATION_COUNT = 10;

/** Keeps the OS's notifications and the app's badge in sync with the inbox. */
export function createNotificationPresenter(dependencies: NotificationDependencies) {
  const { adapters, i18n, settingsService, pairingRegistry, inboxService } = dependencies;
  const { pushChannel, appState, device } = adapters;
  const newItemIds = new Set<string>();
  const visibleSessions = new Set<SessionTarget>();
  let isFetchingBacklog = true;

  function isInForeground(): boolean {
    return appState.getState() === 'active';
  }

  function isOnScreen({ pairingId, session }: InboxItem): boolean {
    const hostId = pairingRegistry.findPairing(pairingId)?.hostId;
    if (!isInForeground() || !session || hostId === undefined) {
      return false;
    }
    return [...visibleSessions].some((target) => isSameTarget(target, { hostId, ...session }));
  }

  function isEnabled({ pairingId, kind }: Pick<InboxItem, 'pairingId' | 'kind'>): boolean {
    const { pushEnabled, mutedNotificationKinds } = settingsService.getSettings();
    return (
      pushEnabled && !mutedNotificationKinds.includes(kind) && pairingRegistry.hasKeys(pairingId)
    );
  }

  /** Returns the ids of the items that may have a notification now. */
  function getNotifiableItemIds(items: readonly InboxItem[]): Set<string> {
    const candidateItems = items.filter((item) => isEnabled(item) && !isOnScreen(item));
    const pendingItems = candidateItems
      .filter(({ status }) => status === 'pending')
      .slice(0, MAX_PENDING_NOTIFICATION_COUNT);
    const doneItems = candidateItems
      .filter(({ kind }) => kind === 'done')
      .slice(0, MAX_DONE_NOTIFICATION_COUNT)
      .filter(({ expiresAt }) => Date.parse(expiresAt) > Date.now());
    return new Set([...pendingItems, ...doneItems].map(({ id }) => id));
  }

  function listObsoleteNotifications(notifications: ShownNotification[]): ShownNotification[] {
    const itemsById = keyBy(inboxService.listItems(), ({ id }) => id);
    const notifiableItemIds = getNotifiableItemIds(inboxService.listItems());

    function isObsolete(data: NotificationData): boolean {
      const item = itemsById[data.itemId];
      if (!item) {
        // A push can arrive before its item has been polled.
        const isUpToDate = isInForeground() && inboxService.getSyncState().status === 'synced';
        return isUpToDate || !isEnabled(data);
      }
      if (data.type === 'status') {
        const delivery = item.decision?.delivery;
        return isInForeground() || delivery === 'sent' || delivery === 'confirmed';
      }
      return !notifiableItemIds.has(item.id);
    }

    return notifications.filter(({ data }) => isObsolete(data));
  }

  async function showNewItems(notifications: ShownNotification[]): Promise<void> {
    notifications.forEach(({ data }) => newItemIds.delete(data.itemId));
    const notifiableItemIds = getNotifiableItemIds(inboxService.listItems());
    const itemIds = [...newItemIds].filter((itemId) => notifiableItemIds.has(itemId));
    newItemIds.clear();
    if (itemIds.length === 0 || (await pushChannel.getPermission()) !== 'granted') {
      return;
    }
    for (const itemId of itemIds) {
      const item = inboxService.readItem(itemId);
      if (item) {
        await pushChannel.showNotification(
          buildItemNotification(i18n, item, device.operatingSystem),
        );
      }
    }
  }

  return {
    addVisibleSession: (target: SessionTarget): Unsubscribe => {
      visibleSessions.add(target);
      return () => visibleSessions.delete(target);
    },

    trackSyncState: () => {
      const { status } = inboxService.getSyncState();
      if (status !== 'failed') {
        isFetchingBacklog = status !== 'synced';
      }
    },

    /** Skips the backlog: iOS has had its pushes, and a user who opens the app sees the inbox. */
    addReceivedItem: (itemId: string) => {
      if (!isFetchingBacklog || (device.operatingSystem === 'android' && !isInForeground())) {
        newItemIds.add(itemId);
      }
    },

    syncNotifications: async () => {
      const notifications = await pushChannel.listNotifications();
      for (const { id } of listObsoleteNotifications(notifications)) {
        await pushChannel.dismissNotification(id);
      }
      await showNewItems(notifications);
      const badgeItems = inboxService
        .listItems()
        .filter((item) => item.status === 'pending' && isEnabled(item));
      await pushChannel.setBadgeCount(badgeItems.length);
    },
  };
}
