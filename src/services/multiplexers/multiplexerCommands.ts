import { COMMAND_NOT_FOUND_STATUS } from '../../protocols/exitStatus';
import type { CommandResult, RemoteCommand, RunCommand } from '../../protocols/remoteCommand.types';
import type { MultiplexerKind } from '../../types/host.types';
import { AppError } from '../../utils/appError';
import { encodeUtf8 } from '../../utils/encoding';
import { requireSuccess } from '../remoteCommand/requireSuccess';
import type { MultiplexerClient, MultiplexerSession } from './multiplexer.types';
import { multiplexerAdapters } from './multiplexerAdapters';

/** tmux's own message, which covers a name that it stores in an escaped form. */
const DUPLICATE_MESSAGE = 'duplicate session';
const CONTROL_CHARACTERS = /[\0-\x1f\x7f]+/g;

/** A login profile can be slow, so this runs only after the usual directories have failed. */
export const APPEND_LOGIN_PATH_SCRIPT = `PATH=$PATH:$("$SHELL" -lc 'echo;exec printenv PATH' </dev/null 2>/dev/null | tail -n 1)`;

/** The session's shells inherit this, and without a UTF-8 locale they garble non-ASCII input. */
const DEFAULT_LOCALE_SCRIPT = `[ "$LC_ALL$LC_CTYPE$LANG" ] ||
export LANG="$(locale -a 2>/dev/null | grep -iE '^(C|en_US)\\.utf-?8$' | head -n 1)"`;

/**
 * Returns a script that exits with status 127 if the multiplexer is not installed, and otherwise
 * ends with a command that succeeds only if the session named `$1` is running.
 */
export function buildFindScript(kind: MultiplexerKind): string {
  return `command -v ${kind} >/dev/null || ${APPEND_LOGIN_PATH_SCRIPT}
command -v ${kind} >/dev/null || exit ${COMMAND_NOT_FOUND_STATUS}
${multiplexerAdapters[kind].findScript}`;
}

export function createMultiplexerMissingError(kind: MultiplexerKind): AppError {
  return new AppError('multiplexerMissing', `${kind} is not on the host's PATH`, {
    parameters: { multiplexer: kind },
  });
}

function requireMultiplexerSuccess(kind: MultiplexerKind, result: CommandResult): string {
  if (result.exitStatus === COMMAND_NOT_FOUND_STATUS) {
    throw createMultiplexerMissingError(kind);
  }
  return requireSuccess(result);
}

/** Returns the trimmed name, or throws if the multiplexer would refuse or alter it. */
function parseNewName({ kind, name }: MultiplexerSession): string {
  const { invalidNamePattern, maxNameBytes } = multiplexerAdapters[kind];
  const trimmedName = name.replace(CONTROL_CHARACTERS, ' ').trim();
  const byteLength = encodeUtf8(trimmedName).length;
  const character = invalidNamePattern.exec(trimmedName)?.[0];
  if (byteLength === 0) {
    throw new AppError('sessionNameEmpty', 'name is empty');
  }
  if (character) {
    throw new AppError('sessionNameInvalid', `name matches ${String(invalidNamePattern)}`, {
      parameters: { multiplexer: kind, character },
    });
  }
  if (byteLength > maxNameBytes) {
    const message = `name byteLength ${byteLength} exceeds maxNameBytes ${maxNameBytes}`;
    throw new AppError('sessionNameTooLong', message);
  }
  return trimmedName;
}

/** The startup command of a transport. It exits, creating nothing, if the session has ended. */
export function buildAttachCommand({ kind, name, clientId }: MultiplexerClient): RemoteCommand {
  return {
    script: `${buildFindScript(kind)} || exit\n${multiplexerAdapters[kind].attachScript}`,
    args: [name, clientId],
  };
}

/** Resolves with the name under which the multiplexer lists the new session. */
export async function createMultiplexerSession(
  runCommand: RunCommand,
  session: MultiplexerSession,
): Promise<string> {
  const { kind } = session;
  const name = parseNewName(session);
  const script = `${buildFindScript(kind)} && { echo ${DUPLICATE_MESSAGE} >&2; exit 1; }
${DEFAULT_LOCALE_SCRIPT}
${multiplexerAdapters[kind].createScript}`;
  const result = await runCommand({ script, args: [name] });
  if (result.stderr.includes(DUPLICATE_MESSAGE)) {
    throw new AppError('sessionNameTaken', `${kind} already has a session with this name`, {
      parameters: { name },
    });
  }
  return requireMultiplexerSuccess(kind, result).trimEnd().split('\n').at(-1) ?? name;
}

export async function endMultiplexerSession(
  runCommand: RunCommand,
  { kind, name }: MultiplexerSession,
): Promise<void> {
  const script = `${buildFindScript(kind)} || exit 0\n${multiplexerAdapters[kind].endScript}`;
  requireMultiplexerSuccess(kind, await runCommand({ script, args: [name] }));
}
