import { bytesToNumberBE, numberToVarBytesBE } from '@noble/curves/utils.js';
import { concatBytes, createView } from '@noble/hashes/utils.js';
import { decodeUtf8, encodeUtf8 } from '../../utils/encoding';
import { createProtocolError } from './sshErrors';

export const UINT32_BYTES = 4;
export const MAX_UINT32 = 0xffff_ffff;
const SIGN_BIT = 0x80;

/**
 * A value of RFC 4251, section 5: a number is a uint32, a bigint is a non-negative mpint, and text
 * or bytes are a string.
 */
export type WireField = boolean | number | bigint | string | Uint8Array;

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function encodeTwosComplement(value: bigint): Uint8Array {
  const magnitude = value === 0n ? new Uint8Array() : numberToVarBytesBE(value);
  return (magnitude[0] ?? 0) & SIGN_BIT ? concatBytes(Uint8Array.of(0), magnitude) : magnitude;
}

function encodeField(field: WireField): Uint8Array[] {
  switch (typeof field) {
    case 'boolean':
      return [Uint8Array.of(Number(field))];
    case 'number':
      return [encodeUint32(field)];
    case 'bigint':
      return encodeField(encodeTwosComplement(field));
    case 'string':
      return encodeField(encodeUtf8(field));
    default:
      return [encodeUint32(field.length), field];
  }
}

export function encodeFields(...fields: WireField[]): Uint8Array {
  return concatBytes(...fields.flatMap(encodeField));
}

export function encodeMessage(messageType: number, ...fields: WireField[]): Uint8Array {
  return concatBytes(Uint8Array.of(messageType), ...fields.flatMap(encodeField));
}

/** Reads fields without copying. Reading past the end throws the code `sshProtocolError`. */
export class WireReader {
  private readonly bytes: Uint8Array;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  get remainingByteCount(): number {
    return this.bytes.length - this.offset;
  }

  readRawBytes(byteCount: number): Uint8Array {
    if (byteCount > this.remainingByteCount) {
      throw createProtocolError(
        `byteCount ${byteCount} exceeds remainingByteCount ${this.remainingByteCount}`,
      );
    }
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }

  readByte(): number {
    return createView(this.readRawBytes(1)).getUint8(0);
  }

  readBoolean(): boolean {
    return this.readByte() !== 0;
  }

  readUint32(): number {
    return createView(this.readRawBytes(UINT32_BYTES)).getUint32(0);
  }

  readBytes(): Uint8Array {
    return this.readRawBytes(this.readUint32());
  }

  readText(): string {
    return decodeUtf8(this.readBytes());
  }

  readNameList(): string[] {
    return this.readText().split(',').filter(Boolean);
  }

  readMpint(): bigint {
    const bytes = this.readBytes();
    if ((bytes[0] ?? 0) & SIGN_BIT) {
      throw createProtocolError('mpint is negative');
    }
    return bytesToNumberBE(bytes);
  }
}

/** A received message whose `reader` is positioned after the type byte. */
export interface SshMessage {
  type: number;
  reader: WireReader;
}

export type SendMessage = (messageType: number, ...fields: WireField[]) => void;
