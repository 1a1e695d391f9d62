import { p256, p384, p521 } from '@noble/curves/nist.js';
import { bitLen } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { AppError } from '../../../utils/appError';
import { decodeBase64, encodeBase64 } from '../../../utils/encoding';
import { encodeFields, WireReader } from '../wire';
import type { EcdsaCurve, PublicKey, RsaPublicKey } from './key.types';

export const ED25519_KEY_TYPE = 'ssh-ed25519';
export const RSA_KEY_TYPE = 'ssh-rsa';
/** OpenSSH's own limits. */
const MIN_RSA_BITS = 1024;
const MAX_RSA_BITS = 16_384;
/** Fits a modulus and an exponent of MAX_RSA_BITS, and bounds the cost of parsing them. */
const MAX_PUBLIC_KEY_BYTES = 8 * 1024;

export const ECDSA_CURVES: readonly EcdsaCurve[] = [
  { keyType: 'ecdsa-sha2-nistp256', name: 'nistp256', oid: '1.2.840.10045.3.1.7', ecdsa: p256 },
  { keyType: 'ecdsa-sha2-nistp384', name: 'nistp384', oid: '1.3.132.0.34', ecdsa: p384 },
  { keyType: 'ecdsa-sha2-nistp521', name: 'nistp521', oid: '1.3.132.0.35', ecdsa: p521 },
];

export function createRsaPublicKey(modulus: bigint, publicExponent: bigint): RsaPublicKey {
  const bitCount = bitLen(modulus);
  if (bitCount < MIN_RSA_BITS || bitCount > MAX_RSA_BITS) {
    const message = `RSA bitCount ${bitCount} is outside ${MIN_RSA_BITS} to ${MAX_RSA_BITS}`;
    throw new AppError('keyTypeUnsupported', message);
  }
  return { kind: 'rsa', modulus, publicExponent };
}

/** Reads the curve name that follows the ECDSA `keyType` (RFC 5656, section 3.1). */
export function readEcdsaCurve(reader: WireReader, keyType: string): EcdsaCurve {
  const curve = ECDSA_CURVES.find((candidate) => candidate.keyType === keyType);
  if (curve?.name !== reader.readText()) {
    throw new AppError('keyTypeUnsupported', `keyType ${keyType} is not supported`);
  }
  return curve;
}

export function getKeyType(key: PublicKey): string {
  if (key.kind === 'ecdsa') {
    return key.curve.keyType;
  }
  return key.kind === 'rsa' ? RSA_KEY_TYPE : ED25519_KEY_TYPE;
}

/** RFC 4253, section 6.6. */
export function encodePublicKey(key: PublicKey): Uint8Array {
  switch (key.kind) {
    case 'ed25519':
      return encodeFields(ED25519_KEY_TYPE, key.point);
    case 'ecdsa':
      return encodeFields(key.curve.keyType, key.curve.name, key.point);
    case 'rsa':
      return encodeFields(RSA_KEY_TYPE, key.publicExponent, key.modulus);
  }
}

export function parsePublicKey(blob: Uint8Array): PublicKey {
  const reader = new WireReader(blob.subarray(0, MAX_PUBLIC_KEY_BYTES));
  const keyType = reader.readText();
  if (keyType === ED25519_KEY_TYPE) {
    return { kind: 'ed25519', point: reader.readBytes() };
  }
  if (keyType === RSA_KEY_TYPE) {
    const publicExponent = reader.readMpint();
    return createRsaPublicKey(reader.readMpint(), publicExponent);
  }
  return { kind: 'ecdsa', curve: readEcdsaCurve(reader, keyType), point: reader.readBytes() };
}

/** Returns what `ssh-keygen -l` prints for the public key `blob`. */
export function getFingerprint(blob: Uint8Array): string {
  return `SHA256:${encodeBase64(sha256(blob)).replace(/=$/, '')}`;
}

export function formatPublicKeyLine(blob: Uint8Array, comment = ''): string {
  return `${new WireReader(blob).readText()} ${encodeBase64(blob)} ${comment}`.trim();
}

/** Takes a line that `formatPublicKeyLine` wrote. */
export function describePublicKeyLine(line: string) {
  const [keyType = '', encodedBlob = '', ...commentWords] = line.trim().split(' ');
  const fingerprint = getFingerprint(decodeBase64(encodedBlob));
  return { keyType, fingerprint, comment: commentWords.join(' ') };
}
