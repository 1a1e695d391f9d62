import { concatBytes } from '@noble/hashes/utils.js';
import { downloadFile } from '../../protocols/sftp/downloadFile';
import { AppError } from '../../utils/appError';
import { decodeUtf8, encodeBase64 } from '../../utils/encoding';
import type { FileHost } from './remoteFiles';
import { readFileSize, runWithSftp } from './remoteFiles';

export const MAX_TEXT_BYTES = 2_000_000;
const MAX_IMAGE_BYTES = 10_000_000;

const IMAGE_MIME_TYPES = new Map([
  ['avif', 'image/avif'],
  ['gif', 'image/gif'],
  ['heic', 'image/heic'],
  ['ico', 'image/x-icon'],
  ['jpeg', 'image/jpeg'],
  ['jpg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/webp'],
]);

export type FilePreview = { sizeBytes: number } & (
  | { kind: 'text'; text: string }
  | { kind: 'image'; uri: string }
  | { kind: 'empty' | 'binary' | 'tooLarge' }
);

/** Returns `undefined` unless the extension of `path` is that of a raster image. */
export function getImageMimeType(path: string): string | undefined {
  return IMAGE_MIME_TYPES.get(/\.(\w+)$/.exec(path)?.[1]?.toLowerCase() ?? '');
}

function toPreview(bytes: Uint8Array, imageMimeType: string | undefined): FilePreview {
  const sizeBytes = bytes.length;
  if (sizeBytes === 0) {
    return { kind: 'empty', sizeBytes };
  }
  if (imageMimeType) {
    return { kind: 'image', sizeBytes, uri: `data:${imageMimeType};base64,${encodeBase64(bytes)}` };
  }
  return bytes.includes(0)
    ? { kind: 'binary', sizeBytes }
    : { kind: 'text', sizeBytes, text: decodeUtf8(bytes).replace(/\r\n/g, '\n') };
}

/** Reads `path` into memory for the viewer. A file over the limit is not transferred. */
export function readFilePreview(
  host: FileHost,
  path: string,
  signal?: AbortSignal,
): Promise<FilePreview> {
  const imageMimeType = getImageMimeType(path);
  const maxBytes = imageMimeType ? MAX_IMAGE_BYTES : MAX_TEXT_BYTES;
  const chunks: Uint8Array[] = [];
  let receivedBytes = 0;

  function appendChunk(bytes: Uint8Array): void {
    chunks.push(bytes);
    receivedBytes += bytes.length;
    // A growing file, or one under /proc, is longer than its reported size.
    if (receivedBytes > maxBytes) {
      throw new AppError('commandOutputTooLarge', `path ${path} exceeds maxBytes ${maxBytes}`);
    }
  }

  return runWithSftp(host, signal, async (sftp) => {
    const sizeBytes = await readFileSize(sftp, path);
    if (sizeBytes > maxBytes) {
      return { kind: 'tooLarge', sizeBytes };
    }
    await downloadFile(sftp, { path, sizeBytes, onChunk: appendChunk, signal });
    return toPreview(concatBytes(...chunks), imageMimeType);
  });
}
