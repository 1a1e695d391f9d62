import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { AppError } from '../../utils/appError';
import { decodeUtf8, encodeUtf8 } from '../../utils/encoding';
import { COMMAND_NOT_FOUND_STATUS } from '../exitStatus';
import type { CommandResult, RunCommand } from '../remoteCommand.types';
import { TERMINAL_TYPE } from '../terminalTransport.types';
import type { EtCredentials, EtTransportOptions } from './et.types';

/** Asks etterminal to generate the credentials. Early 6.0 keeps ours, so they are random too. */
const REGENERATE_PREFIX = 'XXX';
const CLIENT_ID_LENGTH = 16;
const PASSKEY_LENGTH = 32;
const CREDENTIALS_PATTERN = /IDPASSKEY:([A-Za-z0-9]{16})\/([A-Za-z0-9]{32})/;
const NO_DAEMON_PATTERN = /daemon is not running|communicating with et daemon/;
const STOP_TIMEOUT_MS = 3_000;

/**
 * etterminal can only start `$SHELL`, on a PTY of size 0x0. This script stands in for the shell, so
 * that the command line is never typed and starts only once the size has arrived.
 */
const LAUNCHER_SCRIPT = `#!/bin/sh
SHELL=$HOLDFAST_SHELL
set -- "$HOLDFAST_COMMAND"
unset HOLDFAST_SHELL HOLDFAST_COMMAND
while [ "$(stty size)" = "0 0" ]; do sleep 0.02; done
[ -n "$1" ] && exec "$SHELL" -c "$1"
exec "$SHELL" -l
`;

/**
 * etterminal ignores unknown options, so ours carry tags in their arguments. Unlike a stored
 * process id, a tag cannot come to refer to another process. `$1` is the tag.
 */
const STOP_SCRIPT = `ps -ww -U "$(id -u)" -o pid= -o args= | while read -r pid arguments; do
case "$arguments " in *etterminal*" --holdfast-tag=$1 "*) kill "$pid" ;; esac
done`;

/** Arguments: session tag, instance tag, launcher script, command line. */
const START_SCRIPT = `command -v etterminal >/dev/null || exit ${COMMAND_NOT_FOUND_STATUS}
read -r request
${STOP_SCRIPT}
directory=\${XDG_CACHE_HOME:-$HOME/.cache}/holdfast
launcher=$directory/et-launcher
(umask 077 && mkdir -p "$directory" && printf %s "$3" >"$launcher.$$") || exit 1
chmod 700 "$launcher.$$" && mv -f "$launcher.$$" "$launcher" || exit 1
[ -x "$launcher" ] || { echo "$launcher is not executable" >&2; exit 1; }
echo "$request" | HOLDFAST_SHELL=\${SHELL:-/bin/sh} HOLDFAST_COMMAND=$4 SHELL=$launcher \\
etterminal --verbose=0 "--holdfast-tag=$1" "--holdfast-tag=$2"`;

type BootstrapOptions = Pick<
  EtTransportOptions,
  'runCommand' | 'port' | 'sessionId' | 'commandLine' | 'signal'
>;

export function createServerUnavailableError(port: number, detail: string): AppError {
  const message = `no etserver on port ${port}: ${detail}`;
  return new AppError('etServerUnavailable', message, { parameters: { port } });
}

function generateToken(length: number, prefix = ''): string {
  return (prefix + bytesToHex(randomBytes(length))).slice(0, length);
}

function parseCredentials(result: CommandResult, port: number): EtCredentials {
  const stdout = decodeUtf8(result.stdout);
  const [, clientId, passkey] = CREDENTIALS_PATTERN.exec(stdout) ?? [];
  if (clientId && passkey) {
    return { clientId, passkey };
  }
  const detail = `etterminal exitStatus ${result.exitStatus}: ${(stdout + result.stderr).trim()}`;
  if (NO_DAEMON_PATTERN.test(stdout)) {
    throw createServerUnavailableError(port, detail);
  }
  const isMissing = result.exitStatus === COMMAND_NOT_FOUND_STATUS;
  throw new AppError(isMissing ? 'etTerminalMissing' : 'etStartFailed', detail);
}

/** Replaces any etterminal tagged `sessionId` with one tagged `sessionId` and `instanceId`. */
export async function startEtTerminal(
  { runCommand, port, sessionId, commandLine = '', signal }: BootstrapOptions,
  instanceId: string,
): Promise<EtCredentials> {
  const clientId = generateToken(CLIENT_ID_LENGTH, REGENERATE_PREFIX);
  const stdin = encodeUtf8(`${clientId}/${generateToken(PASSKEY_LENGTH)}_${TERMINAL_TYPE}\n`);
  const args = [sessionId, instanceId, LAUNCHER_SCRIPT, commandLine];
  const result = await runCommand({ script: START_SCRIPT, args }, { stdin, signal });
  return parseCredentials(result, port);
}

/** Ends the etterminal whose session id or instance id is exactly `tag`, if there is one. */
export async function stopEtTerminal(runCommand: RunCommand, tag: string): Promise<void> {
  // Unlike `timeoutMs`, a signal also limits the time that `runCommand` spends reconnecting.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), STOP_TIMEOUT_MS);
  try {
    await runCommand({ script: STOP_SCRIPT, args: [tag] }, { signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}
