import { concatBytes } from '@noble/hashes/utils.js';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { nodeCryptoProvider } from '../../../../test/support/nodeCryptoProvider';
import { splitBytes } from '../../../utils/splitBytes';
import { encodeFields } from '../wire';
import { CIPHER_ALGORITHMS, MAC_ALGORITHMS } from './cipherAlgorithms';
import { selectCipherSuite } from './negotiation';
import { createPacketCipher } from './packetCiphers';
import { MAX_BUFFERED_BYTES, MAX_PACKET_BYTES, PacketDecoder, PacketEncoder } from './packetCodec';

const payloadArbitrary = fc.uint8Array({ minLength: 1, maxLength: 100 });
const suites = CIPHER_ALGORITHMS.flatMap((cipher) =>
  MAC_ALGORITHMS.slice(0, cipher.mode === 'ctr' ? undefined : 1).map((mac) => ({ cipher, mac })),
);

function decodePayloads(decoder: PacketDecoder, bytes: Uint8Array): Uint8Array[] {
  const payloads = [];
  decoder.appendBytes(bytes);
  for (let packet = decoder.decodePacket(); packet; packet = decoder.decodePacket()) {
    payloads.push(packet.payload);
  }
  return payloads;
}

describe.each(suites)('$cipher.name, offered $mac.name', ({ cipher, mac }) => {
  const suite = selectCipherSuite([cipher.name], [mac.name]);

  function createCodecs() {
    const codecs = { encoder: new PacketEncoder(), decoder: new PacketDecoder() };
    const context = {
      crypto: nodeCryptoProvider,
      deriveKey: (purpose: string, byteCount: number) =>
        new Uint8Array(byteCount).fill(purpose.length),
    };
    Object.values(codecs).forEach((codec) =>
      codec.setCipher(createPacketCipher(suite, context), true),
    );
    return codecs;
  }

  it('round-trips packets across any chunk boundaries', () => {
    fc.assert(
      fc.property(
        fc.array(payloadArbitrary),
        fc.integer({ min: 1, max: 200 }),
        (payloads, chunkBytes) => {
          const { encoder, decoder } = createCodecs();
          const bytes = concatBytes(
            ...payloads.flatMap((payload) => encoder.encodePacket(payload)),
          );

          const decodedPayloads = splitBytes(bytes, chunkBytes).flatMap((chunk) =>
            decodePayloads(decoder, chunk),
          );

          expect(decodedPayloads).toEqual(payloads);
        },
      ),
    );
  });

  it('delivers no packet in which a bit was flipped', () => {
    fc.assert(
      fc.property(payloadArbitrary, fc.nat(), fc.nat(7), (payload, offset, bitIndex) => {
        const { encoder, decoder } = createCodecs();
        const bytes = concatBytes(...encoder.encodePacket(payload));
        bytes[offset % bytes.length]! ^= 1 << bitIndex;

        const [, payloads] = attempt(() => decodePayloads(decoder, bytes));

        expect(payloads ?? []).toEqual([]);
      }),
    );
  });

  it('delivers no packet a second time', () => {
    const { encoder, decoder } = createCodecs();
    const bytes = concatBytes(...encoder.encodePacket(Uint8Array.of(2)));
    decodePayloads(decoder, bytes);

    const [, payloads] = attempt(() => decodePayloads(decoder, bytes));

    expect(payloads ?? []).toEqual([]);
  });
});

it.each([
  ['a length over the limit', encodeFields(MAX_PACKET_BYTES + 4), /MAX_PACKET_BYTES/],
  ['a length that is not a whole number of blocks', encodeFields(13), /not aligned/],
  ['less than 4 bytes of padding', encodeFields(new Uint8Array(12).fill(3)), /paddingLength 3/],
  ['padding that leaves no payload', encodeFields(new Uint8Array(12).fill(11)), /paddingLength 11/],
  [
    'more unread input than the limit',
    new Uint8Array(MAX_BUFFERED_BYTES + 1),
    /MAX_BUFFERED_BYTES/,
  ],
])('rejects %s', (_title, bytes, expectedMessage) => {
  expect(() => decodePayloads(new PacketDecoder(), bytes)).toThrow(expectedMessage);
});
