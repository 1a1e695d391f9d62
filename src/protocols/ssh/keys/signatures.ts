import { ed25519 } from '@noble/curves/ed25519.js';
import { attemptAsync } from 'es-toolkit';
import type { CryptoProvider, HashAlgorithm } from '../../cryptoProvider.types';
import { encodeFields, WireReader } from '../wire';
import type { PrivateKey, PublicKey } from './key.types';
import {
  ECDSA_CURVES,
  ED25519_KEY_TYPE,
  getKeyType,
  parsePublicKey,
  RSA_KEY_TYPE,
} from './publicKey';
import { encodeRsaPkcs8, encodeRsaSpki } from './rsaDer';

/** Fits a signature of the largest RSA key, and bounds the cost of parsing an ECDSA one. */
const MAX_SIGNATURE_BYTES = 4 * 1024;

export interface SignatureAlgorithm {
  name: string;
  keyType: string;
}

interface SignedData {
  algorithm: SignatureAlgorithm;
  publicKeyBlob: Uint8Array;
  data: Uint8Array;
}

/** In order of preference. rsa-sha2-256 precedes rsa-sha2-512, which Dropbear lacks. */
export const SIGNATURE_ALGORITHMS: readonly SignatureAlgorithm[] = [
  { name: ED25519_KEY_TYPE, keyType: ED25519_KEY_TYPE },
  ...ECDSA_CURVES.map(({ keyType }) => ({ name: keyType, keyType })),
  { name: 'rsa-sha2-256', keyType: RSA_KEY_TYPE },
  { name: 'rsa-sha2-512', keyType: RSA_KEY_TYPE },
];

function getRsaHash({ name }: SignatureAlgorithm): HashAlgorithm {
  return name === 'rsa-sha2-512' ? 'sha512' : 'sha256';
}

/** Returns a signature in the wire format of RFC 8709, RFC 5656 or RFC 8332. */
export async function createSignature(
  crypto: CryptoProvider,
  key: PrivateKey,
  algorithm: SignatureAlgorithm,
  data: Uint8Array,
): Promise<Uint8Array> {
  switch (key.kind) {
    case 'ed25519':
      return encodeFields(algorithm.name, ed25519.sign(data, key.secretKey));
    case 'ecdsa': {
      const { ecdsa } = key.curve;
      const { r, s } = ecdsa.Signature.fromBytes(ecdsa.sign(data, key.secretKey));
      return encodeFields(algorithm.name, encodeFields(r, s));
    }
    case 'rsa': {
      const signature = await crypto.signRsa(getRsaHash(algorithm), encodeRsaPkcs8(key), data);
      return encodeFields(algorithm.name, signature);
    }
  }
}

function verifyWithKey(
  crypto: CryptoProvider,
  key: PublicKey,
  { algorithm, data }: SignedData,
  signature: Uint8Array,
): boolean | Promise<boolean> {
  switch (key.kind) {
    case 'ed25519':
      return ed25519.verify(signature, data, key.point, { zip215: false });
    case 'ecdsa': {
      const { ecdsa } = key.curve;
      const reader = new WireReader(signature);
      const compactBytes = new ecdsa.Signature(reader.readMpint(), reader.readMpint()).toBytes();
      return ecdsa.verify(compactBytes, data, key.point, { lowS: false });
    }
    case 'rsa':
      return crypto.verifyRsa(getRsaHash(algorithm), encodeRsaSpki(key), data, signature);
  }
}

/** Resolves with `false` also if the key or signature is malformed, or of another algorithm. */
export async function verifySignature(
  crypto: CryptoProvider,
  signedData: SignedData,
  signatureBlob: Uint8Array,
): Promise<boolean> {
  const [, isValid] = await attemptAsync(async () => {
    const key = parsePublicKey(signedData.publicKeyBlob);
    const reader = new WireReader(signatureBlob.subarray(0, MAX_SIGNATURE_BYTES));
    return (
      getKeyType(key) === signedData.algorithm.keyType &&
      reader.readText() === signedData.algorithm.name &&
      (await verifyWithKey(crypto, key, signedData, reader.readBytes()))
    );
  });
  return isValid === true;
}
