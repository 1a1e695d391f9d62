import type { LocalFile } from './files.types';

/** Provides images in formats that coding agents read, so never HEIC. */
export interface ImagePicker {
  /** Resolves with `undefined` if the user cancels. May reject with the code `photosRefused`. */
  pickPhoto: () => Promise<LocalFile | undefined>;
  /** Resolves with `undefined` if the clipboard holds no image. */
  readClipboardImage: () => Promise<LocalFile | undefined>;
}
