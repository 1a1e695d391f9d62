import { concatBytes, createView } from '@noble/ciphers/utils.js';
import { decodeBase64 } from '../../utils/encoding';
import type { Fragment } from './fragments';
import { createOcbCipher, OCB_NONCE_BYTES, OCB_TAG_BYTES } from './ocb';

const HEADER_BYTES = 8;
/** Two timestamps, the fragment id and the fragment index. */
const PLAINTEXT_HEADER_BYTES = 14;
const MIN_DATAGRAM_BYTES = HEADER_BYTES + PLAINTEXT_HEADER_BYTES + OCB_TAG_BYTES;
const MAX_DATAGRAM_BYTES = 2048;
const LAST_FRAGMENT_FLAG = 0x8000;
const NO_TIMESTAMP = 0xffff;
const DIRECTION_FLAGS = { toServer: 0, toClient: 0x80 };

type Direction = keyof typeof DIRECTION_FLAGS;

/** Milliseconds modulo 2^16. */
export interface Timestamps {
  timestamp?: number;
  timestampReply?: number;
}

interface Packet extends Timestamps {
  sequenceNumber: number;
  fragment: Fragment;
}

function setUint64(view: DataView, offset: number, value: number): void {
  view.setUint32(offset, Math.floor(value / 2 ** 32));
  view.setUint32(offset + 4, value % 2 ** 32);
}

/** Ignores the top bit, which in the header is the direction. */
function getUint63(view: DataView, offset: number): number {
  return (view.getUint32(offset) % 2 ** 31) * 2 ** 32 + view.getUint32(offset + 4);
}

function getTimestamp(view: DataView, offset: number): number | undefined {
  const timestamp = view.getUint16(offset);
  return timestamp === NO_TIMESTAMP ? undefined : timestamp;
}

function createNonce(header: Uint8Array): Uint8Array {
  return concatBytes(new Uint8Array(OCB_NONCE_BYTES - HEADER_BYTES), header);
}

function encodePlaintext({ timestamp, timestampReply, fragment }: Packet): Uint8Array {
  const plaintext = concatBytes(new Uint8Array(PLAINTEXT_HEADER_BYTES), fragment.bytes);
  const view = createView(plaintext);
  view.setUint16(0, timestamp ?? NO_TIMESTAMP);
  view.setUint16(2, timestampReply ?? NO_TIMESTAMP);
  setUint64(view, 4, fragment.id);
  view.setUint16(12, fragment.index | (fragment.isLast ? LAST_FRAGMENT_FLAG : 0));
  return plaintext;
}

function decodePlaintext(sequenceNumber: number, plaintext: Uint8Array): Packet {
  const view = createView(plaintext);
  const indexField = view.getUint16(12);
  return {
    sequenceNumber,
    timestamp: getTimestamp(view, 0),
    timestampReply: getTimestamp(view, 2),
    fragment: {
      id: getUint63(view, 4),
      index: indexField & ~LAST_FRAGMENT_FLAG,
      isLast: (indexField & LAST_FRAGMENT_FLAG) !== 0,
      bytes: plaintext.subarray(PLAINTEXT_HEADER_BYTES),
    },
  };
}

/** Converts between packets and encrypted datagrams. `key` is as printed by mosh-server. */
export function createPacketCodec(key: string) {
  const cipher = createOcbCipher(decodeBase64(`${key}==`));

  function encryptPacket(packet: Packet, direction: Direction): Uint8Array {
    const header = new Uint8Array(HEADER_BYTES);
    setUint64(createView(header), 0, packet.sequenceNumber);
    header[0] = DIRECTION_FLAGS[direction];
    return concatBytes(header, cipher.encrypt(createNonce(header), encodePlaintext(packet)));
  }

  /** Returns undefined unless `datagram` is authentic and was sent in `direction`. */
  function decryptPacket(datagram: Uint8Array, direction: Direction): Packet | undefined {
    const hasValidLength =
      datagram.length >= MIN_DATAGRAM_BYTES && datagram.length <= MAX_DATAGRAM_BYTES;
    if (!hasValidLength || datagram[0] !== DIRECTION_FLAGS[direction]) {
      return undefined;
    }
    const header = datagram.subarray(0, HEADER_BYTES);
    const plaintext = cipher.decrypt(createNonce(header), datagram.subarray(HEADER_BYTES));
    return plaintext && decodePlaintext(getUint63(createView(header), 0), plaintext);
  }

  return { encryptPacket, decryptPacket };
}
