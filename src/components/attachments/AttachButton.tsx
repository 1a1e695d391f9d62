import { useTranslation } from 'react-i18next';
import { useAttachment } from '../../hooks/useAttachment';
import { IconButton } from '../ui/IconButton';
import { AttachmentSheet } from './AttachmentSheet';

interface AttachButtonProps {
  hostId: string;
  onInsertPath: (quotedPath: string) => void;
}

/** A composer's paperclip, with its sheet. */
export function AttachButton({ hostId, onInsertPath }: AttachButtonProps) {
  const { t } = useTranslation('files');
  const attachment = useAttachment(hostId, onInsertPath);

  return (
    <>
      <IconButton
        icon="paperclip"
        color="textSecondary"
        label={t('attachment.title')}
        onPress={attachment.showSources}
      />
      <AttachmentSheet attachment={attachment} />
    </>
  );
}
