import { attempt } from 'es-toolkit';

/** An ended group is untracked long before the system can reuse its id. */
const PRUNE_INTERVAL_MS = 500;

export type ProcessGroups = ReturnType<typeof trackProcessGroups>;

/** Tracks the process group of each login, which mosh-server stays in after it has detached. */
export function trackProcessGroups() {
  const groupIds = new Set<number>();

  function signalGroups(signal: NodeJS.Signals | 0): void {
    for (const groupId of groupIds) {
      const [error] = attempt(() => process.kill(-groupId, signal));
      if (error) {
        groupIds.delete(groupId);
      }
    }
  }

  const pruneTimer = setInterval(() => signalGroups(0), PRUNE_INTERVAL_MS);

  return {
    addGroup({ pid }: { pid?: number }) {
      if (pid) {
        groupIds.add(pid);
      }
    },
    endGroups() {
      clearInterval(pruneTimer);
      signalGroups('SIGTERM');
      groupIds.clear();
    },
  };
}
