import { poly1305 } from '@noble/ciphers/_poly1305.js';
import { chacha20orig } from '@noble/ciphers/chacha.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { concatBytes, createView } from '@noble/hashes/utils.js';
import type { CryptoProvider } from '../../cryptoProvider.types';
import { createProtocolError } from '../sshErrors';
import { encodeFields, UINT32_BYTES } from '../wire';
import type { CipherSuite, MacAlgorithm } from './cipherAlgorithms';
import { CHACHA_KEY_BYTES } from './cipherAlgorithms';

const MIN_BLOCK_BYTES = 8;
const AES_BLOCK_BYTES = 16;
const AEAD_TAG_BYTES = 16;
const GCM_NONCE_BYTES = 12;

/** One direction's encryption. A packet is a 4-byte length `header` and a padded `body`. */
export interface PacketCipher {
  blockBytes: number;
  tagBytes: number;
  /** Whether `header` counts towards the multiple of `blockBytes` that padding has to reach. */
  isHeaderAligned: boolean;
  /** Returns the parts to write, in order. */
  sealPacket: (sequenceNumber: number, header: Uint8Array, body: Uint8Array) => Uint8Array[];
  decryptHeader: (sequenceNumber: number, header: Uint8Array) => Uint8Array;
  /** `header` is as it was received. Throws if the tag at the end of `sealed` does not verify. */
  openBody: (sequenceNumber: number, header: Uint8Array, sealed: Uint8Array) => Uint8Array;
}

export type KeyPurpose = 'iv' | 'encryption' | 'integrity';

interface CipherContext {
  crypto: CryptoProvider;
  deriveKey: (purpose: KeyPurpose, byteCount: number) => Uint8Array;
}

export const PLAINTEXT_CIPHER: PacketCipher = {
  blockBytes: MIN_BLOCK_BYTES,
  tagBytes: 0,
  isHeaderAligned: true,
  sealPacket: (_sequenceNumber, header, body) => [header, body],
  decryptHeader: (_sequenceNumber, header) => header,
  openBody: (_sequenceNumber, _header, sealed) => sealed,
};

function verifyTag(expectedTag: Uint8Array, sealed: Uint8Array): void {
  if (!equalBytes(expectedTag, sealed.subarray(-expectedTag.length))) {
    throw createProtocolError('packet authentication tag does not verify');
  }
}

/** RFC 5647, with OpenSSH's negotiation. */
function createGcmCipher({ crypto, deriveKey }: CipherContext, keyBytes: number): PacketCipher {
  const key = deriveKey('encryption', keyBytes);
  const nextNonce = deriveKey('iv', GCM_NONCE_BYTES);
  const counterView = createView(nextNonce.subarray(UINT32_BYTES));

  function takeParameters(associatedData: Uint8Array) {
    const nonce = nextNonce.slice();
    counterView.setBigUint64(0, counterView.getBigUint64(0) + 1n);
    return { key, nonce, associatedData };
  }

  return {
    blockBytes: AES_BLOCK_BYTES,
    tagBytes: AEAD_TAG_BYTES,
    isHeaderAligned: false,
    sealPacket: (_sequenceNumber, header, body) => [
      header,
      crypto.encryptAesGcm(takeParameters(header), body),
    ],
    decryptHeader: PLAINTEXT_CIPHER.decryptHeader,
    openBody: (_sequenceNumber, header, sealed) =>
      crypto.decryptAesGcm(takeParameters(header), sealed),
  };
}

/** RFC 4344 with the MACs of RFC 6668, or their encrypt-then-MAC forms from OpenSSH. */
function createCtrCipher(
  { crypto, deriveKey }: CipherContext,
  keyBytes: number,
  { hash, digestBytes, isEncryptThenMac }: MacAlgorithm,
): PacketCipher {
  const macKey = deriveKey('integrity', digestBytes);
  const aes = crypto.createAesCtrCipher(
    deriveKey('encryption', keyBytes),
    deriveKey('iv', AES_BLOCK_BYTES),
  );
  let plainHeader: Uint8Array = new Uint8Array();

  function computeTag(sequenceNumber: number, header: Uint8Array, body: Uint8Array): Uint8Array {
    const hmac = crypto.createHmac(hash, macKey);
    hmac.update(concatBytes(encodeFields(sequenceNumber), header));
    hmac.update(body);
    return hmac.digest();
  }

  const transformHeader = (header: Uint8Array) => (isEncryptThenMac ? header : aes.update(header));

  return {
    blockBytes: AES_BLOCK_BYTES,
    tagBytes: digestBytes,
    isHeaderAligned: !isEncryptThenMac,
    sealPacket(sequenceNumber, header, body) {
      const sentHeader = transformHeader(header);
      const ciphertext = aes.update(body);
      const tag = computeTag(sequenceNumber, header, isEncryptThenMac ? ciphertext : body);
      return [sentHeader, ciphertext, tag];
    },
    decryptHeader(_sequenceNumber, header) {
      plainHeader = transformHeader(header);
      return plainHeader;
    },
    openBody(sequenceNumber, _header, sealed) {
      const ciphertext = sealed.subarray(0, -digestBytes);
      const body = aes.update(ciphertext);
      const authenticatedBody = isEncryptThenMac ? ciphertext : body;
      verifyTag(computeTag(sequenceNumber, plainHeader, authenticatedBody), sealed);
      return body;
    },
  };
}

/** OpenSSH's PROTOCOL.chacha20poly1305: block 0 keys Poly1305, and the body starts at block 1. */
function createChachaCipher({ deriveKey }: CipherContext, keyBytes: number): PacketCipher {
  const keys = deriveKey('encryption', keyBytes);
  const bodyKey = keys.subarray(0, CHACHA_KEY_BYTES);
  const headerKey = keys.subarray(CHACHA_KEY_BYTES);

  const getNonce = (sequenceNumber: number) => encodeFields(0, sequenceNumber);
  const transformHeader = (sequenceNumber: number, header: Uint8Array) =>
    chacha20orig(headerKey, getNonce(sequenceNumber), header);
  const transformBody = (sequenceNumber: number, body: Uint8Array) =>
    chacha20orig(bodyKey, getNonce(sequenceNumber), body, undefined, 1);

  function computeTag(sequenceNumber: number, header: Uint8Array, body: Uint8Array): Uint8Array {
    const key = chacha20orig(bodyKey, getNonce(sequenceNumber), new Uint8Array(CHACHA_KEY_BYTES));
    return poly1305(concatBytes(header, body), key);
  }

  return {
    blockBytes: MIN_BLOCK_BYTES,
    tagBytes: AEAD_TAG_BYTES,
    isHeaderAligned: false,
    sealPacket(sequenceNumber, header, body) {
      const sentHeader = transformHeader(sequenceNumber, header);
      const ciphertext = transformBody(sequenceNumber, body);
      return [sentHeader, ciphertext, computeTag(sequenceNumber, sentHeader, ciphertext)];
    },
    decryptHeader: transformHeader,
    openBody(sequenceNumber, header, sealed) {
      const ciphertext = sealed.subarray(0, -AEAD_TAG_BYTES);
      verifyTag(computeTag(sequenceNumber, header, ciphertext), sealed);
      return transformBody(sequenceNumber, ciphertext);
    },
  };
}

export function createPacketCipher(suite: CipherSuite, context: CipherContext): PacketCipher {
  switch (suite.mode) {
    case 'gcm':
      return createGcmCipher(context, suite.keyBytes);
    case 'ctr':
      return createCtrCipher(context, suite.keyBytes, suite.mac);
    case 'chacha':
      return createChachaCipher(context, suite.keyBytes);
  }
}
