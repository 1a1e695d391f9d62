import { secretbox } from '@noble/ciphers/salsa.js';
import { concatBytes, createView } from '@noble/hashes/utils.js';
import { toAppError } from '../../utils/appError';
import { encodeUtf8 } from '../../utils/encoding';
import type { EtPacket } from './et.types';

const NONCE_BYTES = 24;
const NONCE_DIRECTION_BYTES = { toServer: 0, toClient: 1 };
const ENCRYPTED_FLAG = 1;
const TYPE_OFFSET = 1;
const BOX_OFFSET = 2;

export interface PacketCipher {
  sealPacket: (packet: EtPacket) => Uint8Array;
  openPacket: (sealedPacket: Uint8Array) => EtPacket;
}

/** Each call uses the next nonce, so one cipher lasts as long as the session, across reconnects. */
export function createPacketCipher(
  passkey: string,
  direction: keyof typeof NONCE_DIRECTION_BYTES,
): PacketCipher {
  const key = encodeUtf8(passkey);
  let packetCount = 0;

  function createNextBox() {
    packetCount += 1;
    const nonce = new Uint8Array(NONCE_BYTES);
    createView(nonce).setBigUint64(0, BigInt(packetCount), true);
    nonce[NONCE_BYTES - 1] = NONCE_DIRECTION_BYTES[direction];
    return secretbox(key, nonce);
  }

  return {
    sealPacket: ({ type, payload }) =>
      concatBytes(Uint8Array.of(ENCRYPTED_FLAG, type), createNextBox().seal(payload)),
    openPacket(sealedPacket) {
      try {
        const payload = createNextBox().open(sealedPacket.subarray(BOX_OFFSET));
        return { type: createView(sealedPacket).getUint8(TYPE_OFFSET), payload };
      } catch (error) {
        throw toAppError(error, 'etProtocolError');
      }
    },
  };
}
