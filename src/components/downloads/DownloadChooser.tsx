import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDownloadTotals } from '../../hooks/useDownloadStore';
import { useHost } from '../../hooks/useHostStore';
import { useOfflineError } from '../../hooks/useOfflineError';
import { useRemoteLocation } from '../../hooks/useRemoteFiles';
import type { SessionTarget } from '../../types/session.types';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { SheetTitle } from '../ui/SheetTitle';
import { SkeletonRows } from '../ui/Skeleton';
import { RemotePathForm } from './RemotePathForm';

interface DownloadChooserProps {
  target: SessionTarget;
  onStarted: (downloadId: string) => void;
  onOpenList: () => void;
}

export function DownloadChooser({ target, onStarted, onOpenList }: DownloadChooserProps) {
  const { t } = useTranslation(['files', 'common']);
  const { downloadService } = useAppRuntime();
  const { hostId } = target;
  const hostName = useHost(hostId)?.name ?? '';
  const totals = useDownloadTotals();
  const { data: location, error: locationError, isPending, refetch } = useRemoteLocation(target);
  const error = useOfflineError() ?? locationError;
  const retryAction = useAction(() => refetch());
  const startAction = useAction((remotePath: string) =>
    downloadService.startDownload({ hostId, hostName, remotePath }).then(onStarted),
  );

  return (
    <>
      <SheetTitle title={t('download.title')} subtitle={t('download.source', { hostName })} />
      {isPending && !error && <SkeletonRows rowCount={6} />}
      {error && !location && (
        <ErrorNotice
          error={error}
          action={{ label: t('common:retry'), onPress: retryAction.runAction }}
        />
      )}
      {location && (
        <RemotePathForm hostId={hostId} location={location} onSubmit={startAction.runAction} />
      )}
      {totals.count > 0 && (
        <Button
          variant="plain"
          isCompact
          label={t('downloads.kept', totals)}
          onPress={onOpenList}
        />
      )}
    </>
  );
}
