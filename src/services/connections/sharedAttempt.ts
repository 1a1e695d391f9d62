import { AppError, toAppError } from '../../utils/appError';
import type { GetConnectionOptions } from './connection.types';
import type { ShowPrompt } from './promptQueue';

interface Waiter<Result> {
  canPrompt: boolean;
  resolve: (result: Result) => void;
  reject: (error: AppError) => void;
}

interface RunningAttempt {
  controller: AbortController;
  hasPrompted: boolean;
}

function createPromptRequiredError(): AppError {
  return new AppError('promptRequired', 'the login needs the user, and canPrompt is false');
}

/** Runs at most one `connectToHost` at a time, for as long as anyone is waiting for its result. */
export function createSharedAttempt<Result>(
  connectToHost: (options: { signal: AbortSignal; showPrompt: ShowPrompt }) => Promise<Result>,
  showPrompt: ShowPrompt,
  onChange: () => void,
) {
  const waiters = new Set<Waiter<Result>>();
  let currentAttempt: RunningAttempt | undefined;

  function replaceAttempt(nextAttempt: RunningAttempt | undefined): void {
    const previousAttempt = currentAttempt;
    currentAttempt = nextAttempt;
    previousAttempt?.controller.abort();
    onChange();
  }

  function startAttempt(): void {
    const attempt = { controller: new AbortController(), hasPrompted: false };
    const getWaiters = () => (attempt === currentAttempt ? [...waiters] : []);
    const showAttemptPrompt: ShowPrompt = (...promptArguments) => {
      attempt.hasPrompted = true;
      // If no waiter remains, the attempt is aborted and the prompt never appears.
      for (const waiter of getWaiters().filter(({ canPrompt }) => !canPrompt)) {
        waiter.reject(createPromptRequiredError());
      }
      return showPrompt(...promptArguments);
    };
    replaceAttempt(attempt);
    connectToHost({ signal: attempt.controller.signal, showPrompt: showAttemptPrompt }).then(
      (result) => getWaiters().forEach((waiter) => waiter.resolve(result)),
      (error: unknown) => getWaiters().forEach((waiter) => waiter.reject(toAppError(error))),
    );
  }

  function joinAttempt({ canPrompt = true, signal }: GetConnectionOptions): Promise<Result> {
    return new Promise((resolve, reject) => {
      const waiter: Waiter<Result> = {
        canPrompt,
        resolve(result) {
          removeWaiter();
          resolve(result);
        },
        reject(error) {
          removeWaiter();
          reject(error);
        },
      };

      function removeWaiter(): void {
        signal?.removeEventListener('abort', handleAbort);
        if (waiters.delete(waiter) && waiters.size === 0) {
          replaceAttempt(undefined);
        }
      }

      function handleAbort(): void {
        waiter.reject(new AppError('cancelled', 'signal aborted the wait for a connection'));
      }

      if (signal?.aborted) {
        handleAbort();
      } else if (currentAttempt?.hasPrompted && !canPrompt) {
        reject(createPromptRequiredError());
      } else {
        waiters.add(waiter);
        signal?.addEventListener('abort', handleAbort);
        if (!currentAttempt) {
          startAttempt();
        }
      }
    });
  }

  return {
    joinAttempt,
    isRunning: () => currentAttempt !== undefined,
    /** Restarts with the same waiters, unless that would ask the user a second time. */
    restartAttempt: () => {
      if (currentAttempt && !currentAttempt.hasPrompted) {
        startAttempt();
      }
    },
    rejectWaiters: (error: AppError) => waiters.forEach((waiter) => waiter.reject(error)),
  };
}
