import { AppError } from '../../utils/appError';
import { createFragmentAssembler, createFragments } from './fragments';
import type { Instruction } from './messages';
import { decodeInstruction, encodeInstruction } from './messages';
import { createPacketCodec } from './packetCodec';
import { createRoundTripEstimator } from './roundTripEstimator';

/** The sequence numbers reserved for one transport: from `start`, and below `limit`. */
export interface SequenceRange {
  start: number;
  limit: number;
}

interface InstructionChannelOptions {
  key: string;
  sequenceRange: SequenceRange;
  onRoundTrip: (roundTripMs: number) => void;
}

/** Converts between instructions and datagrams. It alone assigns sequence numbers, the nonces. */
export function createInstructionChannel(options: InstructionChannelOptions) {
  const { key, sequenceRange, onRoundTrip } = options;
  const codec = createPacketCodec(key);
  const assembleMessage = createFragmentAssembler();
  const estimator = createRoundTripEstimator(onRoundTrip);
  let nextSequenceNumber = sequenceRange.start;
  let highestReceivedSequenceNumber = -1;

  function allocateSequenceNumber(): number {
    if (nextSequenceNumber >= sequenceRange.limit) {
      throw new AppError('connectionLost', `sequenceLimit ${sequenceRange.limit} reached`);
    }
    return nextSequenceNumber++;
  }

  function createDatagrams(instruction: Instruction): Uint8Array[] {
    // The first fragment's sequence number is unique, so it also serves as the fragment id.
    return createFragments(nextSequenceNumber, encodeInstruction(instruction)).map((fragment) => {
      const sequenceNumber = allocateSequenceNumber();
      const packet = { sequenceNumber, fragment, ...estimator.createTimestamps() };
      return codec.encryptPacket(packet, 'toServer');
    });
  }

  /** Returns the instruction that `datagram` completes. Only an authentic datagram can throw. */
  function receiveDatagram(datagram: Uint8Array): Instruction | undefined {
    const packet = codec.decryptPacket(datagram, 'toClient');
    if (!packet) {
      return undefined;
    }
    if (packet.sequenceNumber > highestReceivedSequenceNumber) {
      highestReceivedSequenceNumber = packet.sequenceNumber;
      estimator.receiveTimestamps(packet);
    }
    const message = assembleMessage(packet.fragment);
    return message && decodeInstruction(message);
  }

  return {
    createDatagrams,
    receiveDatagram,
    getRetransmissionTimeoutMs: estimator.getRetransmissionTimeoutMs,
  };
}
