import { compact, sortBy, uniq, uniqBy } from 'es-toolkit';
import { COMMAND_NOT_FOUND_STATUS } from '../../protocols/exitStatus';
import type { RunCommand, RunCommandOptions } from '../../protocols/remoteCommand.types';
import type { ListeningPort } from '../../types/preview.types';
import { abbreviatePath } from '../../utils/abbreviatePath';
import { AppError } from '../../utils/appError';
import { decodeUtf8 } from '../../utils/encoding';

/** Linux has ss and macOS has lsof, which exits with 1 when nothing listens. */
const LIST_SOCKETS_SCRIPT = 'ss -ltnp 2>/dev/null || lsof -nP +c 0 -iTCP -sTCP:LISTEN -Fpcn';
/** Prints HOME, and then the working directory of each process id in lsof's field format. */
const LIST_DIRECTORIES_SCRIPT = [
  'printf "%s\\n" "$HOME"',
  'if test "$(uname)" = Linux',
  'then for id; do printf "p%s\\nn%s\\n" "$id" "$(readlink "/proc/$id/cwd")"; done',
  'else IFS=,; lsof -a -d cwd -Fpn -p "$*"',
  'fi',
].join('\n');
/** The bind addresses that a forward to 127.0.0.1 or ::1 reaches. */
const REACHABLE_ADDRESS = /^\[?(?:\*|0\.0\.0\.0|::1?|(?:::ffff:)?127\.0\.0\.1)\]?:(\d+)$/;

interface OpenFile {
  /** A socket's local address, or a directory's path. */
  name: string;
  processId?: string;
  processName?: string;
}

function parseSsOutput(lines: string[]): OpenFile[] {
  return lines.map((line) => {
    const [, processName, processId] = /users:\(\("(.*?)",pid=(\d+)/.exec(line) ?? [];
    return { name: line.split(/\s+/)[3] ?? '', processName, processId };
  });
}

/** The first character of a line names its field: process id, command or file name. */
function parseLsofOutput(lines: string[]): OpenFile[] {
  const files: OpenFile[] = [];
  let owner: Omit<OpenFile, 'name'> = {};
  for (const line of lines) {
    const value = line.slice(1);
    if (line.startsWith('p')) {
      owner = { processId: value };
    } else if (line.startsWith('c')) {
      owner.processName = value;
    } else if (line.startsWith('n')) {
      files.push({ ...owner, name: value });
    }
  }
  return files;
}

async function listSockets(runCommand: RunCommand, options?: RunCommandOptions) {
  const { stdout, stderr, exitStatus } = await runCommand({ script: LIST_SOCKETS_SCRIPT }, options);
  if (exitStatus === COMMAND_NOT_FOUND_STATUS) {
    throw new AppError('portToolMissing', `neither ss nor lsof ran: ${stderr.trim()}`);
  }
  const output = decodeUtf8(stdout);
  const parseOutput = output.startsWith('State') ? parseSsOutput : parseLsofOutput;
  return parseOutput(output.split('\n')).flatMap(({ name, ...owner }) => {
    const portText = REACHABLE_ADDRESS.exec(name)?.[1];
    return portText === undefined ? [] : [{ ...owner, port: Number(portText) }];
  });
}

/** Omits the root directory, in which system services run. */
async function readDirectories(
  runCommand: RunCommand,
  args: string[],
  options?: RunCommandOptions,
) {
  const { stdout } = await runCommand({ script: LIST_DIRECTORIES_SCRIPT, args }, options);
  const [homeDirectory = '', ...lines] = decodeUtf8(stdout).split('\n');
  return new Map(
    parseLsofOutput(lines)
      .filter(({ name }) => name.length > 1)
      .map(({ processId, name }) => [processId, abbreviatePath(name, homeDirectory)]),
  );
}

/** Lists the computer's listening TCP ports, with the likeliest development servers first. */
export async function listPorts(
  runCommand: RunCommand,
  options?: RunCommandOptions,
): Promise<ListeningPort[]> {
  const sockets = await listSockets(runCommand, options);
  const processIds = uniq(compact(sockets.map(({ processId }) => processId)));
  const directoriesByProcessId = await readDirectories(runCommand, processIds, options);
  const ports = sockets.map(({ port, processName, processId }) => ({
    port,
    processName,
    directory: directoriesByProcessId.get(processId),
  }));
  const getDevServerScore = ({ processName, directory }: ListeningPort) =>
    compact([processName, directory, directory?.startsWith('~/')]).length;
  return uniqBy(sortBy(ports, [(port) => -getDevServerScore(port), 'port']), ({ port }) => port);
}
