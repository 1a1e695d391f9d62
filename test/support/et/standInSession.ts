import type net from 'node:net';
import { attempt } from 'es-toolkit';
import type { IPty } from 'node-pty';
import { spawn } from 'node-pty';
import { encodePacketFrame } from '../../../src/protocols/et/etFraming';
import {
  decodeMessage,
  encodeTerminalBuffer,
  PACKET_TYPE,
} from '../../../src/protocols/et/etMessages';
import { createPacketCipher } from '../../../src/protocols/et/packetCipher';

export interface TerminalRegistration {
  clientId: string;
  passkey: string;
  environment: Record<string, string>;
}

export type StandInSession = ReturnType<typeof createStandInSession>;

/** The server side of one session. Like etserver 6.x, it throws on a bad tag or an unknown type. */
export function createStandInSession(
  { passkey, environment }: TerminalRegistration,
  onExit: () => void,
) {
  const { sealPacket } = createPacketCipher(passkey, 'toClient');
  const { openPacket } = createPacketCipher(passkey, 'toServer');
  const sentPackets: Uint8Array[] = [];
  let receivedCount = 0;
  let clientSocket: net.Socket | undefined;
  let pty: IPty | undefined;

  function sendPacket(type: number, payload: Uint8Array = new Uint8Array(0)): void {
    const sealedPacket = sealPacket({ type, payload });
    sentPackets.push(sealedPacket);
    if (clientSocket?.writable) {
      clientSocket.write(encodePacketFrame(sealedPacket));
    }
  }

  function startShell(): void {
    const { SHELL: shell = '/bin/sh', HOME: cwd } = environment;
    pty = spawn(shell, ['-l'], { env: environment, cwd, encoding: null });
    pty.onData((data) => {
      sendPacket(PACKET_TYPE.terminalBuffer, encodeTerminalBuffer(Buffer.from(data)));
    });
    pty.onExit(() => {
      pty = undefined;
      onExit();
    });
    sendPacket(PACKET_TYPE.initialResponse);
  }

  return {
    hasConnected: () => clientSocket !== undefined,
    getReceivedCount: () => receivedCount,
    getPacketsAfter(packetCount: number): Uint8Array[] {
      if (packetCount > sentPackets.length) {
        throw new Error(`packetCount ${packetCount} exceeds the ${sentPackets.length} sent`);
      }
      return sentPackets.slice(packetCount);
    },
    attachSocket(socket: net.Socket): void {
      clientSocket = socket;
    },
    destroySocket: () => clientSocket?.destroy(),
    receivePacket(sealedPacket: Uint8Array): void {
      const { type, payload } = openPacket(sealedPacket);
      const fields = decodeMessage(payload);
      receivedCount += 1;
      if (type === PACKET_TYPE.initialPayload && receivedCount === 1) {
        startShell();
      } else if (type === PACKET_TYPE.keepalive) {
        sendPacket(PACKET_TYPE.keepalive);
      } else if (type === PACKET_TYPE.terminalBuffer) {
        pty?.write(Buffer.from(fields.getBytes(1)));
      } else if (type === PACKET_TYPE.terminalInfo) {
        // node-pty closes the descriptor shortly before it reports the exit.
        attempt(() => pty?.resize(fields.getInteger(3), fields.getInteger(2)));
      } else {
        throw new Error(`packet type ${type} would abort etserver`);
      }
    },
    end(): void {
      pty?.kill('SIGHUP');
      clientSocket?.end();
    },
  };
}
