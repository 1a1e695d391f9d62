import { ed25519 } from '@noble/curves/ed25519.js';
import { AppError } from '../../../utils/appError';
import type { EcdsaCurve, PrivateKey, RsaPrivateKey } from './key.types';
import { createRsaPublicKey } from './publicKey';

export function createEd25519Key(secretKey: Uint8Array): PrivateKey {
  return { kind: 'ed25519', secretKey, point: ed25519.getPublicKey(secretKey) };
}

export function createEcdsaKey(curve: EcdsaCurve, scalar: bigint): PrivateKey {
  const secretKey = curve.ecdsa.Point.Fn.toBytes(scalar);
  return { kind: 'ecdsa', curve, secretKey, point: curve.ecdsa.getPublicKey(secretKey, false) };
}

/** Checks `numbers` against each other, since a signature from a damaged key can leak a prime. */
export function createRsaKey(numbers: Omit<RsaPrivateKey, 'kind'>): PrivateKey {
  const { modulus, publicExponent, privateExponent, prime1, prime2, coefficient } = numbers;
  const publicKey = createRsaPublicKey(modulus, publicExponent);
  const isConsistent =
    prime1 * prime2 === modulus &&
    (coefficient * prime2) % prime1 === 1n &&
    [prime1, prime2].every((prime) => (publicExponent * privateExponent) % (prime - 1n) === 1n);
  if (!isConsistent) {
    throw new AppError('keyDamaged', 'the RSA primes and exponents do not match the modulus');
  }
  return { ...numbers, ...publicKey };
}
