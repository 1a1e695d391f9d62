import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { lock } from 'proper-lockfile';
import writeFileAtomic from 'write-file-atomic';
import type * as z from 'zod';
import { parseJson } from '../src/protocols/envelope/parseJson';
import { getErrorMessage } from './errors';
import { STATE_DIRECTORY } from './paths';

const PRIVATE_FILE_MODE = 0o600;
const PRIVATE_DIRECTORY_MODE = 0o700;
/** Outlasts the 10 s after which the lock of a killed process is stale. */
const LOCK_RETRY_OPTIONS = { retries: 300, minTimeout: 50, maxTimeout: 50 };

export function readTextFile(filePath: string): string | undefined {
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : undefined;
}

export function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value | undefined {
  const text = readTextFile(filePath);
  try {
    return text === undefined ? undefined : parseJson(text, schema);
  } catch (error) {
    throw new Error(`${filePath} is invalid: ${getErrorMessage(error)}`);
  }
}

export function createPrivateDirectory(directory: string): void {
  mkdirSync(directory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
}

export function writePrivateJsonFile(filePath: string, value: object, { fsync = true } = {}): void {
  const text = `${JSON.stringify(value, null, 2)}\n`;
  writeFileAtomic.sync(filePath, text, { mode: PRIVATE_FILE_MODE, fsync });
}

/** Writes one of the user's own files through any symlink, dangling or not, and keeps its mode. */
export function writeUserFile(filePath: string, text: string): void {
  if (existsSync(filePath)) {
    writeFileAtomic.sync(filePath, text);
    return;
  }
  createPrivateDirectory(path.dirname(filePath));
  writeFileSync(filePath, text);
}

/** Runs `operation` while no other host helper process holds the lock of STATE_DIRECTORY. */
export async function runWithStateLock<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  const releaseLock = await lock(STATE_DIRECTORY, {
    lockfilePath: path.join(STATE_DIRECTORY, 'lock'),
    retries: LOCK_RETRY_OPTIONS,
  });
  try {
    return await operation();
  } finally {
    await releaseLock();
  }
}
