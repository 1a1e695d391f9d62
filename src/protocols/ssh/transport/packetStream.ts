import { AppError } from '../../../utils/appError';
import { encodeUtf8 } from '../../../utils/encoding';
import { joinBytes } from '../../../utils/joinBytes';
import type { ByteStream } from '../../byteStream';
import type { ReceivedPacket } from './packetCodec';
import { PacketDecoder, PacketEncoder } from './packetCodec';
import { CLIENT_VERSION, createVersionParser } from './versionExchange';

interface PacketStreamHandlers {
  /** If it returns a promise, no further packet is decoded until that resolves. */
  onPacket: (packet: ReceivedPacket, serverVersion: Uint8Array) => Promise<void> | undefined;
  onActivity: () => void;
  onError: (error: unknown) => void;
}

export type PacketStream = ReturnType<typeof createPacketStream>;

/** Exchanges version lines, then packets. Packets that are sent in one tick share one write. */
export function createPacketStream(stream: ByteStream, handlers: PacketStreamHandlers) {
  const encoder = new PacketEncoder();
  const decoder = new PacketDecoder();
  const versionParser = createVersionParser();
  const unwrittenParts = [encodeUtf8(`${CLIENT_VERSION}\r\n`)];
  let serverVersion: Uint8Array | undefined;
  let isFlushScheduled = false;
  let isHandlerBusy = false;
  let isClosed = false;

  function flushWrites(): void {
    isFlushScheduled = false;
    if (unwrittenParts.length > 0) {
      stream.write(joinBytes(unwrittenParts.splice(0)));
    }
  }

  function queuePacket(payload: Uint8Array): void {
    unwrittenParts.push(...encoder.encodePacket(payload));
  }

  function dispatchPackets(): void {
    while (serverVersion && !isHandlerBusy && !isClosed) {
      const packet = decoder.decodePacket();
      if (!packet) {
        return;
      }
      const completion = handlers.onPacket(packet, serverVersion);
      isHandlerBusy = completion !== undefined;
      completion?.then(resumeDispatch).catch(handlers.onError);
    }
  }

  function resumeDispatch(): void {
    isHandlerBusy = false;
    dispatchPackets();
  }

  function appendBytes(bytes: Uint8Array): void {
    if (serverVersion) {
      decoder.appendBytes(bytes);
      return;
    }
    const greeting = versionParser.parseBytes(bytes);
    if (greeting) {
      serverVersion = greeting.version;
      decoder.appendBytes(greeting.remainingBytes);
    }
  }

  function handleData(bytes: Uint8Array): void {
    try {
      handlers.onActivity();
      appendBytes(bytes);
      dispatchPackets();
    } catch (error) {
      handlers.onError(error);
    }
  }

  function handleClose(error?: AppError): void {
    const greetingError = serverVersion ? undefined : versionParser.createGreetingError();
    handlers.onError(
      greetingError ?? error ?? new AppError('connectionLost', 'the server closed the stream'),
    );
  }

  return {
    encoder,
    decoder,
    startReading: () => stream.setHandlers({ onData: handleData, onClose: handleClose }),
    /** Encodes `payload` now, and writes it together with the next packet that is sent. */
    queuePacket,
    sendPacket: (payload: Uint8Array) => {
      queuePacket(payload);
      if (!isFlushScheduled) {
        isFlushScheduled = true;
        Promise.resolve().then(flushWrites).catch(handlers.onError);
      }
    },
    close: () => {
      isClosed = true;
      flushWrites();
      stream.close();
    },
  };
}
