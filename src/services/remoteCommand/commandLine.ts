import type { RemoteCommand } from '../../protocols/remoteCommand.types';
import { AppError } from '../../utils/appError';
import { encodeUtf8 } from '../../utils/encoding';

/** Dropbear closes the whole connection on a command line over 9,000 bytes. */
export const MAX_COMMAND_LINE_LENGTH = 8_000;

/** A non-interactive login reads no profile, so package managers' directories are missing. */
const EXTRA_PATH_DIRECTORIES = [
  '/opt/homebrew/bin',
  '/usr/local/bin',
  '/opt/local/bin',
  '/home/linuxbrew/.linuxbrew/bin',
  '/snap/bin',
  '/usr/sbin',
  '~/bin',
  '~/.local/bin',
  '~/.cargo/bin',
  '~/.nix-profile/bin',
  '~/.local/share/mise/shims',
];

/** Special to printf, or inside single quotes to some login shell: fish's `\`, tcsh's `!`. */
const UNSAFE_CHARACTERS = /[^ -~]|['\\!%]/gu;

interface CommandInvocation {
  commandLine: string;
  /** Sent before the command's own stdin. */
  stdinPrefix?: Uint8Array;
}

/** Quotes `text` as one word of POSIX sh. */
export function quoteShellWord(text: string): string {
  return /^[\w@+,./:-]+$/.test(text) ? text : `'${text.split("'").join("'\\''")}'`;
}

/** Returns `command` as self-contained input for `sh -c`, with its arguments and PATH set. */
function buildShellScript({ script, args = [] }: RemoteCommand): string {
  const nulIndex = args.findIndex((argument) => argument.includes('\0'));
  if (nulIndex !== -1) {
    throw new AppError('commandFailed', `args[${nulIndex}] contains a NUL character`);
  }
  const words = args.map(quoteShellWord).join(' ');
  return `PATH=$PATH:${EXTRA_PATH_DIRECTORIES.join(':')};export PATH;set -- ${words};${script}`;
}

function encodePrintfFormat(command: RemoteCommand): string {
  return buildShellScript(command).replace(UNSAFE_CHARACTERS, (character) =>
    Array.from(encodeUtf8(character), (byte) => `\\${byte.toString(8).padStart(3, '0')}`).join(''),
  );
}

/**
 * Returns one line of printable ASCII that replaces bash, zsh, fish, dash or tcsh with an `sh`
 * running `command`.
 */
export function buildCommandLine(command: RemoteCommand): string {
  return `exec sh -c 'eval "$(printf "$1")"' sh '${encodePrintfFormat(command)}'`;
}

/** Like `buildCommandLine`, but moves a script over MAX_COMMAND_LINE_LENGTH to stdin. */
export function buildInvocation(command: RemoteCommand): CommandInvocation {
  const commandLine = buildCommandLine(command);
  if (commandLine.length <= MAX_COMMAND_LINE_LENGTH) {
    return { commandLine };
  }
  return {
    commandLine: `exec sh -c 'IFS= read -r format; eval "$(printf "$format")"'`,
    stdinPrefix: encodeUtf8(`${encodePrintfFormat(command)}\n`),
  };
}
