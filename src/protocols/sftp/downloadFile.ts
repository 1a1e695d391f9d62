import { noop, sumBy } from 'es-toolkit';
import { AppError } from '../../utils/appError';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import type { SftpClient, SftpFile } from './sftp.types';
import { MAX_DATA_BYTES } from './sftpRequests';

/** Bytes requested but not yet delivered. Open the SSH channel with a window of the same size. */
export const DOWNLOAD_WINDOW_BYTES = 3.5 * 1024 * 1024;
const WINDOW_BLOCK_COUNT = DOWNLOAD_WINDOW_BYTES / MAX_DATA_BYTES;
/** A batch shares one SSH packet. A packet for each request costs a third of the CPU time. */
const BATCH_BLOCK_COUNT = 8;

export interface DownloadOptions {
  path: string;
  startOffset?: number;
  /** The reported size. A short read that ends there is the last, which saves a round trip. */
  sizeBytes?: number;
  /** Receives the file in order. A returned promise delays further reads; an error ends them. */
  onChunk: (bytes: Uint8Array) => void | Promise<void>;
  signal?: AbortSignal;
}

/** Returns chunks that total MAX_DATA_BYTES, or less at the end of the file. */
async function readBlock(
  file: SftpFile,
  offset: number,
  sizeBytes?: number,
): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  while (byteCount < MAX_DATA_BYTES) {
    const chunk = await file.readBytes(offset + byteCount, MAX_DATA_BYTES - byteCount);
    if (chunk.length === 0) {
      break;
    }
    chunks.push(chunk);
    byteCount += chunk.length;
    if (offset + byteCount === sizeBytes) {
      break;
    }
  }
  if (byteCount > MAX_DATA_BYTES) {
    throw new AppError('sftpProtocolError', `read at offset ${offset} returned ${byteCount} bytes`);
  }
  return chunks;
}

/** Streams `path` from `startOffset` to its end, which may differ from `sizeBytes`. */
export async function downloadFile(
  client: Pick<SftpClient, 'openFile'>,
  { path, startOffset = 0, sizeBytes, onChunk, signal }: DownloadOptions,
): Promise<void> {
  const openPromise = client.openFile(path);
  const pendingBlocks: Promise<Uint8Array[]>[] = [];
  let nextOffset = startOffset;

  function fillWindow(file: SftpFile): void {
    while (pendingBlocks.length < WINDOW_BLOCK_COUNT) {
      const block = readBlock(file, nextOffset, sizeBytes);
      // A failure is thrown when its block is due, and is irrelevant once the download has ended.
      block.catch(noop);
      pendingBlocks.push(block);
      nextOffset += MAX_DATA_BYTES;
    }
  }

  try {
    const file = await rejectOnAbort(openPromise, signal);
    fillWindow(file);
    for (let block = pendingBlocks.shift(); block; block = pendingBlocks.shift()) {
      const chunks = await rejectOnAbort(block, signal);
      for (const chunk of chunks) {
        await onChunk(chunk);
      }
      if (sumBy(chunks, (chunk) => chunk.length) < MAX_DATA_BYTES) {
        return;
      }
      if (pendingBlocks.length <= WINDOW_BLOCK_COUNT - BATCH_BLOCK_COUNT) {
        fillWindow(file);
      }
    }
  } finally {
    // Not awaited: the response queues behind every pending read, and cannot change the result.
    openPromise.then((file) => file.close()).catch(noop);
  }
}
