import type { PlatformAdapters } from '../platform/platformAdapters.types';
import { getJitteredBackoffDelayMs } from '../utils/backoff';
import type { ErrorReporter } from './errorReporter';
import { isRelayFailure } from './relay/relayClient';

/** `retry` runs the next attempt after a backoff delay, as a rejection does; `continue`, at once. */
export type AttemptResult = 'done' | 'retry' | 'continue';

export interface RetryLoopDependencies {
  adapters: Pick<PlatformAdapters, 'network' | 'appState'>;
  errorReporter: ErrorReporter;
}

export interface RetryLoop {
  /** Replaces a running attempt with a new one, and resolves when that ends, even in failure. */
  runNow: () => Promise<void>;
  /** `runNow` for a caller that does not wait. */
  start: () => void;
  stop: () => void;
  dispose: () => void;
}

/**
 * Repeats the idempotent `attempt` until it is `done`. A network change or a return to the
 * foreground restarts it at once, because a request from before either may never be answered.
 */
export function createRetryLoop(
  { adapters, errorReporter }: RetryLoopDependencies,
  attempt: (signal: AbortSignal) => Promise<AttemptResult>,
): RetryLoop {
  let controller: AbortController | undefined;
  let activeAttempt: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  async function runAttempt(signal: AbortSignal, retryCount: number): Promise<void> {
    const result = await attempt(signal).catch((error: unknown): AttemptResult => {
      if (retryCount === 0 && !signal.aborted && !isRelayFailure(error)) {
        errorReporter.reportError(error);
      }
      return 'retry';
    });
    if (signal.aborted) {
      await activeAttempt;
    } else if (result === 'done') {
      stop();
    } else if (result === 'continue') {
      activeAttempt = runAttempt(signal, 0);
    } else {
      const delayMs = getJitteredBackoffDelayMs(retryCount);
      retryTimer = setTimeout(() => {
        activeAttempt = runAttempt(signal, retryCount + 1);
      }, delayMs);
    }
  }

  function stop(): void {
    clearTimeout(retryTimer);
    controller?.abort();
    controller = undefined;
    activeAttempt = undefined;
  }

  function start(): void {
    stop();
    if (!isDisposed) {
      controller = new AbortController();
      activeAttempt = runAttempt(controller.signal, 0);
    }
  }

  function restartIfRunning(): void {
    if (controller) {
      start();
    }
  }

  const unsubscribeFromNetwork = adapters.network.onChange(restartIfRunning);
  const unsubscribeFromAppState = adapters.appState.onChange((state) => {
    if (state === 'active') {
      restartIfRunning();
    }
  });

  return {
    start,
    stop,
    async runNow() {
      start();
      await activeAttempt;
    },
    dispose() {
      isDisposed = true;
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
      stop();
    },
  };
}
