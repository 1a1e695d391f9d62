import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { toAppError } from '../../utils/appError';
import { encodeBase64 } from '../../utils/encoding';
import type { FilePicker, FileStore, FileWriter, LocalFile, StoredFilePath } from '../files.types';

/** Larger than any private key file. */
const MAX_IN_MEMORY_FILE_BYTES = 64 * 1024;
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|out of space|enough space/i;

/** Gives a synchronous expo-file-system call the promise interface of the other platforms. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

function runWrite<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    const isFull = STORAGE_FULL_PATTERN.test(String(error));
    throw toAppError(error, isFull ? 'deviceStorageFull' : 'fileWriteFailed');
  }
}

/** The library's own joining leaves `[` and `|` unescaped, which Android's URI parser refuses. */
function getStoredUri(path: StoredFilePath): string {
  return Paths.document.uri + path.map(encodeURIComponent).join('/');
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function toLocalFile(file: File): LocalFile {
  return {
    uri: file.uri,
    name: file.name,
    sizeBytes: file.size,
    mimeType: file.type || undefined,
    readBytes: (offset, length) => runAsync(() => readRange(file, offset, length)),
  };
}

async function moveToMemory(file: File, localFile: LocalFile): Promise<LocalFile> {
  const bytes = await file.bytes();
  file.delete();
  return {
    ...localFile,
    uri: `data:${localFile.mimeType ?? ''};base64,${encodeBase64(bytes)}`,
    readBytes: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
  };
}

function openWriter(file: File): FileWriter {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.Truncate);
  return {
    writeBytes: (bytes) => runWrite(() => handle.writeBytes(bytes)),
    close: () => runAsync(() => runWrite(() => handle.close())),
  };
}

function removeUri(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) {
    (isDirectory ? new Directory(uri) : new File(uri)).delete();
  }
}

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) {
      return undefined;
    }
    const cachedCopy = new File(asset.uri);
    const localFile = { ...toLocalFile(cachedCopy), name: asset.name, mimeType: asset.mimeType };
    // The picker copies each file to the cache directory, where a private key must not stay.
    const mayBeKey = localFile.sizeBytes <= MAX_IN_MEMORY_FILE_BYTES;
    return mayBeKey ? moveToMemory(cachedCopy, localFile) : localFile;
  },
};

export const nativeFileStore: FileStore = {
  createWriter: (path) => runAsync(() => runWrite(() => openWriter(new File(getStoredUri(path))))),
  findFile: (path) =>
    runAsync(() => {
      const file = new File(getStoredUri(path));
      return file.exists ? toLocalFile(file) : undefined;
    }),
  removePath: (path) => runAsync(() => removeUri(getStoredUri(path))),
  shareFile: (path) => shareAsync(getStoredUri(path)),
};
