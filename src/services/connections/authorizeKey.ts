import type { RunCommand } from '../../protocols/remoteCommand.types';
import { AppError } from '../../utils/appError';
import { requireSuccess } from '../remoteCommand/requireSuccess';

/** One line without options: a key type, the key, and an optional comment. */
const PUBLIC_KEY_LINE_PATTERN = /^[\w@.-]+ (AAAA[A-Za-z0-9+/]+=*)( .*)?$/;

/** `$1` is the line and `$2` its key. With SELinux, sshd cannot read an unlabelled new file. */
const AUTHORIZE_SCRIPT = `set -e
umask 077
directory=$HOME/.ssh
file=$directory/authorized_keys
mkdir -p "$directory"
: >>"$file"
chmod 700 "$directory"
chmod 600 "$file"
if grep -v '^[[:space:]]*#' "$file" | grep -qF -e "$2"; then exit 0; fi
if [ -n "$(tail -c 1 "$file")" ]; then echo >>"$file"; fi
printf '%s\\n' "$1" >>"$file"
restorecon -F "$directory" "$file" 2>/dev/null || true`;

/** Appends `publicKeyLine` to the account's authorized_keys, unless its key is already there. */
export async function authorizeKey(runCommand: RunCommand, publicKeyLine: string): Promise<void> {
  const [line, encodedKey] = PUBLIC_KEY_LINE_PATTERN.exec(publicKeyLine.trim()) ?? [];
  if (!line || !encodedKey) {
    throw new AppError('keyDamaged', 'publicKeyLine is not one authorized_keys line');
  }
  requireSuccess(await runCommand({ script: AUTHORIZE_SCRIPT, args: [line, encodedKey] }));
}
