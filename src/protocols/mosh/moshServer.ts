import type { ErrorCode } from '../../types/error.types';
import { AppError } from '../../utils/appError';
import { decodeUtf8 } from '../../utils/encoding';
import { COMMAND_NOT_FOUND_STATUS } from '../exitStatus';
import type { RemoteCommand, RunCommand } from '../remoteCommand.types';
import type { MoshBootstrapOptions, MoshRecord, MoshServerProcess } from './mosh.types';
import { moshRecordSchema } from './mosh.types';

/** A server whose client never returns exits after this time, and its shell with it. */
const SERVER_IDLE_TIMEOUT_SECONDS = 7 * 24 * 60 * 60;
const CONNECT_LINE_PATTERN = /MOSH CONNECT (\d+) (\S+)/;

/**
 * `print_identity PID` prints a live process's name and start time. Linux uses /proc, because
 * BusyBox's ps has no start time and that of procps moves when the clock is set.
 */
const IDENTITY_FUNCTIONS = `
print_identity() {
  if [ -r /proc/self/stat ]; then
    stat=$(cat "/proc/$1/stat") || return
    set -- \${stat##*) }
    [ "$1" = Z ] || echo "\${stat%) *}) \${20} $(cat /proc/sys/kernel/random/boot_id)"
  else
    echo $(LC_ALL=C TZ=UTC ps -o ucomm= -o lstart= -p "$1")
  fi
} 2>/dev/null
is_running() { [ -n "$2" ] && [ "$(print_identity "$1")" = "$2" ]; }`;

/** A host that hides its processes gives an empty identity, which proves nothing. */
const CHECK_SERVER_SCRIPT = `${IDENTITY_FUNCTIONS}
[ -z "$2" ] || is_running "$1" "$2" || echo ended`;

const END_SERVER_SCRIPT = `${IDENTITY_FUNCTIONS}
if is_running "$1" "$2"; then kill "$1"; fi`;

/** mosh-server uses `-l` only if the login's own locale is not UTF-8, and it must be installed. */
const BOOTSTRAP_SCRIPT = `${END_SERVER_SCRIPT}
server=$3 ports=$4
shift 4
case $server in "~/"*) server=$HOME/\${server#??} ;; esac
locales=$(locale -a 2>/dev/null | grep -iE 'utf-?8$')
locale=$({ echo "$locales" | grep -E '^(C|en_US)[.]'; echo "$locales"; } | head -n 1)
output=$(MOSH_SERVER_NETWORK_TMOUT=${SERVER_IDLE_TIMEOUT_SECONDS} "$server" new -s -c 256 \\
  -l "LANG=\${locale:-C.UTF-8}" \${ports:+-p "$ports"} "$@" 2>&1 </dev/null)
status=$?
pid=\${output##*pid = }
printf '%s\\nMOSH IDENTITY %s\\n' "$output" "$(print_identity "\${pid%%]*}")"
exit $status`;

function getProcessArguments(serverProcess: MoshServerProcess | undefined): string[] {
  return serverProcess ? [String(serverProcess.processId), serverProcess.identity] : ['', ''];
}

function createBootstrapCommand(options: MoshBootstrapOptions): RemoteCommand {
  const { previousServerProcess, serverPath, portRange, startupCommand } = options;
  const programArguments = startupCommand
    ? ['--', 'sh', '-c', startupCommand.script, 'sh', ...(startupCommand.args ?? [])]
    : [];
  return {
    script: BOOTSTRAP_SCRIPT,
    args: [
      ...getProcessArguments(previousServerProcess),
      serverPath?.trim() || 'mosh-server',
      portRange ? `${portRange.firstPort}:${portRange.lastPort}` : '',
      ...programArguments,
    ],
  };
}

function getBootstrapErrorCode(exitStatus: number, output: string): ErrorCode {
  if (exitStatus === COMMAND_NOT_FOUND_STATUS) {
    return 'moshServerMissing';
  }
  return output.includes('needs a UTF-8 native locale') ? 'moshLocaleMissing' : 'moshServerFailed';
}

/** Starts a mosh-server with one remote command. It exits if no client connects within 60 s. */
export async function bootstrapMosh(options: MoshBootstrapOptions): Promise<MoshRecord> {
  const { runCommand, address, signal } = options;
  const { stdout, exitStatus } = await runCommand(createBootstrapCommand(options), { signal });
  const [output = '', identity] = decodeUtf8(stdout).split('MOSH IDENTITY ');
  const [, port, key] = CONNECT_LINE_PATTERN.exec(output) ?? [];
  const processId = Number(/detached, pid = (\d+)/.exec(output)?.[1]);
  const { data: record } = moshRecordSchema.safeParse({
    address,
    port: Number(port),
    key,
    sequenceLimit: 0,
    serverProcess: { processId, identity: identity?.trim() },
  });
  if (!record) {
    const redactedOutput = output.replace(CONNECT_LINE_PATTERN, 'MOSH CONNECT $1').trim();
    const message = `mosh-server returned exitStatus ${exitStatus}: ${redactedOutput}`;
    throw new AppError(getBootstrapErrorCode(exitStatus, output), message);
  }
  return record;
}

/** Asks the host, because neither an exited server nor a broken link sends any datagram. */
export async function isMoshServerRunning(
  runCommand: RunCommand,
  serverProcess: MoshServerProcess,
): Promise<boolean> {
  const args = getProcessArguments(serverProcess);
  const { stdout } = await runCommand({ script: CHECK_SERVER_SCRIPT, args });
  return decodeUtf8(stdout).trim() !== 'ended';
}

/** Sends SIGTERM to `serverProcess`, unless its id now belongs to another process. */
export async function endMoshServer(
  runCommand: RunCommand,
  serverProcess: MoshServerProcess,
): Promise<void> {
  await runCommand({ script: END_SERVER_SCRIPT, args: getProcessArguments(serverProcess) });
}
