import { useTranslation } from 'react-i18next';
import type { TrackedDownload } from '../../types/download.types';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { describeDownload, getDownloadName, getDownloadPill } from './downloadAppearance';

interface DownloadRowProps {
  download: TrackedDownload;
  onPress: () => void;
  onRemove: () => void;
}

export function DownloadRow({ download, onPress, onRemove }: DownloadRowProps) {
  const { t, i18n } = useTranslation('files');
  const name = getDownloadName(download);
  const { tone, label } = getDownloadPill(i18n, download);

  return (
    <ListRow
      icon="file"
      tone={tone}
      isLoading={download.status === 'running'}
      title={name}
      titleProps={{ numberOfLines: 1, ellipsizeMode: 'middle', weight: 'medium' }}
      subtitle={
        <>
          <AppText variant="footnote" weight="medium" color={tone}>
            {label}
          </AppText>
          {` · ${describeDownload(i18n, download)}`}
        </>
      }
      onPress={onPress}
      accessory={
        <IconButton
          icon="trash-2"
          size={18}
          color="textTertiary"
          label={t('downloads.removeNamed', { name })}
          onPress={onRemove}
        />
      }
    />
  );
}
