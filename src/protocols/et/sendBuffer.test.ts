import { sumBy } from 'es-toolkit';
import { createSendBuffer } from './sendBuffer';

function createFilledBuffer(packetCount) {
  const sendBuffer = createSendBuffer('k'.repeat(32));
  for (let packetIndex = 0; packetIndex < packetCount; packetIndex++) {
    sendBuffer.queuePacket({ type: 1, payload: new Uint8Array(1024) });
  }
  return sendBuffer;
}

it('resends the original ciphertext of the packets that the server lacks', () => {
  const sendBuffer = createFilledBuffer(3);
  const sentPackets = sendBuffer.takeUnwrittenPackets();
  sendBuffer.rewindPackets(1);
  expect(sendBuffer.takeUnwrittenPackets()).toEqual(sentPackets.slice(1));
});

it('sends about 64 KiB of a large paste before any confirmation', () => {
  const sentPackets = createFilledBuffer(1_000).takeUnwrittenPackets();
  expect(sumBy(sentPackets, (packet) => packet.length)).toBeLessThan(66 * 1024);
});

it('sends more once a keepalive is answered', () => {
  const sendBuffer = createFilledBuffer(1_000);
  sendBuffer.takeUnwrittenPackets();
  sendBuffer.confirmKeepalive();
  expect(sendBuffer.takeUnwrittenPackets()).not.toHaveLength(0);
});

it('refuses to rewind to packets that the server has confirmed', () => {
  const sendBuffer = createFilledBuffer(20);
  sendBuffer.takeUnwrittenPackets();
  sendBuffer.confirmKeepalive();
  expect(() => sendBuffer.rewindPackets(1)).toThrow('receivedCount 1');
});
