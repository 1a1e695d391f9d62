import { createFakeNetwork } from '../../test/fakes/fakeDevice';

const ONLINE_KEY = 'dev/isOnline';

export type StandInNetwork = ReturnType<typeof createStandInNetwork>;

/** Airplane mode, kept in `storage` across a relaunch. Every stand-in that does I/O obeys it. */
export function createStandInNetwork(storage: Pick<Storage, 'getItem' | 'setItem'>) {
  const monitor = createFakeNetwork();
  const deferredTasks: (() => void)[] = [];

  function runDeferredTasks(): void {
    while (monitor.isOnline() && deferredTasks.length > 0) {
      deferredTasks.shift()?.();
    }
  }

  monitor.setOnline(storage.getItem(ONLINE_KEY) !== 'false');
  monitor.onChange((isOnline) => storage.setItem(ONLINE_KEY, String(isOnline)));

  return {
    ...monitor,
    setOnline: (isOnline: boolean) => {
      monitor.setOnline(isOnline);
      runDeferredTasks();
    },
    /** Defers `task` until the outage ends and keeps the order, as TCP retransmission does. */
    runWhenOnline: (task: () => void) => {
      deferredTasks.push(task);
      runDeferredTasks();
    },
  };
}
