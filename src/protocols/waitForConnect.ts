import { AppError } from '../utils/appError';

interface ConnectLimits {
  timeoutMs: number;
  signal?: AbortSignal;
}

/** Applies a timeout and a signal to `connectPromise`, and calls `destroySocket` on failure. */
export async function waitForConnect(
  connectPromise: Promise<void>,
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
    await Promise.race([interrupted, connectPromise]);
  } catch (error) {
    destroySocket();
    throw error;
  } finally {
    stopWaiting?.();
  }
}
