import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { encodeUtf8 } from '../../../utils/encoding';
import type { CryptoProvider } from '../../cryptoProvider.types';
import type { WireField } from '../wire';
import { encodeFields } from '../wire';
import type { Direction, ServerProposal } from './negotiation';
import type { KeyPurpose, PacketCipher } from './packetCiphers';
import { createPacketCipher } from './packetCiphers';

const KEY_LABELS: Record<Direction, Record<KeyPurpose, string>> = {
  clientToServer: { iv: 'A', encryption: 'C', integrity: 'E' },
  serverToClient: { iv: 'B', encryption: 'D', integrity: 'F' },
};

interface KeyMaterial {
  sharedSecret: WireField;
  exchangeHash: Uint8Array;
  sessionId: Uint8Array;
}

/** RFC 4253, section 7.2. */
function deriveKey(material: KeyMaterial, label: string, byteCount: number): Uint8Array {
  const prefix = concatBytes(encodeFields(material.sharedSecret), material.exchangeHash);
  let key: Uint8Array = sha256(concatBytes(prefix, encodeUtf8(label), material.sessionId));
  while (key.length < byteCount) {
    key = concatBytes(key, sha256(concatBytes(prefix, key)));
  }
  return key.slice(0, byteCount);
}

/** Keys the negotiated cipher suite of `direction` from `material`. */
export function createSessionCipher(
  crypto: CryptoProvider,
  proposal: ServerProposal,
  material: KeyMaterial,
  direction: Direction,
): PacketCipher {
  return createPacketCipher(proposal.suites[direction], {
    crypto,
    deriveKey: (purpose, byteCount) =>
      deriveKey(material, KEY_LABELS[direction][purpose], byteCount),
  });
}
