import { decodeUtf8 } from '../../utils/encoding';
import type { DecodedFields, Field } from '../protobufFields';
import { decodeFields, encodeFields } from '../protobufFields';
import type { TerminalSize } from '../terminalTransport.types';

/** Every 6.x and 7.x release speaks this version and ignores fields that it does not know. */
const PROTOCOL_VERSION = 6;
const KILL_COMMAND = 1;
const KILL_COMMAND_VERSION = 1;

/** Up to 7.0, a packet of a type unknown to etserver aborts it, with every user's sessions. */
export const PACKET_TYPE = {
  keepalive: 0,
  terminalBuffer: 1,
  terminalInfo: 2,
  exitStatus: 12,
  initialResponse: 252,
  initialPayload: 253,
};

export const CONNECT_STATUS = { newClient: 1, returningClient: 2, invalidKey: 3 };

export function decodeMessage(message: Uint8Array): DecodedFields {
  return decodeFields(message, 'etProtocolError');
}

/** Omits 7.1's optional challenge, which would add a round trip to every recovery. */
export function encodeConnectRequest(clientId: string): Uint8Array {
  return encodeFields([
    [1, clientId],
    [2, PROTOCOL_VERSION],
  ]);
}

export function decodeConnectResponse(message: Uint8Array): { status: number; errorText: string } {
  const fields = decodeMessage(message);
  return { status: fields.getInteger(1), errorText: decodeUtf8(fields.getBytes(2)) };
}

export function encodeSequenceHeader(receivedCount: number): Uint8Array {
  return encodeFields([[1, receivedCount]]);
}

export function decodeSequenceHeader(message: Uint8Array): number {
  return decodeMessage(message).getInteger(1);
}

export function encodeCatchUp(sealedPackets: readonly Uint8Array[]): Uint8Array {
  return encodeFields(sealedPackets.map((sealedPacket) => [1, sealedPacket]));
}

export function decodeCatchUp(message: Uint8Array): Uint8Array[] {
  return decodeMessage(message).getRepeatedBytes(1);
}

/** Field 1 is `jumphost`, and field 6 is `supports_exit_status`. */
export function encodeInitialPayload(): Uint8Array {
  return encodeFields([
    [1, 0],
    [6, 1],
  ]);
}

export function decodeInitialResponse(payload: Uint8Array): { errorText: string } {
  return { errorText: decodeUtf8(decodeMessage(payload).getBytes(1)) };
}

export function encodeTerminalBuffer(bytes: Uint8Array): Uint8Array {
  return encodeFields([[1, bytes]]);
}

export function decodeTerminalBuffer(payload: Uint8Array): Uint8Array {
  return decodeMessage(payload).getBytes(1);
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
  return decodeMessage(payload).getInteger(1);
}
