import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { computeSha256Hex } from '../../utils/computeSha256Hex';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../../utils/encoding';

export const KEY_BYTES = 32;

/** KEY_BYTES bytes in base64. */
export const encodedKeySchema = z.string().regex(/^[A-Za-z0-9+/]{43}=$/);

export interface PairingKeys {
  pairingId: string;
  /** The host helper's bearer token. It is the only derived secret that the relay receives. */
  helperToken: string;
  /** Seals events and outcomes, from the computer to the phone. */
  eventKey: Uint8Array;
  /** Seals decisions, from the phone to the computer. */
  decisionKey: Uint8Array;
}

export function deriveKey(secret: Uint8Array, label: string, salt?: Uint8Array): Uint8Array {
  return hkdf(sha256, secret, salt, encodeUtf8(`holdfast/1/${label}`), KEY_BYTES);
}

/** Returns a new pairing secret in base64. */
export function createPairingSecret(): string {
  return encodeBase64(randomBytes(KEY_BYTES));
}

export function derivePairingKeys(pairingSecret: string): PairingKeys {
  const secret = decodeBase64(pairingSecret);
  const helperToken = bytesToHex(deriveKey(secret, 'helper-token'));
  return {
    pairingId: computeSha256Hex(encodeUtf8(helperToken)),
    helperToken,
    eventKey: deriveKey(secret, 'event-key'),
    decisionKey: deriveKey(secret, 'decision-key'),
  };
}
