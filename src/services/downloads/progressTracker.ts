import type { DownloadProgress } from '../../types/download.types';

const REPORT_INTERVAL_MS = 200;
/** The speed is the average over this many reports. */
const SPEED_SAMPLE_COUNT = 10;

export const INITIAL_PROGRESS: DownloadProgress = {
  phase: 'connecting',
  receivedBytes: 0,
  totalBytes: 0,
  bytesPerSecond: 0,
};

export type ProgressTracker = ReturnType<typeof createProgressTracker>;

/** Reports each phase at once, and received bytes at most every REPORT_INTERVAL_MS. */
export function createProgressTracker(onProgress: (progress: DownloadProgress) => void) {
  const progress = { ...INITIAL_PROGRESS };
  let samples: { timeMs: number; receivedBytes: number }[] = [];

  function reportProgress(): void {
    const sample = { timeMs: Date.now(), receivedBytes: progress.receivedBytes };
    const [oldestSample = sample] = samples;
    const elapsedSeconds = Math.max(sample.timeMs - oldestSample.timeMs, 1) / 1_000;
    progress.bytesPerSecond = (sample.receivedBytes - oldestSample.receivedBytes) / elapsedSeconds;
    samples = [...samples, sample].slice(-SPEED_SAMPLE_COUNT);
    onProgress({ ...progress });
  }

  return {
    getProgress: (): Readonly<DownloadProgress> => progress,
    startPhase(phase: DownloadProgress['phase'], totalBytes = progress.totalBytes): void {
      progress.phase = phase;
      progress.totalBytes = totalBytes;
      samples = [];
      reportProgress();
    },
    addBytes(byteCount: number): void {
      progress.receivedBytes += byteCount;
      if (Date.now() - (samples.at(-1)?.timeMs ?? 0) >= REPORT_INTERVAL_MS) {
        reportProgress();
      }
    },
  };
}
