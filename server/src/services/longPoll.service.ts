import { EventEmitter } from 'node:events';
import type { ApiError } from '../apiError';

type Topic = `${'device' | 'pairing' | 'claim'}:${string}`;

export interface PollOptions {
  timeoutMs: number;
  /** Aborts when the client disconnects. */
  signal: AbortSignal;
}

export type LongPollService = ReturnType<typeof createLongPollService>;

/** Holds requests in memory until a write publishes their topic. A waiting poll runs no queries. */
export function createLongPollService() {
  const emitter = new EventEmitter().setMaxListeners(0);
  let isClosed = false;

  /** `wakeup` resolves on the next publication, on the timeout, or when `signal` aborts. */
  function subscribeToTopic(topic: Topic, { timeoutMs, signal }: PollOptions) {
    let resolveWakeup: (error?: ApiError) => void;
    const wakeup = new Promise<ApiError | undefined>((resolve) => {
      resolveWakeup = resolve;
    });
    const handlePublication = (error?: ApiError) => resolveWakeup(error);
    const stopWaiting = () => resolveWakeup();

    emitter.on(topic, handlePublication);
    signal.addEventListener('abort', stopWaiting);
    const timer = setTimeout(stopWaiting, timeoutMs);

    function removeSubscription(): void {
      emitter.off(topic, handlePublication);
      signal.removeEventListener('abort', stopWaiting);
      clearTimeout(timer);
    }
    return { wakeup, unsubscribe: removeSubscription };
  }

  /** Calls `readResult` now and after each publication, until it is not null or the poll ends. */
  async function waitForResult<Result>(
    topic: Topic,
    { timeoutMs, signal }: PollOptions,
    readResult: () => Promise<Result | null>,
  ): Promise<Result | null> {
    const deadlineMs = performance.now() + timeoutMs;
    const getRemainingMs = () => Math.max(0, deadlineMs - performance.now());
    const canWait = () => !isClosed && !signal.aborted && getRemainingMs() > 0;

    do {
      // Subscribe before reading, so that a write committed during the read is not missed.
      const { wakeup, unsubscribe } = subscribeToTopic(topic, {
        timeoutMs: getRemainingMs(),
        signal,
      });
      try {
        const result = await readResult();
        if (result !== null || !canWait()) {
          return result;
        }
        const error = await wakeup;
        if (error) {
          throw error;
        }
      } finally {
        unsubscribe();
      }
    } while (canWait());
    return null;
  }

  function publishChange(topic: Topic): void {
    emitter.emit(topic);
  }

  function rejectPolls(topic: Topic, error: ApiError): void {
    emitter.emit(topic, error);
  }

  /** Ends every current and future poll as if it had timed out. */
  function closePolls(): void {
    isClosed = true;
    for (const topic of emitter.eventNames()) {
      emitter.emit(topic);
    }
  }

  function countPolls(): number {
    return emitter
      .eventNames()
      .reduce((listenerCount, topic) => listenerCount + emitter.listenerCount(topic), 0);
  }

  return { waitForResult, publishChange, rejectPolls, countPolls, close: closePolls };
}
