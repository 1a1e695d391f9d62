import { AppError } from '../../utils/appError';

export const HANDSHAKE_TIMEOUT_MS = 20_000;

/** Limits the time spent waiting for the server, and excludes the time spent on the user. */
export function createHandshakeTimer(onTimeout: (error: AppError) => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  function restartTimer(timeoutMs = HANDSHAKE_TIMEOUT_MS): void {
    clearTimeout(timer);
    if (!isDisposed) {
      timer = setTimeout(() => {
        onTimeout(new AppError('handshakeTimeout', `no login within timeoutMs ${timeoutMs}`));
      }, timeoutMs);
    }
  }

  /** Returns `callback` with the timer stopped for the duration of each call. */
  function excludeCallback<Input, Output>(callback: (input: Input) => Promise<Output>) {
    return async (input: Input) => {
      clearTimeout(timer);
      const output = await callback(input);
      restartTimer();
      return output;
    };
  }

  return {
    restartTimer,
    excludeCallback,
    dispose: () => {
      isDisposed = true;
      clearTimeout(timer);
    },
  };
}
