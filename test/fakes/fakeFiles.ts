import { concatBytes } from '@noble/hashes/utils.js';
import type { FileStore, LocalFile, StoredFilePath } from '../../src/platform/files.types';
import { encodeUtf8 } from '../../src/utils/encoding';

export function buildLocalFile(name: string, content: string | Uint8Array): LocalFile {
  const bytes = typeof content === 'string' ? encodeUtf8(content) : content;
  return {
    uri: `file:///${name}`,
    name,
    sizeBytes: bytes.length,
    readBytes: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

/** Each `pickFile` call takes the next of `queuedFiles`; an empty queue is a cancelled picker. */
export function createFakeFilePicker() {
  const queuedFiles: LocalFile[] = [];
  return { queuedFiles, pickFile: () => Promise.resolve(queuedFiles.shift()) };
}

export function createFakeFileStore(): FileStore & { sharedPaths: StoredFilePath[] } {
  const chunksByPath = new Map<string, Uint8Array[]>();
  const sharedPaths: StoredFilePath[] = [];
  return {
    sharedPaths,
    createWriter(path) {
      const chunks: Uint8Array[] = [];
      chunksByPath.set(path.join('/'), chunks);
      return Promise.resolve({
        writeBytes: (bytes) => chunks.push(new Uint8Array(bytes)),
        close: () => Promise.resolve(),
      });
    },
    findFile(path) {
      const chunks = chunksByPath.get(path.join('/'));
      return Promise.resolve(chunks && buildLocalFile(path.at(-1) ?? '', concatBytes(...chunks)));
    },
    removePath(path) {
      for (const storedPath of chunksByPath.keys()) {
        if (`${storedPath}/`.startsWith(`${path.join('/')}/`)) {
          chunksByPath.delete(storedPath);
        }
      }
      return Promise.resolve();
    },
    shareFile(path) {
      sharedPaths.push(path);
      return Promise.resolve();
    },
  };
}
