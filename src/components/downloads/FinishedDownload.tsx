import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { TrackedDownload } from '../../types/download.types';
import { hasErrorCode } from '../../utils/appError';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { FileHeading } from '../ui/FileHeading';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { StatusPill } from '../ui/StatusPill';
import {
  describeDownload,
  getDownloadName,
  getDownloadPill,
  getDownloadState,
} from './downloadAppearance';
import { HashComparison } from './HashComparison';

interface OutcomeNoticeProps {
  download: TrackedDownload;
}

interface FinishedDownloadProps extends OutcomeNoticeProps {
  onRestarted: (downloadId: string) => void;
}

export function FinishedDownload({ download, onRestarted }: FinishedDownloadProps) {
  const { t, i18n } = useTranslation('files');
  const { downloadService } = useAppRuntime();
  const shareAction = useAction(() => downloadService.shareDownload(download));
  const retryAction = useAction(() => downloadService.retryDownload(download).then(onRestarted));
  const pill = getDownloadPill(i18n, download);
  const hasFile = download.localSha256 !== undefined;
  const isVerified = download.status === 'verified';
  const canRetry = !isVerified && !hasErrorCode(download.error, 'pathIsDirectory');
  const description = describeDownload(i18n, download);
  const seconds = ((download.durationMs ?? 0) / 1_000).toLocaleString(i18n.language, {
    maximumFractionDigits: 1,
  });

  return (
    <>
      <FileHeading
        name={getDownloadName(download)}
        subtitle={hasFile ? `${description} · ${t('download.duration', { seconds })}` : description}
        tone={isVerified ? 'primary' : pill.tone}
        trailing={<StatusPill {...pill} />}
      />
      {hasFile && <ProgressBar label={pill.label} tone={pill.tone} fraction={1} />}
      {!isVerified && <OutcomeNotice download={download} />}
      {hasFile && <HashComparison download={download} tone={pill.tone} />}
      {canRetry && (
        <Button
          icon="refresh-cw"
          label={t('download.retry')}
          isLoading={retryAction.isPending}
          onPress={retryAction.runAction}
        />
      )}
      {hasFile && (
        <Button
          variant={canRetry ? 'secondary' : 'primary'}
          icon="share"
          label={t('download.share')}
          onPress={shareAction.runAction}
        />
      )}
    </>
  );
}

function OutcomeNotice({ download }: OutcomeNoticeProps) {
  const { t } = useTranslation('files');
  const { error, hostName } = download;
  const state = getDownloadState(download);

  if (error) {
    return <ErrorNotice error={error} tone={state === 'unverified' ? 'warning' : 'danger'} />;
  }
  if (state === 'unverified') {
    return <Notice icon="alert-circle" message={t('download.unverifiedMessage')} />;
  }
  const message =
    state === 'mismatch'
      ? t('download.mismatchMessage', { hostName })
      : t('download.failedMessage');
  return <Notice icon="alert-triangle" tone="danger" message={message} />;
}
