import { sumBy } from 'es-toolkit';
import { AppError } from '../../utils/appError';
import type { EtPacket } from './et.types';
import { PACKET_TYPE } from './etMessages';
import { createPacketCipher } from './packetCipher';

/** Limits what a recovery has to resend, so that a large paste survives a slow, unstable uplink. */
const SEND_WINDOW_BYTES = 64 * 1024;
/** A keepalive follows this much data, so that the window advances before it is full. */
const KEEPALIVE_SPACING_BYTES = 16 * 1024;
const KEEPALIVE_PACKET = { type: PACKET_TYPE.keepalive, payload: new Uint8Array(0) };

/**
 * Seals outgoing packets in order and retains them for recovery. ET has no acknowledgements, but
 * the server answers each keepalive once, which proves that every earlier packet has arrived.
 */
export interface SendBuffer {
  queuePacket: (packet: EtPacket) => void;
  /** Bypasses the send window. Returns the keepalive's sequence number. */
  queueKeepalive: () => number;
  /** Records an answer, and returns the sequence number of the keepalive that it belongs to. */
  confirmKeepalive: () => number;
  hasPendingKeepalive: () => boolean;
  /** Returns the sealed packets that have not yet been written to the current connection. */
  takeUnwrittenPackets: () => Uint8Array[];
  /** Marks every packet after the first `receivedCount` of the session as unwritten. */
  rewindPackets: (receivedCount: number) => void;
}

export function createSendBuffer(passkey: string): SendBuffer {
  const { sealPacket } = createPacketCipher(passkey, 'toServer');
  const waitingPackets: EtPacket[] = [];
  const retainedPackets: Uint8Array[] = [];
  /** For each unanswered keepalive, the number of packets up to and including it. */
  const keepalivePacketCounts: number[] = [];
  let confirmedCount = 0;
  let writtenCount = 0;
  let retainedBytes = 0;
  let bytesSinceKeepalive = 0;

  function getSealedCount(): number {
    return confirmedCount + retainedPackets.length;
  }

  function retainPacket(packet: EtPacket): void {
    const sealedPacket = sealPacket(packet);
    retainedPackets.push(sealedPacket);
    retainedBytes += sealedPacket.length;
    bytesSinceKeepalive += sealedPacket.length;
  }

  function queueKeepalive(): number {
    retainPacket(KEEPALIVE_PACKET);
    keepalivePacketCounts.push(getSealedCount());
    bytesSinceKeepalive = 0;
    return getSealedCount();
  }

  function fillWindow(): void {
    while (retainedBytes < SEND_WINDOW_BYTES) {
      const packet = waitingPackets.shift();
      if (!packet) {
        return;
      }
      retainPacket(packet);
      if (bytesSinceKeepalive >= KEEPALIVE_SPACING_BYTES) {
        queueKeepalive();
      }
    }
  }

  return {
    queueKeepalive,
    hasPendingKeepalive: () => keepalivePacketCounts.length > 0,
    queuePacket(packet) {
      waitingPackets.push(packet);
      fillWindow();
    },
    confirmKeepalive() {
      const packetCount = keepalivePacketCounts.shift() ?? confirmedCount;
      const confirmedPackets = retainedPackets.splice(0, packetCount - confirmedCount);
      retainedBytes -= sumBy(confirmedPackets, (packet) => packet.length);
      confirmedCount = packetCount;
      fillWindow();
      return packetCount;
    },
    takeUnwrittenPackets() {
      const packets = retainedPackets.slice(writtenCount - confirmedCount);
      writtenCount = getSealedCount();
      return packets;
    },
    rewindPackets(receivedCount) {
      if (receivedCount < confirmedCount || receivedCount > getSealedCount()) {
        const message = `receivedCount ${receivedCount} is not in ${confirmedCount}..${getSealedCount()}`;
        throw new AppError('etProtocolError', message);
      }
      writtenCount = receivedCount;
    },
  };
}
