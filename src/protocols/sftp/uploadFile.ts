import { noop, withTimeout } from 'es-toolkit';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import type { SftpClient, SftpFile } from './sftp.types';
import { MAX_DATA_BYTES } from './sftpRequests';

/** 1 MiB. Keystrokes share the connection, and wait behind these bytes on a slow uplink. */
const MAX_PENDING_WRITE_COUNT = 32;
const OWNER_ONLY_MODE = 0o600;
const CLEANUP_TIMEOUT_MS = 2_000;

export interface UploadOptions {
  /** Must not exist yet. */
  path: string;
  /** Reads the local file. Returns no bytes at its end. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
  /** Reports the number of bytes that the server has acknowledged. */
  onProgress?: (writtenBytes: number) => void;
  signal?: AbortSignal;
}

async function writeContents(
  file: SftpFile,
  { readBytes, onProgress = noop, signal }: UploadOptions,
): Promise<void> {
  /** Each resolves with the offset at which its write ends. */
  const pendingWrites: Promise<number>[] = [];

  async function waitForWrites(maxPendingCount: number): Promise<void> {
    for (const pendingWrite of pendingWrites.splice(0, pendingWrites.length - maxPendingCount)) {
      onProgress(await rejectOnAbort(pendingWrite, signal));
    }
  }

  let offset = 0;
  let bytes = await readBytes(offset, MAX_DATA_BYTES);
  while (bytes.length > 0) {
    const endOffset = offset + bytes.length;
    const pendingWrite = file.writeBytes(offset, bytes).then(() => endOffset);
    // `waitForWrites` throws the first failure; later ones are its consequences.
    pendingWrite.catch(noop);
    pendingWrites.push(pendingWrite);
    await waitForWrites(MAX_PENDING_WRITE_COUNT - 1);
    offset = endOffset;
    bytes = await readBytes(offset, MAX_DATA_BYTES);
  }
  await waitForWrites(0);
}

/** Creates `path` with mode 0600. After a failure or cancellation, removes it if it still can. */
export async function uploadFile(
  client: Pick<SftpClient, 'createFile' | 'removeFile'>,
  options: UploadOptions,
): Promise<void> {
  const { path, signal } = options;
  const createPromise = client.createFile(path, OWNER_ONLY_MODE);
  try {
    await writeContents(await rejectOnAbort(createPromise, signal), options);
  } catch (error) {
    // If `createPromise` failed, `path` may be someone else's file, and nothing is removed.
    const cleanup = createPromise.then(async (file) => {
      await Promise.all([file.close(), client.removeFile(path)]);
    });
    await withTimeout(() => cleanup, CLEANUP_TIMEOUT_MS).catch(noop);
    throw error;
  }
  const file = await createPromise;
  await file.close();
}
