import { homedir } from 'node:os';
import path from 'node:path';

export const HOME_DIRECTORY = homedir();
export const STATE_DIRECTORY = path.join(HOME_DIRECTORY, '.holdfast');
export const BUNDLE_PATH = path.join(STATE_DIRECTORY, 'helper.mjs');
export const HOOK_CLIENT_PATH = path.join(STATE_DIRECTORY, 'hook.cjs');
export const LAUNCHER_PATH = path.join(STATE_DIRECTORY, 'helper');
export const CONFIG_PATH = path.join(STATE_DIRECTORY, 'config.json');
/** Opened from STATE_DIRECTORY, because the path of a Unix socket is limited to 104 bytes. */
export const SOCKET_NAME = 'daemon.sock';
export const SOCKET_PATH = path.join(STATE_DIRECTORY, SOCKET_NAME);
export const LOG_PATH = path.join(STATE_DIRECTORY, 'daemon.log');
export const JOURNAL_DIRECTORY = path.join(STATE_DIRECTORY, 'journal');
export const TRANSCRIPTS_PATH = path.join(STATE_DIRECTORY, 'transcripts.json');

export function abbreviateHomePath(absolutePath: string): string {
  const isInHome = `${absolutePath}/`.startsWith(`${HOME_DIRECTORY}/`);
  return isInHome ? `~${absolutePath.slice(HOME_DIRECTORY.length)}` : absolutePath;
}

/** Returns `filePath` relative to `directory` if it is inside it, and absolute otherwise. */
export function getDisplayPath(filePath: string, directory: string): string {
  const absolutePath = path.resolve(directory, filePath);
  const relativePath = path.relative(directory, absolutePath);
  return relativePath.startsWith('..') ? absolutePath : relativePath;
}
