/** A readable file on the phone. */
export interface LocalFile {
  uri: string;
  name: string;
  sizeBytes: number;
  mimeType?: string;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves with `undefined` if the user cancels. */
  pickFile: () => Promise<LocalFile | undefined>;
}

export interface FileWriter {
  /** Throws an AppError with the code `deviceStorageFull` or `fileWriteFailed`. */
  writeBytes: (bytes: Uint8Array) => void;
  close: () => Promise<void>;
}

/** A location inside the app's own documents directory. No segment is `..` or contains `/`. */
export type StoredFilePath = readonly string[];

export interface FileStore {
  /** Creates missing directories, and truncates an existing file. */
  createWriter: (path: StoredFilePath) => Promise<FileWriter>;
  findFile: (path: StoredFilePath) => Promise<LocalFile | undefined>;
  /** Removes a file or a whole directory; a missing path is not an error. */
  removePath: (path: StoredFilePath) => Promise<void>;
  /** Opens the system's share sheet, which includes "Save to Files". */
  shareFile: (path: StoredFilePath) => Promise<void>;
}
