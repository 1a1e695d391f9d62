import type { EtPacket } from './et.types';
import { createPacketCipher } from './packetCipher';

/** Counts packets on arrival but opens them on demand, so a large catch-up obeys backpressure. */
export interface ReceiveBuffer {
  appendPackets: (sealedPackets: readonly Uint8Array[]) => void;
  /** The number of complete packets that have arrived since the session began. */
  getReceivedCount: () => number;
  takePacket: () => EtPacket | undefined;
}

export function createReceiveBuffer(passkey: string): ReceiveBuffer {
  const { openPacket } = createPacketCipher(passkey, 'toClient');
  const packetsByIndex = new Map<number, Uint8Array>();
  let receivedCount = 0;

  return {
    getReceivedCount: () => receivedCount,
    appendPackets(sealedPackets) {
      for (const sealedPacket of sealedPackets) {
        packetsByIndex.set(receivedCount, sealedPacket);
        receivedCount += 1;
      }
    },
    takePacket() {
      const oldestIndex = receivedCount - packetsByIndex.size;
      const sealedPacket = packetsByIndex.get(oldestIndex);
      packetsByIndex.delete(oldestIndex);
      return sealedPacket && openPacket(sealedPacket);
    },
  };
}
