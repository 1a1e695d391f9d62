import { BinaryReader, BinaryWriter, WireType } from '@bufbuild/protobuf/wire';
import type { ErrorCode } from '../types/error.types';
import { toAppError } from '../utils/appError';

/** A number is a signed varint, so -1 is also the largest uint64. */
export type Field = [fieldNumber: number, value: number | Uint8Array | string];

export interface DecodedFields {
  /** Returns 0 for an absent field, as protobuf does. */
  getInteger: (fieldNumber: number) => number;
  getBytes: (fieldNumber: number) => Uint8Array;
  getRepeatedBytes: (fieldNumber: number) => Uint8Array[];
}

export function encodeFields(fields: readonly Field[]): Uint8Array {
  const writer = new BinaryWriter();
  for (const [fieldNumber, value] of fields) {
    if (typeof value === 'number') {
      writer.tag(fieldNumber, WireType.Varint).int64(value);
    } else if (typeof value === 'string') {
      writer.tag(fieldNumber, WireType.LengthDelimited).string(value);
    } else {
      writer.tag(fieldNumber, WireType.LengthDelimited).bytes(value);
    }
  }
  return writer.finish();
}

/** Throws an AppError with `errorCode` if `message` is malformed. */
export function decodeFields(message: Uint8Array, errorCode: ErrorCode): DecodedFields {
  const integers = new Map<number, number>();
  const byteLists = new Map<number, Uint8Array[]>();
  const reader = new BinaryReader(message);
  try {
    while (reader.pos < reader.len) {
      const [fieldNumber, wireType] = reader.tag();
      if (wireType === WireType.Varint) {
        integers.set(fieldNumber, Number(reader.int64()));
      } else if (wireType === WireType.LengthDelimited) {
        const byteList = byteLists.get(fieldNumber) ?? [];
        byteList.push(reader.bytes());
        byteLists.set(fieldNumber, byteList);
      } else {
        reader.skip(wireType, fieldNumber);
      }
    }
  } catch (error) {
    throw toAppError(error, errorCode);
  }
  return {
    getInteger: (fieldNumber) => integers.get(fieldNumber) ?? 0,
    getBytes: (fieldNumber) => byteLists.get(fieldNumber)?.[0] ?? new Uint8Array(0),
    getRepeatedBytes: (fieldNumber) => byteLists.get(fieldNumber) ?? [],
  };
}
