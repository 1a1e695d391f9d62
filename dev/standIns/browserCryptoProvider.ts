import { ctr, gcm } from '@noble/ciphers/aes.js';
import { bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type {
  CryptoProvider,
  HashAlgorithm,
  StreamCipher,
} from '../../src/protocols/cryptoProvider.types';

const AES_BLOCK_BYTES = 16;
const RSA_ALGORITHM = 'RSASSA-PKCS1-v1_5';
const HASHES = { sha256, sha384, sha512 };

/** @noble's CTR mode is single-use, so each update starts a new one at the current offset. */
function createAesCtrCipher(key: Uint8Array, initialCounter: Uint8Array): StreamCipher {
  const firstCounter = bytesToNumberBE(initialCounter);
  let byteOffset = 0;
  return {
    update(bytes) {
      const blockIndex = BigInt(Math.floor(byteOffset / AES_BLOCK_BYTES));
      const counter = BigInt.asUintN(AES_BLOCK_BYTES * 8, firstCounter + blockIndex);
      const padding = new Uint8Array(byteOffset % AES_BLOCK_BYTES);
      byteOffset += bytes.length;
      const cipher = ctr(key, numberToBytesBE(counter, AES_BLOCK_BYTES));
      return cipher.encrypt(concatBytes(padding, bytes)).subarray(padding.length);
    },
  };
}

function importRsaKey(format: 'pkcs8' | 'spki', der: Uint8Array, algorithm: HashAlgorithm) {
  const parameters = { name: RSA_ALGORITHM, hash: algorithm.replace('sha', 'SHA-') };
  const usage = format === 'pkcs8' ? 'sign' : 'verify';
  return crypto.subtle.importKey(format, new Uint8Array(der), parameters, false, [usage]);
}

/** Web Crypto is asynchronous and cannot stream, so it serves only RSA. */
export const browserCryptoProvider: CryptoProvider = {
  createHash: (algorithm) => HASHES[algorithm].create(),
  createHmac: (algorithm, key) => hmac.create(HASHES[algorithm], key),
  createAesCtrCipher,
  encryptAesGcm: ({ key, nonce, associatedData }, plaintext) =>
    gcm(key, nonce, associatedData).encrypt(plaintext),
  decryptAesGcm: ({ key, nonce, associatedData }, sealed) =>
    gcm(key, nonce, associatedData).decrypt(sealed),
  async signRsa(algorithm, pkcs8Der, data) {
    const key = await importRsaKey('pkcs8', pkcs8Der, algorithm);
    return new Uint8Array(await crypto.subtle.sign(RSA_ALGORITHM, key, data.slice()));
  },
  async verifyRsa(algorithm, spkiDer, data, signature) {
    const key = await importRsaKey('spki', spkiDer, algorithm);
    return crypto.subtle.verify(RSA_ALGORITHM, key, signature.slice(), data.slice());
  },
  deriveScryptKey: (passphrase, { salt, cost, blockSize, parallelization, keyLength }) =>
    scryptAsync(passphrase, salt, { N: cost, r: blockSize, p: parallelization, dkLen: keyLength }),
};
