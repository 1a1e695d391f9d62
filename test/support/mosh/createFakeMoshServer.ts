import { createFragmentAssembler, createFragments } from '../../../src/protocols/mosh/fragments';
import {
  decodeInstruction,
  DIFF_FIELD,
  encodeDiffEntry,
  encodeInstruction,
} from '../../../src/protocols/mosh/messages';
import type { MoshRecord } from '../../../src/protocols/mosh/mosh.types';
import { createPacketCodec } from '../../../src/protocols/mosh/packetCodec';
import { encodeFields } from '../../../src/protocols/protobufFields';
import type {
  DatagramSocketOptions,
  OpenDatagramSocket,
} from '../../../src/protocols/socket.types';
import type { TerminalSize } from '../../../src/protocols/terminalTransport.types';
import { createInputReceiver } from './createInputReceiver';

export const FAKE_ROUND_TRIP_MS = 100;

export const NEW_RECORD: MoshRecord = {
  address: '127.0.0.1',
  port: 60001,
  key: 'AAECAwQFBgcICQoLDA0ODw',
  sequenceLimit: 0,
  serverProcess: { processId: 4242, identity: 'mosh-server' },
};

export function encodeScreenDiff(output: string, size?: TerminalSize): Uint8Array {
  const entries = [encodeDiffEntry(DIFF_FIELD.data, [[DIFF_FIELD.dataBytes, output]])];
  if (size) {
    entries.unshift(
      encodeDiffEntry(DIFF_FIELD.resize, [
        [DIFF_FIELD.resizeColumns, size.columns],
        [DIFF_FIELD.resizeRows, size.rows],
      ]),
    );
  }
  return encodeFields(entries);
}

/** An in-memory peer for tests on fake timers. It answers each new state with a whole screen. */
export function createFakeMoshServer() {
  const codec = createPacketCodec(NEW_RECORD.key);
  const assembleMessage = createFragmentAssembler();
  const receiver = createInputReceiver();
  const openSockets = new Set<DatagramSocketOptions>();
  /** Of every datagram that a client sent, delivered or not. */
  const clientSequenceNumbers: number[] = [];
  const link = { isUp: true };
  let messageCount = 0;

  function sendMessage(message: Uint8Array): void {
    for (const fragment of createFragments(++messageCount, message)) {
      const datagram = codec.encryptPacket({ sequenceNumber: messageCount, fragment }, 'toClient');
      [...openSockets].at(-1)?.onMessage(datagram);
    }
  }

  function sendScreen(): void {
    const instruction = {
      oldNumber: 0,
      newNumber: messageCount + 1,
      throwawayNumber: 0,
      acknowledgedNumber: receiver.getLatestNumber(),
      diff: encodeScreenDiff(`$ ${receiver.getTypedText()}`, { columns: 80, rows: 24 }),
    };
    sendMessage(encodeInstruction(instruction));
  }

  function receiveDatagram(datagram: Uint8Array): void {
    const { sequenceNumber, fragment } = codec.decryptPacket(datagram, 'toServer')!;
    clientSequenceNumbers.push(sequenceNumber);
    const message = link.isUp && assembleMessage(fragment);
    if (message && receiver.receiveUpdate(decodeInstruction(message))) {
      setTimeout(sendScreen, FAKE_ROUND_TRIP_MS);
    }
  }

  const openDatagramSocket: OpenDatagramSocket = async (options) => {
    openSockets.add(options);
    return { send: receiveDatagram, close: () => openSockets.delete(options) };
  };

  return {
    openDatagramSocket,
    openSockets,
    clientSequenceNumbers,
    link,
    receiver,
    sendMessage,
    sendScreen,
  };
}
