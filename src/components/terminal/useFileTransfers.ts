import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAttachment } from '../../hooks/useAttachment';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import type { Session } from '../../types/session.types';

/** Holds the terminal's attachment and download sheets, and the menu actions that open them. */
export function useFileTransfers({ id: sessionId, hostId }: Session) {
  const { terminalInputService, downloadService } = useAppRuntime();
  const downloadSheet = useSheetSubject<string | undefined>();
  const attachment = useAttachment(hostId, (quotedPath) =>
    terminalInputService.pasteText(sessionId, `${quotedPath} `),
  );

  function openDownloadSheet(): void {
    const runningDownload = downloadService
      .listDownloads()
      .find((download) => download.hostId === hostId && download.status === 'running');
    downloadSheet.onOpen(runningDownload?.id);
  }

  return {
    attachment,
    downloadSheet,
    menuActions: {
      onDownload: openDownloadSheet,
      onPasteImage: attachment.showSources,
      onPasteFile: () => attachment.pickFile('files'),
    },
  };
}
