/** Fields that the server omits are undefined. */
export interface SftpAttributes {
  kind: 'file' | 'directory' | 'symlink' | 'other';
  sizeBytes?: number;
  /** Permission bits, such as 0o644. */
  mode?: number;
  ownerId?: number;
  modifiedAtMs?: number;
}

export interface SftpEntry {
  /** Bytes that are not UTF-8 become U+FFFD, so such a file is listed but cannot be opened. */
  name: string;
  /** Of the entry itself, not of a symlink's target. */
  attributes: SftpAttributes;
}

export interface SftpFile {
  /** May return fewer than `length` bytes anywhere. Returns none only at the end of the file. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
  writeBytes: (offset: number, bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

/**
 * Relative paths start at the home directory, and `~` is not expanded. Requests reject with the code
 * `sftpNoSuchFile`, `sftpPermissionDenied`, `sftpFailure`, `sftpProtocolError` or `connectionLost`.
 */
export interface SftpClient {
  /** Returns the canonical absolute path, as realpath(3) does. */
  resolvePath: (path: string) => Promise<string>;
  statPath: (path: string) => Promise<SftpAttributes>;
  /** In the server's order, without `.` and `..`. */
  listDirectory: (path: string) => Promise<SftpEntry[]>;
  /** Opens a file for reading. */
  openFile: (path: string) => Promise<SftpFile>;
  /** Opens a new file for writing. Rejects with `sftpFailure` if `path` exists. */
  createFile: (path: string, mode: number) => Promise<SftpFile>;
  removeFile: (path: string) => Promise<void>;
  /** Closes the stream. Pending and later requests reject with the code `cancelled`. */
  close: () => void;
}
