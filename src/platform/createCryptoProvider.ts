import { concatBytes } from '@noble/hashes/utils.js';
import type { CryptoProvider, HashAlgorithm } from '../protocols/cryptoProvider.types';

const GCM_TAG_BYTES = 16;
const AES_128_KEY_BYTES = 16;
/** scrypt needs 128 * N * r bytes; twice that leaves room for OpenSSL's own buffers. */
const SCRYPT_MEMORY_FACTOR = 256;

type AesGcmName = 'aes-128-gcm' | 'aes-256-gcm';

interface Digest {
  update(bytes: Uint8Array): unknown;
  digest(): Uint8Array;
}

interface Cipher<Bytes> {
  setAAD(bytes: Bytes): unknown;
  update(bytes: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The part of Node's crypto API that react-native-quick-crypto has too. `Bytes` is its Buffer. */
interface NodeStyleCrypto<Bytes extends Uint8Array> {
  createHash(algorithm: HashAlgorithm): Digest;
  createHmac(algorithm: HashAlgorithm, key: Bytes): Digest;
  createCipheriv(
    name: AesGcmName,
    key: Bytes,
    iv: Bytes,
  ): Cipher<Bytes> & { getAuthTag(): Uint8Array };
  createCipheriv(name: string, key: Bytes, iv: Bytes): Pick<Cipher<Bytes>, 'update'>;
  createDecipheriv(
    name: AesGcmName,
    key: Bytes,
    iv: Bytes,
  ): Cipher<Bytes> & { setAuthTag(tag: Bytes): unknown };
  createSign(algorithm: HashAlgorithm): {
    update(bytes: Bytes): unknown;
    sign(key: { key: Bytes; format: 'der'; type: 'pkcs8' }): Uint8Array;
  };
  createVerify(algorithm: HashAlgorithm): {
    update(bytes: Bytes): unknown;
    verify(key: { key: Bytes; format: 'der'; type: 'spki' }, signature: Bytes): boolean;
  };
  scrypt(
    passphrase: Bytes,
    salt: Bytes,
    keyLength: number,
    options: { N: number; r: number; p: number; maxmem: number },
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
}

function getAesGcmName(key: Uint8Array): AesGcmName {
  return key.length === AES_128_KEY_BYTES ? 'aes-128-gcm' : 'aes-256-gcm';
}

/** `toBuffer` converts to the Buffer class that `crypto` expects. */
export function createCryptoProvider<Bytes extends Uint8Array>(
  crypto: NodeStyleCrypto<NoInfer<Bytes>>,
  toBuffer: (bytes: Uint8Array) => Bytes,
): CryptoProvider {
  function wrapDigest(digest: Digest) {
    return {
      update(bytes: Uint8Array) {
        digest.update(toBuffer(bytes));
      },
      digest: () => Uint8Array.from(digest.digest()),
    };
  }

  return {
    createHash: (algorithm) => wrapDigest(crypto.createHash(algorithm)),
    createHmac: (algorithm, key) => wrapDigest(crypto.createHmac(algorithm, toBuffer(key))),
    createAesCtrCipher(key, initialCounter) {
      const name = `aes-${key.length * 8}-ctr`;
      const cipher = crypto.createCipheriv(name, toBuffer(key), toBuffer(initialCounter));
      return { update: (bytes) => new Uint8Array(cipher.update(toBuffer(bytes))) };
    },
    encryptAesGcm({ key, nonce, associatedData }, plaintext) {
      const cipher = crypto.createCipheriv(getAesGcmName(key), toBuffer(key), toBuffer(nonce));
      cipher.setAAD(toBuffer(associatedData));
      return concatBytes(cipher.update(toBuffer(plaintext)), cipher.final(), cipher.getAuthTag());
    },
    decryptAesGcm({ key, nonce, associatedData }, sealed) {
      if (sealed.length < GCM_TAG_BYTES) {
        throw new RangeError(
          `sealed.length ${sealed.length} is below GCM_TAG_BYTES ${GCM_TAG_BYTES}`,
        );
      }
      const decipher = crypto.createDecipheriv(getAesGcmName(key), toBuffer(key), toBuffer(nonce));
      decipher.setAAD(toBuffer(associatedData));
      decipher.setAuthTag(toBuffer(sealed.subarray(-GCM_TAG_BYTES)));
      const plaintext = decipher.update(toBuffer(sealed.subarray(0, -GCM_TAG_BYTES)));
      // This verifies the tag. GCM buffers nothing, so `plaintext` is complete and needs no copy.
      decipher.final();
      return new Uint8Array(plaintext.buffer, plaintext.byteOffset, plaintext.length);
    },
    signRsa: (algorithm, pkcs8Der, data) =>
      new Promise((resolve) => {
        const signer = crypto.createSign(algorithm);
        signer.update(toBuffer(data));
        const signature = signer.sign({ key: toBuffer(pkcs8Der), format: 'der', type: 'pkcs8' });
        resolve(new Uint8Array(signature));
      }),
    verifyRsa: (algorithm, spkiDer, data, signature) =>
      new Promise((resolve) => {
        const verifier = crypto.createVerify(algorithm);
        verifier.update(toBuffer(data));
        const key = toBuffer(spkiDer);
        resolve(verifier.verify({ key, format: 'der', type: 'spki' }, toBuffer(signature)));
      }),
    deriveScryptKey: (passphrase, { salt, cost, blockSize, parallelization, keyLength }) =>
      new Promise((resolve, reject) => {
        const maxmem = SCRYPT_MEMORY_FACTOR * cost * blockSize;
        const options = { N: cost, r: blockSize, p: parallelization, maxmem };
        crypto.scrypt(toBuffer(passphrase), toBuffer(salt), keyLength, options, (error, key) => {
          if (key) {
            resolve(new Uint8Array(key));
          } else {
            reject(error ?? new Error(`scrypt returned no key for cost ${cost}`));
          }
        });
      }),
  };
}
