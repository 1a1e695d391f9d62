import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { encodeMessage } from '../ssh/wire';
import { splitUint64 } from './sftpRequests';
import { ATTRIBUTE_FLAG, decodeResponse, RESPONSE_TYPE } from './sftpResponses';

const ALL_FLAGS = Object.values(ATTRIBUTE_FLAG).reduce((sum, flag) => sum + flag);

const entriesArbitrary = fc.array(
  fc.record({
    name: fc.string({ unit: 'grapheme' }),
    attributes: fc.record({
      kind: fc.constant('file'),
      sizeBytes: fc.maxSafeNat(),
      ownerId: fc.nat(),
      mode: fc.nat(0o7777),
      modifiedAtMs: fc.nat().map((seconds) => seconds * 1_000),
    }),
  }),
);

function encodeNameResponse(entries) {
  const fields = entries.flatMap(({ name, attributes }) => [
    ...[name, 'longname', ALL_FLAGS, ...splitUint64(attributes.sizeBytes)],
    ...[attributes.ownerId, 0, 0o100000 | attributes.mode, 0, attributes.modifiedAtMs / 1_000],
    ...[1, 'extension@example.test', 'value'],
  ]);
  return encodeMessage(RESPONSE_TYPE.name, 7, entries.length, ...fields);
}

it('round-trips any listing', () => {
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      expect(decodeResponse(encodeNameResponse(entries))).toEqual({
        requestId: 7,
        response: { kind: 'name', entries },
      });
    }),
  );
});

it('throws sftpProtocolError for any truncated listing', () => {
  fc.assert(
    fc.property(entriesArbitrary, fc.nat(), (entries, length) => {
      const packet = encodeNameResponse(entries);
      const [error] = attempt(() => decodeResponse(packet.subarray(0, length % packet.length)));
      expect(error).toMatchObject({ code: 'sftpProtocolError' });
    }),
  );
});

it('decodes arbitrary bytes or throws sftpProtocolError', () => {
  const typeArbitrary = fc.constantFrom(0, ...Object.values(RESPONSE_TYPE));
  fc.assert(
    fc.property(typeArbitrary, fc.uint8Array({ size: 'medium' }), (type, body) => {
      const [error] = attempt(() => decodeResponse(Uint8Array.of(type, ...body)));
      expect([undefined, 'sftpProtocolError']).toContain(error?.code);
    }),
  );
});
