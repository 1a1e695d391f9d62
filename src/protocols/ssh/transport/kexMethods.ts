import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { p256 } from '@noble/curves/nist.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { ml_kem768 as mlKem768 } from '@noble/post-quantum/ml-kem.js';
import type { WireField } from '../wire';

const X25519_KEY_BYTES = 32;
/**
 * @noble builds a curve's tables during the first handshake of a launch. Its default of 6 bits
 * suits thousands of operations, and doubles the CPU time of that handshake.
 */
const PRECOMPUTE_WINDOW_BITS = 3;

ed25519.Point.BASE.precompute(PRECOMPUTE_WINDOW_BITS);
p256.Point.BASE.precompute(PRECOMPUTE_WINDOW_BITS);

export interface KeyShare {
  publicKey: Uint8Array;
  /** Throws if `serverPublicKey` has the wrong length, is off the curve or has a low order. */
  computeSharedSecret: (serverPublicKey: Uint8Array) => WireField;
}

/** Every method here uses SHA-256 and the two messages of RFC 5656, section 4. */
export interface KexMethod {
  name: string;
  generateKeyShare: () => KeyShare;
}

/** draft-ietf-sshm-mlkem-hybrid-kex, which encodes the secret as a string and not as an mpint. */
function generateHybridShare(): KeyShare {
  const kemKeys = mlKem768.keygen();
  const curveKeys = x25519.keygen();
  return {
    publicKey: concatBytes(kemKeys.publicKey, curveKeys.publicKey),
    computeSharedSecret(serverPublicKey) {
      const ciphertext = serverPublicKey.subarray(0, -X25519_KEY_BYTES);
      const serverPoint = serverPublicKey.subarray(-X25519_KEY_BYTES);
      const kemSecret = mlKem768.decapsulate(ciphertext, kemKeys.secretKey);
      const curveSecret = x25519.getSharedSecret(curveKeys.secretKey, serverPoint);
      return sha256(concatBytes(kemSecret, curveSecret));
    },
  };
}

/** RFC 8731. */
function generateX25519Share(): KeyShare {
  const { secretKey, publicKey } = x25519.keygen();
  return {
    publicKey,
    computeSharedSecret: (serverPublicKey) =>
      bytesToNumberBE(x25519.getSharedSecret(secretKey, serverPublicKey)),
  };
}

/** RFC 5656. The secret is the x coordinate, which follows the compressed point's prefix byte. */
function generateP256Share(): KeyShare {
  const secretKey = p256.utils.randomSecretKey();
  return {
    publicKey: p256.getPublicKey(secretKey, false),
    computeSharedSecret: (serverPublicKey) =>
      bytesToNumberBE(p256.getSharedSecret(secretKey, serverPublicKey).subarray(1)),
  };
}

/** In order of preference. */
export const KEX_METHODS: readonly KexMethod[] = [
  { name: 'mlkem768x25519-sha256', generateKeyShare: generateHybridShare },
  { name: 'curve25519-sha256', generateKeyShare: generateX25519Share },
  { name: 'curve25519-sha256@libssh.org', generateKeyShare: generateX25519Share },
  { name: 'ecdh-sha2-nistp256', generateKeyShare: generateP256Share },
];
