import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { hash as computeBcryptHash, HASHSIZE } from 'bcrypt-pbkdf';
import { delay } from 'es-toolkit';
import { AppError } from '../../../utils/appError';
import { encodeFields } from '../wire';
import type { KeyImportOptions } from './key.types';

/** ssh-keygen uses 16 or 24 and guides suggest 100. A phone takes minutes for this many. */
export const MAX_BCRYPT_ROUNDS = 1_000;

interface BcryptParameters {
  salt: Uint8Array;
  roundCount: number;
  byteCount: number;
}

/** OpenBSD's bcrypt_pbkdf. Unlike the library's loop, it yields to the event loop every round. */
export async function deriveBcryptKey(
  passphrase: Uint8Array,
  { salt, roundCount, byteCount }: BcryptParameters,
  { signal, onProgress }: KeyImportOptions,
): Promise<Uint8Array> {
  const passphraseDigest = sha512(passphrase);
  const blockCount = Math.ceil(byteCount / HASHSIZE);
  const key = new Uint8Array(blockCount * HASHSIZE);

  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    let roundInput: Uint8Array = concatBytes(salt, encodeFields(blockIndex + 1));
    for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
      await delay(0);
      if (signal?.aborted) {
        throw new AppError('cancelled', 'signal aborted the key derivation');
      }
      const roundOutput = new Uint8Array(HASHSIZE);
      computeBcryptHash(passphraseDigest, sha512(roundInput), roundOutput);
      // Unlike PBKDF2, the blocks are interleaved and not concatenated.
      roundOutput.forEach((byte, byteIndex) => {
        const keyIndex = byteIndex * blockCount + blockIndex;
        key[keyIndex] = (key[keyIndex] ?? 0) ^ byte;
      });
      roundInput = roundOutput;
      onProgress?.((blockIndex * roundCount + roundIndex + 1) / (blockCount * roundCount));
    }
  }
  return key.subarray(0, byteCount);
}
