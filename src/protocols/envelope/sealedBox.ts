import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { AppError } from '../../utils/appError';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../../utils/encoding';

/** Prepends a random 12-byte nonce, which gives the layout of CryptoKit's `SealedBox.combined`. */
const createCipher = managedNonce(gcm);

export function sealBytes(key: Uint8Array, associatedData: string, plaintext: Uint8Array): string {
  return encodeBase64(createCipher(key, encodeUtf8(associatedData)).encrypt(plaintext));
}

export function openBytes(key: Uint8Array, associatedData: string, envelope: string): Uint8Array {
  try {
    return createCipher(key, encodeUtf8(associatedData)).decrypt(decodeBase64(envelope));
  } catch (cause) {
    const message = `envelope is not authentic for associatedData ${associatedData}`;
    throw new AppError('envelopeInvalid', message, { cause });
  }
}
