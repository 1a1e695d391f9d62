import type { ECDSA } from '@noble/curves/abstract/weierstrass.js';

export interface EcdsaCurve {
  keyType: string;
  name: string;
  oid: string;
  ecdsa: ECDSA;
}

interface Ed25519PublicKey {
  kind: 'ed25519';
  point: Uint8Array;
}

interface EcdsaPublicKey {
  kind: 'ecdsa';
  curve: EcdsaCurve;
  point: Uint8Array;
}

export interface RsaPublicKey {
  kind: 'rsa';
  modulus: bigint;
  publicExponent: bigint;
}

/** The field names of RFC 8017, appendix A.1.2. */
export interface RsaPrivateKey extends RsaPublicKey {
  privateExponent: bigint;
  prime1: bigint;
  prime2: bigint;
  coefficient: bigint;
}

export type PublicKey = Ed25519PublicKey | EcdsaPublicKey | RsaPublicKey;

export type PrivateKey =
  ((Ed25519PublicKey | EcdsaPublicKey) & { secretKey: Uint8Array }) | RsaPrivateKey;

export interface SshKeyPair {
  /** Unencrypted, in OpenSSH format. */
  privateKeyText: string;
  /** An authorized_keys line. */
  publicKeyLine: string;
  /** One line, which is empty if the key has no comment. */
  comment: string;
}

export interface KeyImportOptions {
  signal?: AbortSignal;
  /** Reports the finished share, from 0 to 1, of the passphrase's key derivation. */
  onProgress?: (fraction: number) => void;
}
