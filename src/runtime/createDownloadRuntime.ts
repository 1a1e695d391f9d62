import type { BackgroundActivityService } from '../services/backgroundActivity.service';
import { createDownloadService } from '../services/downloads/download.service';
import type { FileHost } from '../services/files/remoteFiles';
import { createDownloadStore } from '../store/downloadStore';
import type { CoreRuntime } from './createCoreRuntime';

export function createDownloadRuntime(
  core: CoreRuntime,
  { getRemoteHost }: { getRemoteHost: (hostId: string) => FileHost },
  { acquireHold }: Pick<BackgroundActivityService, 'acquireHold'>,
) {
  const downloadService = createDownloadService({
    ...core,
    getRemoteHost,
    acquireHold: () => acquireHold('downloads'),
  });
  core.lifecycle.onStart(downloadService.failInterruptedDownloads);
  core.lifecycle.onDispose(downloadService.dispose);

  return { downloadService, downloadStore: createDownloadStore(downloadService) };
}
