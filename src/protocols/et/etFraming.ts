import { concatBytes, createView } from '@noble/hashes/utils.js';
import type { FrameFormat } from '../frameReader';

const UINT32_RANGE = 2 ** 32;

/** Cleartext protobuf after a 64-bit little-endian length. */
export const HANDSHAKE_FORMAT: FrameFormat = {
  headerBytes: 8,
  readLength: (header) => header.getUint32(0, true) + header.getUint32(4, true) * UINT32_RANGE,
  maxLength: 4 * 1024,
  overflowCode: 'etProtocolError',
};

/** A sealed packet after a 32-bit big-endian length. etserver sends about 16 KiB at most. */
export const PACKET_FORMAT: FrameFormat = {
  headerBytes: 4,
  readLength: (header) => header.getUint32(0),
  maxLength: 1024 * 1024,
  overflowCode: 'etProtocolError',
};

export function encodeHandshakeFrame(message: Uint8Array): Uint8Array {
  const header = new Uint8Array(HANDSHAKE_FORMAT.headerBytes);
  createView(header).setUint32(0, message.length, true);
  return concatBytes(header, message);
}

export function encodePacketFrame(sealedPacket: Uint8Array): Uint8Array {
  const header = new Uint8Array(PACKET_FORMAT.headerBytes);
  createView(header).setUint32(0, sealedPacket.length);
  return concatBytes(header, sealedPacket);
}
