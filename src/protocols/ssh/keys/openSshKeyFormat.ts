import { equalBytes } from '@noble/ciphers/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { AppError, hasErrorCode } from '../../../utils/appError';
import { encodeUtf8 } from '../../../utils/encoding';
import type { WireField } from '../wire';
import { encodeFields, WireReader } from '../wire';
import type { PrivateKey, SshKeyPair } from './key.types';
import { encodePem, findPrivateKeyBlock } from './pem';
import { createEcdsaKey, createEd25519Key, createRsaKey } from './privateKey';
import {
  ED25519_KEY_TYPE,
  encodePublicKey,
  formatPublicKeyLine,
  getKeyType,
  readEcdsaCurve,
  RSA_KEY_TYPE,
} from './publicKey';

export const OPENSSH_LABEL = 'OPENSSH PRIVATE KEY';
export const NO_CIPHER = 'none';
const MAGIC = encodeUtf8('openssh-key-v1\0');
const ED25519_SEED_BYTES = 32;
const BLOCK_BYTES = 8;
/** Only detects a wrong passphrase, so an unencrypted key needs no random value. */
const CHECK_VALUE = 0;

/** The container of OpenSSH's PROTOCOL.key. */
export type KeyContainer = ReturnType<typeof parseKeyContainer>;

export function parseKeyContainer(bytes: Uint8Array) {
  const reader = new WireReader(bytes);
  const magic = reader.readRawBytes(MAGIC.length);
  const cipherName = reader.readText();
  const kdfName = reader.readText();
  const kdfOptions = reader.readBytes();
  if (!equalBytes(magic, MAGIC) || reader.readUint32() !== 1) {
    throw new AppError('keyDamaged', 'expected an openssh-key-v1 container with one key');
  }
  return {
    cipherName,
    kdfName,
    kdfOptions,
    publicKeyBlob: reader.readBytes(),
    privateSection: reader.readBytes(),
    authenticationTag: reader.readRawBytes(reader.remainingByteCount),
  };
}

/** Public points are skipped and derived again, so that a damaged secret is noticed. */
function readPrivateKey(reader: WireReader): PrivateKey {
  const keyType = reader.readText();
  if (keyType === RSA_KEY_TYPE) {
    return createRsaKey({
      modulus: reader.readMpint(),
      publicExponent: reader.readMpint(),
      privateExponent: reader.readMpint(),
      coefficient: reader.readMpint(),
      prime1: reader.readMpint(),
      prime2: reader.readMpint(),
    });
  }
  const curve = keyType === ED25519_KEY_TYPE ? undefined : readEcdsaCurve(reader, keyType);
  reader.readBytes();
  return curve
    ? createEcdsaKey(curve, reader.readMpint())
    : createEd25519Key(reader.readBytes().subarray(0, ED25519_SEED_BYTES));
}

function getPrivateKeyFields(key: PrivateKey): WireField[] {
  switch (key.kind) {
    case 'ed25519':
      return [key.point, concatBytes(key.secretKey, key.point)];
    case 'ecdsa':
      return [key.curve.name, key.point, key.curve.ecdsa.Point.Fn.fromBytes(key.secretKey)];
    case 'rsa': {
      const { modulus, publicExponent, privateExponent, coefficient, prime1, prime2 } = key;
      return [modulus, publicExponent, privateExponent, coefficient, prime1, prime2];
    }
  }
}

/** `privateSection` is that of `container`, after decryption. */
export function parsePrivateSection(container: KeyContainer, privateSection: Uint8Array) {
  const reader = new WireReader(privateSection);
  const checkValue = reader.readUint32();
  if (reader.readUint32() !== checkValue) {
    const code = container.cipherName === NO_CIPHER ? 'keyDamaged' : 'wrongPassphrase';
    throw new AppError(code, 'the two check values of the private section differ');
  }
  const key = readPrivateKey(reader);
  if (!equalBytes(encodePublicKey(key), container.publicKeyBlob)) {
    throw new AppError('keyDamaged', 'the private key does not match the public key');
  }
  return { key, comment: reader.readText() };
}

/** Maps the errors of the wire reader and of the libraries to the code `keyDamaged`. */
export function toKeyError(error: unknown): AppError {
  if (error instanceof AppError && !hasErrorCode(error, 'sshProtocolError')) {
    return error;
  }
  // The original message is dropped, because it may quote key material.
  return new AppError('keyDamaged', 'the key data is truncated or malformed');
}

/** Parses an unencrypted key in OpenSSH format. */
export function parseOpenSshKey(privateKeyText: string): PrivateKey {
  try {
    const block = findPrivateKeyBlock(privateKeyText);
    const container = parseKeyContainer(block?.bytes ?? new Uint8Array());
    return parsePrivateSection(container, container.privateSection).key;
  } catch (error) {
    throw toKeyError(error);
  }
}

export function encodeKeyPair(key: PrivateKey, rawComment: string): SshKeyPair {
  // A line break in the comment would add a second entry to authorized_keys.
  const comment = rawComment.replace(/[\s\x00-\x1f\x7f-\x9f]+/g, ' ').trim();
  const publicKeyBlob = encodePublicKey(key);
  const keyFields = [getKeyType(key), ...getPrivateKeyFields(key)];
  const content = encodeFields(CHECK_VALUE, CHECK_VALUE, ...keyFields, comment);
  const paddingLength = (BLOCK_BYTES - (content.length % BLOCK_BYTES)) % BLOCK_BYTES;
  const padding = Uint8Array.from({ length: paddingLength }, (_value, index) => index + 1);
  const privateSection = concatBytes(content, padding);
  const fields = encodeFields(NO_CIPHER, 'none', '', 1, publicKeyBlob, privateSection);
  return {
    privateKeyText: encodePem({ label: OPENSSH_LABEL, bytes: concatBytes(MAGIC, fields) }),
    publicKeyLine: formatPublicKeyLine(publicKeyBlob, comment),
    comment,
  };
}
