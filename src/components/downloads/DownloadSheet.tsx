import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDownloadStore } from '../../hooks/useDownloadStore';
import type { SessionTarget } from '../../types/session.types';
import { Button } from '../ui/Button';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/showToast';
import { getDownloadName, getDownloadPill } from './downloadAppearance';
import { DownloadChooser } from './DownloadChooser';
import { FinishedDownload } from './FinishedDownload';
import { RunningDownload } from './RunningDownload';

/** Spread the result of useSheetSubject on the sheet; the subject is a download's id. */
interface DownloadSheetProps extends SheetControlProps {
  subject?: string;
  onOpen: (downloadId: string | undefined) => void;
  /** Without a download, the sheet browses this session's host. */
  target?: SessionTarget;
}

export function DownloadSheet({ isOpen, subject, target, onOpen, onClose }: DownloadSheetProps) {
  const { t, i18n } = useTranslation('files');
  const navigation = useAppNavigation();
  const { downloadService } = useAppRuntime();
  const download = useDownloadStore(({ downloads }) => downloads.find(({ id }) => id === subject));
  const removeAction = useAction(downloadService.removeDownload);
  const outcomeToast = useAction(async (id: string) => {
    const result = await downloadService.waitForDownload(id);
    if (result) {
      const kind = result.status === 'verified' ? 'success' : 'error';
      showToast({
        kind,
        title: getDownloadPill(i18n, result).label,
        message: getDownloadName(result),
      });
    }
  });
  useAnnouncement(isOpen && download ? getDownloadPill(i18n, download).label : undefined);

  function closeSheet(): void {
    onClose();
    if (download?.status === 'running') {
      outcomeToast.runAction(download.id);
    }
  }

  function cancelDownload(id: string): void {
    removeAction.runAction(id);
    if (!target) {
      onClose();
    }
  }

  function openDownloadList(): void {
    onClose();
    navigation.navigate('Downloads');
  }

  function renderContent() {
    if (!download) {
      return (
        target && (
          <DownloadChooser target={target} onStarted={onOpen} onOpenList={openDownloadList} />
        )
      );
    }
    if (download.status === 'running') {
      return <RunningDownload download={download} onCancel={() => cancelDownload(download.id)} />;
    }
    return (
      <>
        <FinishedDownload download={download} onRestarted={onOpen} />
        {target && (
          <Button
            variant="secondary"
            label={t('download.another')}
            onPress={() => onOpen(undefined)}
          />
        )}
      </>
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} label={t('download.title')}>
      {renderContent()}
    </Sheet>
  );
}
