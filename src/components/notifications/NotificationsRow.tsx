import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNotificationStore } from '../../hooks/useNotificationStore';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { ListRow } from '../ui/ListRow';

export function NotificationsRow() {
  const { t } = useTranslation(['notifications', 'common']);
  const navigation = useAppNavigation();
  const isGranted = useNotificationStore((state) => state.permission === 'granted');
  const pushEnabled = useSettingsStore((settings) => settings.pushEnabled);

  return (
    <ListRow
      icon="bell"
      tone="warning"
      title={t('title')}
      value={t(pushEnabled && isGranted ? 'common:on' : 'common:off')}
      hasChevron
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
