import { bytesToHex } from '@noble/ciphers/utils.js';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { encodeScreenDiff } from '../../../test/support/mosh/createFakeMoshServer';
import { hasErrorCode } from '../../utils/appError';
import {
  decodeInstruction,
  decodeScreenDiff,
  encodeInputEvents,
  encodeInstruction,
  SHUTDOWN_STATE_NUMBER,
} from './messages';

const stateNumbers = fc.oneof(fc.maxSafeNat(), fc.constant(SHUTDOWN_STATE_NUMBER));
const instructions = fc.record({
  oldNumber: fc.maxSafeNat(),
  newNumber: stateNumbers,
  acknowledgedNumber: stateNumbers,
  throwawayNumber: fc.maxSafeNat(),
  diff: fc.uint8Array(),
});

it('decodes the instruction that it encoded', () => {
  fc.assert(
    fc.property(instructions, (instruction) => {
      expect(decodeInstruction(encodeInstruction(instruction))).toEqual(instruction);
    }),
  );
});

it('encodes a resize as mosh-server expects it', () => {
  const diff = encodeInputEvents([{ kind: 'resize', size: { columns: 80, rows: 24 } }]);

  expect(bytesToHex(diff)).toBe('0a061a0428503018');
});

it('refuses another protocol version', () => {
  expect(() => decodeInstruction(Uint8Array.of(0x08, 3))).toThrow('protocolVersion 3');
});

it.each([0, 1_000_000])('refuses a screen of %i columns', (columns) => {
  const diff = encodeScreenDiff('', { columns, rows: 24 });

  expect(() => decodeScreenDiff(diff)).toThrow(`columns ${columns}`);
});

it.each([decodeInstruction, decodeScreenDiff])('%p throws only a protocol error', (decode) => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      const [error] = attempt(() => decode(bytes));

      expect(error === null || hasErrorCode(error, 'moshProtocolError')).toBe(true);
    }),
  );
});
