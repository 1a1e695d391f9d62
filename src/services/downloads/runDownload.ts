import { bytesToHex } from '@noble/hashes/utils.js';
import { noop } from 'es-toolkit';
import type { StoredFilePath } from '../../platform/files.types';
import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import { downloadFile } from '../../protocols/sftp/downloadFile';
import type { TrackedDownload } from '../../types/download.types';
import { toAppError } from '../../utils/appError';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { isRetryableConnectError } from '../connections/connectErrors';
import type { FileHost } from '../files/remoteFiles';
import { readFileSize, runWithSftp } from '../files/remoteFiles';
import { startRemoteChecksum } from './remoteChecksum';
import type { RetryContext } from './retryAfterDrop';
import { retryAfterDrop } from './retryAfterDrop';

export interface DownloadJob extends RetryContext {
  adapters: Pick<PlatformAdapters, 'network' | 'appState' | 'crypto' | 'fileStore'>;
  host: FileHost;
  remotePath: string;
  storedPath: StoredFilePath;
}

type DownloadResult = Pick<
  TrackedDownload,
  'status' | 'bytes' | 'localSha256' | 'remoteSha256' | 'error'
>;

/** Streams the file to disk. The first read waits for `checksumStart`. */
async function receiveFile(job: DownloadJob, checksumStart: Promise<unknown>) {
  const { adapters, host, remotePath: path, tracker, signal } = job;
  const hash = adapters.crypto.createHash('sha256');
  const writer = await adapters.fileStore.createWriter(job.storedPath);

  function writeChunk(bytes: Uint8Array): void {
    writer.writeBytes(bytes);
    hash.update(bytes);
    tracker.addBytes(bytes.length);
  }

  async function receiveRemainder(): Promise<void> {
    try {
      await runWithSftp(host, signal, async (sftp) => {
        const sizeBytes = await rejectOnAbort(readFileSize(sftp, path), signal);
        await checksumStart;
        const startOffset = tracker.getProgress().receivedBytes;
        tracker.startPhase('transferring', sizeBytes);
        await downloadFile(sftp, { path, startOffset, sizeBytes, onChunk: writeChunk, signal });
      });
    } catch (error) {
      if (tracker.getProgress().phase === 'transferring' && isRetryableConnectError(error)) {
        tracker.startPhase('reconnecting');
      }
      throw error;
    }
  }

  try {
    await retryAfterDrop(job, receiveRemainder);
  } finally {
    await writer.close();
  }
  return { bytes: tracker.getProgress().receivedBytes, localSha256: bytesToHex(hash.digest()) };
}

/** Transfers and verifies one file. A failure is in the result, not a rejection. */
export async function runDownload(job: DownloadJob): Promise<DownloadResult> {
  const { host, remotePath, tracker, signal } = job;
  const runCommand: RunCommand = (command, options) =>
    retryAfterDrop(job, () => host.runCommand(command, { ...options, signal }));
  const checksumStart = startRemoteChecksum(runCommand, remotePath);
  // `receiveFile` throws a failure, unless it has failed first.
  checksumStart.catch(noop);

  let file;
  try {
    file = await receiveFile(job, checksumStart);
    tracker.startPhase('verifying');
    const verifyChecksum = await checksumStart;
    return { ...file, ...(await verifyChecksum(file.localSha256)) };
  } catch (error) {
    return { bytes: 0, ...file, status: 'failed', error: toAppError(error) };
  }
}
