import type {
  FilePicker,
  FileStore,
  LocalFile,
  StoredFilePath,
} from '../../src/platform/files.types';

const CACHE_NAME = 'files';

export function toLocalFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    sizeBytes: file.size,
    mimeType: file.type || undefined,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

/** `accept` is the attribute of a file input, such as `image/*`. */
export function pickBrowserFile(accept = ''): Promise<LocalFile | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(undefined);
    input.onchange = () => resolve(Array.from(input.files ?? [], toLocalFile)[0]);
    input.click();
  });
}

/** A browser download stands in for the share sheet. */
export function downloadFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}

/** Ends with a slash, so a directory's key is a prefix of the keys inside it and of no other. */
function getCacheKey(path: StoredFilePath): string {
  return [location.origin, ...path.map(encodeURIComponent), ''].join('/');
}

async function readStoredFile(path: StoredFilePath): Promise<File | undefined> {
  const response = await caches.match(getCacheKey(path), { cacheName: CACHE_NAME });
  return response && new File([await response.blob()], path.at(-1) ?? '');
}

export const browserFilePicker: FilePicker = { pickFile: () => pickBrowserFile() };

/** Keeps files in Cache Storage, which survives a reload. */
export const browserFileStore: FileStore = {
  async createWriter(path) {
    const cache = await caches.open(CACHE_NAME);
    const chunks: BlobPart[] = [];
    const storeChunks = () => cache.put(getCacheKey(path), new Response(new Blob(chunks)));
    await storeChunks();
    return { writeBytes: (bytes) => chunks.push(bytes.slice()), close: storeChunks };
  },
  async findFile(path) {
    const file = await readStoredFile(path);
    return file && toLocalFile(file);
  },
  async removePath(path) {
    const cache = await caches.open(CACHE_NAME);
    const requests = (await cache.keys()).filter(({ url }) => url.startsWith(getCacheKey(path)));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
  async shareFile(path) {
    const file = await readStoredFile(path);
    if (!file) {
      throw new Error(`no stored file at path ${path.join('/')}`);
    }
    downloadFile(file);
  },
};
