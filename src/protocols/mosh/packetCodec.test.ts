import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import fc from 'fast-check';
import { createPacketCodec } from './packetCodec';

const { encryptPacket, decryptPacket } = createPacketCodec('AAECAwQFBgcICQoLDA0ODw');
const bytes = hexToBytes('7801011400ebff0802100018012000280032080a061a04285030180c9701a4');
const fragment = { id: 0, index: 0, isLast: true, bytes };

it('produces a datagram that mosh-server 1.4.0 accepts', () => {
  const datagram = encryptPacket({ sequenceNumber: 0, timestamp: 0, fragment }, 'toServer');

  expect(bytesToHex(datagram)).toBe(
    '00000000000000002f718686f9c6b14601885006a300d9c68e1b16417a7c620a0c15513978a0b6a57d3f667505d4' +
      '42d52af759b1f9d3ca1a0e9d89059ab8d7972d3e1ecea0',
  );
});

it('preserves sequence numbers and fragment ids above 2^32', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), fc.maxSafeNat(), (sequenceNumber, id) => {
      const packet = { sequenceNumber, timestampReply: 7, fragment: { ...fragment, id } };

      expect(decryptPacket(encryptPacket(packet, 'toClient'), 'toClient')).toEqual(packet);
    }),
  );
});

it('drops a datagram that was reflected to its sender', () => {
  const datagram = encryptPacket({ sequenceNumber: 1, fragment }, 'toServer');

  expect(decryptPacket(datagram, 'toClient')).toBeUndefined();
});

it('drops arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 100, size: 'max' }), (arbitraryBytes) => {
      expect(decryptPacket(Uint8Array.of(0x80, ...arbitraryBytes), 'toClient')).toBeUndefined();
    }),
  );
});
