type LifecycleTask = () => void | Promise<void>;

/** Lets each area of the runtime register work for the load, start and dispose phases. */
export interface Lifecycle {
  /** Runs in registration order before the first screen or background task. Storage only. */
  onLoad: (task: LifecycleTask) => void;
  /** Runs when the interface has mounted, and never for a background task alone. */
  onStart: (task: LifecycleTask) => void;
  /** Runs in reverse registration order. */
  onDispose: (task: () => void) => void;
  /** Idempotent. After a failure, the next call resumes at the task that failed. */
  loadRuntime: () => Promise<void>;
  /** Idempotent. Loads first, and does not wait for the start tasks to finish. */
  startRuntime: () => Promise<void>;
  disposeRuntime: () => void;
}

export function createLifecycle(reportError: (error: unknown) => void): Lifecycle {
  const loadTasks: LifecycleTask[] = [];
  const startTasks: LifecycleTask[] = [];
  const disposeTasks: (() => void)[] = [];
  let activeLoad: Promise<void> | undefined;

  async function runLoadTasks(): Promise<void> {
    for (const task of [...loadTasks]) {
      await task();
      loadTasks.shift();
    }
  }

  function loadRuntime(): Promise<void> {
    activeLoad ??= runLoadTasks().finally(() => {
      activeLoad = undefined;
    });
    return activeLoad;
  }

  return {
    onLoad: (task) => loadTasks.push(task),
    onStart: (task) => startTasks.push(task),
    onDispose: (task) => disposeTasks.unshift(task),
    loadRuntime,
    async startRuntime() {
      await loadRuntime();
      for (const task of startTasks.splice(0)) {
        Promise.resolve(task()).catch(reportError);
      }
    },
    disposeRuntime() {
      for (const task of disposeTasks.splice(0)) {
        task();
      }
    },
  };
}
