import { hasErrorCode } from '../../utils/appError';
import { isRetryableConnectError } from '../connections/connectErrors';

/** Whether a later attempt can succeed without the user changing anything. */
export function isRetryableSessionError(error: unknown): boolean {
  return (
    isRetryableConnectError(error) || hasErrorCode(error, 'reconnectTimeout', 'commandTimeout')
  );
}
