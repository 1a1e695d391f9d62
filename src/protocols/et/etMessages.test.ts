import { bytesToHex } from '@noble/hashes/utils.js';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { encodeHandshakeFrame, encodePacketFrame } from './etFraming';
import { decodeCatchUp, decodeMessage, encodeCatchUp, encodeConnectRequest } from './etMessages';
import { createPacketCipher } from './packetCipher';

const PASSKEY = '0123456789abcdefghijklmnopqrstuv';

it('encodes a connect request as the stock client does', () => {
  expect(bytesToHex(encodeHandshakeFrame(encodeConnectRequest('AAAAAAAAAAAAAAAA')))).toBe(
    '14000000000000000a10414141414141414141414141414141411006',
  );
});

it('seals the first packet as the stock client does', () => {
  const packet = { type: 253, payload: Uint8Array.of(8, 0) };
  const sealedPacket = createPacketCipher(PASSKEY, 'toServer').sealPacket(packet);
  expect(bytesToHex(encodePacketFrame(sealedPacket))).toBe(
    '0000001401fd400d60b9197e5569c2c97e9a0ac6cfd357ac',
  );
});

it('refuses a replayed packet', () => {
  const packet = { type: 1, payload: Uint8Array.of(1) };
  const sealedPacket = createPacketCipher(PASSKEY, 'toClient').sealPacket(packet);
  const { openPacket } = createPacketCipher(PASSKEY, 'toClient');
  openPacket(sealedPacket);
  expect(attempt(() => openPacket(sealedPacket))[0]).toMatchObject({ code: 'etProtocolError' });
});

it('round-trips any catch-up', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 300, size: 'max' })), (packets) => {
      expect(decodeCatchUp(encodeCatchUp(packets))).toEqual(packets);
    }),
  );
});

it('decodes arbitrary bytes or throws etProtocolError', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (message) => {
      const [error] = attempt(() => decodeMessage(message));
      expect([undefined, 'etProtocolError']).toContain(error?.code);
    }),
  );
});
