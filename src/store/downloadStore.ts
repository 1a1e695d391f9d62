import type { DownloadService } from '../services/downloads/download.service';
import type { TrackedDownload } from '../types/download.types';
import { createDerivedStore } from './createDerivedStore';

export interface DownloadState {
  /** Newest first. */
  downloads: readonly TrackedDownload[];
}

export function createDownloadStore(downloadService: DownloadService) {
  return createDerivedStore<DownloadState>([downloadService], () => ({
    downloads: downloadService.listDownloads(),
  }));
}
