import type { ErrorCode } from '../../types/error.types';
import type { GuideId } from '../../types/help.types';
import { hasErrorCode } from '../../utils/appError';

/** `firstHost` is the choice among the guides for macOS, Linux and WSL. */
export type HelpTarget = GuideId | 'firstHost';

const ERROR_CODES_BY_TARGET: [HelpTarget, ErrorCode[]][] = [
  ['firstHost', ['dnsLookupFailed', 'connectionRefused', 'notSshServer', 'authenticationFailed']],
  ['tailscale', ['hostUnreachable', 'connectTimeout']],
  [
    'keys',
    [
      'keyRefused',
      'keyRequired',
      'keyIsPublic',
      'keyIsPutty',
      'keyFormatUnsupported',
      'keyTypeUnsupported',
      'keyEncryptionUnsupported',
    ],
  ],
  ['mosh', ['moshServerMissing', 'moshLocaleMissing', 'moshServerFailed', 'moshUdpBlocked']],
  ['eternalTerminal', ['etServerUnavailable', 'etTerminalMissing', 'etStartFailed']],
  ['multiplexers', ['multiplexerMissing', 'attachFailed', 'paneNotAddressable']],
  [
    'tunnel',
    ['tunnelSettingsInvalid', 'tunnelTokenRefused', 'tunnelDown', 'webSocketUpgradeRefused'],
  ],
  [
    'agents',
    [
      'nodeMissing',
      'nodeOutdated',
      'helperFailed',
      'helperNotPaired',
      'helperRelayFailed',
      'testNotReceived',
      'pairingCodeInvalid',
      'pairingCodeExpired',
    ],
  ],
  ['newPhone', ['keySecretMissing', 'tunnelSecretMissing', 'backupNotRecognized']],
];

export function findGuideForError(error: unknown): HelpTarget | undefined {
  return ERROR_CODES_BY_TARGET.find(([, codes]) => hasErrorCode(error, ...codes))?.[0];
}
