import { randomBytes } from '@noble/ciphers/utils.js';
import { clamp } from 'es-toolkit';
import { AppError } from '../../utils/appError';
import { decodeUtf8 } from '../../utils/encoding';
import type { DecodedFields, Field } from '../protobufFields';
import { decodeFields, encodeFields } from '../protobufFields';
import type { TerminalSize } from '../terminalTransport.types';

const PROTOCOL_VERSION = 2;
/** On the wire this is 2^64 - 1, which exceeds every other state number too. */
export const SHUTDOWN_STATE_NUMBER = Infinity;
const ENCODED_SHUTDOWN_STATE_NUMBER = -1;
const MAX_CHAFF_BYTES = 16;
const MAX_SCREEN_DIMENSION = 4_096;

const INSTRUCTION_FIELD = {
  protocolVersion: 1,
  oldNumber: 2,
  newNumber: 3,
  acknowledgedNumber: 4,
  throwawayNumber: 5,
  diff: 6,
  chaff: 7,
};

/** A diff is a list of entries. Each holds one message: data, a resize or an echo number. */
export const DIFF_FIELD = {
  entry: 1,
  data: 2,
  resize: 3,
  dataBytes: 4,
  resizeColumns: 5,
  resizeRows: 6,
  echo: 7,
  echoStateNumber: 8,
};

/** The sender's state `oldNumber` plus `diff` is its state `newNumber`. */
export interface StateUpdate {
  oldNumber: number;
  newNumber: number;
  /** The receiver deletes the states below this one. */
  throwawayNumber: number;
  diff: Uint8Array;
}

export interface Instruction extends StateUpdate {
  /** The highest of the receiver's states that the sender holds. */
  acknowledgedNumber: number;
}

export type InputEvent =
  { kind: 'keystroke'; bytes: Uint8Array } | { kind: 'resize'; size: TerminalSize };

export interface ScreenDiff {
  echoedStateNumber?: number;
  size?: TerminalSize;
  output: string;
}

/** A resize to zero rows or columns ends mosh-server. */
export function clampSize({ columns, rows }: TerminalSize): TerminalSize {
  return {
    columns: clamp(columns, 1, MAX_SCREEN_DIMENSION),
    rows: clamp(rows, 1, MAX_SCREEN_DIMENSION),
  };
}

function decodeMessage(message: Uint8Array): DecodedFields {
  return decodeFields(message, 'moshProtocolError');
}

function encodeStateNumber(stateNumber: number): number {
  return stateNumber === SHUTDOWN_STATE_NUMBER ? ENCODED_SHUTDOWN_STATE_NUMBER : stateNumber;
}

function decodeStateNumber(stateNumber: number): number {
  return stateNumber === ENCODED_SHUTDOWN_STATE_NUMBER ? SHUTDOWN_STATE_NUMBER : stateNumber;
}

/** Random padding, which hides from an observer how long a key's sequence is. */
function createChaff(): Uint8Array {
  const bytes = randomBytes(1 + MAX_CHAFF_BYTES);
  return bytes.subarray(1 + ((bytes[0] ?? 0) % bytes.length));
}

export function encodeInstruction(instruction: Instruction): Uint8Array {
  return encodeFields([
    [INSTRUCTION_FIELD.protocolVersion, PROTOCOL_VERSION],
    [INSTRUCTION_FIELD.oldNumber, instruction.oldNumber],
    [INSTRUCTION_FIELD.newNumber, encodeStateNumber(instruction.newNumber)],
    [INSTRUCTION_FIELD.acknowledgedNumber, encodeStateNumber(instruction.acknowledgedNumber)],
    [INSTRUCTION_FIELD.throwawayNumber, instruction.throwawayNumber],
    [INSTRUCTION_FIELD.diff, instruction.diff],
    [INSTRUCTION_FIELD.chaff, createChaff()],
  ]);
}

export function decodeInstruction(message: Uint8Array): Instruction {
  const { getInteger, getBytes } = decodeMessage(message);
  const protocolVersion = getInteger(INSTRUCTION_FIELD.protocolVersion);
  if (protocolVersion !== PROTOCOL_VERSION) {
    const errorMessage = `protocolVersion ${protocolVersion} is not ${PROTOCOL_VERSION}`;
    throw new AppError('moshProtocolError', errorMessage);
  }
  return {
    oldNumber: getInteger(INSTRUCTION_FIELD.oldNumber),
    newNumber: decodeStateNumber(getInteger(INSTRUCTION_FIELD.newNumber)),
    acknowledgedNumber: decodeStateNumber(getInteger(INSTRUCTION_FIELD.acknowledgedNumber)),
    throwawayNumber: getInteger(INSTRUCTION_FIELD.throwawayNumber),
    diff: getBytes(INSTRUCTION_FIELD.diff),
  };
}

export function encodeDiffEntry(fieldNumber: number, fields: Field[]): Field {
  return [DIFF_FIELD.entry, encodeFields([[fieldNumber, encodeFields(fields)]])];
}

/** Returns the messages with `fieldNumber` among the entries of `diff`. */
export function decodeDiffEntries(diff: Uint8Array, fieldNumber: number): DecodedFields[] {
  return decodeMessage(diff)
    .getRepeatedBytes(DIFF_FIELD.entry)
    .flatMap((entry) => decodeMessage(entry).getRepeatedBytes(fieldNumber))
    .map(decodeMessage);
}

function encodeInputEvent(event: InputEvent): Field {
  if (event.kind === 'keystroke') {
    return encodeDiffEntry(DIFF_FIELD.data, [[DIFF_FIELD.dataBytes, event.bytes]]);
  }
  return encodeDiffEntry(DIFF_FIELD.resize, [
    [DIFF_FIELD.resizeColumns, event.size.columns],
    [DIFF_FIELD.resizeRows, event.size.rows],
  ]);
}

export function encodeInputEvents(events: readonly InputEvent[]): Uint8Array {
  return encodeFields(events.map(encodeInputEvent));
}

function decodeSize({ getInteger }: DecodedFields): TerminalSize {
  const columns = getInteger(DIFF_FIELD.resizeColumns);
  const rows = getInteger(DIFF_FIELD.resizeRows);
  if (Math.min(columns, rows) < 1 || Math.max(columns, rows) > MAX_SCREEN_DIMENSION) {
    const message = `columns ${columns} or rows ${rows} is outside 1 to ${MAX_SCREEN_DIMENSION}`;
    throw new AppError('moshProtocolError', message);
  }
  return { columns, rows };
}

export function decodeScreenDiff(diff: Uint8Array): ScreenDiff {
  const [echo] = decodeDiffEntries(diff, DIFF_FIELD.echo);
  const [resize] = decodeDiffEntries(diff, DIFF_FIELD.resize);
  return {
    echoedStateNumber: echo?.getInteger(DIFF_FIELD.echoStateNumber),
    size: resize && decodeSize(resize),
    output: decodeDiffEntries(diff, DIFF_FIELD.data)
      .map(({ getBytes }) => decodeUtf8(getBytes(DIFF_FIELD.dataBytes)))
      .join(''),
  };
}
