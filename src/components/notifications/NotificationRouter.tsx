import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';

/** Opens the item of a tapped notification, including the tap that launched the app. */
export function NotificationRouter() {
  const { notificationService, inboxService } = useAppRuntime();
  const container = use(NavigationContainerRefContext);
  const navigation = useAppNavigation();

  useEffect(() => {
    if (!container) {
      return undefined;
    }
    const openItem = () => {
      const { itemIdToOpen: itemId } = notificationService.getState();
      if (itemId === undefined || !container.isReady()) {
        return;
      }
      notificationService.clearItemToOpen();
      const item = inboxService.readItem(itemId);
      if (item?.kind === 'question' && item.sessionTarget) {
        navigation.navigate('Chat', { target: item.sessionTarget, itemId });
      } else {
        navigation.navigate('Request', { itemId });
      }
    };
    return combineUnsubscribes([
      container.addListener('ready', openItem),
      notificationService.onChange(openItem),
    ]);
  }, [container, navigation, notificationService, inboxService]);

  return null;
}
