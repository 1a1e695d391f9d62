import { concatBytes, createView, randomBytes } from '@noble/hashes/utils.js';
import { createByteQueue } from '../../byteQueue';
import { createProtocolError } from '../sshErrors';
import { encodeFields, UINT32_BYTES } from '../wire';
import type { PacketCipher } from './packetCiphers';
import { PLAINTEXT_CIPHER } from './packetCiphers';

/** OpenSSH's own limit. */
export const MAX_PACKET_BYTES = 256 * 1024;
/** Bounds what a server can send while its host key is being verified and no packet is read. */
export const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;
const MIN_PADDING_BYTES = 4;

export interface ReceivedPacket {
  sequenceNumber: number;
  payload: Uint8Array;
}

function getBlockRemainder(cipher: PacketCipher, bodyByteCount: number): number {
  return (bodyByteCount + (cipher.isHeaderAligned ? UINT32_BYTES : 0)) % cipher.blockBytes;
}

/** The state of one direction of the binary packet protocol (RFC 4253, section 6). */
class PacketCodec {
  protected cipher = PLAINTEXT_CIPHER;
  protected sequenceNumber = 0;
  byteCountSinceRekey = 0;

  /** Strict key exchange restarts the sequence numbers with each new key. */
  setCipher(cipher: PacketCipher, isStrictKex: boolean): void {
    this.cipher = cipher;
    this.byteCountSinceRekey = 0;
    if (isStrictKex) {
      this.sequenceNumber = 0;
    }
  }

  /** Returns the sequence number of the counted packet. */
  protected countPacket(byteCount: number): number {
    const { sequenceNumber } = this;
    this.sequenceNumber = (sequenceNumber + 1) >>> 0;
    this.byteCountSinceRekey += byteCount;
    return sequenceNumber;
  }
}

export class PacketEncoder extends PacketCodec {
  /** Returns the parts to write, in order. */
  encodePacket(payload: Uint8Array): Uint8Array[] {
    const { cipher } = this;
    const remainder = getBlockRemainder(cipher, 1 + payload.length + MIN_PADDING_BYTES);
    const paddingLength = MIN_PADDING_BYTES + ((cipher.blockBytes - remainder) % cipher.blockBytes);
    const body = concatBytes(Uint8Array.of(paddingLength), payload, randomBytes(paddingLength));
    return cipher.sealPacket(this.countPacket(body.length), encodeFields(body.length), body);
  }
}

function removePadding(body: Uint8Array): Uint8Array {
  const paddingLength = body[0] ?? 0;
  if (paddingLength < MIN_PADDING_BYTES || 1 + paddingLength >= body.length) {
    throw createProtocolError(
      `paddingLength ${paddingLength} is invalid for packetLength ${body.length}`,
    );
  }
  return body.subarray(1, -paddingLength);
}

export class PacketDecoder extends PacketCodec {
  private readonly queue = createByteQueue();
  private bufferedByteCount = 0;
  private pendingPacket?: { header: Uint8Array; packetLength: number };

  appendBytes(bytes: Uint8Array): void {
    this.bufferedByteCount += bytes.length;
    if (this.bufferedByteCount > MAX_BUFFERED_BYTES) {
      throw createProtocolError(`unread input exceeds MAX_BUFFERED_BYTES ${MAX_BUFFERED_BYTES}`);
    }
    this.queue.appendBytes(bytes);
  }

  /** Returns `undefined` until a whole packet has been appended. */
  decodePacket(): ReceivedPacket | undefined {
    const packet = (this.pendingPacket ??= this.decodeHeader());
    const sealed = packet && this.queue.takeBytes(packet.packetLength + this.cipher.tagBytes);
    if (!sealed) {
      return undefined;
    }
    this.pendingPacket = undefined;
    this.bufferedByteCount -= UINT32_BYTES + sealed.length;
    const sequenceNumber = this.countPacket(packet.packetLength);
    const body = this.cipher.openBody(sequenceNumber, packet.header, sealed);
    return { sequenceNumber, payload: removePadding(body) };
  }

  private decodeHeader() {
    const header = this.queue.takeBytes(UINT32_BYTES);
    if (!header) {
      return undefined;
    }
    const { cipher } = this;
    const packetLength = createView(cipher.decryptHeader(this.sequenceNumber, header)).getUint32(0);
    if (packetLength > MAX_PACKET_BYTES) {
      throw createProtocolError(
        `packetLength ${packetLength} exceeds MAX_PACKET_BYTES ${MAX_PACKET_BYTES}`,
      );
    }
    if (getBlockRemainder(cipher, packetLength) !== 0) {
      throw createProtocolError(
        `packetLength ${packetLength} is not aligned to blockBytes ${cipher.blockBytes}`,
      );
    }
    return { header, packetLength };
  }
}
