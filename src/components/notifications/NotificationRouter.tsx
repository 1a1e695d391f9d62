import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { getOpenItemAction } from '../../navigation/itemNavigation';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';

/** Opens the item of a tapped notification, including the tap that launched the app. */
export function NotificationRouter() {
  const { notificationService, inboxService } = useAppRuntime();
  const container = use(NavigationContainerRefContext);

  useEffect(() => {
    if (!container) {
      return undefined;
    }
    const openItem = () => {
      const { itemIdToOpen: itemId } = notificationService.getState();
      if (itemId !== undefined && container.isReady()) {
        notificationService.clearItemToOpen();
        container.dispatch(getOpenItemAction(itemId, inboxService.readItem(itemId)));
      }
    };
    return combineUnsubscribes([
      container.addListener('ready', openItem),
      notificationService.onChange(openItem),
    ]);
  }, [container, notificationService, inboxService]);

  return null;
}
