import { AppError } from '../utils/appError';
import { useIsOnline } from './useIsOnline';

const OFFLINE_ERROR = new AppError('noNetwork', 'the device is offline');

/**
 * Returns a `noNetwork` error while the device is offline. A request on an open connection reports
 * nothing until that connection times out, so screens show this in place of the request's state.
 */
export function useOfflineError(): AppError | undefined {
  return useIsOnline() ? undefined : OFFLINE_ERROR;
}
