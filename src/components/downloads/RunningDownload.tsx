import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatByteSize } from '../../i18n/formatters';
import { INITIAL_PROGRESS } from '../../services/downloads/progressTracker';
import type { TrackedDownload } from '../../types/download.types';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FileHeading } from '../ui/FileHeading';
import { ProgressBar } from '../ui/ProgressBar';
import { StatusPill } from '../ui/StatusPill';
import { describeDownload, getDownloadName, getDownloadPill } from './downloadAppearance';

interface RunningDownloadProps {
  download: TrackedDownload;
  onCancel: () => void;
}

export function RunningDownload({ download, onCancel }: RunningDownloadProps) {
  const { t, i18n } = useTranslation('files');
  const { phase, receivedBytes, totalBytes, bytesPerSecond } =
    download.progress ?? INITIAL_PROGRESS;
  const pill = getDownloadPill(i18n, download);

  return (
    <>
      <FileHeading
        name={getDownloadName(download)}
        subtitle={t('download.source', { hostName: download.hostName })}
        trailing={<StatusPill {...pill} />}
      />
      <ProgressBar
        label={pill.label}
        tone={pill.tone}
        fraction={receivedBytes / Math.max(totalBytes, 1)}
      />
      {phase !== 'connecting' && (
        <View style={styles.figures}>
          <AppText variant="footnote" color="textSecondary" style={styles.figure}>
            {describeDownload(i18n, download)}
          </AppText>
          {phase === 'transferring' && (
            <AppText variant="footnote" color="textSecondary" style={styles.figure}>
              {t('download.speed', { size: formatByteSize(i18n, bytesPerSecond) })}
            </AppText>
          )}
        </View>
      )}
      <Button variant="secondary" label={t('download.cancel')} onPress={onCancel} />
      <AppText variant="caption" color="textTertiary" align="center">
        {t(phase === 'reconnecting' ? 'download.resumesHint' : 'download.continuesHint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  figure: { fontVariant: ['tabular-nums'] },
});
