import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadSheet } from '../../components/downloads/DownloadSheet';
import { CodeSkeleton } from '../../components/repository/CodeSkeleton';
import { FilePreviewView } from '../../components/repository/FilePreviewView';
import { PathTitle } from '../../components/repository/PathTitle';
import { QueryPlaceholder } from '../../components/repository/QueryPlaceholder';
import { IconButton } from '../../components/ui/IconButton';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useHost } from '../../hooks/useHostStore';
import { useOfflineError } from '../../hooks/useOfflineError';
import { getFilesQueryKey } from '../../hooks/useRemoteFiles';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { readFilePreview } from '../../services/files/readFilePreview';
import { getBaseName, getParentPath } from '../../services/files/remotePath';
import type { ScreenProps } from '../../types/navigation.types';

export function FileViewerScreen({ navigation, route }: ScreenProps<'FileViewer'>) {
  const { hostId, path } = route.params;
  const { t } = useTranslation('files');
  const { connectionService, downloadService } = useAppRuntime();
  const hostName = useHost(hostId)?.name ?? '';
  const downloadSheet = useSheetSubject<string | undefined>();
  const {
    data: preview,
    error,
    refetch,
  } = useQuery({
    queryKey: [...getFilesQueryKey(hostId), 'preview', path],
    queryFn: ({ signal }) => readFilePreview(connectionService.getRemoteHost(hostId), path, signal),
  });
  const offlineError = useOfflineError();
  const retryAction = useAction(() => refetch());
  const { runAction: startDownload } = useAction(() =>
    downloadService
      .startDownload({ hostId, hostName, remotePath: path })
      .then(downloadSheet.onOpen),
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => (
        <PathTitle title={getBaseName(path)} path={`${getBaseName(getParentPath(path))}/`} />
      ),
      headerRight: () => (
        <IconButton icon="download" label={t('download.action')} onPress={startDownload} />
      ),
    });
  }, [navigation, t, path, startDownload]);

  return (
    <>
      {preview ? (
        <FilePreviewView path={path} preview={preview} onDownload={startDownload} />
      ) : (
        <QueryPlaceholder
          error={offlineError ?? error}
          retry={retryAction}
          skeleton={<CodeSkeleton />}
        />
      )}
      <DownloadSheet {...downloadSheet} />
    </>
  );
}
