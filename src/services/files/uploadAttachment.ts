import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import type { LocalFile } from '../../platform/files.types';
import type { UploadOptions } from '../../protocols/sftp/uploadFile';
import { uploadFile } from '../../protocols/sftp/uploadFile';
import { requireSuccess } from '../remoteCommand/requireSuccess';
import type { FileHost } from './remoteFiles';
import { runWithSftp } from './remoteFiles';
import { joinPath, toSafeFileName } from './remotePath';

const NAME_PREFIX_BYTES = 4;
const MAX_ATTACHMENT_AGE_MINUTES = 7 * 24 * 60;
/** A failure to remove old attachments does not fail the upload. */
const PREPARE_DIRECTORY_SCRIPT = `umask 077
directory=$HOME/.cache/holdfast/attachments
find "$directory" -maxdepth 1 -type f -mmin +${MAX_ATTACHMENT_AGE_MINUTES} -delete 2>/dev/null
mkdir -p "$directory" && chmod 700 "$directory" && printf %s "$directory"`;

/** Copies `file` to a directory that only the login can read, and returns its absolute path. */
export async function uploadAttachment(
  host: FileHost,
  file: LocalFile,
  { onProgress, signal }: Pick<UploadOptions, 'onProgress' | 'signal'> = {},
): Promise<string> {
  const directory = requireSuccess(
    await host.runCommand({ script: PREPARE_DIRECTORY_SCRIPT }, { signal }),
  );
  const prefix = bytesToHex(randomBytes(NAME_PREFIX_BYTES));
  const path = joinPath(directory, `${prefix}-${toSafeFileName(file.name)}`);
  await runWithSftp(host, signal, (sftp) =>
    uploadFile(sftp, { path, readBytes: file.readBytes, onProgress, signal }),
  );
  return path;
}
