import type { SshKey } from '../../services/keys/key.service';

/** "SHA256:" and four characters. */
const FINGERPRINT_PREFIX_LENGTH = 11;
const FINGERPRINT_SUFFIX_LENGTH = 4;

export function formatKeyType(keyType: string): string {
  if (keyType.startsWith('ecdsa')) {
    return 'ECDSA';
  }
  return keyType.includes('rsa') ? 'RSA' : 'Ed25519';
}

function formatKeySummary({ keyType, fingerprint }: SshKey): string {
  const prefix = fingerprint.slice(0, FINGERPRINT_PREFIX_LENGTH);
  return `${formatKeyType(keyType)} · ${prefix}…${fingerprint.slice(-FINGERPRINT_SUFFIX_LENGTH)}`;
}

/** The ListRow props that present `key`. */
export function getKeyRowProps(key: SshKey) {
  return {
    icon: 'key',
    tone: 'success',
    title: key.name,
    titleProps: { numberOfLines: 2 },
    subtitle: formatKeySummary(key),
    subtitleProps: { isMono: true, variant: 'caption' },
  } as const;
}
