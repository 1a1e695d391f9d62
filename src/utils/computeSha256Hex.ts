import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export function computeSha256Hex(bytes: Uint8Array): string {
  return bytesToHex(sha256(bytes));
}
