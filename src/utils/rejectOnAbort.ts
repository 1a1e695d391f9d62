import { AppError } from './appError';

/** Settles like `promise`, but rejects with the code `cancelled` as soon as `signal` aborts. */
export function rejectOnAbort<Value>(
  promise: Promise<Value>,
  signal?: AbortSignal,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new AppError('cancelled', 'signal aborted'));
    signal?.addEventListener('abort', handleAbort);
    if (signal?.aborted) {
      handleAbort();
    }
    promise.finally(() => signal?.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}
