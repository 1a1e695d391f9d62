import { useTranslation } from 'react-i18next';
import type { TrackedDownload } from '../../types/download.types';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';
import { describeDownload, getDownloadName, getDownloadPill } from './downloadAppearance';

interface DownloadRowProps {
  download: TrackedDownload;
  onPress: () => void;
  onRemove: () => void;
}

export function DownloadRow({ download, onPress, onRemove }: DownloadRowProps) {
  const { t, i18n } = useTranslation('files');
  const name = getDownloadName(download);

  return (
    <ListRow
      title={name}
      titleProps={{ numberOfLines: 1, ellipsizeMode: 'middle', weight: 'medium' }}
      subtitle={describeDownload(i18n, download)}
      subtitleProps={{ numberOfLines: 1 }}
      trailing={<StatusPill {...getDownloadPill(i18n, download)} />}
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
