import { Mutex } from 'es-toolkit';

/** Runs tasks with the same key one at a time, in order of arrival. */
export function createKeyedMutex() {
  const mutexes = new Map<string, Mutex>();

  async function runExclusive<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const mutex = mutexes.get(key) ?? new Mutex();
    mutexes.set(key, mutex);
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
      if (!mutex.isLocked) {
        mutexes.delete(key);
      }
    }
  }

  return { runExclusive };
}
