import { createNanoEvents } from 'nanoevents';
import type { Unsubscribe } from '../types/subscription.types';
import type { AppError } from '../utils/appError';
import { toAppError } from '../utils/appError';

/**
 * Receives the failures of background work that has no caller to reject. The app shows each one as
 * a toast, so expected failures, such as a retried connection, belong in a service's state instead.
 */
export interface ErrorReporter {
  reportError: (error: unknown) => void;
  onError: (listener: (error: AppError) => void) => Unsubscribe;
}

export function createErrorReporter(): ErrorReporter {
  const events = createNanoEvents<{ error: (error: AppError) => void }>();
  return {
    reportError: (error) => events.emit('error', toAppError(error)),
    onError: (listener) => events.on('error', listener),
  };
}
