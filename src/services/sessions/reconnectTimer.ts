import { AppError } from '../../utils/appError';

const RECONNECT_TIMEOUT_MS = 5 * 60_000;
const TICK_INTERVAL_MS = 1_000;

interface ReconnectTimerOptions {
  isPaused: () => boolean;
  onTimeout: (error: AppError) => void;
}

/** Counts ticks instead of reading the clock, because no tick fires while the app is suspended. */
export function createReconnectTimer({ isPaused, onTimeout }: ReconnectTimerOptions) {
  let intervalTimer: ReturnType<typeof setInterval> | undefined;
  let elapsedMs = 0;

  function handleTick(): void {
    elapsedMs += isPaused() ? 0 : TICK_INTERVAL_MS;
    if (elapsedMs >= RECONNECT_TIMEOUT_MS) {
      const message = `no contact within RECONNECT_TIMEOUT_MS ${RECONNECT_TIMEOUT_MS}`;
      onTimeout(new AppError('reconnectTimeout', message));
    }
  }

  return {
    /** Stopping resets the elapsed time. */
    setRunning(isRunning: boolean): void {
      if (isRunning) {
        intervalTimer ??= setInterval(handleTick, TICK_INTERVAL_MS);
        return;
      }
      clearInterval(intervalTimer);
      intervalTimer = undefined;
      elapsedMs = 0;
    },
  };
}
