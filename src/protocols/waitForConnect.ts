import { AppError } from '../utils/appError';

interface ConnectLimits {
  timeoutMs: number;
  signal?: AbortSignal;
}

/** Applies a timeout and a signal to `connecting`, and calls `destroySocket` on any failure. */
export async function waitForConnect(
  connecting: Promise<void>,
  { timeoutMs, signal }: ConnectLimits,
  destroySocket: () => void,
): Promise<void> {
  let stopWaiting: (() => void) | undefined;
  const interrupted = new Promise<never>((_resolve, reject) => {
    const handleAbort = () => reject(new AppError('cancelled', 'signal aborted during connect'));
    const timer = setTimeout(() => {
      reject(new AppError('connectTimeout', `no connection within timeoutMs ${timeoutMs}`));
    }, timeoutMs);
    signal?.addEventListener('abort', handleAbort);
    if (signal?.aborted) {
      handleAbort();
    }
    stopWaiting = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
    };
  });

  try {
    await Promise.race([interrupted, connecting]);
  } catch (error) {
    destroySocket();
    throw error;
  } finally {
    stopWaiting?.();
  }
}
