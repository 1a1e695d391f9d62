import { BinaryReader, BinaryWriter, WireType } from '@bufbuild/protobuf/wire';
import { toAppError } from '../../utils/appError';
import { decodeUtf8 } from '../../utils/encoding';
import type { TerminalSize } from '../terminalTransport.types';

/** Every 6.x and 7.x release speaks this version and ignores fields that it does not know. */
const PROTOCOL_VERSION = 6;
const KILL_COMMAND = 1;
const KILL_COMMAND_VERSION = 1;

/** Up to 7.0, a packet of a type unknown to etserver aborts it, with every user's sessions. */
export const PACKET_TYPE = {
  keepAlive: 0,
  terminalBuffer: 1,
  terminalInfo: 2,
  exitStatus: 12,
  initialResponse: 252,
  initialPayload: 253,
};

export const CONNECT_STATUS = { newClient: 1, returningClient: 2, invalidKey: 3 };

type Field = [fieldNumber: number, value: number | Uint8Array | string];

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
      writer.tag(fieldNumber, WireType.Varint).int32(value);
    } else if (typeof value === 'string') {
      writer.tag(fieldNumber, WireType.LengthDelimited).string(value);
    } else {
      writer.tag(fieldNumber, WireType.LengthDelimited).bytes(value);
    }
  }
  return writer.finish();
}

export function decodeFields(message: Uint8Array): DecodedFields {
  const integers = new Map<number, number>();
  const byteLists = new Map<number, Uint8Array[]>();
  const reader = new BinaryReader(message);
  try {
    while (reader.pos < reader.len) {
      const [fieldNumber, wireType] = reader.tag();
      if (wireType === WireType.Varint) {
        integers.set(fieldNumber, reader.int32());
      } else if (wireType === WireType.LengthDelimited) {
        const byteList = byteLists.get(fieldNumber) ?? [];
        byteList.push(reader.bytes());
        byteLists.set(fieldNumber, byteList);
      } else {
        reader.skip(wireType, fieldNumber);
      }
    }
  } catch (error) {
    throw toAppError(error, 'etProtocolError');
  }
  return {
    getInteger: (fieldNumber) => integers.get(fieldNumber) ?? 0,
    getBytes: (fieldNumber) => byteLists.get(fieldNumber)?.[0] ?? new Uint8Array(0),
    getRepeatedBytes: (fieldNumber) => byteLists.get(fieldNumber) ?? [],
  };
}

/** Omits 7.1's optional challenge, which would add a round trip to every recovery. */
export function encodeConnectRequest(clientId: string): Uint8Array {
  return encodeFields([
    [1, clientId],
    [2, PROTOCOL_VERSION],
  ]);
}

export function decodeConnectResponse(message: Uint8Array): { status: number; errorText: string } {
  const fields = decodeFields(message);
  return { status: fields.getInteger(1), errorText: decodeUtf8(fields.getBytes(2)) };
}

export function encodeSequenceHeader(receivedCount: number): Uint8Array {
  return encodeFields([[1, receivedCount]]);
}

export function decodeSequenceHeader(message: Uint8Array): number {
  return decodeFields(message).getInteger(1);
}

export function encodeCatchUp(sealedPackets: readonly Uint8Array[]): Uint8Array {
  return encodeFields(sealedPackets.map((sealedPacket) => [1, sealedPacket]));
}

export function decodeCatchUp(message: Uint8Array): Uint8Array[] {
  return decodeFields(message).getRepeatedBytes(1);
}

/** Field 1 is `jumphost`, and field 6 is `supports_exit_status`. */
export function encodeInitialPayload(): Uint8Array {
  return encodeFields([
    [1, 0],
    [6, 1],
  ]);
}

export function decodeInitialResponse(payload: Uint8Array): { errorText: string } {
  return { errorText: decodeUtf8(decodeFields(payload).getBytes(1)) };
}

export function encodeTerminalBuffer(bytes: Uint8Array): Uint8Array {
  return encodeFields([[1, bytes]]);
}

export function decodeTerminalBuffer(payload: Uint8Array): Uint8Array {
  return decodeFields(payload).getBytes(1);
}

function getSizeFields({ rows, columns }: TerminalSize): Field[] {
  return [
    [2, rows],
    [3, columns],
  ];
}

export function encodeTerminalInfo(size: TerminalSize): Uint8Array {
  return encodeFields(getSizeFields(size));
}

/** A `terminalInfo` payload that ends the session on 7.1 and later, and only resizes before. */
export function encodeKillRequest(size: TerminalSize): Uint8Array {
  return encodeFields([...getSizeFields(size), [6, KILL_COMMAND], [7, KILL_COMMAND_VERSION]]);
}

export function decodeExitStatus(payload: Uint8Array): number {
  return decodeFields(payload).getInteger(1);
}
