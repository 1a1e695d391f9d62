import { bytesToHex } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { encodeFields, MAX_UINT32, WireReader } from './wire';

const protocolError = expect.objectContaining({ code: 'sshProtocolError' });
const fieldsArbitrary = fc.tuple(
  fc.boolean(),
  fc.integer({ min: 0, max: MAX_UINT32 }),
  fc.bigInt({ min: 0n, max: 2n ** 521n }),
  fc.string({ unit: 'grapheme' }),
  fc.uint8Array(),
);

function readFields(bytes: Uint8Array) {
  const reader = new WireReader(bytes);
  return [
    reader.readBoolean(),
    reader.readUint32(),
    reader.readMpint(),
    reader.readText(),
    reader.readBytes(),
  ];
}

it.each([
  ['0', '00000000'],
  ['0x9a378f9b2e332a7', '0000000809a378f9b2e332a7'],
  ['0x80', '000000020080'],
])('encodes the mpint %s as in RFC 4251', (value, expectedHex) => {
  expect(bytesToHex(encodeFields(BigInt(value)))).toBe(expectedHex);
});

it('reads back the fields that it encoded', () => {
  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      expect(readFields(encodeFields(...fields))).toEqual(fields);
    }),
  );
});

it('throws a protocol error wherever the input is truncated', () => {
  fc.assert(
    fc.property(fieldsArbitrary, fc.nat(), (fields, offset) => {
      const bytes = encodeFields(...fields);

      expect(() => readFields(bytes.subarray(0, offset % bytes.length))).toThrow(protocolError);
    }),
  );
});

it('rejects a negative mpint', () => {
  const reader = new WireReader(encodeFields(Uint8Array.of(0x80)));

  expect(() => reader.readMpint()).toThrow(protocolError);
});
