import { concatBytes } from '@noble/hashes/utils.js';
import { AppError, toAppError } from '../../utils/appError';
import type { ByteStream } from '../byteStream';
import type { FrameFormat } from '../frameReader';
import { createFrameReader } from '../frameReader';
import {
  encodeHandshakeFrame,
  encodePacketFrame,
  HANDSHAKE_FORMAT,
  PACKET_FORMAT,
} from './etFraming';
import {
  CONNECT_STATUS,
  decodeCatchUp,
  decodeConnectResponse,
  decodeSequenceHeader,
  encodeCatchUp,
  encodeConnectRequest,
  encodeSequenceHeader,
} from './etMessages';
import type { ReceiveBuffer } from './receiveBuffer';
import type { SendBuffer } from './sendBuffer';

/** The state that outlives each TCP connection. */
interface EtSessionState {
  clientId: string;
  sendBuffer: SendBuffer;
  receiveBuffer: ReceiveBuffer;
  maxCatchUpBytes: number;
}

interface EtConnectionHandlers {
  /** Bytes have arrived, and any packets that they complete are in the receive buffer. */
  onReceive: () => void;
  /** The stream has ended. Another connection can recover the session. */
  onClose: () => void;
  /** The server has rejected the session or violated the protocol. */
  onError: (error: AppError) => void;
}

export interface EtConnection {
  isEstablished: () => boolean;
  /** A pause has no effect during the handshake, which holds a lock on the server. */
  setPaused: (isPaused: boolean) => void;
  close: () => void;
  /** Writes the send buffer's new packets, unless the handshake has yet to allow it. */
  flushPackets: () => void;
}

type ExpectedFrame = 'connectResponse' | 'sequenceHeader' | 'catchUp' | 'packet';

function checkConnectResponse(message: Uint8Array, expectedStatus: number): void {
  const { status, errorText } = decodeConnectResponse(message);
  if (status !== expectedStatus) {
    const code = status === CONNECT_STATUS.invalidKey ? 'etKeyRejected' : 'etProtocolError';
    throw new AppError(code, `connect status ${status}, expected ${expectedStatus}: ${errorText}`);
  }
}

/** Runs one handshake on `stream`, then moves packets between it and the session's buffers. */
export function startEtConnection(
  stream: ByteStream,
  handshake: 'newClient' | 'returningClient',
  { clientId, sendBuffer, receiveBuffer, maxCatchUpBytes }: EtSessionState,
  handlers: EtConnectionHandlers,
): EtConnection {
  const formats: Record<ExpectedFrame, FrameFormat> = {
    connectResponse: HANDSHAKE_FORMAT,
    sequenceHeader: HANDSHAKE_FORMAT,
    catchUp: { ...HANDSHAKE_FORMAT, maxLength: maxCatchUpBytes, overflowCode: 'etBacklogTooLarge' },
    packet: PACKET_FORMAT,
  };
  const frameReader = createFrameReader();
  let expectedFrame: ExpectedFrame = 'connectResponse';
  let canWritePackets = handshake === 'newClient';
  let isStreamPaused = false;

  function takePacketFrames(): Uint8Array {
    return concatBytes(...sendBuffer.takeUnwrittenPackets().map(encodePacketFrame));
  }

  /** Returns the frame that is expected next. */
  function handleFrame(frame: Uint8Array): ExpectedFrame {
    switch (expectedFrame) {
      case 'connectResponse':
        checkConnectResponse(frame, CONNECT_STATUS[handshake]);
        return handshake === 'newClient' ? 'packet' : 'sequenceHeader';
      case 'sequenceHeader':
        sendBuffer.rewindPackets(decodeSequenceHeader(frame));
        stream.write(encodeHandshakeFrame(encodeCatchUp(sendBuffer.takeUnwrittenPackets())));
        canWritePackets = true;
        return 'catchUp';
      case 'catchUp':
        receiveBuffer.appendPackets(decodeCatchUp(frame));
        return 'packet';
      case 'packet':
        receiveBuffer.appendPackets([frame]);
        return 'packet';
    }
  }

  function handleData(bytes: Uint8Array): void {
    frameReader.appendBytes(bytes);
    try {
      let frame = frameReader.readFrame(formats[expectedFrame]);
      while (frame) {
        expectedFrame = handleFrame(frame);
        frame = frameReader.readFrame(formats[expectedFrame]);
      }
    } catch (error) {
      stream.close();
      handlers.onError(toAppError(error));
      return;
    }
    handlers.onReceive();
  }

  // Sending the second message without waiting for the response saves one round trip.
  const secondMessage =
    handshake === 'newClient'
      ? takePacketFrames()
      : encodeHandshakeFrame(encodeSequenceHeader(receiveBuffer.getReceivedCount()));
  stream.write(concatBytes(encodeHandshakeFrame(encodeConnectRequest(clientId)), secondMessage));
  // `setHandlers` delivers buffered events at once, which must not precede this function's return.
  queueMicrotask(() => stream.setHandlers({ onData: handleData, onClose: handlers.onClose }));

  return {
    close: stream.close,
    isEstablished: () => expectedFrame === 'packet',
    setPaused(isPaused) {
      if (expectedFrame === 'packet' && isPaused !== isStreamPaused) {
        isStreamPaused = isPaused;
        stream[isPaused ? 'pause' : 'resume']();
      }
    },
    flushPackets() {
      const frames = canWritePackets ? takePacketFrames() : new Uint8Array(0);
      if (frames.length > 0) {
        stream.write(frames);
      }
    },
  };
}
