import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { useSmartNoticeStore } from '../../hooks/useSmartNoticeStore';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

export function SmartNoticesRow() {
  const { t } = useTranslation(['smartNotices', 'pro', 'common']);
  const navigation = useAppNavigation();
  const { isPro } = useEntitlement();
  const hasProvider = useSmartNoticeStore((state) => state.hasProvider);
  const isOn = useSettingsStore((settings) => settings.smartNotices) && hasProvider;

  return (
    <ListRow
      icon="zap"
      tone="violet"
      title={t('title')}
      value={isPro ? t(isOn ? 'common:on' : 'common:off') : undefined}
      status={!isPro && <Badge label={t('pro:badge')} tone="violet" />}
      hasChevron
      onPress={() => navigation.navigate('SmartNotices')}
    />
  );
}
