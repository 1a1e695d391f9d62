import { execFileSync } from 'node:child_process';
import { uniq } from 'es-toolkit';

const MAX_PROCESS_LIST_BYTES = 256 * 1024 * 1024;
/** The process of one login. The listening sshd has no `user@` in its title. */
const SSH_SESSION_PATTERN = /^sshd(-session)?: \S+@/;
const ROAMING_SERVER_PATTERN = /^(\S*\/)?(mosh-server|etterminal) /;
const DROPBEAR_PATTERN = /^(\S*\/)?dropbear( |$)/;
const INIT_PID = 1;

interface ProcessEntry {
  pid: number;
  parentPid: number;
  /** The command line, followed by the environment. */
  description: string;
}

function listProcesses(): ProcessEntry[] {
  const output = execFileSync('ps', ['axeww', '-o', 'pid=', '-o', 'ppid=', '-o', 'command='], {
    encoding: 'utf8',
    maxBuffer: MAX_PROCESS_LIST_BYTES,
  });
  return [...output.matchAll(/^ *(\d+) +(\d+) (.*)$/gm)].map((match) => ({
    pid: Number(match[1]),
    parentPid: Number(match[2]),
    description: match[3] ?? '',
  }));
}

/** Returns each login with its command, because only root can signal a login of root's Dropbear. */
function findDropbearPids(rows: ProcessEntry[], markedRows: ProcessEntry[]): number[] {
  const dropbearPids = new Set(
    rows.filter((row) => DROPBEAR_PATTERN.test(row.description)).map((row) => row.pid),
  );
  // The listener has the same title. Its children are logins and, if it is init, orphans.
  return markedRows
    .filter(({ pid, parentPid }) => dropbearPids.has(parentPid) && !dropbearPids.has(pid))
    .filter(({ parentPid }) => parentPid !== INIT_PID)
    .flatMap(({ pid, parentPid }) => [parentPid, pid]);
}

/**
 * Returns the ids of the SSH, mosh and ET processes that serve the phone with `clientId`.
 * Multiplexers and agents inherit the same variable, and are deliberately not matched.
 */
export function findConnectionPids(clientId: string): number[] {
  const rows = listProcesses();
  const markedRows = rows.filter((row) =>
    row.description.includes(`HOLDFAST_CLIENT_ID=${clientId}`),
  );
  const markedParentPids = new Set(markedRows.map((row) => row.parentPid));
  const serverPids = [
    ...rows.filter(
      (row) => markedParentPids.has(row.pid) && SSH_SESSION_PATTERN.test(row.description),
    ),
    ...markedRows.filter((row) => ROAMING_SERVER_PATTERN.test(row.description)),
  ].map((row) => row.pid);
  return uniq([...serverPids, ...findDropbearPids(rows, markedRows)]);
}
