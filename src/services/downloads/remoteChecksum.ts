import { noop } from 'es-toolkit';
import { COMMAND_NOT_FOUND_STATUS } from '../../protocols/exitStatus';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import type { Download } from '../../types/download.types';
import { AppError } from '../../utils/appError';
import { decodeUtf8 } from '../../utils/encoding';
import { requireSuccess } from '../remoteCommand/requireSuccess';

const HASH_TIMEOUT_MS = 60 * 60_000;

/** Reading from stdin keeps the file's name, which the tools escape, out of the output. */
const HASH_SCRIPT = `[ -f "$1" ] || { echo 'path is no longer a regular file' >&2; exit 1; }
command -v sha256sum >/dev/null && exec sha256sum <"$1"
command -v shasum >/dev/null && exec shasum -a 256 <"$1"
exit ${COMMAND_NOT_FOUND_STATUS}`;

/** Prints inode, size and ctime with GNU's or BSD's stat. Unlike mtime, ctime cannot be restored. */
const VERSION_SCRIPT = `stat -L -c '%i %s %z' "$1" || stat -L -f '%i %z %Fc' "$1"`;
const SUBSECOND_PATTERN = /\.\d*[1-9]/;

type Verification = Pick<Download, 'status' | 'remoteSha256'>;

async function readVersion(runCommand: RunCommand, path: string): Promise<string> {
  const { stdout } = await runCommand({ script: VERSION_SCRIPT, args: [path] });
  return decodeUtf8(stdout);
}

async function readSha256(runCommand: RunCommand, path: string): Promise<string> {
  const result = await runCommand(
    { script: HASH_SCRIPT, args: [path] },
    { timeoutMs: HASH_TIMEOUT_MS },
  );
  if (result.exitStatus === COMMAND_NOT_FOUND_STATUS) {
    throw new AppError('hashToolMissing', "neither sha256sum nor shasum is on the host's PATH");
  }
  const sha256 = /^[0-9a-f]{64}\b/.exec(requireSuccess(result))?.[0];
  if (!sha256) {
    throw new AppError('commandFailed', 'stdout does not start with a SHA-256 digest');
  }
  return sha256;
}

/**
 * Starts hashing the absolute `path` on the host. Read the file after this resolves, and then pass
 * its digest to the returned function.
 *
 * The concurrent hash alone misses a write to a part that both sides have already read, so the file's
 * version is compared too. Where its timestamps are too coarse for that, it is hashed a second time.
 */
export async function startRemoteChecksum(runCommand: RunCommand, path: string) {
  const initialVersion = await readVersion(runCommand, path);
  const sha256Promise = readSha256(runCommand, path);
  // The returned function throws a failure, which is irrelevant if the transfer fails first.
  sha256Promise.catch(noop);

  return async function verifyChecksum(localSha256: string): Promise<Verification> {
    const initialSha256 = await sha256Promise;
    if (initialSha256 !== localSha256) {
      return { status: 'mismatch', remoteSha256: initialSha256 };
    }
    const isSameVersion = (await readVersion(runCommand, path)) === initialVersion;
    const isUnchanged = isSameVersion && SUBSECOND_PATTERN.test(initialVersion);
    const remoteSha256 = isUnchanged ? initialSha256 : await readSha256(runCommand, path);
    const isVerified = isSameVersion && remoteSha256 === localSha256;
    return { status: isVerified ? 'verified' : 'mismatch', remoteSha256 };
  };
}
