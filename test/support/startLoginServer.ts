import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readlinkSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { attempt } from 'es-toolkit';
import type { LoginSandbox } from './loginSandbox';
import { waitUntil } from './waitUntil';

/** Returns the ids of the processes that satisfy `isRoot`, and of all their descendants. */
function findProcessTrees(isRoot: (pid: number, parentPid: number) => boolean): number[] {
  const rows = execFileSync('ps', ['-A', '-o', 'pid=,ppid='], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/).map(Number))
    .map(([pid = 0, parentPid = 0]) => ({ pid, parentPid }));
  const pids = new Set(rows.filter((row) => isRoot(row.pid, row.parentPid)).map(({ pid }) => pid));
  for (const pid of pids) {
    rows.filter((row) => row.parentPid === pid).forEach((row) => pids.add(row.pid));
  }
  return [...pids];
}

function readProcessLink(pid: number | undefined, name: string): string {
  return attempt(() => readlinkSync(`/proc/${pid}/${name}`))[1] ?? '';
}

/** A process may exit between being listed and being signalled. */
function killProcesses(pids: number[]): void {
  pids.forEach((pid) => attempt(() => process.kill(pid, 'SIGKILL')));
}

/** Runs the SSH server `command` for `sandbox`, and waits until its log matches `readyPattern`. */
export async function startLoginServer(
  sandbox: LoginSandbox,
  [program = '', ...args]: string[],
  readyPattern: RegExp,
) {
  const child = spawn(program, args, {
    env: { PATH: process.env.PATH, NODE_ENV: process.env.NODE_ENV },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exitPromise = once(child, 'exit');
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));
  await waitUntil(() => readyPattern.test(log) || child.stderr.readableEnded);
  let isStopped = false;

  /** Daemons such as tmux and mosh-server leave the server's process tree. */
  function findOwnedProcesses(): number[] {
    const serverPid = child.exitCode === null && child.signalCode === null ? child.pid : undefined;
    const namespace = readProcessLink(serverPid, 'ns/mnt');
    const isNamespacePrivate = !['', readProcessLink(process.pid, 'ns/mnt')].includes(namespace);
    return findProcessTrees(
      (pid) =>
        pid === serverPid ||
        (isNamespacePrivate && readProcessLink(pid, 'ns/mnt') === namespace) ||
        readProcessLink(pid, 'cwd').startsWith(sandbox.directory),
    );
  }

  async function removeSandbox(): Promise<void> {
    await exitPromise;
    child.stderr.destroy();
    await rm(sandbox.directory, { recursive: true, force: true, maxRetries: 5 });
  }

  if (!readyPattern.test(log)) {
    await removeSandbox();
    throw new Error(`the SSH server exited before listening: ${log}`);
  }
  return {
    readLog: () => log,
    /** Kills every open connection. The listener and detached daemons keep running. */
    dropConnections: () =>
      killProcesses(findProcessTrees((_pid, parentPid) => parentPid === child.pid)),
    /** Kills the server and everything that its logins started, and removes `sandbox`. */
    async stop() {
      if (!isStopped) {
        isStopped = true;
        killProcesses(findOwnedProcesses());
        await removeSandbox();
      }
    },
  };
}
