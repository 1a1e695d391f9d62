import { getBackoffDelayMs } from '../../utils/backoff';

/** Transports that keep ending sooner than this are redialed with backoff, not in a tight loop. */
const MIN_STABLE_DURATION_MS = 1_000;

/** The delays between one session's attempts. The first redial after a loss is immediate. */
export function createRetryBackoff() {
  let retryCount = 0;
  let unstableTransportCount = 0;
  let openedAtMs: number | undefined;

  return {
    recordOpen(): void {
      openedAtMs = Date.now();
    },
    resetDelay({ shouldSkipNext }: { shouldSkipNext: boolean }): void {
      retryCount = shouldSkipNext ? 0 : 1;
      unstableTransportCount = 0;
    },
    takeNextDelayMs(): number {
      if (openedAtMs !== undefined) {
        const wasStable = Date.now() - openedAtMs >= MIN_STABLE_DURATION_MS;
        retryCount = wasStable ? 0 : unstableTransportCount;
        unstableTransportCount = wasStable ? 0 : unstableTransportCount + 1;
        openedAtMs = undefined;
      }
      const delayMs = retryCount === 0 ? 0 : getBackoffDelayMs(retryCount - 1);
      retryCount += 1;
      return delayMs;
    },
  };
}
