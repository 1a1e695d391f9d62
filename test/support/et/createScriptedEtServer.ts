import { concatBytes } from '@noble/hashes/utils.js';
import { noop } from 'es-toolkit';
import { createByteStream } from '../../../src/protocols/byteStream';
import { encodeHandshakeFrame, encodePacketFrame } from '../../../src/protocols/et/etFraming';
import {
  CONNECT_STATUS,
  encodeCatchUp,
  encodeSequenceHeader,
} from '../../../src/protocols/et/etMessages';
import { createPacketCipher } from '../../../src/protocols/et/packetCipher';
import { encodeFields } from '../../../src/protocols/protobufFields';
import type { RunCommand } from '../../../src/protocols/remoteCommand.types';
import type { ConnectTcp } from '../../../src/protocols/socket.types';
import { waitForConnect } from '../../../src/protocols/waitForConnect';
import { encodeUtf8 } from '../../../src/utils/encoding';

const CLIENT_ID = 'A'.repeat(16);
const PASSKEY = 'k'.repeat(32);

function createConnection() {
  const state = { isPaused: false, isClosed: false, writeCount: 0 };
  const source = createByteStream({
    write: () => (state.writeCount += 1),
    pause: () => (state.isPaused = true),
    resume: () => (state.isPaused = false),
    close: () => (state.isClosed = true),
  });
  return { ...source, state };
}

/** An in-memory peer for tests on fake timers. It sends only what a test tells it to. */
export function createScriptedEtServer() {
  const { sealPacket } = createPacketCipher(PASSKEY, 'toClient');
  const connections: ReturnType<typeof createConnection>[] = [];
  const network = { isUp: true, attemptCount: 0 };

  const connectTcp: ConnectTcp = async (options) => {
    network.attemptCount += 1;
    await waitForConnect(network.isUp ? Promise.resolve() : new Promise(noop), options, noop);
    const connection = createConnection();
    connections.push(connection);
    return { ...connection.stream, remoteAddress: options.host };
  };

  const runCommand: RunCommand = async () => ({
    stdout: encodeUtf8(`IDPASSKEY:${CLIENT_ID}/${PASSKEY}\n`),
    stderr: '',
    exitStatus: 0,
  });

  function sendBytes(bytes: Uint8Array): void {
    connections.at(-1)?.emitData(bytes);
  }

  function sendMessages(...messages: Uint8Array[]): void {
    sendBytes(concatBytes(...messages.map(encodeHandshakeFrame)));
  }

  function sendStatus(status: number): void {
    sendMessages(encodeFields([[1, status]]));
  }

  return {
    connectTcp,
    runCommand,
    connections,
    network,
    sendBytes,
    sendMessages,
    sendStatus,
    sendPacket(type: number, payload: Uint8Array = new Uint8Array(0)): void {
      sendBytes(encodePacketFrame(sealPacket({ type, payload })));
    },
    acceptRecovery(receivedCount = 0): void {
      sendStatus(CONNECT_STATUS.returningClient);
      sendMessages(encodeSequenceHeader(receivedCount), encodeCatchUp([]));
    },
    closeConnection: () => connections.at(-1)?.emitClose(),
  };
}
