import type { FileStore, LocalFile, StoredFilePath } from '../../platform/files.types';
import type { ErrorCode } from '../../types/error.types';
import { AppError } from '../../utils/appError';

/** Rejects with `errorCode`, before reading anything, if `file` is larger than `maxBytes`. */
export async function readLocalFile(
  file: LocalFile,
  maxBytes: number,
  errorCode: ErrorCode,
): Promise<Uint8Array> {
  if (file.sizeBytes > maxBytes) {
    throw new AppError(errorCode, `sizeBytes ${file.sizeBytes} exceeds maxBytes ${maxBytes}`);
  }
  return file.readBytes(0, file.sizeBytes);
}

export async function writeStoredFile(
  fileStore: FileStore,
  path: StoredFilePath,
  bytes: Uint8Array,
): Promise<void> {
  const writer = await fileStore.createWriter(path);
  try {
    writer.writeBytes(bytes);
  } finally {
    await writer.close();
  }
}
