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
  startAttempts: () => void;
  stopAttempts: () => void;
  dispose: () => void;
}

/**
 * Repeats the idempotent `task` until it is `done`. A network change or a return to the
 * foreground restarts it at once, because a request from before either may never be answered.
 */
export function createRetryLoop(
  { adapters, errorReporter }: RetryLoopDependencies,
  task: (signal: AbortSignal) => Promise<AttemptResult>,
): RetryLoop {
  let controller: AbortController | undefined;
  let activeAttempt: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  async function runAttempt(signal: AbortSignal, retryCount: number): Promise<void> {
    const result = await task(signal).catch((error: unknown): AttemptResult => {
      if (retryCount === 0 && !signal.aborted && !isRelayFailure(error)) {
        errorReporter.reportError(error);
      }
      return 'retry';
    });
    if (signal.aborted) {
      await activeAttempt;
    } else if (result === 'done') {
      stopAttempts();
    } else if (result === 'continue') {
      activeAttempt = runAttempt(signal, 0);
    } else {
      const delayMs = getJitteredBackoffDelayMs(retryCount);
      retryTimer = setTimeout(() => {
        activeAttempt = runAttempt(signal, retryCount + 1);
      }, delayMs);
    }
  }

  function stopAttempts(): void {
    clearTimeout(retryTimer);
    controller?.abort();
    controller = undefined;
    activeAttempt = undefined;
  }

  function startAttempts(): void {
    stopAttempts();
    if (!isDisposed) {
      controller = new AbortController();
      activeAttempt = runAttempt(controller.signal, 0);
    }
  }

  function restartIfRunning(): void {
    if (controller) {
      startAttempts();
    }
  }

  const unsubscribeFromNetwork = adapters.network.onChange(restartIfRunning);
  const unsubscribeFromAppState = adapters.appState.onChange((state) => {
    if (state === 'active') {
      restartIfRunning();
    }
  });

  return {
    startAttempts,
    stopAttempts,
    async runNow() {
      startAttempts();
      await activeAttempt;
    },
    dispose() {
      isDisposed = true;
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
      stopAttempts();
    },
  };
}
