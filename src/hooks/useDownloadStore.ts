import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatByteSize } from '../i18n/formatters';
import type { DownloadState } from '../store/downloadStore';
import { useAppRuntime } from './useAppRuntime';

export function useDownloadStore<Selection>(
  selector: (state: DownloadState) => Selection,
): Selection {
  return useStore(useAppRuntime().downloadStore, selector);
}

/** Returns the number of downloads, and the formatted size of their files on the phone. */
export function useDownloadTotals(): { count: number; size: string } {
  const { i18n } = useTranslation();
  const count = useDownloadStore(({ downloads }) => downloads.length);
  const totalBytes = useDownloadStore(({ downloads }) => sumBy(downloads, ({ bytes }) => bytes));
  return { count, size: formatByteSize(i18n, totalBytes) };
}
