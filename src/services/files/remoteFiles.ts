import { sortBy } from 'es-toolkit';
import { coalesceWrites } from '../../protocols/coalesceWrites';
import { DOWNLOAD_WINDOW_BYTES } from '../../protocols/sftp/downloadFile';
import { openSftpClient } from '../../protocols/sftp/openSftpClient';
import type { SftpAttributes, SftpClient } from '../../protocols/sftp/sftp.types';
import { AppError } from '../../utils/appError';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import type { RemoteHost } from '../connections/connection.types';
import { joinPath } from './remotePath';

export type FileHost = Pick<RemoteHost, 'runCommand' | 'openSubsystem'>;

/** A symlink has the attributes of its target, unless that is missing. */
export interface DirectoryEntry extends SftpAttributes {
  name: string;
  path: string;
}

/** Runs `task` with an SFTP channel of its own, and closes the channel afterwards. */
export async function runWithSftp<Result>(
  host: FileHost,
  signal: AbortSignal | undefined,
  task: (sftp: SftpClient) => Promise<Result>,
): Promise<Result> {
  // A stream that opens after an abort is closed by `openSftpClient`.
  const openPromise = host
    .openSubsystem('sftp', { windowBytes: DOWNLOAD_WINDOW_BYTES })
    .then((stream) => openSftpClient(coalesceWrites(stream), signal));
  const sftp = await rejectOnAbort(openPromise, signal);
  try {
    return await task(sftp);
  } finally {
    sftp.close();
  }
}

/** Rejects unless `path` is a regular file: reading a pipe or a device may never end. */
export async function readFileSize(sftp: SftpClient, path: string): Promise<number> {
  const { kind, sizeBytes = 0 } = await sftp.statPath(path);
  if (kind !== 'file') {
    const code = kind === 'directory' ? 'pathIsDirectory' : 'pathIsSpecialFile';
    throw new AppError(code, `path ${path} has kind ${kind}`);
  }
  return sizeBytes;
}

/** Lists directories first, then by name without regard to case. */
export function listRemoteDirectory(
  host: FileHost,
  directory: string,
  signal?: AbortSignal,
): Promise<DirectoryEntry[]> {
  return runWithSftp(host, signal, async (sftp) => {
    const sftpEntries = await rejectOnAbort(sftp.listDirectory(directory), signal);
    const entries = await Promise.all(
      sftpEntries.map(async ({ name, attributes }) => {
        const path = joinPath(directory, name);
        const isSymlink = attributes.kind === 'symlink';
        const target = isSymlink ? await sftp.statPath(path).catch(() => attributes) : attributes;
        return { ...target, name, path };
      }),
    );
    return sortBy(entries, [({ kind }) => kind !== 'directory', ({ name }) => name.toLowerCase()]);
  });
}
