import { hasErrorCode } from '../../utils/appError';

/** Whether `error` means that no SSH server was reached, so that another route may succeed. */
export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'dnsLookupFailed',
    'connectionRefused',
    'hostUnreachable',
    'connectTimeout',
    'connectionLost',
    'handshakeTimeout',
    // A captive portal answers on every port.
    'notSshServer',
  );
}

/** Whether a later attempt can succeed without the user changing or answering anything. */
export function isRetryableConnectError(error: unknown): boolean {
  return (
    isNetworkError(error) ||
    hasErrorCode(
      error,
      'noNetwork',
      'tunnelDown',
      'sshServerBusy',
      'serverDisconnected',
      'sshProtocolError',
    )
  );
}
