import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDownloadTotals } from '../../hooks/useDownloadStore';
import { ListRow } from '../ui/ListRow';

export function DownloadsSettingsRow() {
  const { t } = useTranslation('files');
  const navigation = useAppNavigation();
  const { count, size } = useDownloadTotals();

  return (
    <ListRow
      icon="download"
      tone="cyan"
      title={t('downloads.title')}
      value={count > 0 ? size : undefined}
      hasChevron
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
