import { AppError } from '../../../utils/appError';
import { decryptPrivateSection } from './decryptPrivateSection';
import { parseDerKey } from './derKeyFormats';
import type { KeyImportOptions, SshKeyPair } from './key.types';
import {
  encodeKeyPair,
  OPENSSH_LABEL,
  parseKeyContainer,
  parsePrivateSection,
  toKeyError,
} from './openSshKeyFormat';
import { findPrivateKeyBlock } from './pem';

/** The largest RSA key takes 13,000 characters; the rest allows for text around it. */
export const MAX_KEY_TEXT_LENGTH = 64 * 1024;
const PUBLIC_KEY_PATTERN = /(ssh|ecdsa)-[\w@.-]{1,60}\s+AAAA|BEGIN (\w+ )?PUBLIC KEY/;

function createFormatError(text: string): AppError {
  if (text.includes('PuTTY-User-Key-File')) {
    return new AppError('keyIsPutty', 'text is a PuTTY key file');
  }
  return PUBLIC_KEY_PATTERN.test(text)
    ? new AppError('keyIsPublic', 'text is a public key')
    : new AppError('keyFormatUnsupported', 'text has no PEM private key block');
}

/** Converts an OpenSSH, PKCS #1, SEC 1 or PKCS #8 key to unencrypted OpenSSH format. */
export async function importPrivateKey(
  text: string,
  passphrase?: string,
  options: KeyImportOptions = {},
): Promise<SshKeyPair> {
  if (text.length > MAX_KEY_TEXT_LENGTH) {
    throw new AppError(
      'keyTooLarge',
      `text.length ${text.length} exceeds MAX_KEY_TEXT_LENGTH ${MAX_KEY_TEXT_LENGTH}`,
    );
  }
  const block = findPrivateKeyBlock(text);
  if (!block) {
    throw createFormatError(text);
  }
  try {
    if (block.label !== OPENSSH_LABEL) {
      return encodeKeyPair(parseDerKey(block), '');
    }
    const container = parseKeyContainer(block.bytes);
    const privateSection = await decryptPrivateSection(container, passphrase, options);
    const { key, comment } = parsePrivateSection(container, privateSection);
    return encodeKeyPair(key, comment);
  } catch (error) {
    throw toKeyError(error);
  }
}
