import { useTranslation } from 'react-i18next';
import type { Attachment } from '../../hooks/useAttachment';
import { useHost } from '../../hooks/useHostStore';
import { AppText } from '../ui/AppText';
import { Sheet } from '../ui/Sheet';
import { AttachmentPreview } from './AttachmentPreview';
import { AttachmentSources } from './AttachmentSources';

interface AttachmentSheetProps {
  attachment: Attachment;
}

export function AttachmentSheet({ attachment }: AttachmentSheetProps) {
  const { t } = useTranslation('files');
  const { hostId, isOpen, onClose, file, error, pickFile } = attachment;
  const hostName = useHost(hostId)?.name;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('attachment.title')}>
      {file ? (
        <AttachmentPreview file={file} attachment={attachment} />
      ) : (
        <AttachmentSources error={error} onPick={pickFile} />
      )}
      <AppText variant="caption" color="textTertiary" align="center">
        {t('attachment.explanation', { hostName })}
      </AppText>
    </Sheet>
  );
}
