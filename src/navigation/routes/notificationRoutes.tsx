import type { i18n as I18n } from 'i18next';
import { NotificationsScreen } from '../../screens/settings/NotificationsScreen';
import { Stack } from '../stack';

export function renderNotificationRoutes(i18n: I18n) {
  return (
    <Stack.Screen
      name="Notifications"
      component={NotificationsScreen}
      options={{ title: i18n.t('notifications:title') }}
    />
  );
}
