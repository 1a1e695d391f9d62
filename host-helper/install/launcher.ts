import { readFileSync } from 'node:fs';
import writeFileAtomic from 'write-file-atomic';
import { createPrivateDirectory, readTextFile } from '../files';
import { BUNDLE_PATH, HOOK_CLIENT_PATH, LAUNCHER_PATH, STATE_DIRECTORY } from '../paths';

/**
 * Copies the running bundle to BUNDLE_PATH and writes the script that hooks call. The script keeps
 * Node's path out of the hook declarations, which Codex asks the user to trust after any change.
 */
export function installLauncher(): void {
  createPrivateDirectory(STATE_DIRECTORY);
  const source = readFileSync(__filename, 'utf8');
  if (readTextFile(BUNDLE_PATH) !== source) {
    writeFileAtomic.sync(BUNDLE_PATH, source, { mode: 0o600 });
  }
  writeFileAtomic.sync(HOOK_CLIENT_PATH, HOOK_CLIENT_SOURCE, { mode: 0o600 });
  const scriptLines = [
    '#!/bin/sh',
    `node='${process.execPath.replaceAll("'", "'\\''")}'`,
    '[ -x "$node" ] || node=node',
    '[ "$1" = handle-hook ] && exec "$node" "$HOME/.holdfast/hook.cjs" "$2"',
    'exec "$node" "$HOME/.holdfast/helper.mjs" "$@"',
  ];
  writeFileAtomic.sync(LAUNCHER_PATH, `${scriptLines.join('\n')}\n`, { mode: 0o700 });
}
