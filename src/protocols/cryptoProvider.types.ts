export type HashAlgorithm = 'sha256' | 'sha384' | 'sha512';

interface IncrementalHash {
  update: (bytes: Uint8Array) => void;
  digest: () => Uint8Array;
}

export interface StreamCipher {
  update: (bytes: Uint8Array) => Uint8Array;
}

/** The length of `key`, 16 or 32 bytes, selects AES-128 or AES-256. */
interface AesGcmParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

interface ScryptParameters {
  salt: Uint8Array;
  cost: number;
  blockSize: number;
  parallelization: number;
  keyLength: number;
}

/** The operations that are too slow in JavaScript on Hermes. Everything else uses @noble. */
export interface CryptoProvider {
  createHash: (algorithm: HashAlgorithm) => IncrementalHash;
  createHmac: (algorithm: HashAlgorithm, key: Uint8Array) => IncrementalHash;
  createAesCtrCipher: (key: Uint8Array, initialCounter: Uint8Array) => StreamCipher;
  /** Returns the ciphertext followed by the 16-byte tag. */
  encryptAesGcm: (parameters: AesGcmParameters, plaintext: Uint8Array) => Uint8Array;
  /** Throws if the tag at the end of `sealed` does not verify. */
  decryptAesGcm: (parameters: AesGcmParameters, sealed: Uint8Array) => Uint8Array;
  /** RSASSA-PKCS1-v1_5. */
  signRsa: (
    algorithm: HashAlgorithm,
    pkcs8Der: Uint8Array,
    data: Uint8Array,
  ) => Promise<Uint8Array>;
  verifyRsa: (
    algorithm: HashAlgorithm,
    spkiDer: Uint8Array,
    data: Uint8Array,
    signature: Uint8Array,
  ) => Promise<boolean>;
  deriveScryptKey: (passphrase: Uint8Array, parameters: ScryptParameters) => Promise<Uint8Array>;
}
