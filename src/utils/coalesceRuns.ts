import { Mutex } from 'es-toolkit';
import { runExclusive } from './runExclusive';

/** Returns a function that requests a run of `task`. Requests made during a run share the next. */
export function coalesceRuns(
  task: () => Promise<void>,
  reportError: (error: unknown) => void,
): () => void {
  const mutex = new Mutex();
  let isRunQueued = false;

  return () => {
    if (isRunQueued) {
      return;
    }
    isRunQueued = true;
    runExclusive(mutex, () => {
      isRunQueued = false;
      return task();
    }).catch(reportError);
  };
}
