import type { CommandResult } from '../../protocols/remoteCommand.types';
import { AppError } from '../../utils/appError';
import { decodeUtf8 } from '../../utils/encoding';

/** Returns stdout as text, or throws the code `commandFailed` if `exitStatus` is not 0. */
export function requireSuccess({ stdout, stderr, exitStatus }: CommandResult): string {
  if (exitStatus !== 0) {
    throw new AppError('commandFailed', `exitStatus ${exitStatus}: ${stderr.trim()}`);
  }
  return decodeUtf8(stdout);
}
