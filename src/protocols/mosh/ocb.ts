import { ecb } from '@noble/ciphers/aes.js';
import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';

const BLOCK_BYTES = 16;
export const OCB_NONCE_BYTES = 12;
export const OCB_TAG_BYTES = 16;

interface OcbCipher {
  /** Returns the ciphertext followed by the tag. */
  encrypt: (nonce: Uint8Array, plaintext: Uint8Array) => Uint8Array;
  /** Returns undefined if the tag at the end of `sealed` does not verify. */
  decrypt: (nonce: Uint8Array, sealed: Uint8Array) => Uint8Array | undefined;
}

/** Returns `left` XOR the first `left.length` bytes of `right`. */
function xorBytes(left: Uint8Array, right: Uint8Array): Uint8Array {
  const result = new Uint8Array(left.length);
  for (let index = 0; index < left.length; index++) {
    result[index] = (left[index] ?? 0) ^ (right[index] ?? 0);
  }
  return result;
}

/** Returns the 128 bits of `bytes` that start at `bitOffset`, padded with zeros. */
function extractBlock(bytes: Uint8Array, bitOffset: number): Uint8Array {
  const source = bytes.subarray(bitOffset >> 3);
  const shift = bitOffset & 7;
  return new Uint8Array(BLOCK_BYTES).map(
    (_, index) => ((source[index] ?? 0) << shift) | ((source[index + 1] ?? 0) >> (8 - shift)),
  );
}

/** `double` of RFC 7253 section 2. */
function doubleBlock(block: Uint8Array): Uint8Array {
  const reduction = new Uint8Array(BLOCK_BYTES);
  reduction[BLOCK_BYTES - 1] = ((block[0] ?? 0) >> 7) * 0x87;
  return xorBytes(extractBlock(block, 1), reduction);
}

/** The XOR of all blocks of `plaintext`; a final partial block is padded with a 1 bit. */
function computeChecksum(plaintext: Uint8Array): Uint8Array {
  const checksum = new Uint8Array(BLOCK_BYTES);
  const partialLength = plaintext.length % BLOCK_BYTES;
  if (partialLength > 0) {
    checksum[partialLength] = 0x80;
  }
  for (let index = 0; index < plaintext.length; index++) {
    checksum[index % BLOCK_BYTES] = (checksum[index % BLOCK_BYTES] ?? 0) ^ (plaintext[index] ?? 0);
  }
  return checksum;
}

function countTrailingZeros(value: number): number {
  return 31 - Math.clz32(value & -value);
}

/** AES-OCB (RFC 7253) with a 96-bit nonce, a 128-bit tag and no associated data. */
export function createOcbCipher(key: Uint8Array): OcbCipher {
  const encipherBlocks = (blocks: Uint8Array) => ecb(key, { disablePadding: true }).encrypt(blocks);
  const decipherBlocks = (blocks: Uint8Array) => ecb(key, { disablePadding: true }).decrypt(blocks);
  // The RFC's L_*, L_$ and L_i.
  const partialBlockMask = encipherBlocks(new Uint8Array(BLOCK_BYTES));
  const tagMask = doubleBlock(partialBlockMask);
  const blockMasks: Uint8Array[] = [];

  function getBlockMask(level: number): Uint8Array {
    return (blockMasks[level] ??= doubleBlock(level === 0 ? tagMask : getBlockMask(level - 1)));
  }

  function getInitialOffset(nonce: Uint8Array): Uint8Array {
    const nonceBlock = concatBytes(Uint8Array.of(0, 0, 0, 1), nonce);
    const lastByte = nonceBlock[BLOCK_BYTES - 1] ?? 0;
    nonceBlock[BLOCK_BYTES - 1] = lastByte & 0xc0;
    const top = encipherBlocks(nonceBlock);
    const stretch = concatBytes(top, xorBytes(top.subarray(0, 8), top.subarray(1)));
    return extractBlock(stretch, lastByte & 0x3f);
  }

  /** The steps that sections 4.2 and 4.3 share. All whole blocks go through AES in one call. */
  function transformMessage(
    nonce: Uint8Array,
    input: Uint8Array,
    transformBlocks: (blocks: Uint8Array) => Uint8Array,
  ) {
    const blockCount = Math.floor(input.length / BLOCK_BYTES);
    const offsets = new Uint8Array(blockCount * BLOCK_BYTES);
    let offset = getInitialOffset(nonce);
    for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
      offset = xorBytes(offset, getBlockMask(countTrailingZeros(blockIndex + 1)));
      offsets.set(offset, blockIndex * BLOCK_BYTES);
    }
    const output = new Uint8Array(input.length);
    output.set(xorBytes(offsets, transformBlocks(xorBytes(offsets, input))));
    if (input.length > offsets.length) {
      offset = xorBytes(offset, partialBlockMask);
      output.set(xorBytes(input.subarray(offsets.length), encipherBlocks(offset)), offsets.length);
    }
    return { output, finalOffset: offset };
  }

  function computeTag(plaintext: Uint8Array, finalOffset: Uint8Array): Uint8Array {
    return encipherBlocks(xorBytes(xorBytes(computeChecksum(plaintext), finalOffset), tagMask));
  }

  return {
    encrypt(nonce, plaintext) {
      const { output, finalOffset } = transformMessage(nonce, plaintext, encipherBlocks);
      return concatBytes(output, computeTag(plaintext, finalOffset));
    },
    decrypt(nonce, sealed) {
      const ciphertext = sealed.subarray(0, -OCB_TAG_BYTES);
      const { output, finalOffset } = transformMessage(nonce, ciphertext, decipherBlocks);
      const tag = sealed.subarray(ciphertext.length);
      return equalBytes(tag, computeTag(output, finalOffset)) ? output : undefined;
    },
  };
}
