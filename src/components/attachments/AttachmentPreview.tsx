import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Attachment } from '../../hooks/useAttachment';
import { useOfflineError } from '../../hooks/useOfflineError';
import { formatByteSize } from '../../i18n/formatters';
import type { LocalFile } from '../../platform/files.types';
import { getImageMimeType } from '../../services/files/readFilePreview';
import { Button } from '../ui/Button';
import { CodeBox } from '../ui/CodeBox';
import { ErrorNotice } from '../ui/ErrorNotice';
import { FileHeading } from '../ui/FileHeading';
import { ProgressBar } from '../ui/ProgressBar';

interface AttachmentPreviewProps {
  file: LocalFile;
  attachment: Attachment;
}

export function AttachmentPreview({ file, attachment }: AttachmentPreviewProps) {
  const { t, i18n } = useTranslation(['files', 'common']);
  const { error, isUploading, sentBytes, startUpload, cancelUpload, showSources } = attachment;
  const shownError = useOfflineError() ?? error;
  const totalSize = formatByteSize(i18n, file.sizeBytes);
  const sentSize = formatByteSize(i18n, sentBytes);

  return (
    <>
      <FileHeading
        name={file.name}
        subtitle={
          isUploading ? t('attachment.progress', { sent: sentSize, total: totalSize }) : totalSize
        }
      />
      {getImageMimeType(file.name) !== undefined && (
        <CodeBox>
          <Image
            source={file.uri}
            accessibilityLabel={file.name}
            contentFit="contain"
            cachePolicy="none"
            style={styles.image}
          />
        </CodeBox>
      )}
      {shownError && <ErrorNotice error={shownError} />}
      {isUploading ? (
        <>
          <ProgressBar
            label={t('attachment.uploading')}
            fraction={sentBytes / Math.max(file.sizeBytes, 1)}
          />
          <Button variant="secondary" label={t('common:cancel')} onPress={cancelUpload} />
        </>
      ) : (
        <>
          <Button
            icon="upload"
            label={t(error ? 'common:retry' : 'attachment.send')}
            onPress={() => startUpload(file)}
          />
          <Button variant="secondary" label={t('attachment.chooseAnother')} onPress={showSources} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { height: 220 },
});
