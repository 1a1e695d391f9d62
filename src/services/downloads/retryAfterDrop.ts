import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { getBackoffDelayMs } from '../../utils/backoff';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { isRetryableConnectError } from '../connections/connectErrors';
import type { ProgressTracker } from './progressTracker';

/** The total backoff without a new byte. Time in which the app is suspended does not count. */
const MAX_TOTAL_DELAY_MS = 5 * 60_000;

export interface RetryContext {
  adapters: Pick<PlatformAdapters, 'network' | 'appState'>;
  tracker: ProgressTracker;
  signal: AbortSignal;
}

/** Resolves with `false` if a network change or the app's return ends the wait early. */
function waitForBackoff({ adapters, signal }: RetryContext, delayMs: number): Promise<boolean> {
  const cleanups: Unsubscribe[] = [];
  const delayPromise = new Promise<boolean>((resolve) => {
    const timer = setTimeout(() => resolve(true), delayMs);
    cleanups.push(
      () => clearTimeout(timer),
      adapters.network.onChange(() => resolve(false)),
      adapters.appState.onChange(() => resolve(false)),
    );
  });
  return rejectOnAbort(delayPromise, signal).finally(combineUnsubscribes(cleanups));
}

/** Repeats `runAttempt` while the connection is down. A download that never connected fails at once. */
export async function retryAfterDrop<Result>(
  context: RetryContext,
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  const { getProgress } = context.tracker;
  let retryCount = 0;
  let totalDelayMs = 0;

  for (;;) {
    const initialBytes = getProgress().receivedBytes;
    try {
      return await runAttempt();
    } catch (error) {
      const { phase, receivedBytes } = getProgress();
      if (receivedBytes > initialBytes) {
        retryCount = 0;
        totalDelayMs = 0;
      }
      const canRetry = phase !== 'connecting' && totalDelayMs < MAX_TOTAL_DELAY_MS;
      if (!canRetry || !isRetryableConnectError(error)) {
        throw error;
      }
    }
    const delayMs = retryCount === 0 ? 0 : getBackoffDelayMs(retryCount - 1);
    retryCount += 1;
    if (await waitForBackoff(context, delayMs)) {
      totalDelayMs += delayMs;
    }
  }
}
