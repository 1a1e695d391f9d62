import { cbc, ctr, gcm } from '@noble/ciphers/aes.js';
import { chacha20orig } from '@noble/ciphers/chacha.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { AppError } from '../../../utils/appError';
import { encodeUtf8 } from '../../../utils/encoding';
import { WireReader } from '../wire';
import { deriveBcryptKey, MAX_BCRYPT_ROUNDS } from './bcryptKdf';
import type { KeyImportOptions } from './key.types';
import type { KeyContainer } from './openSshKeyFormat';
import { NO_CIPHER } from './openSshKeyFormat';

interface KeyCipher {
  name: string;
  keyBytes: number;
  ivBytes: number;
  decryptSection: (key: Uint8Array, iv: Uint8Array, container: KeyContainer) => Uint8Array;
}

function listAesCiphers(bitCount: number): KeyCipher[] {
  const keyBytes = bitCount / 8;
  return [
    {
      name: `aes${bitCount}-ctr`,
      keyBytes,
      ivBytes: 16,
      decryptSection: (key, iv, { privateSection }) => ctr(key, iv).decrypt(privateSection),
    },
    {
      name: `aes${bitCount}-cbc`,
      keyBytes,
      ivBytes: 16,
      decryptSection: (key, iv, { privateSection }) =>
        cbc(key, iv, { disablePadding: true }).decrypt(privateSection),
    },
    {
      name: `aes${bitCount}-gcm@openssh.com`,
      keyBytes,
      ivBytes: 12,
      decryptSection: (key, iv, { privateSection, authenticationTag }) =>
        gcm(key, iv).decrypt(concatBytes(privateSection, authenticationTag)),
    },
  ];
}

/** The ciphers of `ssh-keygen -Z`, apart from 3DES. */
const KEY_CIPHERS: readonly KeyCipher[] = [
  ...[128, 192, 256].flatMap(listAesCiphers),
  {
    name: 'chacha20-poly1305@openssh.com',
    keyBytes: 64,
    ivBytes: 0,
    // As with CTR and CBC, the check values and the public key detect a wrong result.
    decryptSection: (key, _iv, { privateSection }) =>
      chacha20orig(key.subarray(0, 32), new Uint8Array(8), privateSection, undefined, 1),
  },
];

/** Returns the plaintext of the private section of `container`. */
export async function decryptPrivateSection(
  container: KeyContainer,
  passphrase: string | undefined,
  options: KeyImportOptions,
): Promise<Uint8Array> {
  const { cipherName, kdfName } = container;
  if (cipherName === NO_CIPHER) {
    return container.privateSection;
  }
  const cipher = KEY_CIPHERS.find(({ name }) => name === cipherName);
  const reader = new WireReader(container.kdfOptions);
  const salt = reader.readBytes();
  const roundCount = reader.readUint32();
  if (!cipher || kdfName !== 'bcrypt' || roundCount === 0 || roundCount > MAX_BCRYPT_ROUNDS) {
    throw new AppError(
      'keyEncryptionUnsupported',
      `cipherName ${cipherName}, kdfName ${kdfName} or roundCount ${roundCount} is not supported`,
    );
  }
  if (!passphrase) {
    throw new AppError('passphraseRequired', `the key is encrypted with ${cipherName}`);
  }
  const { keyBytes, ivBytes } = cipher;
  const parameters = { salt, roundCount, byteCount: keyBytes + ivBytes };
  const secret = await deriveBcryptKey(encodeUtf8(passphrase), parameters, options);
  try {
    return cipher.decryptSection(secret.slice(0, keyBytes), secret.slice(keyBytes), container);
  } catch (error) {
    throw new AppError('wrongPassphrase', `${cipherName} decryption failed`, { cause: error });
  }
}
