import path from 'node:path';
import { readTextFile, writeUserFile } from '../files';
import { HOME_DIRECTORY } from '../paths';

const AUTHORIZED_KEYS_PATH = path.join(HOME_DIRECTORY, '.ssh', 'authorized_keys');

/** Each line keeps its terminator. */
function readAuthorizedLines(): string[] {
  return (readTextFile(AUTHORIZED_KEYS_PATH) ?? '').split(/(?<=\n)/);
}

/** Compares only the key blob, because the user may have added options or changed the comment. */
function hasKeyBlob(line: string, publicKeyLine: string): boolean {
  const [, keyBlob] = publicKeyLine.trim().split(/\s+/);
  return keyBlob !== undefined && line.split(/\s+/).includes(keyBlob);
}

export function isKeyAuthorized(publicKeyLine: string): boolean {
  return readAuthorizedLines().some((line) => hasKeyBlob(line, publicKeyLine));
}

export function removeAuthorizedKey(publicKeyLine: string): void {
  const keptLines = readAuthorizedLines().filter((line) => !hasKeyBlob(line, publicKeyLine));
  writeUserFile(AUTHORIZED_KEYS_PATH, keptLines.join(''));
}
